import fc from 'fast-check';
import {swatchFor} from '../../src/rules/bodyColors';
import {
  DOCUMENT_NUMBER,
  documentNumberFrom,
} from '../../src/rules/documentNumber';
import {createSearch} from '../../src/rules/search';
import {jobKeys} from '../../src/rules/searchKey';

const SEEDED = {seed: 1234, numRuns: 300};
const entry = (
  plate,
  model = '',
  customerName = '',
  numberKey = 'aa00aa00',
) => ({plate, numberKey, ...jobKeys({plate, model, customerName})});
const platesFound = (entries, query) =>
  createSearch(entries)(query).map(({plate}) => plate);

const SHINAGAWA = '品川 300 さ 12-34';
const NERIMA = '練馬 500 す 12−34';
const ADACHI = '足立 300 ね 12-35';
const YOKOHAMA = '横浜 30A な ・・12';
const JOBS = [
  entry(SHINAGAWA, 'プリウス', '髙橋'),
  entry(NERIMA, 'ﾌｨｯﾄ'),
  entry(ADACHI, 'N-BOX', '', 'kd48mp27'),
  entry(YOKOHAMA, 'Corolla', 'Zoë O’Neill'),
  entry('7ABC987', 'CX-5'),
];

test.each([
  ['1234', [SHINAGAWA, NERIMA]],
  ['１２３４', [SHINAGAWA, NERIMA]],
  ['12ー34', [SHINAGAWA, NERIMA]],
  ['12', [YOKOHAMA, SHINAGAWA, NERIMA, ADACHI]],
  ['ぷりうす', [SHINAGAWA]],
  ['フィット', [NERIMA]],
  ['nbox', [ADACHI]],
  ['corola', [YOKOHAMA]],
  ['プリユス', [SHINAGAWA]],
  ['高橋', [SHINAGAWA]],
  ["zoe o'neill", [YOKOHAMA]],
  ['品川　1234', [SHINAGAWA]],
  ['練馬 12 34', [NERIMA]],
  ['corola 12', [YOKOHAMA]],
  ['KD48-MP27', [ADACHI]],
  ['mp27', [ADACHI]],
  ['48', []],
  ['1236', []],
  ['cx6', []],
  ['%', []],
])('%j finds %j', (query, plates) => {
  expect(platesFound(JOBS, query)).toEqual(plates);
});

test('four digits find exactly the plates that have them, exact serials first', () => {
  const dash = fc.constantFrom('', ' ', '-', 'ー', '−', '‐', '–', '―', '－');
  const serial = fc.stringMatching(/^[12][0-2]{3}$/);
  const written = fc
    .tuple(serial, dash, fc.boolean())
    .map(([digits, mark, isWide]) => {
      const text = digits.slice(0, 2) + mark + digits.slice(2);
      return {
        digits,
        text: isWide ? text.replace(/\d/g, digit => '０１２'[digit]) : text,
      };
    });
  fc.assert(
    fc.property(
      fc.array(written, {minLength: 20, maxLength: 60}),
      written,
      (serials, query) => {
        const plateOf = ({text}) => `品川 300 さ ${text}`;
        const inside = `${query.digits}9`;
        const entries = [inside, ...serials.map(plateOf)].map(plate =>
          entry(plate, 'Prius'),
        );
        const exact = serials.filter(({digits}) => digits === query.digits);
        expect(platesFound(entries, query.text)).toEqual([
          ...exact.map(plateOf),
          inside,
        ]);
      },
    ),
    SEEDED,
  );
});

test('a model is found with any one letter left out', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-z]{6,12}$/), fc.nat(5), (model, at) => {
      const typo = model.slice(0, at) + model.slice(at + 1);
      expect(
        platesFound([entry('1', model), entry('2', 'ハリアー')], typo),
      ).toEqual(['1']);
    }),
    SEEDED,
  );
});

test('every id gives a well-formed document number', () => {
  fc.assert(
    fc.property(fc.uuid(), id => {
      expect(documentNumberFrom(id)).toMatch(DOCUMENT_NUMBER);
    }),
    SEEDED,
  );
});

test("a maker's colour name gets the swatch of its main colour", () => {
  expect(swatchFor('プレシャスブラックパール')).toBe(swatchFor('Black'));
  expect(swatchFor('Bluish Grey')).toBe(swatchFor('グレー'));
  expect(swatchFor('Soul Red')).not.toBe(swatchFor('Black'));
  expect(swatchFor('Champagne')).toBeNull();
});
