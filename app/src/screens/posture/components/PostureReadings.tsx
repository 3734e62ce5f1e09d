import {readPostureSet, type MarkedPicture, type PostureMetric} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Rows} from '../../../components/Row';
import {useFormat} from '../../../hooks/useFormat';
import {postureValueWords} from '../wording';
import {ReadingRow} from './ReadingRow';

export function PostureReadings({
  pictures,
  metrics,
}: {
  pictures: MarkedPicture[];
  metrics: PostureMetric[];
}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const readings = readPostureSet(pictures);
  return (
    <Rows>
      {metrics.map(metric => {
        const reading = readings.find(other => other.metric === metric);
        return (
          <ReadingRow
            key={metric}
            name={t(`posture:metrics.${metric}`)}
            figure={reading && postureValueWords(metric, reading.value, {t, format})}
            verdict={reading?.verdict}
          />
        );
      })}
    </Rows>
  );
}
