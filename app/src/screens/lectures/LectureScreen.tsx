import {secureUrlOf} from '@plumbline/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Divider} from '../../components/Row';
import {Screen, useBottomClearance} from '../../components/Screen';
import {EmptyState, Skeleton} from '../../components/States';
import {Text} from '../../components/Text';
import {useDevice} from '../../native/device';
import type {ScreenProps} from '../../navigation/routes';

function Page({url, title, onRetry}: {url: string; title: string; onRetry: () => void}): ReactNode {
  const {t} = useTranslation('lectures');
  const {WebPage} = useDevice();
  const marginBottom = useBottomClearance();
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const [failed, setFailed] = useState(!secureUrlOf(url));

  if (failed) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="neutral"
        title={t('failed.title')}
        message={t('failed.message')}
        action={{label: t('common:retry'), onPress: onRetry}}
      />
    );
  }
  return (
    <View className="flex-1 overflow-hidden rounded-card bg-card" style={{marginBottom}}>
      {/* Links can lead anywhere, so the reader always sees whose page this is. */}
      <View className="flex-row items-center justify-center gap-1.5 px-4 py-2">
        <Icon shape={Lock} size={13} colour="soft" />
        <Text variant="caption" numberOfLines={1} ellipsizeMode="head" className="shrink">
          {secureUrlOf(loadedUrl ?? url)?.host}
        </Text>
      </View>
      <Divider />
      <View className="flex-1">
        <WebPage url={url} title={title} onLoad={setLoadedUrl} onFail={() => setFailed(true)} />
        {!loadedUrl && (
          <View className="absolute inset-0 bg-card">
            <Skeleton rows={5} />
          </View>
        )}
      </View>
    </View>
  );
}

export function LectureScreen({route}: ScreenProps<'Lecture'>): ReactNode {
  const {t} = useTranslation('lectures');
  const {url, title} = route.params.lecture;
  const [attempt, setAttempt] = useState(0);
  const reload = (): void => setAttempt(attempt + 1);
  return (
    <Screen
      wide
      scrolls={false}
      title={title}
      action={<IconButton label={t('reload')} icon={RotateCw} onPress={reload} />}>
      <Page key={attempt} url={url} title={title} onRetry={reload} />
    </Screen>
  );
}
