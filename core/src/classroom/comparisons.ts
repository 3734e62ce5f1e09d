import {groupBy, meanBy, orderBy, round} from 'es-toolkit';
import type {ClassBoard, ClassStudent, ClassSubmission, ClassValue} from './records';

/** "Subject A" and " subject  a" are one subject. */
export function practiceSubjectKey(subject: string): string {
  return subject.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}

/** The same for everyone who took this measurement of this person. */
export function comparisonIdOf({subject, key}: Pick<ClassSubmission, 'subject' | 'key'>): string {
  return `${key} ${practiceSubjectKey(subject)}`;
}

/** A student sees their own values, and the instructor's only for what they have submitted. */
export function classBoardFor(viewerId: string, board: ClassBoard): ClassBoard {
  const {instructorId} = board.session;
  if (viewerId === instructorId) return board;
  const submitted = new Set(
    board.submissions.filter(({authorId}) => authorId === viewerId).map(comparisonIdOf),
  );
  return {
    ...board,
    students: board.students.filter(({id}) => id === viewerId),
    submissions: board.submissions.filter(
      value =>
        [viewerId, instructorId].includes(value.authorId) && submitted.has(comparisonIdOf(value)),
    ),
  };
}

export interface ClassEntry extends ClassValue {
  student: ClassStudent;
  /** From the instructor's value; null until there is one. */
  difference: number | null;
}

/** Everyone's values for one measurement of one subject. */
export interface ClassComparison extends Pick<ClassValue, 'subject' | 'key' | 'unit'> {
  id: string;
  reference: number | null;
  /** Newest first. */
  entries: ClassEntry[];
  missing: ClassStudent[];
}

/** The one with the newest value comes first. */
export function classComparisons({session, students, submissions}: ClassBoard): ClassComparison[] {
  const byId = new Map(students.map(student => [student.id, student]));
  const groups = groupBy(orderBy(submissions, ['submittedAt'], ['desc']), comparisonIdOf);
  return Object.entries(groups).flatMap(([id, values]) => {
    const reference = values.find(({authorId}) => authorId === session.instructorId);
    const named = reference ?? values.at(-1);
    if (!named) return [];
    const authors = new Set(values.map(({authorId}) => authorId));
    const entries = values.flatMap(value => {
      const student = byId.get(value.authorId);
      return student
        ? {
            ...value,
            student,
            difference: reference ? round(value.value - reference.value, 1) : null,
          }
        : [];
    });
    const {subject, key, unit} = named;
    return {
      id,
      subject,
      key,
      unit,
      reference: reference?.value ?? null,
      entries,
      missing: students.filter(student => !authors.has(student.id)),
    };
  });
}

export interface ClassMark {
  student: ClassStudent;
  submitted: number;
  /** The mean distance from the instructor's angles, in degrees; null if none can be compared. */
  meanError: number | null;
}

export function classMarks(students: ClassStudent[], comparisons: ClassComparison[]): ClassMark[] {
  const byAuthor = groupBy(
    comparisons.flatMap(({entries}) => entries),
    ({authorId}) => authorId,
  );
  return students.map(student => {
    const entries = byAuthor[student.id] ?? [];
    const errors = entries.flatMap(({unit, difference}) =>
      unit === 'deg' ? (difference ?? []) : [],
    );
    return {
      student,
      submitted: entries.length,
      meanError: errors.length > 0 ? round(meanBy(errors, Math.abs), 1) : null,
    };
  });
}
