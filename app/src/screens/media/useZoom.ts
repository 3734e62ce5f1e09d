import {useMemo} from 'react';
import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';
import {clamp, useAnimatedStyle, useSharedValue} from 'react-native-reanimated';

const MOST_ZOOM = 8;
const DOUBLE_TAP_ZOOM = 2.5;

interface Zoom {
  gesture: ComposedGesture;
  style: ReturnType<typeof useAnimatedStyle<object>>;
  zoomBy: (factor: number) => void;
}

/** Pinch, drag and double tap for a view of this size. The point under the fingers stays there. */
export function useZoom(width: number, height: number): Zoom {
  const view = useSharedValue({scale: 1, x: 0, y: 0});

  const style = useAnimatedStyle(() => {
    const {scale, x, y} = view.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  return useMemo(() => {
    const show = (scale: number, x: number, y: number): void => {
      'worklet';
      const [slackX, slackY] = [(width * (scale - 1)) / 2, (height * (scale - 1)) / 2];
      view.set({scale, x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY)});
    };
    const zoomAt = (factor: number, atX: number, atY: number): void => {
      'worklet';
      const {scale, x, y} = view.get();
      const next = clamp(scale * factor, 1, MOST_ZOOM);
      const [fixedX, fixedY] = [atX - width / 2, atY - height / 2];
      show(next, fixedX + ((x - fixedX) * next) / scale, fixedY + ((y - fixedY) * next) / scale);
    };
    return {
      style,
      zoomBy: factor => zoomAt(factor, width / 2, height / 2),
      gesture: Gesture.Simultaneous(
        Gesture.Pinch().onChange(({scaleChange, focalX, focalY}) =>
          zoomAt(scaleChange, focalX, focalY),
        ),
        Gesture.Pan()
          .averageTouches(true)
          .onChange(({changeX, changeY}) => {
            const {scale, x, y} = view.get();
            show(scale, x + changeX, y + changeY);
          }),
        Gesture.Tap()
          .numberOfTaps(2)
          .maxDistance(20)
          .onEnd(({x, y}) => zoomAt(view.get().scale > 1 ? 0 : DOUBLE_TAP_ZOOM, x, y)),
      ),
    };
  }, [view, style, width, height]);
}
