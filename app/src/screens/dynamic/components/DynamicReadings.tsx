import {dynamicMetricsOf, readDynamic, type MarkedPicture, type Side} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Rows} from '../../../components/Row';
import {useFormat} from '../../../hooks/useFormat';
import {ReadingRow} from '../../posture/components/ReadingRow';

interface Props {
  clips: MarkedPicture[];
  side: Side;
  children?: ReactNode;
}

/** A row for everything that these clips' views can measure, and then any further rows. */
export function DynamicReadings({clips, side, children}: Props): ReactNode {
  const {t} = useTranslation('dynamic');
  const format = useFormat();
  const rowsOf = (clip: MarkedPicture): ReactNode[] =>
    dynamicMetricsOf(clip.view, side).map(({metric, side: leg}) => {
      const reading = readDynamic(clip, side).find(
        other => other.metric === metric && other.side === leg,
      );
      return (
        <ReadingRow
          key={`${clip.view}.${metric}.${leg}`}
          name={t(`metrics.${metric}`, {context: leg})}
          figure={
            reading &&
            t(`values.${metric}`, {
              context: reading.value < 0 ? 'negative' : undefined,
              size: format.number(Math.abs(reading.value)),
            })
          }
          verdict={reading?.verdict}
        />
      );
    });
  return (
    <Rows>
      {clips.flatMap(rowsOf)}
      {children}
    </Rows>
  );
}
