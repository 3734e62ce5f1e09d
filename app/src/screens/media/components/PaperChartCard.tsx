import {mediaUnder, type Chart} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {ChartPages} from './ChartPages';
import {UploadNotice} from './UploadNotice';

/** A client's paper chart, to be read. Draws nothing if they have none. */
export function PaperChartCard({chart}: {chart: Chart}): ReactNode {
  const {t} = useTranslation('media');
  const pages = mediaUnder(chart, null);
  if (pages.length === 0) return null;
  return (
    <Card
      title={t('chart.title')}
      action={<Text variant="caption">{t('chart.pages', {count: pages.length})}</Text>}>
      <ChartPages pages={pages} />
      <UploadNotice chart={chart} assessmentId={null} />
    </Card>
  );
}
