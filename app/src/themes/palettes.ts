export const ACCENTS = ['blue', 'violet', 'green', 'coral'] as const;
export type Accent = (typeof ACCENTS)[number];
export type Scheme = 'light' | 'dark';

const FILLS = {
  goodFill: '#35B56B',
  mildFill: '#F2C23E',
  moderateFill: '#F5853F',
  severeFill: '#E5484D',
};

const NEUTRALS = {
  light: {
    card: '#FFFFFF',
    well: '#EDF2F5',
    line: '#DFE6EC',
    ink: '#17202B',
    soft: '#566170',
    figure: '#8195AE',
    scrim: '#0B121A80',
    good: '#0B7038',
    goodGround: '#D9F6E4',
    mild: '#7F5A00',
    mildGround: '#FFF1C7',
    moderate: '#A8420A',
    moderateGround: '#FFE4D1',
    severe: '#B81E2C',
    severeGround: '#FFE0E2',
    ...FILLS,
  },
  dark: {
    card: '#23272D',
    well: '#171A1F',
    line: '#343A42',
    ink: '#F2F5F8',
    soft: '#A9B3BF',
    figure: '#8195AE',
    scrim: '#000000A6',
    good: '#6FDD9C',
    goodGround: '#1D3B2A',
    mild: '#F3CE62',
    mildGround: '#3F3618',
    moderate: '#FFAB73',
    moderateGround: '#47301F',
    severe: '#FF9AA2',
    severeGround: '#4A2428',
    ...FILLS,
  },
};

interface AccentColours {
  accent: string;
  onAccent: string;
  tint: string;
  /** For graphics only: it is too light for text. */
  second: string;
}

type Gradient = readonly [string, string, string, string];

const ACCENT_SETS: Record<Accent, Record<Scheme, AccentColours & {gradient: Gradient}>> = {
  blue: {
    light: {
      accent: '#0A66D0',
      onAccent: '#FFFFFF',
      tint: '#DFF0FF',
      second: '#19BFB0',
      gradient: ['#B4EEEC', '#8FD6FF', '#CDF8F1', '#C9EBF3'],
    },
    dark: {
      accent: '#5DB4FF',
      onAccent: '#06233F',
      tint: '#21384D',
      second: '#19BFB0',
      gradient: ['#11666B', '#10507C', '#171B21', '#182223'],
    },
  },
  violet: {
    light: {
      accent: '#6A3FD4',
      onAccent: '#FFFFFF',
      tint: '#EEE7FF',
      second: '#E26BD0',
      gradient: ['#F1D3F5', '#C9BBFF', '#E9E2FD', '#DCDDF7'],
    },
    dark: {
      accent: '#BBA2FF',
      onAccent: '#22104D',
      tint: '#37304F',
      second: '#E26BD0',
      gradient: ['#632B73', '#3D2F8A', '#191821', '#1F1B28'],
    },
  },
  green: {
    light: {
      accent: '#0A7350',
      onAccent: '#FFFFFF',
      tint: '#DBF5E9',
      second: '#8CC63F',
      gradient: ['#DAF3B9', '#9FE3BC', '#DDF8E3', '#CDEDDD'],
    },
    dark: {
      accent: '#5FD9A5',
      onAccent: '#05291B',
      tint: '#1F3D33',
      second: '#8CC63F',
      gradient: ['#3A6423', '#115C45', '#161C1A', '#18231E'],
    },
  },
  coral: {
    light: {
      accent: '#B93A26',
      onAccent: '#FFFFFF',
      tint: '#FFE9E3',
      second: '#B45FC9',
      gradient: ['#FFE3BD', '#FFBBA8', '#FFE9DE', '#F8DCDA'],
    },
    dark: {
      accent: '#FF9E88',
      onAccent: '#3F1007',
      tint: '#49302C',
      second: '#B45FC9',
      gradient: ['#82461A', '#7C2D2D', '#1E1919', '#251C1B'],
    },
  },
};

export const GRADIENT_STOPS = {light: [0.08, 0.26, 0.62, 1], dark: [0.06, 0.24, 0.6, 1]} as const;

export type Colours = (typeof NEUTRALS)['light'] & AccentColours;
export type ColourName = keyof Colours;

export interface Theme {
  accent: Accent;
  scheme: Scheme;
  colours: Colours;
  gradient: Gradient;
}

export function themeOf(accent: Accent, scheme: Scheme): Theme {
  const {gradient, ...accentColours} = ACCENT_SETS[accent][scheme];
  return {accent, scheme, gradient, colours: {...NEUTRALS[scheme], ...accentColours}};
}
