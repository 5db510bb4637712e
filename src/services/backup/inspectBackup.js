// Checks a whole backup before anything is replaced. It needs no database.
import {listArchive, unzipArchive} from '../../device/archive';
import {chooseFile} from '../../device/fileChooser';
import {fileSize, listFolder, readSlice, readText} from '../../device/files';
import {scratchPath} from '../../device/scratch';
import {AppError} from '../../rules/AppError';
import {
  BACKUP_DOCUMENT,
  mediaOf,
  readBackupDocument,
} from '../../rules/backupFormat';
import {LIMITS} from '../../rules/limits';
import {discardTemporary} from '../commit';
import {blameFullDisk, hasRoomFor} from '../space';

const ESCAPES = /^([/\\]|[a-z]:)|(^|[/\\])\.\.([/\\]|$)/i;
const MEGABYTE = 1024 * 1024;

const refusal = (reason, params, cause) =>
  new AppError(`backup.errors.${reason}`, params, cause);

async function listEntries(zipPath) {
  const size = await fileSize(zipPath);
  if (!size) {
    throw refusal('empty');
  }
  if (size < 2 || (await readSlice(zipPath, 0, 2)) !== 'PK') {
    throw refusal('notZip');
  }
  return listArchive(zipPath).catch(() => Promise.reject(refusal('cutOff')));
}

/** The folder that a computer may have wrapped the files in; '' for none. */
async function checkListing(entries) {
  if (entries.some(({path}) => ESCAPES.test(path))) {
    throw refusal('outside');
  }
  const documents = entries.filter(
    ({path}) => path.split('/').pop() === BACKUP_DOCUMENT,
  );
  if (documents.length !== 1) {
    throw refusal(documents.length === 0 ? 'otherApp' : 'several');
  }
  if (documents[0].size > LIMITS.backupJsonBytes) {
    throw refusal('tooLarge');
  }
  const bytes = entries.reduce((sum, {size}) => sum + size, 0);
  if (!(await hasRoomFor(bytes))) {
    throw refusal('space', {megabytes: Math.ceil(bytes / MEGABYTE)});
  }
  return documents[0].path.slice(0, -BACKUP_DOCUMENT.length);
}

async function unpack(zipPath, folder, onProgress) {
  const entries = await listEntries(zipPath);
  const wrapper = await checkListing(entries);
  await unzipArchive(zipPath, folder, onProgress).catch(cause =>
    blameFullDisk(refusal('cutOff', {}, cause)),
  );
  const root = `${folder}/${wrapper}`.slice(0, -1);
  const files = (await listFolder(root)).filter(file => !file.isFolder);
  const sizes = new Map(files.map(({name, size}) => [wrapper + name, size]));
  const isShort = ({path, size}) => sizes.has(path) && sizes.get(path) !== size;
  if (entries.some(isShort)) {
    throw refusal('cutOff');
  }
  return {root, names: new Set(files.map(file => file.name))};
}

/**
 * @returns {Promise<{records, files: Map<string, string>, lostFiles: number, folder: string}>}
 *   `files` maps each fileUri to its unpacked path. Hand the result to
 *   `restoreBackup` or `dismissBackup`.
 */
export async function inspectBackup(zipPath, onProgress = () => {}) {
  const folder = scratchPath();
  try {
    const {root, names} = await unpack(zipPath, folder, onProgress);
    const json = await readText(`${root}/${BACKUP_DOCUMENT}`).catch(cause =>
      Promise.reject(refusal('malformed', {field: BACKUP_DOCUMENT}, cause)),
    );
    const records = readBackupDocument(json);
    const named = mediaOf(records);
    const files = new Map();
    for (const fileUri of named) {
      const name = fileUri.split('/').pop();
      if (names.has(name)) {
        files.set(fileUri, `${root}/${name}`);
      }
    }
    return {records, files, lostFiles: named.length - files.size, folder};
  } catch (error) {
    await discardTemporary(folder);
    throw error;
  }
}

/** Null if the user cancelled the chooser. */
export async function inspectChosenBackup(onProgress) {
  const zipPath = await chooseFile().catch(blameFullDisk);
  try {
    return zipPath && (await inspectBackup(zipPath, onProgress));
  } finally {
    await discardTemporary(zipPath);
  }
}

export function dismissBackup({folder}) {
  return discardTemporary(folder);
}
