import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/Button';
import {Screen, useBottomClearance} from '../../../components/Screen';
import {EmptyState, ErrorState, Skeleton} from '../../../components/States';
import {ThemedModal} from '../../../components/ThemedModal';
import {useDevice} from '../../../native/device';
import {useViewableUri, viewableKey, type Viewable} from '../viewable';
import {PhotoReader} from './PhotoReader';

interface Props {
  title: string;
  viewable: Viewable;
}

function Content({title, viewable}: Props): ReactNode {
  const {t} = useTranslation('media');
  const {ClipView} = useDevice();
  const {data: uri, error, refetch} = useViewableUri(viewable, 'full');
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (uri === undefined) return <Skeleton />;
  if (uri === null) {
    return (
      <EmptyState
        icon={CloudUpload}
        title={t('viewer.elsewhere.title')}
        message={t('viewer.elsewhere.message')}
      />
    );
  }
  if (viewable.kind === 'photo') return <PhotoReader uri={uri} label={title} />;
  return (
    <View className="flex-1 overflow-hidden rounded-card bg-well">
      <ClipView playing uri={uri} positionMs={0} />
    </View>
  );
}

/** One photo or clip over the whole screen. It is shown while mounted. */
export function MediaViewer({
  title,
  viewable,
  dock,
  onClose,
}: Props & {dock?: ReactNode; onClose: () => void}): ReactNode {
  const {t} = useTranslation();
  const clearance = useBottomClearance();
  return (
    <ThemedModal title={title} onClose={onClose}>
      <Screen
        root
        wide
        scrolls={false}
        title={title}
        dock={dock}
        action={<IconButton icon={X} label={t('close')} onPress={onClose} />}>
        <View className="flex-1" style={{paddingBottom: dock ? 10 : clearance}}>
          <Content key={viewableKey(viewable)} title={title} viewable={viewable} />
        </View>
      </Screen>
    </ThemedModal>
  );
}
