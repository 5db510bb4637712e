import fs from 'fs';
import path from 'path';
import {renderHtml} from '../../src/report/renderHtml';

const MEDIA_TYPES = {
  photo: 'image/jpeg',
  logo: 'image/png',
  signature: 'image/svg+xml',
};

function readFont(weight) {
  const file = `../../src/assets/fonts/NotoSansJP-${weight}.woff2`;
  return fs.readFileSync(path.join(__dirname, file), 'base64');
}

export const fonts = {regular: readFont('Regular'), bold: readFont('Bold')};

/** The HTML as iOS is given it. `images` maps each fileUri to its bytes. */
export function inlinedHtml(plan, images) {
  const imageUrls = new Map(
    plan.images.map(({kind, fileUri}) => [
      fileUri,
      `data:${MEDIA_TYPES[kind]};base64,${images.get(fileUri).toString('base64')}`,
    ]),
  );
  return renderHtml(plan, {imageUrls, fonts});
}
