import type {FitnessGrading, FitnessNorm} from '@plumbline/core';
import type {Voice} from '../analysis/areaWording';
import type {ScoreWords} from './scoreWords';

/** "women aged 70–74" */
export function groupWords(norms: FitnessNorm[], {t}: Voice): string | undefined {
  const [norm, otherSex] = norms;
  if (!norm) return undefined;
  const {fromAge: from, toAge: to} = norm;
  const span = from === to ? 'year' : 'band';
  return t(`fitness:group.${to === null ? 'open' : span}`, {
    people: t(`fitness:people.${otherSex ? 'both' : norm.sex}${from < 18 ? 'Young' : ''}`),
    from,
    to,
  });
}

/** "Normal 10–15", or each sex's range where both tables apply. */
export function normalWords(norms: FitnessNorm[], words: ScoreWords, {t}: Voice): string {
  const [range, women] = norms.map(({normal}) => words.range(...normal));
  if (!range) return t('fitness:noNorm');
  return women ? t('fitness:normalForBoth', {men: range, women}) : t('fitness:normal', {range});
}

/** "Rikli & Jones 1999, women aged 70–74" */
export function sourceWords(norms: FitnessNorm[], age: number, voice: Voice): string | undefined {
  const [norm] = norms;
  if (!norm) return undefined;
  return voice.t(age < norm.fromAge ? 'fitness:borrowedSource' : 'fitness:source', {
    source: voice.t(`fitness:sources.${norm.source}`),
    group: groupWords(norms, voice),
    age,
  });
}

export function percentileWords({percentile}: FitnessGrading, {t}: Voice): string | null {
  return percentile && t(`fitness:percentile.${percentile.relation}`, {rank: percentile.rank});
}
