const path = require('node:path');

const TONES = ['good', 'mild', 'moderate', 'severe'].flatMap(tone => [
  tone,
  `${tone}-ground`,
  `${tone}-fill`,
]);
// The values are in src/themes/palettes.ts.
const COLOURS = [
  'card',
  'well',
  'line',
  'ink',
  'soft',
  'accent',
  'on-accent',
  'tint',
  'second',
  'figure',
  'scrim',
  ...TONES,
];

module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: {
        ...Object.fromEntries(COLOURS.map(name => [name, `var(--${name})`])),
        // Tailwind's base styles give placeholders this colour, whose own value is too faint.
        gray: {400: 'var(--soft)'},
      },
      fontFamily: {
        rubik: ['Rubik-Regular'],
        'rubik-medium': ['Rubik-Medium'],
        'rubik-semibold': ['Rubik-SemiBold'],
      },
      borderRadius: {card: '17px', control: '14px'},
    },
  },
};
