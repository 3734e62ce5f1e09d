import {useTheme} from './Theme';
import type {Tone} from './tones';

/** The tone for a status such as Booked or Saved. In coral the accent would read as a warning. */
export function useStatusTone(tone: Tone = 'accent'): Tone {
  return useTheme().accent === 'coral' && tone === 'accent' ? 'neutral' : tone;
}
