import CameraOff from 'lucide-react-native/icons/camera-off';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconBadge} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {showProblem} from '../../../components/toast';
import {useDevice} from '../../../native/device';

export function CameraDenied(): ReactNode {
  const {t} = useTranslation('posture');
  const {openSettings} = useDevice();
  return (
    <Card>
      <View className="flex-row gap-3">
        <IconBadge shape={CameraOff} tone="mild" />
        <View className="flex-1 gap-0.5">
          <Text variant="action">{t('camera.denied.title')}</Text>
          <Text variant="caption">{t('camera.denied.message')}</Text>
        </View>
      </View>
      <Button
        variant="tinted"
        icon={Settings}
        label={t('camera.denied.open')}
        onPress={() => openSettings().catch(() => showProblem(t('camera.denied.notOpened')))}
      />
    </Card>
  );
}
