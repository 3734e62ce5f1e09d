export interface FeedbackParts {
  /** `tick` for a small confirmation, `success` for a finished step, `warning` for "stop". */
  vibrate: (kind: 'tick' | 'success' | 'warning') => void;
  playSound: (kind: 'tick' | 'start' | 'finish') => void;
}
