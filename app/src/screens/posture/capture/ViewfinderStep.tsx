import {NO_MARKUP, pictureOverlay, type MediaView} from '@plumbline/core';
import Aperture from 'lucide-react-native/icons/aperture';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/States';
import {Text} from '../../../components/Text';
import type {ViewfinderHandle} from '../../../native/camera/parts';
import {useDevice} from '../../../native/device';
import type {CapturedFile} from '../../../native/files/parts';
import {WHOLE_PICTURE, fittedSize} from '../picture/framing';
import {OverlayLayer} from '../picture/OverlayLayer';
import {slotOf} from '../picture/pictureSet';
import {Stage} from '../picture/Stage';
import {Level} from './Level';
import {Step} from './Step';

interface Props {
  view: MediaView;
  /** Is handed the shot as it is being taken, and shows its own failures. */
  onShot: (shot: Promise<CapturedFile | null> | undefined) => Promise<void>;
  onBack: () => void;
}

/** The camera's live picture, under the grid, the plumb line and a level. */
export function ViewfinderStep({view, onShot, onBack}: Props): ReactNode {
  const {t} = useTranslation('posture');
  const {Viewfinder, takePhoto} = useDevice();
  const camera = useRef<ViewfinderHandle>(null);
  const [state, setState] = useState<'starting' | 'ready' | 'shooting' | 'lent' | 'failed'>(
    'starting',
  );
  const picture = {...NO_MARKUP, view, width: 300, height: 400};

  async function shoot(): Promise<void> {
    setState('shooting');
    await onShot(camera.current?.takePhoto());
    setState('ready');
  }

  async function lendToCameraApp(): Promise<void> {
    setState('lent');
    await onShot(takePhoto());
    setState('starting');
  }

  return (
    <Step
      title={t(`photo.names.${slotOf(view)}`)}
      onBack={onBack}
      dock={
        <>
          <Button
            variant="tinted"
            label={t('camera.app')}
            disabled={state === 'shooting'}
            busy={state === 'lent'}
            onPress={lendToCameraApp}
            className="flex-1"
          />
          <Button
            icon={Aperture}
            label={t('camera.shoot')}
            disabled={state !== 'ready'}
            busy={state === 'shooting'}
            onPress={shoot}
            className="flex-[1.6]"
          />
        </>
      }>
      <Text colour="soft" className="px-2 py-1.5 text-center">
        {t('camera.aim')}
      </Text>
      <Stage className="flex-1 items-center justify-center">
        {room => {
          const stage = fittedSize(room, picture);
          return (
            <View className="absolute" style={stage}>
              {state !== 'lent' && (
                <Viewfinder
                  ref={camera}
                  onReady={() => setState('ready')}
                  onError={() => setState('failed')}
                />
              )}
              <OverlayLayer
                framing={{stage, picture, zoom: WHOLE_PICTURE}}
                overlay={pictureOverlay(picture, [])}
              />
              <Level />
            </View>
          );
        }}
      </Stage>
      {state === 'failed' && <Notice tone="severe" text={t('camera.failures.noCamera')} />}
    </Step>
  );
}
