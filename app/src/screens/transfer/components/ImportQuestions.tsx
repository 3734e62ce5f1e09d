import {IMPORT_ENCODINGS} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Segmented} from '../../../components/Segmented';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';
import type {ChoosingProps} from './ColumnChoices';

/** What the file leaves open, each asked once for all its rows. */
export function ImportQuestions({
  plan: {garbled, dayQuestion},
  choices,
  onChoose,
}: ChoosingProps): ReactNode {
  const {t} = useTranslation('transfer');
  const format = useFormat();
  return (
    <>
      {(garbled || choices.encoding !== undefined) && (
        <Card title={t('encoding.question')}>
          <Text colour="soft">{t('encoding.why')}</Text>
          <Segmented
            label={t('encoding.question')}
            value={choices.encoding ?? null}
            options={IMPORT_ENCODINGS.map(value => ({value, label: t(`encoding.${value}`)}))}
            onChange={encoding => onChoose({encoding})}
          />
        </Card>
      )}
      {dayQuestion && (
        <Card title={t('dayOrder.question', {value: dayQuestion.value})}>
          <Text colour="soft">{t('dayOrder.why')}</Text>
          <Segmented
            label={t('dayOrder.question', {value: dayQuestion.value})}
            value={choices.dayOrder ?? null}
            options={dayQuestion.readings.map(({order, day}) => ({
              value: order,
              label: day ? format.day(day, 'date') : t(`dayOrder.${order}`),
            }))}
            onChange={dayOrder => onChoose({dayOrder})}
          />
        </Card>
      )}
    </>
  );
}
