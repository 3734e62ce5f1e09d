import {pictureOverlay, type Landmark, type PictureSize, type Side} from '@plumbline/core';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {IconButton} from '../../../components/Button';
import {WHOLE_PICTURE, centredOn, onStage} from '../picture/framing';
import {OverlayLayer} from '../picture/OverlayLayer';
import {PictureLayer} from '../picture/PictureLayer';
import {readingsOf, slotOf, type ShownPicture} from '../picture/pictureSet';
import {placed, type Editing} from './editing';
import {Magnifier} from './Magnifier';
import {usePointDrag} from './usePointDrag';
import {useZoom} from './useZoom';

const BUTTON_ZOOM = 2.5;

interface Props extends PropsWithChildren {
  stage: PictureSize;
  stored: ShownPicture;
  side?: Side;
  editing: Editing;
  onDrop: (point: Landmark) => void;
}

/** The picture under the fingers. Its children are further round buttons. */
export function EditorCanvas({stage, stored, side, editing, onDrop, children}: Props): ReactNode {
  const {t} = useTranslation('posture');
  // Kept here, so that a drag redraws the picture and not the whole screen.
  const [held, setHeld] = useState<Landmark | null>(null);
  const {markup, selected} = held ? placed(editing, held) : editing;
  const picture = {...stored, ...markup};
  const overlay = pictureOverlay(picture, readingsOf(picture, side));
  const zooming = useZoom(stage, picture);
  const framing = {stage, picture, zoom: zooming.zoom};
  const drag = usePointDrag({
    framing,
    dots: overlay.dots,
    onSlide: zooming.slideBy,
    target: editing.target,
    onHold: setHeld,
    onDrop,
  });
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
      <Magnifier framing={framing} spot={held ? spot : undefined} />
    </>
  );
}
