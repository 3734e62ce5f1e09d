import {compact} from 'es-toolkit';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Notice} from '../../../components/States';
import {Text} from '../../../components/Text';
import {showCaptureFailure} from '../../../hooks/camera';
import {useDevice} from '../../../native/device';
import type {PaperChartEdit} from '../usePaperChartEdit';
import {ChartPages} from './ChartPages';

const MOST_PAGES_AT_ONCE = 30;

export function PaperChartField({
  edit: {pages, failedPage, add, remove},
}: {
  edit: PaperChartEdit;
}): ReactNode {
  const {t} = useTranslation('media');
  const {takePhoto, importPhotos} = useDevice();
  return (
    <Card title={t('chart.title')}>
      {pages.length > 0 ? (
        <ChartPages pages={pages} onRemove={remove} />
      ) : (
        <Text colour="soft">{t('chart.hint')}</Text>
      )}
      {failedPage !== null && (
        <Notice tone="severe" text={t('chart.notAllSaved', {page: failedPage})} />
      )}
      <View className="flex-row gap-2.5">
        <Button
          variant="tinted"
          className="flex-1"
          icon={Camera}
          label={t('chart.take')}
          onPress={() => takePhoto().then(file => add(compact([file])), showCaptureFailure)}
        />
        <Button
          variant="tinted"
          className="flex-1"
          icon={Images}
          label={t('chart.import')}
          spokenLabel={t('chart.importSpoken')}
          onPress={() => importPhotos(MOST_PAGES_AT_ONCE).then(add, showCaptureFailure)}
        />
      </View>
    </Card>
  );
}
