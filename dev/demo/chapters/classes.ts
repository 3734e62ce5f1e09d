import {classes} from '@plumbline/server/classes/tables';
import {
  changeClass,
  createClass,
  joinClass,
  submitValue,
} from '@plumbline/server/classes/writeClasses';
import {eq} from 'drizzle-orm';
import {chanceFrom} from '../chance';
import type {Demo} from '../demo';

const CLASSMATES = [
  'Sam Becker',
  'Priya Nair',
  'Omar Diallo',
  'Hae-won Choi',
  'Lucía Marín',
  'Tobias Frank',
  'Amara Eze',
  'Do-yun Kang',
  'Freya Holm',
  'Mateus Reis',
  'Yuki Mori',
];

/** Who taught what, how many days ago, and their own values. */
const LESSONS = [
  [
    'instructor',
    'Goniometry lab',
    6,
    [
      ['Subject A', 'shoulder.flexion.L', 168],
      ['Subject B', 'pelvis.hip_flexion.R', 116],
      ['Subject A', 'knee.flexion.R', 134],
    ],
  ],
  [
    'admin',
    'Posture workshop',
    20,
    [
      ['Subject A', 'posture.pelvic_tilt', 1.5],
      ['Subject A', 'posture.shoulder_tilt', 4],
    ],
  ],
] as const;

export async function addClasses({tx, timeAgo, people, addPerson}: Demo): Promise<void> {
  const chance = chanceFrom('classes');
  const students = [people.student];
  for (const [number, displayName] of CLASSMATES.entries()) {
    students.push(
      await addPerson('student', {displayName, email: `classmate${number + 1}@plumbline.test`}),
    );
  }

  for (const [teacher, name, daysAgo, references] of LESSONS) {
    let now = Date.parse(timeAgo(daysAgo, '10:00'));
    const instructorId = people[teacher];
    const id = await createClass(
      tx,
      {instructorId, name, subjects: ['Subject A', 'Subject B']},
      now,
    );
    const [{code} = {code: ''}] = await tx
      .select({code: classes.code})
      .from(classes)
      .where(eq(classes.id, id));

    for (const [subject, key, reference] of references) {
      const step = key.startsWith('posture') ? 0.5 : 2;
      for (const profileId of [instructorId, ...students]) {
        const attendee = {profileId, code, now: (now += 40_000)};
        const error =
          profileId === instructorId ? 0 : step * (chance.between(-3, 3) + chance.between(-2, 2));
        const ranOutOfTime = students.indexOf(profileId) > 0 && chance.random() < 0.1;
        if (ranOutOfTime) await joinClass(tx, attendee);
        else await submitValue(tx, attendee, {subject, key, value: reference + error, unit: 'deg'});
      }
    }
    await changeClass(tx, id, {open: false});
  }
}
