// Remakes the bundled fonts and their width table from Noto Sans JP.
const fs = require('fs');
const path = require('path');
const fontkit = require('fontkit');
const subsetFont = require('subset-font');

const SOURCE = path.dirname(
  require.resolve('@expo-google-fonts/noto-sans-jp/package.json'),
);
const FONTS = path.join(__dirname, '../src/assets/fonts');
const WEIGHTS = {regular: '400Regular', bold: '700Bold'};

// A character that shares its glyph with a commoner one stays out, or the common one
// is copied and searched wrongly: the Kangxi radicals (車), U+2027 (・), U+2012 (–).
const RANGES = [
  [0x20, 0x7e], // ASCII
  [0xa0, 0xac], // Latin signs, up to the soft hyphen
  [0xae, 0x24f], // Latin with its accents
  [0x1e00, 0x1eff], // Vietnamese
  [0x2013, 0x2026], // Dashes, quotes, bullets
  [0x2039, 0x203a], // Angle quotes
  [0x20a9, 0x20ac], // Currencies
  [0x2122, 0x2122], // Trade mark
  [0x2212, 0x2212], // Minus, typed in plates
  [0x2713, 0x2713], // Tick
  [0x301c, 0x301c], // Wave dash
  [0xff01, 0xff9f], // Full-width ASCII, half-width katakana
];
const NAME_KANJI = '𠮷𠮟𡈽';

const between = (first, last) =>
  Array.from({length: last - first + 1}, (_, index) => first + index);

/** Windows' Shift JIS: JIS X 0208, and the extensions with ①, ㈱, 髙 and 﨑. */
function japaneseCharacters() {
  const decoder = new TextDecoder('shift_jis');
  const leads = [...between(0x81, 0x9f), ...between(0xe0, 0xfc)];
  return leads
    .flatMap(lead =>
      between(0x40, 0xfc).map(trail =>
        decoder.decode(Uint8Array.of(lead, trail)),
      ),
    )
    .join('')
    .replace(/[\p{Cc}\ufffd]/gu, '');
}

/** The font's characters as one string for each advance, in thousandths of an em. */
function charactersByWidth(font) {
  const table = {};
  for (const codePoint of font.characterSet) {
    const glyph = font.glyphForCodePoint(codePoint);
    if (glyph.id !== 0) {
      const width = (glyph.advanceWidth * 1000) / font.unitsPerEm;
      table[width] = (table[width] ?? '') + String.fromCodePoint(codePoint);
    }
  }
  // Unlisted kanji are taken as one em wide, in this font or in the system's.
  table[1000] = table[1000].replace(/[\u4e00-\u9fff]/g, '');
  return table;
}

async function main() {
  const text =
    String.fromCodePoint(...RANGES.flatMap(range => between(...range))) +
    japaneseCharacters() +
    NAME_KANJI;
  const widths = {};
  for (const [weight, name] of Object.entries(WEIGHTS)) {
    const source = fs.readFileSync(
      path.join(SOURCE, name, `NotoSansJP_${name}.ttf`),
    );
    // With no kerning or ligatures, a line is as wide as its advances everywhere.
    const cut = targetFormat =>
      subsetFont(source, text, {
        targetFormat,
        keepFeatures: [],
        noHinting: true,
        preserveNameIds: [13, 14],
      });
    const ttf = await cut('truetype');
    const font = fontkit.create(ttf);
    // iOS finds a font by its PostScript name, and Android by its file's.
    const file = path.join(FONTS, font.postscriptName);
    fs.writeFileSync(`${file}.ttf`, ttf);
    fs.writeFileSync(`${file}.woff2`, await cut('woff2'));
    widths[weight] = charactersByWidth(font);
  }
  fs.writeFileSync(
    path.join(FONTS, 'widths.generated.json'),
    `${JSON.stringify(widths)}\n`,
  );
  fs.copyFileSync(
    path.join(SOURCE, 'LICENSE_FONT'),
    path.join(FONTS, 'OFL.txt'),
  );
}

main();
