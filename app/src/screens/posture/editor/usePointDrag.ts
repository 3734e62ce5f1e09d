import type {Landmark, PictureOverlay, PicturePoint} from '@plumbline/core';
import {minBy} from 'es-toolkit';
import {useRef} from 'react';
import {Gesture, type PanGesture} from 'react-native-gesture-handler';
import {landmarkUnder, onStage, type Framing} from '../picture/framing';

/** How near a touch must be to take hold of a point. Ankles lie close, so less while placing. */
const REACH = {placing: 7, adjusting: 24};

interface Options {
  target: string | null;
  onDrop: (point: Landmark) => void;
  framing: Framing;
  dots: PictureOverlay['dots'];
  /** The point under the finger, or null once there is none. */
  onHold: (point: Landmark | null) => void;
  onSlide: (by: PicturePoint) => void;
}

/** One finger drags the point under it, or else places the next, or else slides the picture. */
export function usePointDrag({
  framing,
  dots,
  target,
  onHold,
  onDrop,
  onSlide,
}: Options): PanGesture {
  const held = useRef<{point: Landmark; offset: PicturePoint} | null>(null);
  const isSliding = useRef(false);

  function hold(name: string, finger: PicturePoint, offset: PicturePoint): void {
    const spot = {x: finger.x + offset.x, y: finger.y + offset.y};
    held.current = {point: {name, ...landmarkUnder(spot, framing)}, offset};
    onHold(held.current.point);
  }

  function letGo(): void {
    held.current = null;
    isSliding.current = false;
    onHold(null);
  }

  function begin(finger: PicturePoint): void {
    const offsets = dots.map(dot => {
      const {x, y} = onStage(dot, framing);
      return {name: dot.name, x: x - finger.x, y: y - finger.y};
    });
    const lengthOf = ({x, y}: PicturePoint): number => Math.hypot(x, y);
    const nearest = minBy(offsets, lengthOf);
    const {x, y} = landmarkUnder(finger, framing);
    if (nearest && lengthOf(nearest) <= REACH[target ? 'placing' : 'adjusting'])
      hold(nearest.name, finger, nearest);
    else if (target && Math.min(x, y) >= 0 && Math.max(x, y) <= 1)
      hold(target, finger, {x: 0, y: 0});
    else isSliding.current = true;
  }

  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onTouchesDown(({numberOfTouches, allTouches: [finger]}) => {
      if (numberOfTouches === 1 && finger) begin(finger);
      else letGo();
    })
    .onChange(({x, y, changeX, changeY}) => {
      if (held.current) hold(held.current.point.name, {x, y}, held.current.offset);
      else if (isSliding.current) onSlide({x: changeX, y: changeY});
    })
    .onTouchesUp(() => {
      if (held.current) onDrop(held.current.point);
      letGo();
    })
    .onTouchesCancelled(letGo);
}
