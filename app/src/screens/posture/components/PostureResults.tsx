import {POSTURE_METRICS, markedMediaOf, type Bundle, type Subject} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {PictureGallery} from './PictureGallery';
import {PostureReadings} from './PostureReadings';

export function PostureResults({subject}: {bundle: Bundle; subject: Subject}): ReactNode {
  const {t} = useTranslation('posture');
  const photos = markedMediaOf(subject);
  return (
    <Card title={t('alignment')}>
      <PictureGallery items={photos} />
      <PostureReadings pictures={photos} metrics={POSTURE_METRICS} />
    </Card>
  );
}
