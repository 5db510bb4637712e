import {copyFile} from './files';
import {scratchPath} from './scratch';

/** Copies a file into the cache, under the name that other apps should see. */
export async function namedCopy(path, name) {
  const copy = `${scratchPath()}/${name.replaceAll('/', '-')}`;
  await copyFile(path, copy);
  return copy;
}
