// `npm run web` serves the font files under /fonts.
import {toBase64} from './files';

const FAMILIES = ['NotoSansJP-Regular', 'NotoSansJP-Bold'];
const urlOf = family => `/fonts/${family}.woff2`;

export async function readPrintFonts() {
  const [regular, bold] = await Promise.all(
    FAMILIES.map(async family =>
      toBase64(await (await fetch(urlOf(family))).blob()),
    ),
  );
  return {regular, bold};
}

/** Each is fetched when the preview first uses it. */
export async function loadPreviewFonts() {
  FAMILIES.forEach(family =>
    document.fonts.add(
      new FontFace(family, `url(${urlOf(family)})`, {display: 'swap'}),
    ),
  );
}
