// Remakes the bundled fonts and their tables from Noto Sans JP.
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
const LATIN_RANGES = [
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
  [0x3000, 0x3000], // The wide space that the templates put between facts
];
const JAPANESE_RANGES = [
  [0x301c, 0x301c], // Wave dash
  [0xff01, 0xff9f], // Full-width ASCII, half-width katakana
];
// Beyond JIS level 1, but everyday in names or in this trade.
const EVERYDAY_KANJI =
  '𠮷𠮟𡈽髙﨑德澤濱濵邊邉齋齊廣國眞惠榮櫻條萬實壽藏與嶌渕籔萠翔莉颯凛凜茉遙絆澪撥埃疵輌輛';

const between = (first, last) =>
  Array.from({length: last - first + 1}, (_, index) => first + index);

const inRanges = ranges =>
  String.fromCodePoint(...ranges.flatMap(range => between(...range)));

/** The characters of Windows' Shift JIS, by their first byte. */
function shiftJis(firstLead, lastLead) {
  const decoder = new TextDecoder('shift_jis');
  return between(firstLead, lastLead)
    .flatMap(lead =>
      between(0x40, 0xfc).map(trail =>
        decoder.decode(Uint8Array.of(lead, trail)),
      ),
    )
    .join('')
    .replace(/[\p{Cc}\ufffd]/gu, '');
}

const LATIN = inRanges(LATIN_RANGES);
// Kana, signs such as ① and ㈱, and the kanji of JIS level 1.
const COMMON =
  LATIN + inRanges(JAPANESE_RANGES) + shiftJis(0x81, 0x98) + EVERYDAY_KANJI;
const FULL = COMMON + shiftJis(0x99, 0x9f) + shiftJis(0xe0, 0xfc);
const SMALLER_SUBSETS = {Latin: LATIN, Common: COMMON};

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

function writeTable(name, table) {
  const file = path.join(FONTS, `${name}.generated.json`);
  fs.writeFileSync(file, `${JSON.stringify(table)}\n`);
}

async function main() {
  const widths = {};
  for (const [weight, name] of Object.entries(WEIGHTS)) {
    const source = fs.readFileSync(
      path.join(SOURCE, name, `NotoSansJP_${name}.ttf`),
    );
    // With no kerning or ligatures, a line is as wide as its advances everywhere.
    const subset = (text, targetFormat) =>
      subsetFont(source, text, {
        targetFormat,
        keepFeatures: [],
        noHinting: true,
        preserveNameIds: [13, 14],
      });
    const ttf = await subset(FULL, 'truetype');
    const font = fontkit.create(ttf);
    // iOS finds a font by its PostScript name, and Android by its file's.
    const file = path.join(FONTS, font.postscriptName);
    fs.writeFileSync(`${file}.ttf`, ttf);
    for (const [size, text] of Object.entries({
      ...SMALLER_SUBSETS,
      Full: FULL,
    })) {
      fs.writeFileSync(`${file}-${size}.woff2`, await subset(text, 'woff2'));
    }
    widths[weight] = charactersByWidth(font);
  }
  writeTable('widths', widths);
  writeTable('subsets', SMALLER_SUBSETS);
  fs.copyFileSync(
    path.join(SOURCE, 'LICENSE_FONT'),
    path.join(FONTS, 'OFL.txt'),
  );
}

main();
