import {measure} from '../../src/report/layout/measure';
import {shorten, wrap} from '../../src/report/layout/wrap';

const STYLE = {size: 10, bold: false};
const widthOf = text => measure(text, STYLE) + 0.01;

test('English breaks between words', () => {
  expect(wrap('wash and polish', STYLE, widthOf('wash and pol'))).toEqual([
    'wash and',
    'polish',
  ]);
});

test('a Japanese line does not start with punctuation', () => {
  expect(wrap('洗車研磨、脱脂', STYLE, widthOf('洗車研磨'))).toEqual([
    '洗車研',
    '磨、脱脂',
  ]);
});

test('a word wider than the line breaks inside', () => {
  expect(wrap('aaaaaaa', STYLE, widthOf('aaa'))).toEqual(['aaa', 'aaa', 'a']);
});

test.each(['𠮷', '👨‍👩‍👧', '🇯🇵', 'e\u0301'])('%s is never split', character => {
  const lines = wrap(character.repeat(3), STYLE, widthOf(character) * 1.9);
  expect(lines).toEqual([character, character, character]);
});

test('line ends are kept, and a run of blank lines becomes one', () => {
  expect(wrap('a\nb\n\n \n\nc', STYLE, 100)).toEqual(['a', 'b', '', 'c']);
});

test('shortened text makes room for its mark', () => {
  const lines = ['洗車研磨', '脱脂塗布', '乾燥'];
  const width = widthOf('洗車研磨');
  expect(shorten(lines, 2, STYLE, width)).toEqual(['洗車研磨', '脱脂塗…']);
  expect(shorten(lines, 3, STYLE, width)).toEqual(lines);
});
