import {isSideView, type MediaView, type Pose} from '@plumbline/core';
import type {TFunction} from 'i18next';
import {slotOf} from '../picture/pictureSet';

/** On the standing figure: how far from the midline face on, how far forward from the side, how high. */
const PLACES: Record<string, [out: number, forward: number, up: number]> = {
  ear: [6, -1, 93],
  acromion: [12, 0, 80],
  shoulder: [12, 0, 78],
  asis: [7, 5, 55],
  psis: [4, -5, 56],
  hip: [6, 0, 50],
  knee: [5, 0, 26],
  ankle: [5, 0, 5],
};

/** "Right acromion" */
export function pointTitle(name: string, t: TFunction): string {
  const [part, side] = name.split('.');
  return t(`posture:points.${part}.name`, {context: side});
}

export function pointHint(name: string, view: MediaView, t: TFunction): string {
  return t(`posture:points.${name.split('.')[0]}.hint`, {context: slotOf(view)});
}

/** The figure as the picture shows the client, with the point on it. From the side it faces right. */
export function pointPose(name: string, view: MediaView): Pose {
  const [part = '', side] = name.split('.');
  const [out, forward, up] = PLACES[part] ?? [0, 0, 0];
  const across = (side === 'L') === (view === 'front') ? out : -out;
  return {
    view: slotOf(view),
    highlight: [],
    props: [{kind: 'ball', at: [isSideView(view) ? forward : across, up], radius: 5}],
  };
}
