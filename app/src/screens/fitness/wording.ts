import {scoreScale, type FitnessFigures, type FitnessTest} from '@plumbline/core';
import type {AreaWording} from '../analysis/areaWording';
import {gradeVerdict, scoreWords} from './scoreWords';

export const fitnessWording: AreaWording = {
  finding: ({figures}, voice) => {
    const {t} = voice;
    const {test, value, grade, normLow, normHigh} = figures as FitnessFigures;
    const words = scoreWords(test, voice);
    const score = words.score(value);
    return {
      title: t(`fitness:finding.${grade}`, {name: t(`fitness:tests.${test}.name`)}),
      detail:
        normLow === undefined || normHigh === undefined
          ? t('fitness:finding.onBothTables', {score})
          : t('fitness:finding.detail', {score, range: words.range(normLow, normHigh)}),
      reason: t(`fitness:tests.${test}.quality`),
    };
  },

  measurement: ({key, value, grade, normLow, normHigh}, voice) => {
    const test = key as FitnessTest;
    const words = scoreWords(test, voice);
    return {
      name: voice.t(`fitness:tests.${test}.name`),
      value: words.score(value),
      norm: normLow === null || normHigh === null ? undefined : words.range(normLow, normHigh),
      verdict: grade ? gradeVerdict(grade, voice) : undefined,
      change: words.change,
      inUserUnits: stored => scoreScale(test, voice.units).toReading(stored),
    };
  },
};
