// Calendar dates are YYYY-MM-DD strings, so that no time zone can move them.
import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {format} from 'date-fns/format';
import {isExists} from 'date-fns/isExists';
import {foldTypedNumber} from './text';

export const FIRST_DATE = '2000-01-01';
export const LAST_DATE = '2099-12-31';

const PATTERNS = {
  long: {ja: 'yyyy年M月d日', en: 'd MMMM yyyy'},
  short: {ja: 'yyyy/MM/dd', en: 'd MMM yyyy'},
};
const YEAR_FIRST = /^(\d{4})[-/.年ー−‐–―](\d\d?)[-/.月ー−‐–―](\d\d?)日?$/;

/** Noon, because some zones skip midnight when their clocks change. */
export function toLocalNoon(date) {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

/** The local calendar date of a Date or an ISO timestamp. */
export function toCalendarDate(moment) {
  return format(new Date(moment), 'yyyy-MM-dd');
}

export function today() {
  return toCalendarDate(new Date());
}

export function timestamp() {
  return new Date().toISOString();
}

/** Reads year-first dates only, as 01/02/2024 is ambiguous. Null if it isn't one. */
export function parseCalendarDate(typed) {
  const parts = YEAR_FIRST.exec(foldTypedNumber(typed));
  const [year, month, day] = parts ? parts.slice(1).map(Number) : [];
  return parts && isExists(year, month - 1, day)
    ? toCalendarDate(new Date(year, month - 1, day, 12))
    : null;
}

export function monthsAfter(date, months) {
  return toCalendarDate(addMonths(toLocalNoon(date), months));
}

export function daysAfter(date, days) {
  return toCalendarDate(addDays(toLocalNoon(date), days));
}

/** Null for a term of 0, which has no end. */
export function warrantyEnd({startDate, termMonths}) {
  return termMonths > 0 ? monthsAfter(startDate, termMonths) : null;
}

export function isWarrantyRunning(warranty, date = today()) {
  const end = warrantyEnd(warranty);
  return end !== null && date <= end;
}

export function formatLongDate(date, language) {
  return format(toLocalNoon(date), PATTERNS.long[language]);
}

export function formatShortDate(date, language) {
  return format(toLocalNoon(date), PATTERNS.short[language]);
}

/** An ISO timestamp in local time. `length` is 'long' or 'short'. */
export function formatMoment(moment, language, length = 'short') {
  return format(new Date(moment), `${PATTERNS[length][language]} HH:mm`);
}
