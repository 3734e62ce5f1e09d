import {
  analyse,
  findOrRefuse,
  previousMeasurements,
  progressBetween,
  subjectOf,
  type Bundle,
  type Finding,
} from '@plumbline/core';
import {memoize} from 'es-toolkit';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextColour} from '../../components/Text';
import {useFormat} from '../../hooks/useFormat';
import {TONES} from '../../themes/tones';
import {PROGRESS_LOOKS} from '../progress/looks';
import {useWording} from './useWording';

export type ChangeOf = (finding: Finding) => {words: string; colour: TextColour} | null;

/** How the figure behind a finding has moved since it was last measured: "+14° since 26 Nov". */
export function useChanges(bundle: Bundle): ChangeOf {
  const {t} = useTranslation('analysis');
  const format = useFormat();
  const wording = useWording();
  const figuresOf = useMemo(
    () =>
      memoize((assessmentId: string) => {
        const assessment = findOrRefuse(bundle.assessments, assessmentId);
        const {measurements} = analyse(subjectOf(bundle, assessment));
        return {
          type: assessment.type,
          measurements,
          previous: previousMeasurements(bundle, assessment),
        };
      }),
    [bundle],
  );

  return finding => {
    if (finding.source !== 'rule') return null;
    const {type, measurements, previous} = figuresOf(finding.assessmentId);
    const now = measurements.find(({key}) => key === finding.topic || key === finding.figures.test);
    const before = now && previous.get(now.key);
    if (!before) return null;
    const date = format.day(before.assessment.date);
    if (now.value === before.value) return {words: t('finding.unchanged', {date}), colour: 'soft'};
    const change = wording.measurement(type, now).change(now.value - before.value);
    const {tone} = PROGRESS_LOOKS[progressBetween(before, now)];
    return {words: t('finding.change', {change, date}), colour: TONES[tone].text};
  };
}
