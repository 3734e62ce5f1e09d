import {randomUUID} from 'node:crypto';
import {
  programItemFor,
  suggestProgram,
  type FacilityExercise,
  type ProgramItem,
} from '@plumbline/core';
import {exercises} from '@plumbline/server/exercises/tables';
import type {Demo} from '../demo';
import type {StoryClient} from '../story';

function ownExercise(fields: Omit<FacilityExercise, 'id' | 'archived'>): FacilityExercise {
  return {id: randomUUID(), archived: false, ...fields};
}

export async function addPrograms({cast, dayAgo, tx, facility}: Demo): Promise<void> {
  const sculling = ownExercise({
    name: 'Poolside sculling',
    category: 'strength',
    targetRegion: 'shoulder',
    instructions:
      'Stand in chest-deep water with your elbows at your sides.\nSweep your hands out and in, palms leading.\nKeep the shoulders down and the pace even.',
  });
  const wobbleBoard = ownExercise({
    name: 'Wobble board passes',
    category: 'posture',
    targetRegion: 'ankle',
    instructions:
      'Stand on the board on one leg, beside the rail.\nVolley the ball back to your trainer with the free foot.\nStep off whenever the rim touches the floor.',
  });
  await tx
    .insert(exercises)
    .values([sculling, wobbleBoard].map(each => ({...each, facilityId: facility.id})));

  /** Saves what was suggested on that day, with a note on its first exercise. */
  function prescribe(
    client: StoryClient,
    daysAgo: number,
    note = '',
    extra: ProgramItem[] = [],
  ): void {
    const day = dayAgo(daysAgo);
    const assessments = client.bundle.assessments.filter(({date}) => date <= day);
    const suggested = suggestProgram({...client.bundle, assessments}, day);
    const items = suggested.map((item, place) => (place === 0 ? {...item, note} : item));
    client.add('programs', {items: [...items, ...extra]}, daysAgo);
  }

  prescribe(cast.minjun, 82, 'No swimming until we have tested again.');
  prescribe(cast.minjun, 42);
  prescribe(cast.minjun, 1, 'Before and after every swim.', [programItemFor(sculling)]);
  prescribe(cast.tomas, 43, '', [programItemFor(wobbleBoard, 'L')]);
  prescribe(cast.ana, 116, 'Once in the morning and once after lunch, at your desk.');
  prescribe(cast.helen, 0, 'Keep a steady chair within reach.');
  prescribe(cast.walter, 96);
  prescribe(cast.priya, 14, 'On the days that you do not run.');
  prescribe(cast.sunja, 27, '산행 전날에는 쉬세요.');
  prescribe(cast.elliot, 56);
}
