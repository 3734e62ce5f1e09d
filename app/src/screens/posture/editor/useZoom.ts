import type {PicturePoint, PictureSize} from '@plumbline/core';
import {useMemo, useState} from 'react';
import type {ViewStyle} from 'react-native';
import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';
import {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {WHOLE_PICTURE, fittedSize, pinched, slid, type Zoom} from '../picture/framing';

type LayerStyle = ReturnType<typeof useAnimatedStyle<ViewStyle>>;

export interface Zooming {
  /** As it was when the fingers last left the picture. */
  zoom: Zoom;
  /** Two fingers pinch and slide. */
  gesture: ComposedGesture;
  jumpTo: (zoom: Zoom) => void;
  slideBy: (by: PicturePoint) => void;
  pictureStyle: LayerStyle;
  /** Stretches a layer drawn for `zoom` so that it follows the fingers until it is drawn anew. */
  overlayStyle: LayerStyle;
}

const STILL = {x: 0, y: 0};

export function useZoom(stage: PictureSize, {width, height}: PictureSize): Zooming {
  const [zoom, setZoom] = useState(WHOLE_PICTURE);
  const live = useSharedValue(WHOLE_PICTURE);
  const focus = useSharedValue(STILL);
  const fitted = useMemo(() => fittedSize(stage, {width, height}), [stage, width, height]);

  const gesture = useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Pinch()
          // The pinch's own focal point is measured from the page in a browser, not from the stage.
          .onTouchesMove(({allTouches: [one, other]}) => {
            if (one && other) focus.set({x: (one.x + other.x) / 2, y: (one.y + other.y) / 2});
          })
          .onChange(({scaleChange}) => {
            const enlarged = pinched(live.get(), focus.get(), scaleChange, stage);
            live.set(slid(enlarged, STILL, stage, fitted));
          })
          .onEnd(() => scheduleOnRN(setZoom, live.get())),
        Gesture.Pan()
          .minPointers(2)
          .averageTouches(true)
          .onChange(({changeX, changeY}) =>
            live.set(slid(live.get(), {x: changeX, y: changeY}, stage, fitted)),
          )
          .onEnd(() => scheduleOnRN(setZoom, live.get())),
      ),
    [live, focus, stage, fitted],
  );

  function show(from: Zoom, by: PicturePoint): void {
    const allowed = slid(from, by, stage, fitted);
    live.set(allowed);
    setZoom(allowed);
  }

  return {
    zoom,
    gesture,
    jumpTo: wanted => show(wanted, STILL),
    slideBy: by => show(live.get(), by),
    pictureStyle: useAnimatedStyle<ViewStyle>(() => {
      const {x, y, scale} = live.get();
      return {transform: [{translateX: x}, {translateY: y}, {scale}]};
    }),
    overlayStyle: useAnimatedStyle<ViewStyle>(() => {
      const now = live.get();
      const scale = now.scale / zoom.scale;
      return {
        transform: [
          {translateX: now.x - zoom.x * scale},
          {translateY: now.y - zoom.y * scale},
          {scale},
        ],
      };
    }),
  };
}
