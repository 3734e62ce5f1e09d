import type {ColourName} from './palettes';

/** What a chip, a notice or a badge means. A finding's severity is a tone as it stands. */
export type Tone = 'neutral' | 'accent' | 'good' | 'mild' | 'moderate' | 'severe';

export const TONES = {
  neutral: {text: 'soft', fill: 'figure', ground: 'bg-well'},
  accent: {text: 'accent', fill: 'accent', ground: 'bg-tint'},
  good: {text: 'good', fill: 'goodFill', ground: 'bg-good-ground'},
  mild: {text: 'mild', fill: 'mildFill', ground: 'bg-mild-ground'},
  moderate: {text: 'moderate', fill: 'moderateFill', ground: 'bg-moderate-ground'},
  severe: {text: 'severe', fill: 'severeFill', ground: 'bg-severe-ground'},
} as const satisfies Record<Tone, {text: ColourName; fill: ColourName; ground: string}>;
