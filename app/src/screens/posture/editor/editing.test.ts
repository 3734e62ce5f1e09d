import {NO_MARKUP} from '@plumbline/core';
import {expect, it} from 'vitest';
import {chosen, nudged, placed, skipped, startEditing, turned} from './editing';

const start = startEditing(['hip', 'knee', 'ankle'], NO_MARKUP);
const tap = now => placed(now, {name: now.target, x: 0.5, y: 0.5});

it('passes over a skipped point until it is chosen again', () => {
  const done = tap(skipped(tap(start)));
  expect(done.target).toBeNull();
  expect(done.markup.points.map(({name}) => name)).toEqual(['hip', 'ankle']);
  expect(tap(chosen(done, 'knee'))).toMatchObject({target: null, selected: 'knee'});
});

it('keeps its place in the order when an earlier point is dragged off the picture', () => {
  const dragged = placed(tap(start), {name: 'hip', x: 1.4, y: -0.2});
  expect(dragged).toMatchObject({target: 'knee', markup: {points: [{name: 'hip', x: 1, y: 0}]}});
});

it('nudges by the same number of pixels across and down', () => {
  const [{x, y}] = nudged(tap(start), {x: 1, y: 1}, {width: 1000, height: 2000}).markup.points;
  expect([x, y]).toEqual([0.502, 0.501]);
});

it('undoes a whole slide of Straighten in one step', () => {
  const marked = tap(start);
  expect([0.5, 1, 1.5].reduce(turned, marked).before).toBe(marked);
});

it('selects a point that is only touched, and changes nothing that would be saved', () => {
  const marked = tap(tap(start));
  const touched = placed(marked, {name: 'hip', x: 0.5 + 1e-12, y: 0.5});
  expect(touched.selected).toBe('hip');
  expect(touched.markup).toBe(marked.markup);
});
