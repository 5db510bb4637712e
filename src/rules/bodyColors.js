import {searchKey} from './searchKey';

/** The one-tap colours, with words by which a maker's own name is recognised. */
export const BODY_COLORS = [
  {name: 'white', hex: '#FFFFFF', words: ['white', 'ホワイト', '白']},
  {name: 'black', hex: '#111418', words: ['black', 'ブラック', '黒']},
  {name: 'silver', hex: '#C4C9D0', words: ['silver', 'シルバー', '銀']},
  {
    name: 'grey',
    hex: '#6B7280',
    words: ['grey', 'gray', 'グレー', 'グレイ', '灰', 'ガンメタ'],
  },
  {
    name: 'blue',
    hex: '#2457C5',
    words: ['blue', 'navy', 'ブルー', 'ネイビー', '青', '紺'],
  },
  {name: 'red', hex: '#C81E2B', words: ['red', 'レッド', '赤']},
  {name: 'brown', hex: '#74492B', words: ['brown', 'ブラウン', '茶']},
  {name: 'beige', hex: '#DCC9A3', words: ['beige', 'ベージュ']},
  {name: 'green', hex: '#2C7A4B', words: ['green', 'グリーン', '緑']},
  {name: 'yellow', hex: '#F4C81D', words: ['yellow', 'イエロー', '黄']},
  {name: 'orange', hex: '#EE7B22', words: ['orange', 'オレンジ']},
  {name: 'purple', hex: '#6D3FA0', words: ['purple', 'パープル', '紫']},
];

const COLOR_KEYS = BODY_COLORS.flatMap(({hex, words}) =>
  words.map(word => ({hex, key: searchKey(word)})),
);

/** The swatch for a colour as typed, or null. The last colour named is the main one. */
export function swatchFor(color) {
  const typed = searchKey(color);
  const [last] = COLOR_KEYS.filter(({key}) => typed.includes(key)).sort(
    (a, b) => typed.lastIndexOf(b.key) - typed.lastIndexOf(a.key),
  );
  return last?.hex ?? null;
}
