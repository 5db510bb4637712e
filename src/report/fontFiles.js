// Decoding the inlined font is most of a small print's time, so each weight goes in
// as the smallest subset that has all of its text.
import smallerSubsets from '../assets/fonts/subsets.generated.json';

function smallestSubset(texts) {
  const used = [...new Set(texts.map(item => item.text).join(''))];
  return (
    Object.keys(smallerSubsets).find(name =>
      used.every(character => smallerSubsets[name].includes(character)),
    ) ?? 'Full'
  );
}

/** The names of a plan's regular and bold font files. */
export function fontFiles({sheets}) {
  const texts = sheets.flatMap(sheet =>
    sheet.items.filter(item => item.type === 'text'),
  );
  return [
    `NotoSansJP-Regular-${smallestSubset(texts.filter(item => !item.bold))}.woff2`,
    `NotoSansJP-Bold-${smallestSubset(texts.filter(item => item.bold))}.woff2`,
  ];
}
