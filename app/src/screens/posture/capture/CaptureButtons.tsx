import type {MediaKind} from '@plumbline/core';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, type PressHandler} from '../../../components/Button';

/** The two ways to fill a slot. */
export interface CaptureWays {
  cameraDenied: boolean;
  onCamera: PressHandler;
  onImport: PressHandler;
}

export const CAMERA_ICONS = {photo: Camera, video: Video};

/** The dock of an empty slot. */
export function CaptureButtons({kind, ways}: {kind: MediaKind; ways: CaptureWays}): ReactNode {
  const {t} = useTranslation('posture');
  return (
    <>
      <Button
        variant={ways.cameraDenied ? 'primary' : 'tinted'}
        icon={Images}
        label={t(`${kind}.import`)}
        onPress={ways.onImport}
        className="flex-1"
      />
      {!ways.cameraDenied && (
        <Button
          icon={CAMERA_ICONS[kind]}
          label={t(`${kind}.take`)}
          onPress={ways.onCamera}
          className="flex-1"
        />
      )}
    </>
  );
}
