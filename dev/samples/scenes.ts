import {fileURLToPath} from 'node:url';
import type {Landmark} from '@plumbline/core';
import {drawFaceOn} from './faceOn';
import {CANVAS, type Drawing} from './shapes';
import {drawSideOn} from './sideOn';

const VISITS = {
  before: {tilts: {ears: -1.5, shoulders: 6, pelvis: -3}, headAhead: 63},
  after: {tilts: {ears: -0.5, shoulders: 2.5, pelvis: -1}, headAhead: 27},
};

export type Visit = keyof typeof VISITS;
export const PHOTO_VIEWS = ['front', 'back', 'right'] as const;

export function postureScene(visit: Visit, view: (typeof PHOTO_VIEWS)[number]): Drawing {
  return view === 'right' ? drawSideOn(VISITS[visit]) : drawFaceOn({view, ...VISITS[visit]});
}

export const CLIP_VIEWS = ['front', 'right'] as const;
export const CLIP = {width: 540, height: 720, durationMs: 3000};
export const CLIP_FRAMES = 90;
export const LOWEST_FRAME = CLIP_FRAMES / 2;

export function squatScene(view: (typeof CLIP_VIEWS)[number], frame = LOWEST_FRAME): Drawing {
  const squat = Math.sin((Math.PI * frame) / CLIP_FRAMES) ** 2;
  return view === 'right' ? drawSideOn({headAhead: 27, squat}) : drawFaceOn({view, squat});
}

/** Where a careful trainer would tap. */
export function trueLandmarks({landmarks}: Drawing): Landmark[] {
  return Object.entries(landmarks).map(([name, [x, y]]) => ({
    name,
    x: x / CANVAS.width,
    y: y / CANVAS.height,
  }));
}

export function samplePath(file: string): string {
  return fileURLToPath(new URL(`../public/samples/${file}`, import.meta.url));
}
