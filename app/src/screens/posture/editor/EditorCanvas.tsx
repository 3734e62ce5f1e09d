import type {PictureOverlay, PictureSize} from '@plumbline/core';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {IconButton} from '../../../components/Button';
import {WHOLE_PICTURE, centredOn, onStage} from '../picture/framing';
import {OverlayLayer} from '../picture/OverlayLayer';
import {PictureLayer} from '../picture/PictureLayer';
import {slotOf, type ShownPicture} from '../picture/pictureSet';
import {Magnifier} from './Magnifier';
import {usePointDrag, type DragHandlers} from './usePointDrag';
import {useZoom} from './useZoom';

const BUTTON_ZOOM = 2.5;

interface Props extends DragHandlers, PropsWithChildren {
  stage: PictureSize;
  picture: ShownPicture;
  overlay: PictureOverlay;
  selected: string | null;
  isHolding: boolean;
}

/** The picture under the fingers. Its children are further round buttons. */
export function EditorCanvas({
  stage,
  picture,
  overlay,
  selected,
  isHolding,
  children,
  ...handlers
}: Props): ReactNode {
  const {t} = useTranslation('posture');
  const zooming = useZoom(stage, picture);
  const framing = {stage, picture, zoom: zooming.zoom};
  const drag = usePointDrag({framing, dots: overlay.dots, onSlide: zooming.slideBy, ...handlers});
  const dot = overlay.dots.find(({name}) => name === selected);
  const spot = dot && onStage(dot, framing);
  const isZoomed = zooming.zoom.scale > 1;
  const closeUp = centredOn(
    spot ?? {x: stage.width / 2, y: stage.height / 4},
    BUTTON_ZOOM,
    framing,
  );

  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(drag, zooming.gesture)}>
        <View
          accessible
          role="img"
          aria-label={t(`${picture.kind}.names.${slotOf(picture.view)}`)}
          collapsable={false}
          style={StyleSheet.absoluteFill}>
          <Animated.View style={[StyleSheet.absoluteFill, zooming.pictureStyle]}>
            <PictureLayer enlargeable {...framing} zoom={WHOLE_PICTURE} />
          </Animated.View>
          <Animated.View style={[StyleSheet.absoluteFill, zooming.overlayStyle]}>
            <OverlayLayer framing={framing} overlay={overlay} selected={selected} />
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute right-2 top-2 gap-2">
        <IconButton
          icon={isZoomed ? ZoomOut : ZoomIn}
          label={t(isZoomed ? 'editor.zoomOut' : 'editor.zoomIn')}
          onPress={() => zooming.jumpTo(isZoomed ? WHOLE_PICTURE : closeUp)}
        />
        {children}
      </View>
      <Magnifier framing={framing} spot={isHolding ? spot : undefined} />
    </>
  );
}
