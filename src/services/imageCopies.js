// Thumbnails and print copies live in the cache, and are remade when missing.
import pLimit from 'p-limit';
import {
  cachePath,
  exists,
  imageUri,
  movePath,
  removePath,
} from '../device/files';
import {resizeImage} from '../device/images';
import {IMAGE_SIZES} from '../rules/imageSizes';
import {dataPath} from './dataFolder';

const KINDS = ['thumbnail', 'print'];
// One at a time, so that a new shot never waits behind more than one of these.
const inBackground = pLimit(1);
const lastWork = new Map();

const copyPath = (kind, fileUri) =>
  cachePath(`copies/${kind}-${fileUri.split('/').pop()}`);

/** Work on one file takes turns, so that no copy is made twice or outlives its photo. */
function inTurn(fileUri, task) {
  const work = Promise.resolve(lastWork.get(fileUri)).then(task, task);
  lastWork.set(fileUri, work);
  return work.finally(
    () => lastWork.get(fileUri) === work && lastWork.delete(fileUri),
  );
}

/** The path of a photo's 'thumbnail' or 'print' copy. */
export function imageCopy(kind, fileUri) {
  return inTurn(fileUri, async () => {
    const path = copyPath(kind, fileUri);
    if (!(await exists(path))) {
      const copy = await resizeImage(dataPath(fileUri), IMAGE_SIZES[kind]);
      await movePath(copy.path, path);
    }
    return path;
  });
}

/** A uri for `<Image>` of a copy or of the 'stored' file; null if the file is lost. */
export async function displayUri(kind, fileUri) {
  if (kind !== 'stored') {
    return imageCopy(kind, fileUri).then(imageUri, () => null);
  }
  return (await exists(dataPath(fileUri))) ? imageUri(dataPath(fileUri)) : null;
}

export function prepareCopies(fileUri) {
  for (const kind of KINDS) {
    inBackground(() => imageCopy(kind, fileUri)).catch(() => {});
  }
}

export const copiesPrepared = () => inBackground(() => {});

/** The file goes last: if this is cut short, the sweep still finds it. */
export function removeWithCopies(fileUri) {
  return inTurn(fileUri, async () => {
    for (const kind of KINDS) {
      await removePath(copyPath(kind, fileUri));
    }
    await removePath(dataPath(fileUri));
  });
}
