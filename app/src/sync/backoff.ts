const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 60_000;

/** Doubles with each failure up to a minute. The jitter keeps phones from returning all at once. */
export function backoffMs(failures: number, random: () => number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** (failures - 1), LONGEST_DELAY_MS) * (0.5 + random() / 2);
}
