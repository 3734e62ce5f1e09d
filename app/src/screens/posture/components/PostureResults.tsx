import {
  POSTURE_METRICS,
  markedMediaOf,
  previousMeasurements,
  type Bundle,
  type Subject,
} from '@plumbline/core';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {PictureGallery} from './PictureGallery';
import {PostureReadings} from './PostureReadings';

export function PostureResults({bundle, subject}: {bundle: Bundle; subject: Subject}): ReactNode {
  const {t} = useTranslation('posture');
  const photos = markedMediaOf(subject);
  const {assessment} = subject;
  const earlier = useMemo(
    () => [...previousMeasurements(bundle, assessment).values()],
    [bundle, assessment],
  );
  return (
    <Card title={t('alignment')}>
      <PictureGallery items={photos} />
      <PostureReadings pictures={photos} metrics={POSTURE_METRICS} earlier={earlier} />
    </Card>
  );
}
