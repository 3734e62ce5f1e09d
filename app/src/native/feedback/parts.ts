export type Vibration = 'tick' | 'success' | 'warning';
export type Sound = 'tick' | 'start' | 'finish';

export interface FeedbackParts {
  /** `tick` for a small confirmation, `success` for a finished step, `warning` for "stop". */
  vibrate: (kind: Vibration) => void;
  playSound: (kind: Sound) => void;
}
