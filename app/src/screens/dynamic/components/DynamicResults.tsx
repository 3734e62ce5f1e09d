import {
  DYNAMIC_CHECKS,
  dynamicTrialOf,
  markedMediaOf,
  seenDynamicChecks,
  watchedDynamicChecks,
  type Bundle,
  type Subject,
} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {PictureGallery} from '../../posture/components/PictureGallery';
import {ReadingRow} from '../../posture/components/ReadingRow';
import {DynamicReadings} from './DynamicReadings';

export function DynamicResults({subject}: {bundle: Bundle; subject: Subject}): ReactNode {
  const {t} = useTranslation('dynamic');
  const {test, side} = dynamicTrialOf(subject.assessment);
  const clips = markedMediaOf(subject);
  const seen = seenDynamicChecks(subject.body.measurements);
  const watched = watchedDynamicChecks(clips, subject.body.measurements);
  return (
    <Card title={t(`tests.${test}`)} action={<Chip label={t(`common:sides.${side}`)} />}>
      <PictureGallery items={clips} side={side} />
      <DynamicReadings clips={clips} side={side}>
        {DYNAMIC_CHECKS.map(check => (
          <ReadingRow
            key={check}
            name={t(`checks.${check}.name`)}
            figure={
              watched.includes(check) ? t(seen.includes(check) ? 'seen' : 'notSeen') : undefined
            }
            verdict={seen.includes(check) ? 'mild' : null}
          />
        ))}
      </DynamicReadings>
    </Card>
  );
}
