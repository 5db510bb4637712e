import fs from 'fs';
import path from 'path';
import {fontFiles} from '../../src/report/fontFiles';
import {IMAGE_TYPES, renderHtml} from '../../src/report/renderHtml';

const FONTS = path.join(__dirname, '../../src/assets/fonts');

export const fontsFor = plan =>
  fontFiles(plan).map(name =>
    fs.readFileSync(path.join(FONTS, name), 'base64'),
  );

/** The HTML as iOS is given it. `images` maps each fileUri to its bytes. */
export function inlinedHtml(plan, images) {
  const imageUrls = new Map(
    plan.images.map(({kind, fileUri}) => [
      fileUri,
      `data:${IMAGE_TYPES[kind]};base64,${images.get(fileUri).toString('base64')}`,
    ]),
  );
  return renderHtml(plan, {imageUrls, fonts: fontsFor(plan)});
}
