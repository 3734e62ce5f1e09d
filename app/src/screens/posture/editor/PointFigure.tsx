import {isSideView, type MediaView, type Pose} from '@plumbline/core';
import {useMemo, type ReactNode} from 'react';
import {View} from 'react-native';
import {Figure} from '../../../components/Figure';
import {slotOf} from '../picture/pictureSet';

/** In hundredths of the figure's height: from the midline face on, forward from the side, and up. */
const PLACES: Record<string, [out: number, forward: number, up: number]> = {
  ear: [7, -1, 93],
  acromion: [12, 0, 80],
  shoulder: [12, 0, 78],
  asis: [8, 6, 55],
  psis: [6, -6, 56],
  hip: [7, 0, 50],
  knee: [6, 0, 26],
  ankle: [6, 0, 5],
};

const TILE = {width: 54, height: 84};
const POINTS_PER_HUNDREDTH = 0.75;

/** A small figure standing as the client does in the picture, with one point marked on it. */
export function PointFigure({name, view}: {name: string; view: MediaView}): ReactNode {
  const pose = useMemo((): Pose => ({view: slotOf(view), highlight: []}), [view]);
  const [part = '', side] = name.split('.');
  const [out, forward, up] = PLACES[part] ?? [0, 0, 0];
  const across = (side === 'L') === (view === 'front') ? out : -out;
  return (
    <View style={{transform: [{scaleX: view === 'left' ? -1 : 1}]}}>
      <Figure pose={pose} {...TILE} />
      <View
        className="absolute -m-[7px] h-3.5 w-3.5 rounded-full border-2 border-card bg-accent"
        style={{
          left: TILE.width / 2 + (isSideView(view) ? forward : across) * POINTS_PER_HUNDREDTH,
          top: TILE.height / 2 + (50 - up) * POINTS_PER_HUNDREDTH,
        }}
      />
    </View>
  );
}
