import {randomUUID} from 'node:crypto';
import {lectures} from '@plumbline/server/lectures/tables';
import type {Demo} from '../demo';
import {SAMPLE_LECTURES} from '../sampleLectures';

export async function addLectures({tx, facility, dayAgo}: Demo): Promise<void> {
  await tx.insert(lectures).values(
    SAMPLE_LECTURES.map(({daysAgo, points, ...lecture}) => ({
      id: randomUUID(),
      facilityId: facility.id,
      date: dayAgo(daysAgo),
      ...lecture,
    })),
  );
}
