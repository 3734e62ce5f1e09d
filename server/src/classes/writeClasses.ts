import {randomUUID} from 'node:crypto';
import {
  CLASS_CODE_LENGTH,
  CLASS_DURATION_MS,
  CLASS_LIMITS,
  Refusal,
  classSubmissionProblems,
  comparisonIdOf,
  isClassOpen,
  toInstant,
  type ClassSession,
  type ClassSubmission,
} from '@plumbline/core';
import {and, eq, sql} from 'drizzle-orm';
import {randomCode} from '../auth/secrets';
import {profiles} from '../auth/tables';
import type {Queryable, Transaction} from '../db/database';
import {classStudents, classValues, classes} from './tables';

const ONE_MORE_CHANGE = {changes: sql`${classes.changes} + 1`};

type NewClass = Pick<ClassSession, 'instructorId' | 'name' | 'subjects'> & {id?: string};

/** Returns the class's id. */
export async function createClass(
  db: Queryable,
  {id = randomUUID(), ...details}: NewClass,
  now: number,
): Promise<string> {
  const dates = {createdAt: toInstant(now), expiresAt: toInstant(now + CLASS_DURATION_MS)};
  // It goes round again only if the code drawn was taken.
  while (!(await db.$count(classes, eq(classes.id, id)))) {
    await db
      .insert(classes)
      .values({id, ...details, ...dates, code: randomCode(CLASS_CODE_LENGTH)})
      .onConflictDoNothing();
  }
  return id;
}

export async function changeClass(
  db: Queryable,
  id: string,
  change: {open: false} | {subjects: string[]},
): Promise<void> {
  await db
    .update(classes)
    .set({...change, ...ONE_MORE_CHANGE})
    .where(eq(classes.id, id));
}

export interface Attendee {
  profileId: string;
  code: string;
  now: number;
}

/** Holds the class until the transaction ends, so that a close comes wholly before or after. Returns its id. */
export async function joinClass(
  tx: Transaction,
  {profileId, code, now}: Attendee,
): Promise<string> {
  const [session] = await tx
    .update(classes)
    .set(ONE_MORE_CHANGE)
    .where(eq(classes.code, code))
    .returning();
  if (!session) throw new Refusal('wrong_code', {code: 'wrong_code'});
  if (!isClassOpen(session, now)) throw new Refusal('class_closed');
  if (session.instructorId === profileId) return session.id;

  const {rowCount: isNew} = await tx
    .insert(classStudents)
    .values({classId: session.id, profileId})
    .onConflictDoNothing();
  if (isNew) {
    if (
      (await tx.$count(classStudents, eq(classStudents.classId, session.id))) >
      CLASS_LIMITS.students
    )
      throw new Refusal('conflict', {code: 'class_full'});
    await tx.update(profiles).set({hasJoinedClass: true}).where(eq(profiles.id, profileId));
  }
  return session.id;
}

/** Submitting also joins. A later try replaces the value, and the first is kept for marking. */
export async function submitValue(
  tx: Transaction,
  attendee: Attendee,
  submission: ClassSubmission,
): Promise<void> {
  const classId = await joinClass(tx, attendee);
  const problems = classSubmissionProblems(submission);
  if (Object.keys(problems).length > 0) throw new Refusal('invalid', problems);

  const authorId = attendee.profileId;
  const latest = {value: submission.value, submittedAt: toInstant(attendee.now)};
  await tx
    .insert(classValues)
    .values({
      ...submission,
      ...latest,
      classId,
      authorId,
      comparisonId: comparisonIdOf(submission),
      firstValue: submission.value,
    })
    .onConflictDoUpdate({
      target: [classValues.classId, classValues.authorId, classValues.comparisonId],
      set: {...latest, attempts: sql`${classValues.attempts} + 1`},
    });
  const held = await tx.$count(
    classValues,
    and(eq(classValues.classId, classId), eq(classValues.authorId, authorId)),
  );
  if (held > CLASS_LIMITS.valuesEach) throw new Refusal('too_large');
}
