import {expect, test} from 'vitest';
import {ACCENTS, themeOf} from './palettes';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(level => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(
  ACCENTS.flatMap(accent => [
    [accent, 'light'],
    [accent, 'dark'],
  ]),
)('every text pair of the %s %s theme reaches 4.5:1', (accent, scheme) => {
  const {colours, gradient} = themeOf(accent, scheme);
  const tones = ['good', 'mild', 'moderate', 'severe'];
  const pairs = [
    ...['ink', 'soft', 'accent', ...tones].flatMap(text =>
      ['card', 'well', 'tint'].map(ground => [colours[text], colours[ground]]),
    ),
    ...tones.map(tone => [colours[tone], colours[`${tone}Ground`]]),
    ...gradient.map(stop => [colours.ink, stop]),
    [colours.onAccent, colours.accent],
  ];
  expect(pairs.filter(pair => contrast(...pair) < 4.5)).toEqual([]);
});
