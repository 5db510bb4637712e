import charactersByWidth from '../../assets/fonts/widths.generated.json';

// Advances are in thousandths of an em.
const EM = 1000;
// What the font lacks falls to the system's, where emoji are the widest.
const UNKNOWN_ADVANCE = 1350;
const SLACK = 1.02;

const isCommonKanji = codePoint => codePoint >= 0x4e00 && codePoint <= 0x9fff;

function advancesOf(table) {
  const advances = new Map();
  for (const [advance, characters] of Object.entries(table)) {
    for (const character of characters) {
      advances.set(character.codePointAt(0), Number(advance));
    }
  }
  return advances;
}

const REGULAR = advancesOf(charactersByWidth.regular);
const BOLD = advancesOf(charactersByWidth.bold);

/** The px that one line of text needs, with a little to spare. */
export function measure(text, {size, bold}) {
  const advances = bold ? BOLD : REGULAR;
  let total = 0;
  for (let index = 0; index < text.length; index++) {
    const codePoint = text.codePointAt(index);
    index += codePoint > 0xffff ? 1 : 0;
    total +=
      advances.get(codePoint) ??
      (isCommonKanji(codePoint) ? EM : UNKNOWN_ADVANCE);
  }
  return (total * size * SLACK) / EM;
}
