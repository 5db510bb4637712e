// Each input's rules, declared once for the forms, the services and job files.
import {z} from 'zod/v3';
import {AppError} from './AppError';
import {LANGUAGES, PAPERS} from './choices';
import {FIRST_DATE, LAST_DATE, parseCalendarDate} from './dates';
import {LIMITS} from './limits';
import {countCharacters, foldTypedNumber, tidyLine, tidyText} from './text';
import {FIRST_MODEL_YEAR, lastModelYear, parseModelYear} from './years';

/**
 * A field as people type it. `read(text, refuse)` gives its stored value;
 * `refuse(reason, params)` names a text under `validation.` in the locales.
 */
function typedField(read, whenBlank) {
  return z
    .union([z.string(), z.number()], {message: 'validation.notText'})
    .nullish()
    .transform((typed, context) => {
      const refuse = (reason, params) => {
        const message = `validation.${reason}`;
        context.addIssue({code: 'custom', message, params});
        return z.NEVER;
      };
      const text = tidyText(String(typed ?? ''));
      if (text) {
        return read(text, refuse);
      }
      return whenBlank === undefined ? refuse('required') : whenBlank;
    });
}

const required = read => typedField(read);
const optional = (read, whenBlank = null) => typedField(read, whenBlank);

const upTo = max => (text, refuse) =>
  countCharacters(text) > max
    ? refuse('tooLong', {max, length: countCharacters(text)})
    : text;
const line = max => (text, refuse) => upTo(max)(tidyLine(text), refuse);
const name = line(LIMITS.name);
const longText = upTo(LIMITS.longText);

function calendarDate(text, refuse) {
  const date = parseCalendarDate(text);
  if (!date) {
    return refuse('date');
  }
  return date < FIRST_DATE || date > LAST_DATE ? refuse('dateRange') : date;
}

function modelYear(text, refuse) {
  const year = parseModelYear(text);
  const [min, max] = [FIRST_MODEL_YEAR, lastModelYear()];
  if (year === null) {
    return refuse('year');
  }
  return year < min || year > max ? refuse('yearRange', {min, max}) : year;
}

const TERM =
  /^(\d+)(?:(years?|yrs?|年間?)|months?|mos?|[かカヵヶケ箇]月間?)?$/i;

function termMonths(text, refuse) {
  const [, number, inYears] = TERM.exec(foldTypedNumber(text)) ?? [];
  const months = Number(number) * (inYears ? 12 : 1);
  return months <= LIMITS.termMonths
    ? months
    : refuse('term', {max: LIMITS.termMonths});
}

const oneOf = choices => (text, refuse) =>
  choices.includes(text)
    ? text
    : refuse('oneOf', {choices: choices.join(', ')});

export const jobSchema = z
  .object({
    plate: required(line(LIMITS.plate)),
    model: required(name),
    year: optional(modelYear),
    color: optional(name),
    vin: optional(line(LIMITS.vin)),
    customerName: optional(name),
    jobDate: required(calendarDate),
    nextMaintenanceDate: optional(calendarDate),
  })
  .refine(
    ({jobDate, nextMaintenanceDate: next}) =>
      typeof jobDate !== 'string' ||
      typeof next !== 'string' ||
      next >= jobDate,
    {path: ['nextMaintenanceDate'], message: 'validation.beforeJobDate'},
  );

export const menuSchema = z.object({
  name: required(name),
  productName: optional(name),
  workRecord: optional(longText),
  maintenanceNotes: optional(longText),
});

export const photoCommentSchema = z.object({
  comment: optional(upTo(LIMITS.comment)),
});

/** A null start date follows the job date. */
export const warrantySchema = z.object({
  termMonths: required(termMonths),
  startDate: optional(calendarDate),
  coverage: optional(longText, ''),
  exclusions: optional(longText, ''),
});

export const signerSchema = z.object({signerName: required(name)});

export const companySchema = z.object({
  companyName: required(name),
  contactLine: optional(line(LIMITS.contactLine)),
});

export const warrantyDefaultsSchema = z.object({
  defaultTermMonths: required(termMonths),
  defaultCoverage: optional(longText, ''),
  defaultExclusions: optional(longText, ''),
});

export const preferencesSchema = z.object({
  language: required(oneOf(LANGUAGES)),
  paper: required(oneOf(PAPERS)),
});

/** The company name is empty until the owner is first asked for it. */
export const profileSchema = companySchema
  .extend({companyName: optional(name, '')})
  .merge(warrantyDefaultsSchema)
  .merge(preferencesSchema);

/** @returns {{field: string, messageKey: string, params: object}[]} */
export function findProblems(schema, values) {
  return (schema.safeParse(values).error?.issues ?? []).map(issue => ({
    field: issue.path.join('.'),
    messageKey: issue.message,
    params: issue.params ?? {},
  }));
}

/** The values as they are stored, or an AppError for the first field at fault. */
export function readInput(schema, values) {
  const result = schema.safeParse(values);
  if (result.success) {
    return result.data;
  }
  const [{field, messageKey, params}] = findProblems(schema, values);
  throw new AppError(messageKey, {...params, field});
}
