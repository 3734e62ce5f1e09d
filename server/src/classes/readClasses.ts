import {
  Refusal,
  classBoardFor,
  isClassOpen,
  type ClassBoard,
  type ClassSession,
} from '@plumbline/core';
import {and, desc, eq, getTableColumns, inArray, sql, type SQL} from 'drizzle-orm';
import {profiles} from '../auth/tables';
import type {Services} from '../services';
import {classStudents, classValues, classes} from './tables';

export type FoundClass = ClassSession & {revision: string};

/** The classes that someone runs or has joined, newest first. */
export async function classesOf(
  {db, clock}: Services,
  profileId: string,
  which?: SQL,
): Promise<FoundClass[]> {
  const takesPart = sql`${classes.id} in (
    select id from classes where instructor_id = ${profileId}
    union all select class_id from class_students where profile_id = ${profileId})`;
  const rows = await db
    .select({
      ...getTableColumns(classes),
      instructorName: profiles.displayName,
      studentCount: db.$count(classStudents, eq(classStudents.classId, classes.id)),
    })
    .from(classes)
    .innerJoin(profiles, eq(profiles.id, classes.instructorId))
    .where(and(takesPart, which))
    .orderBy(desc(classes.createdAt));
  return rows.map(({changes, ...session}) => {
    const open = isClassOpen(session, clock.now());
    // Expiry and a student's removal change what is shown without a write to the class.
    return {...session, open, revision: [changes, session.studentCount, open].join('.')};
  });
}

export async function classOf(
  services: Services,
  profileId: string,
  id: string,
): Promise<FoundClass> {
  const [found] = await classesOf(services, profileId, eq(classes.id, id));
  if (!found) throw new Refusal('not_found');
  return found;
}

export async function classRunBy(
  services: Services,
  profileId: string,
  id: string,
): Promise<FoundClass> {
  const found = await classOf(services, profileId, id);
  if (found.instructorId !== profileId) throw new Refusal('not_allowed');
  return found;
}

/** The revision was read first, so a write in between costs one more fetch and is never missed. */
export async function readBoard(
  {db, clock}: Services,
  viewerId: string,
  {revision, ...session}: FoundClass,
): Promise<ClassBoard> {
  const {id, instructorId} = session;
  const ofInterest =
    viewerId === instructorId ? undefined : inArray(classValues.authorId, [viewerId, instructorId]);
  const submissions = await db
    .select()
    .from(classValues)
    .where(and(eq(classValues.classId, id), ofInterest));
  const students = await db
    .select({id: profiles.id, name: profiles.displayName})
    .from(classStudents)
    .innerJoin(profiles, eq(profiles.id, classStudents.profileId))
    .where(eq(classStudents.classId, id))
    .orderBy(profiles.displayName);
  return classBoardFor(viewerId, {
    revision,
    serverTime: clock.now(),
    session,
    students,
    submissions,
  });
}
