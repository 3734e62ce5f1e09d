import {toInstant} from '@plumbline/core';
import {profiles} from '@plumbline/server/auth/tables';
import {eq} from 'drizzle-orm';
import {range} from 'es-toolkit';
import {chanceFrom} from '../chance';
import type {Demo} from '../demo';
import {addPastClient} from '../pastClient';

const CLIENTS = 150;
const DAYS = 3 * 365;
const TRAINER_LEFT_DAYS_AGO = 410;
const HOUR_MS = 3_600_000;

/** Three years of a growing practice. The same people come out of it on any day. */
export async function addHistory(demo: Demo): Promise<void> {
  const {tx, people, addPerson, services} = demo;
  const hire = (displayName: string, mailbox: string): Promise<string> =>
    addPerson('trainer', {displayName, email: `${mailbox}@plumbline.test`});
  const lucia = await hire('Lucía Ferrer', 'lucia');
  const ben = await hire('Ben Takahashi', 'ben');
  const former = await hire('Colin Reeve', 'colin');
  // Few go to the test logins, so that the cast stays easy to find.
  const rota = [
    lucia,
    ben,
    lucia,
    ben,
    lucia,
    people.trainer,
    ben,
    lucia,
    ben,
    lucia,
    ben,
    people.instructor,
    lucia,
  ];

  for (const number of range(CLIENTS)) {
    const chance = chanceFrom('client', number);
    const spread = Math.ceil(DAYS * ((number + chance.random() * 3) / (CLIENTS + 3)) ** 1.45);
    // Visits are weekly, and today's diary belongs to the cast.
    const joinedDaysAgo = spread % 7 === 0 ? spread - 1 : spread;
    const isFoundingClient = number >= CLIENTS - 3;
    const trainerId = isFoundingClient ? people.admin : chance.pick(rota);
    addPastClient(demo, {number, chance, trainerId, joinedDaysAgo});
  }

  const idleHours = {
    [people.admin]: 0.2,
    [people.trainer]: 1.4,
    [people.instructor]: 20.7,
    [lucia]: 18.1,
    [ben]: 23.6,
    [former]: TRAINER_LEFT_DAYS_AGO * 24,
  };
  for (const [id, hours] of Object.entries(idleHours)) {
    await tx
      .update(profiles)
      .set({active: id !== former, lastActiveAt: toInstant(services.clock.now() - hours * HOUR_MS)})
      .where(eq(profiles.id, id));
  }
}
