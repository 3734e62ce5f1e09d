import {randomUUID} from 'node:crypto';
import {DAY_MS, toInstant, type Facility} from '@plumbline/core';
import {hashPassword} from '@plumbline/server/auth/passwords';
import {accounts, profiles} from '@plumbline/server/auth/tables';
import {facilities} from '@plumbline/server/facilities/tables';
import {insertBundles} from '@plumbline/server/records/storeBundles';
import type {Services} from '@plumbline/server/services';
import {eq} from 'drizzle-orm';
import {SetupProblem} from '../server/localPostgres';
import {addCast} from './cast';
import {addClasses} from './chapters/classes';
import {addFitness} from './chapters/fitness';
import {addHistory} from './chapters/history';
import {addLectures} from './chapters/lectures';
import {addPaperCharts} from './chapters/paperCharts';
import {addPosture} from './chapters/posture';
import {addPractice} from './chapters/practice';
import {addPrograms} from './chapters/programs';
import {addRom} from './chapters/rom';
import {addSpecialTests} from './chapters/specialTests';
import type {Demo} from './demo';
import {DEMO_LOGINS, DEMO_PASSWORD} from './logins';
import {startStory} from './story';

const DEMO_FACILITY_ID = '5f0c1de0-0000-4000-8000-000000000001';

// Programs follow the assessments whose findings they answer.
const CHAPTERS: ((demo: Demo) => Promise<void> | void)[] = [
  addRom,
  addFitness,
  addSpecialTests,
  addPosture,
  addPrograms,
  addPractice,
  addPaperCharts,
  addHistory,
  addLectures,
  addClasses,
];

/** Adds the demo facility, once, and never beside real accounts: its password is public. */
export async function seedDemo(services: Services): Promise<void> {
  const {db, clock, auth} = services;
  if (await db.$count(facilities, eq(facilities.id, DEMO_FACILITY_ID))) return;
  if (await db.$count(accounts)) {
    throw new SetupProblem(
      'This database holds accounts but no demo facility, so no test logins were added. Set DATABASE_URL to another database.',
    );
  }

  const passwordHash = await hashPassword(DEMO_PASSWORD, auth);
  const facility: Facility = {
    id: DEMO_FACILITY_ID,
    name: 'Riverside Sports Rehab',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    currency: 'USD',
    createdAt: toInstant(clock.now() - 1200 * DAY_MS),
  };

  await db.transaction(async tx => {
    await tx.insert(facilities).values(facility);
    const addPerson: Demo['addPerson'] = async (role, {email, displayName}) => {
      const [id, authId] = [randomUUID(), randomUUID()];
      await tx.insert(accounts).values({id: authId, email, passwordHash});
      const isStudent = role === 'student';
      await tx.insert(profiles).values({
        id,
        authId,
        role,
        displayName,
        facilityId: isStudent ? null : facility.id,
        hasJoinedClass: isStudent,
      });
      return id;
    };
    const people = {
      admin: await addPerson('admin', DEMO_LOGINS.admin),
      trainer: await addPerson('trainer', DEMO_LOGINS.trainer),
      instructor: await addPerson('instructor', DEMO_LOGINS.instructor),
      student: await addPerson('student', DEMO_LOGINS.student),
    };
    const story = startStory(facility, clock.now());
    const demo = {
      ...story,
      services,
      tx,
      facility,
      people,
      addPerson,
      cast: addCast(story, people),
    };
    for (const addChapter of CHAPTERS) await addChapter(demo);
    await insertBundles(
      tx,
      story.clients.map(({bundle}) => bundle),
      facility.timeZone,
    );
  });
}
