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
const underWay = new Map();
// One at a time, so that a new shot never waits behind more than one of these.
const inBackground = pLimit(1);

const copyPath = (kind, fileUri) =>
  cachePath(`copies/${kind}-${fileUri.split('/').pop()}`);

async function findOrMake(kind, fileUri) {
  const path = copyPath(kind, fileUri);
  if (!(await exists(path))) {
    const copy = await resizeImage(dataPath(fileUri), IMAGE_SIZES[kind]);
    await movePath(copy.path, path);
    // The photo may have been deleted meanwhile, and its copy must not outlive it.
    if (!(await exists(dataPath(fileUri)))) {
      await removePath(path);
    }
  }
  return path;
}

/** The path of a photo's 'thumbnail' or 'print' copy. */
export function imageCopy(kind, fileUri) {
  const key = `${kind} ${fileUri}`;
  if (!underWay.has(key)) {
    const making = findOrMake(kind, fileUri);
    underWay.set(
      key,
      making.finally(() => underWay.delete(key)),
    );
  }
  return underWay.get(key);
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

export async function removeCopies(fileUri) {
  for (const kind of KINDS) {
    await removePath(copyPath(kind, fileUri));
  }
}
