import {readFile} from 'node:fs/promises';
import {clipFrameTime, dynamicCheckKey} from '@plumbline/core';
import {
  CLIP,
  CLIP_VIEWS,
  LOWEST_FRAME,
  PHOTO_VIEWS,
  postureScene,
  samplePath,
  squatScene,
  trueLandmarks,
  type Visit,
} from '../../samples/scenes';
import {CANVAS} from '../../samples/shapes';
import {addMediaFile} from '../addMediaFile';
import type {Demo} from '../demo';

async function photograph(
  {services, cast: {ana}}: Demo,
  visit: Visit,
  daysAgo: number,
): Promise<void> {
  const assessmentId = ana.add('assessments', {type: 'posture'}, daysAgo);
  for (const view of PHOTO_VIEWS) {
    const bytes = await readFile(samplePath(`${visit}-${view}.jpg`));
    const id = await addMediaFile(
      services,
      ana,
      bytes,
      {assessmentId, kind: 'photo', view, ...CANVAS},
      daysAgo,
    );
    ana.fill(assessmentId, {landmarks: {[id]: {points: trueLandmarks(postureScene(visit, view))}}});
  }
  ana.analyse(assessmentId);
}

async function filmSquat({services, cast: {ana}}: Demo, daysAgo: number): Promise<void> {
  const assessmentId = ana.add(
    'assessments',
    {type: 'dynamic', dynamicTest: 'squat', side: 'both'},
    daysAgo,
  );
  for (const view of CLIP_VIEWS) {
    const bytes = await readFile(samplePath(`squat-${view}.webm`));
    const id = await addMediaFile(
      services,
      ana,
      bytes,
      {assessmentId, kind: 'video', view, ...CLIP},
      daysAgo,
    );
    const markup = {points: trueLandmarks(squatScene(view)), frameMs: clipFrameTime(LOWEST_FRAME)};
    ana.fill(assessmentId, {landmarks: {[id]: markup}});
  }
  ana.fill(assessmentId, {
    measurements: {[dynamicCheckKey('knee_cave')]: {value: 1, unit: 'count'}},
  });
  ana.analyse(assessmentId);
}

/** Ana's posture at her first visit and now, and her squat. */
export async function addPosture(demo: Demo): Promise<void> {
  await photograph(demo, 'before', 112);
  await filmSquat(demo, 9);
  await photograph(demo, 'after', 2);
}
