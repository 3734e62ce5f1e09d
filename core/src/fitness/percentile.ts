import {meanBy} from 'es-toolkit';
import type {FitnessNorm} from './norms';

/** `about` the rank, or `under` or `over` it for a score beyond the table's ends. */
export interface FitnessPercentile {
  relation: 'under' | 'about' | 'over';
  rank: number;
}

/** No table is finer than steps of 5. */
const about = (rank: number): FitnessPercentile => ({
  relation: 'about',
  rank: Math.round(rank / 5) * 5,
});

/** Interpolates between published percentiles. A score that several share takes their mean. */
export function percentileOf(
  {percentiles}: FitnessNorm,
  value: number,
  direction: number,
): FitnessPercentile | null {
  const equal = percentiles.filter(({score}) => score === value);
  if (equal.length > 0) return about(meanBy(equal, ({rank}) => rank));

  const worse = percentiles.filter(({score}) => direction * score < direction * value).at(-1);
  const better = percentiles.find(({score}) => direction * score > direction * value);
  if (!worse) return better ? {relation: 'under', rank: better.rank} : null;
  if (!better) return {relation: 'over', rank: worse.rank};
  const share = (value - worse.score) / (better.score - worse.score);
  return about(worse.rank + share * (better.rank - worse.rank));
}
