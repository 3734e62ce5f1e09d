import type {DatedMeasurement, Side, Trend} from '@plumbline/core';
import {useTranslation} from 'react-i18next';
import type {MeasurementWords} from '../analysis/areaWording';
import {useWording} from '../analysis/useWording';

interface TrendWords {
  wordsOf: (measurement: DatedMeasurement) => MeasurementWords;
  /** "Right +31°" */
  onSide: (side: Side, text: string) => string;
  /** "Left 168° · Right 132°" */
  latestOf: (trend: Trend) => string;
}

export function useTrendWords(): TrendWords {
  const {t} = useTranslation();
  const wording = useWording();
  const wordsOf: TrendWords['wordsOf'] = point => wording.measurement(point.assessment.type, point);
  const onSide: TrendWords['onSide'] = (side, text) =>
    side === 'none' ? text : `${t(`sides.${side}`)} ${text}`;
  return {
    wordsOf,
    onSide,
    latestOf: ({lines}) =>
      lines.map(({side, latest}) => onSide(side, wordsOf(latest).value)).join(' · '),
  };
}
