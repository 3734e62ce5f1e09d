import {
  postureMetricOf,
  readPostureSet,
  type MarkedPicture,
  type Measurement,
  type PostureMetric,
} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Rows} from '../../../components/Row';
import {useFormat} from '../../../hooks/useFormat';
import {postureValueWords} from '../wording';
import {ReadingRow} from './ReadingRow';

export function PostureReadings({
  pictures,
  metrics,
  earlier = [],
}: {
  pictures: MarkedPicture[];
  metrics: PostureMetric[];
  /** The client's last figures before these. */
  earlier?: Measurement[];
}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const readings = readPostureSet(pictures);
  return (
    <Rows>
      {metrics.map(metric => {
        const reading = readings.find(other => other.metric === metric);
        const last = earlier.find(({key}) => postureMetricOf(key) === metric);
        const wordsFor = ({value}: {value: number}): string =>
          postureValueWords(metric, value, {t, format});
        const before = last ? ` · ${t('posture:was', {figure: wordsFor(last)})}` : '';
        return (
          <ReadingRow
            key={metric}
            name={t(`posture:metrics.${metric}`)}
            figure={reading && wordsFor(reading) + before}
            verdict={reading?.verdict}
          />
        );
      })}
    </Rows>
  );
}
