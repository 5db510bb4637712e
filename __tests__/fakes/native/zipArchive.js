import {unzipSync, zipSync} from 'fflate';
import fs from 'fs';
import path from 'path';
import * as disk from '../disk';
import {isIOS, nativeError} from '../state';
import {createSteps} from '../steps';
import {emitterMethods} from './system';

const isFolderEntry = name => name.endsWith('/');

function report(progress) {
  const {DeviceEventEmitter} = require('react-native');
  DeviceEventEmitter.emit('zipArchiveProgressEvent', {progress});
}

function read(archive, options) {
  try {
    return unzipSync(Uint8Array.from(fs.readFileSync(archive)), options);
  } catch (error) {
    throw nativeError('ERR_CORRUPT_ARCHIVE', error.message);
  }
}

function pack(folder, target, level) {
  // Android adds to an existing archive, and gives folders entries of their own.
  const entries = !isIOS && fs.existsSync(target) ? read(target) : {};
  for (const name of fs.readdirSync(folder, {recursive: true}).sort()) {
    const file = path.join(folder, name);
    if (disk.isFile(file)) {
      entries[name] = new Uint8Array(fs.readFileSync(file));
    } else if (!isIOS) {
      entries[name] = {};
    }
  }
  return zipSync(entries, {level: level < 0 ? 6 : level});
}

function list(archive) {
  const entries = [];
  const filter = ({name, originalSize}) => {
    const isDirectory = isFolderEntry(name);
    entries.push({path: name, size: originalSize, isDirectory});
    return false;
  };
  read(archive, {filter});
  return entries;
}

function unpack(archive, folder, only, share = 1) {
  const filter = ({name}) => !only || only.includes(name);
  const entries = Object.entries(read(archive, {filter}));
  entries.slice(0, entries.length * share).forEach(([name, bytes], index) => {
    const target = path.resolve(folder, name);
    if (!target.startsWith(folder + path.sep)) {
      throw nativeError('ERR_UNSAFE_PATH');
    }
    if (isFolderEntry(name)) {
      fs.mkdirSync(target, {recursive: true});
    } else {
      disk.makeParents(target);
      disk.write(target, bytes);
    }
    report((index + 1) / entries.length);
  });
}

export function createZipArchive() {
  // The library looks its module up at the first call, not when it is loaded.
  const step = createSteps({outlivesLaunch: true});
  return {
    ...emitterMethods,
    zipFolder: (folder, target, level) =>
      step(
        `zip ${disk.shortName(target)}`,
        () => {
          report(0);
          disk.write(target, pack(folder, target, level));
          report(1);
        },
        () => disk.writeHalf(target, pack(folder, target, level)),
      ),
    listContents: archive => step('zip list', () => list(archive)),
    unzip: (archive, folder, _charset, only) =>
      step(
        `unzip ${disk.shortName(folder)}`,
        () => unpack(archive, folder, only),
        () => unpack(archive, folder, only, 0.5),
      ),
  };
}
