import {tidyText} from '../../src/rules/text';

test('pasted text with loose marks is stored as typed text is', () => {
  const typed = 'ボディパール Zoë Việt';
  expect(tidyText(typed.normalize('NFD'))).toBe(typed);
});

test('a name kanji that NFC would rewrite is kept', () => {
  expect(tidyText('\ufa19田 ハ\u3099')).toBe('\ufa19田 バ');
});
