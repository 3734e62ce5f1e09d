import {expect, test} from 'vitest';
import {itemVersion, programItemFor, programMinutes, withItemMoved} from './items';
import {libraryExercise} from './library';

const item = (id: string, fields = {}) => ({...programItemFor(libraryExercise(id)), ...fields});

test("a swap takes the new exercise's dose and keeps the side, the days and the note", () => {
  const own = {side: 'L', daysPerWeek: 2, note: 'Slowly'};
  expect(itemVersion(item('wall_calf_stretch', {...own, sets: 9}), 'easier')).toEqual(
    item('towel_calf_stretch', own),
  );
  expect(itemVersion(item('single_leg_bridge', own), 'easier').side).toBe('none');
  expect(itemVersion(item('bridge'), 'harder').side).toBe('both');
});

test('at the end of a ladder the dose changes, as far as it can', () => {
  expect(itemVersion(item('push_up'), 'harder')).toEqual(item('push_up', {reps: 15}));
  expect(itemVersion(item('brisk_walk'), 'easier').holdSec).toBe(13 * 60);
  expect(itemVersion(item('toe_raise', {reps: 1}), 'easier')).toBeNull();
  expect(itemVersion(item('toe_raise', {reps: 200}), 'harder')).toBeNull();
});

test('an item moves within its own category', () => {
  const [squat, stretch, bridge] = ['squat', 'heel_slide', 'bridge'].map(id => item(id));
  expect(withItemMoved([squat, stretch, bridge], bridge, -1)).toEqual([bridge, stretch, squat]);
  expect(withItemMoved([squat, stretch, bridge], stretch, 1)).toBeNull();
});

test('the time of a program counts both sides and the rests', () => {
  expect(programMinutes([item('wall_calf_stretch', {side: 'both'})])).toBe(4);
  expect(programMinutes([item('wall_calf_stretch', {side: 'L'}), item('chin_tuck')])).toBe(6);
});
