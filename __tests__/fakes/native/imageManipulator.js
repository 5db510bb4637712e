import {randomUUID} from 'crypto';
import fs from 'fs';
import {fileURLToPath, pathToFileURL} from 'url';
import * as disk from '../disk';
import {isIOS, state} from '../state';
import {createSteps} from '../steps';

const {sharp} = global.host;
const EXTENSIONS = {jpeg: 'jpg', png: 'png'};

const toPixels = image => image.raw().toBuffer({resolveWithObject: true});
const fromPixels = ({data, info: {width, height, channels}}) =>
  sharp(data, {raw: {width, height, channels}});

function encode(pixels, {format, compress}) {
  const image = fromPixels(pixels);
  return format === 'png'
    ? image.png().toBuffer()
    : image
        .flatten({background: isIOS ? 'white' : 'black'})
        .jpeg({quality: Math.round(compress * 100)})
        .toBuffer();
}

class Held {
  constructor() {
    state.heldImages += 1;
  }
  release() {
    state.heldImages -= 1;
  }
}

export function createImageManipulator() {
  const step = createSteps();

  class Image extends Held {
    constructor(pixels) {
      super();
      const {width, height} = pixels.info;
      Object.assign(this, {pixels, width, height});
    }

    async saveAsync(options) {
      const bytes = await step('image save', () =>
        encode(this.pixels, options),
      );
      const name = `${randomUUID()}.${EXTENSIONS[options.format]}`;
      const file = `${disk.folders.cache}/ImageManipulator/${name}`;
      disk.makeParents(file);
      // Android ignores whether its encoder could write everything.
      if (!disk.writeWhatFits(file, bytes) && isIOS) {
        disk.remove(file);
        throw new Error('Writing image data to the file has failed');
      }
      const {width, height} = this;
      return {uri: pathToFileURL(file).href, width, height};
    }
  }

  class Context extends Held {
    constructor(uri) {
      super();
      this.file = fileURLToPath(uri);
    }

    /** It enlarges, and stretches, as asked. */
    resize(size) {
      this.size = size;
      return this;
    }

    async draw() {
      this.decoded ??= await toPixels(
        sharp(fs.readFileSync(this.file)).rotate(),
      );
      return this.size
        ? toPixels(fromPixels(this.decoded).resize({...this.size, fit: 'fill'}))
        : this.decoded;
    }

    async renderAsync() {
      const name = `image render ${disk.shortName(this.file)}`;
      return new Image(await step(name, () => this.draw()));
    }
  }

  return {manipulate: uri => new Context(uri)};
}
