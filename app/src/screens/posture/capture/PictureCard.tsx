import type {Side} from '@plumbline/core';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, IconButton, type PressHandler} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useConfirm} from '../../../components/Confirm';
import {MarkedPictureView} from '../picture/MarkedPictureView';
import type {ShownPicture} from '../picture/pictureSet';
import {CAMERA_ICONS, type CaptureWays} from './CaptureButtons';

interface Props extends PropsWithChildren {
  picture: ShownPicture;
  side?: Side;
  ways: CaptureWays;
  onMark: () => void;
  onRemove: PressHandler;
}

/** A filled slot: the marked-up picture, and what can be done to it. */
export function PictureCard({picture, side, ways, onMark, onRemove, children}: Props): ReactNode {
  const {t} = useTranslation('posture');
  const confirm = useConfirm();
  const {kind} = picture;
  const hasPoints = picture.points.length > 0;

  async function remove(): Promise<void> {
    const message = hasPoints ? t('pointsGoToo') : undefined;
    const title = t(`${kind}.removeQuestion`);
    if (await confirm({title, message, action: t('common:remove'), destructive: true})) onRemove();
  }

  return (
    <Card>
      <MarkedPictureView
        picture={picture}
        side={side}
        onPress={onMark}
        className="aspect-square w-full"
      />
      <View className="flex-row items-center gap-1">
        <Button
          variant="tinted"
          icon={Crosshair}
          label={t(hasPoints ? 'editPoints' : 'markPoints')}
          disabled={!picture.uri}
          onPress={onMark}
          className="mr-1 flex-1"
        />
        {!ways.cameraDenied && (
          <IconButton
            variant="bare"
            icon={CAMERA_ICONS[kind]}
            label={t(`${kind}.retake`)}
            onPress={ways.onCamera}
          />
        )}
        <IconButton
          variant="bare"
          icon={Images}
          label={t(`${kind}.import`)}
          onPress={ways.onImport}
        />
        <IconButton variant="bare" icon={Trash} label={t(`${kind}.remove`)} onPress={remove} />
      </View>
      {children}
    </Card>
  );
}
