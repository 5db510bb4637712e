import {DARK, LIGHT} from '../../src/shared/constants/colors';

function luminance(hex) {
  const [r, g, b] = hex.match(/\w\w/g).map(pair => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(pair) {
  const [dark, light] = pair.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

test.each([
  ['light', LIGHT],
  ['dark', DARK],
])('all %s text has a contrast of 4.5', (_name, colors) => {
  const inks = [
    colors.text,
    colors.quiet,
    colors.dangerText,
    colors.tones.accent.text,
  ];
  const pairs = [
    [colors.onAction, colors.action],
    ...Object.values(colors.tones).map(({text, fill}) => [text, fill]),
    ...inks.flatMap(ink => [
      [ink, colors.screen],
      [ink, colors.card],
    ]),
  ];
  expect(pairs.filter(pair => contrast(pair) < 4.5)).toEqual([]);
});
