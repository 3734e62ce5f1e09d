import type {Chart} from '@plumbline/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/States';
import {Text} from '../../../components/Text';
import {useUploadProgress} from '../../../hooks/media';
import {useSyncStatus} from '../../../hooks/sync';

/** "Uploading n of m" for an assessment, or for the paper chart. Draws nothing once all are sent. */
export function UploadNotice({
  chart,
  assessmentId,
}: {
  chart: Chart;
  assessmentId: string | null;
}): ReactNode {
  const {t} = useTranslation('media');
  const progress = useUploadProgress(chart, assessmentId);
  const online = useSyncStatus(status => status.online);
  if (!progress) return null;
  return (
    <Notice icon={online ? CloudUpload : CloudOff} text={t('uploading', progress)}>
      {!online && (
        <Text variant="caption" colour="accent">
          {t('noNetwork')}
        </Text>
      )}
    </Notice>
  );
}
