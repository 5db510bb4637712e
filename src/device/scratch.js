import {cachePath, removePath} from './files';
import {newId} from './ids';
import {removeLeftovers} from './leftovers';

const FOLDER = 'scratch';

/** A path that nothing uses yet. `extension` has no dot. */
export const scratchPath = extension =>
  cachePath(`${FOLDER}/${newId()}${extension ? `.${extension}` : ''}`);

/** For launch. It never rejects: what stays is tried again at the next one. */
export async function clearScratch() {
  await Promise.allSettled([removePath(cachePath(FOLDER)), removeLeftovers()]);
}
