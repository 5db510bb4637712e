// The JSON document in a backup; see docs/data.md.
import {z} from 'zod/v3';
import {AppError} from './AppError';
import {STAGES, STATUSES, TEMPLATES} from './choices';
import {DOCUMENT_NUMBER} from './documentNumber';
import {LIMITS} from './limits';
import {
  jobSchema,
  menuSchema,
  photoCommentSchema,
  profileSchema,
  signerSchema,
  warrantySchema,
} from './schemas';

export const BACKUP_DOCUMENT = 'backup.json';
export const BACKUP_HEADER = {app: 'vehicle-coating-report', version: 1};

const id = z.string().uuid();
const moment = z.string().datetime({precision: 3});
const count = z.number().int().min(0).safe();
const size = count.min(1);
const file = (folder, extension) =>
  z.string().regex(new RegExp(`^${folder}/[\\w-]{1,64}\\.${extension}$`));
const fields = z.record(z.unknown());

const RECORDS = z.object({
  createdAt: moment,
  profile: profileSchema.extend({
    logoUri: file('media', 'png').nullable(),
    logoWidth: size.nullable(),
    logoHeight: size.nullable(),
  }),
  jobs: z.array(
    jobSchema.and(
      z.object({
        id,
        number: z.string().regex(DOCUMENT_NUMBER),
        status: z.enum(STATUSES),
        revision: count,
        createdAt: moment,
        updatedAt: moment,
      }),
    ),
  ),
  menus: z.array(menuSchema.extend({id, jobId: id, sortOrder: count})),
  photos: z.array(
    photoCommentSchema.extend({
      id,
      menuId: id,
      stage: z.enum(STAGES),
      fileUri: file('media', 'jpg'),
      width: size,
      height: size,
      takenAt: moment,
      imported: z.boolean(),
      sortOrder: count,
    }),
  ),
  warranties: z.array(warrantySchema.extend({jobId: id})),
  signatures: z.array(
    signerSchema.extend({
      jobId: id,
      fileUri: file('media', 'svg'),
      signedAt: moment,
      snapshot: z.object({
        vehicle: fields,
        menus: z.array(fields),
        warranty: fields,
        damage: z.array(fields),
      }),
    }),
  ),
  exports: z.array(
    z.object({
      id,
      jobId: id,
      template: z.enum(TEMPLATES),
      watermarked: z.boolean(),
      fileUri: file('exports', 'pdf'),
      fileName: z.string().regex(/^[^/\\\0]{1,200}\.pdf$/),
      byteCount: size,
      pageCount: size,
      jobRevision: count,
      createdAt: moment,
    }),
  ),
});

const UNIQUE = {
  jobs: ['id', 'number'],
  menus: ['id'],
  photos: ['id', 'fileUri'],
  warranties: ['jobId'],
  signatures: ['jobId', 'fileUri'],
  exports: ['id', 'fileUri'],
};

function refuse(reason, params) {
  throw new AppError(`backup.errors.${reason}`, params);
}

function checkUnique(records) {
  for (const [table, columns] of Object.entries(UNIQUE)) {
    for (const column of columns) {
      const values = new Set(records[table].map(row => row[column]));
      if (values.size < records[table].length) {
        refuse('duplicate', {field: `${table}.${column}`});
      }
    }
  }
}

/** Every record belongs to a job in the backup, and no job is past a limit. */
function checkOwners(records) {
  const jobIds = new Set(records.jobs.map(job => job.id));
  const jobOfMenu = new Map(records.menus.map(menu => [menu.id, menu.jobId]));
  const limits = {menus: LIMITS.menusPerJob, photos: LIMITS.photosPerJob};
  for (const table of Object.keys(UNIQUE).filter(name => name !== 'jobs')) {
    const perJob = new Map();
    records[table].forEach((row, index) => {
      const jobId = row.jobId ?? jobOfMenu.get(row.menuId);
      if (!jobIds.has(jobId)) {
        refuse('malformed', {field: `${table}.${index}`});
      }
      perJob.set(jobId, (perJob.get(jobId) ?? 0) + 1);
      if (perJob.get(jobId) > limits[table]) {
        refuse(`${table}Limit`, {max: limits[table]});
      }
    });
  }
}

function parseJson(json) {
  try {
    return JSON.parse(json);
  } catch {
    return refuse('malformed', {field: BACKUP_DOCUMENT});
  }
}

/** The records of a backup's document, or an AppError that names what is wrong. */
export function readBackupDocument(json) {
  const document = parseJson(json);
  if (document?.app !== BACKUP_HEADER.app) {
    refuse('otherApp');
  }
  if (document.version !== BACKUP_HEADER.version) {
    refuse(document.version > BACKUP_HEADER.version ? 'newer' : 'version');
  }
  const {data: records, error} = RECORDS.safeParse(document);
  if (error) {
    const [{path, message, params}] = error.issues;
    const reason = message === 'validation.tooLong' ? 'textLimit' : 'malformed';
    refuse(reason, {...params, field: path.join('.')});
  }
  const {logoUri, logoWidth, logoHeight} = records.profile;
  if (logoUri && !(logoWidth && logoHeight)) {
    refuse('malformed', {field: 'profile.logoWidth'});
  }
  checkUnique(records);
  checkOwners(records);
  return records;
}

/** The photos, signatures and logo that the records name. */
export function mediaOf({profile, photos, signatures}) {
  const fileUris = [...photos, ...signatures].map(row => row.fileUri);
  return profile.logoUri ? [...fileUris, profile.logoUri] : fileUris;
}
