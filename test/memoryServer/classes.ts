import {randomUUID} from 'node:crypto';
import {
  CLASS_CODE_LENGTH,
  CLASS_DURATION_MS,
  Refusal,
  classBoardFor,
  classSubmissionProblems,
  classSubmissionSchema,
  comparisonIdOf,
  isClassOpen,
  newClassSchema,
  parseInput,
  toInstant,
  type ClassBoard,
} from '@plumbline/core';
import {randomCode} from '@plumbline/server/auth/secrets';
import type {FastifyInstance} from 'fastify';
import {digestOf, type Call, type Memory} from './memory';

export function classRoutes(api: FastifyInstance, {callerOf, clock}: Memory) {
  const boards: Pick<ClassBoard, 'session' | 'students' | 'submissions'>[] = [];
  const receipts = new Set();
  const takesPart = ({session, students}, {id}) =>
    session.instructorId === id || students.some(student => student.id === id);

  function named(request: Call) {
    const caller = callerOf(request, 'signedIn');
    const board = boards.find(
      other => other.session.id === request.params.id && takesPart(other, caller),
    );
    if (!board) throw new Refusal('not_found');
    board.session.open = isClassOpen(board.session, clock.now());
    return {board, caller};
  }

  api.post('/classes', (request, reply) => {
    const {id, displayName} = callerOf(request, 'teacher');
    const session = {
      id: randomUUID(),
      ...parseInput(newClassSchema, request.body ?? {}),
      instructorId: id,
      instructorName: displayName,
      code: randomCode(CLASS_CODE_LENGTH),
      open: true,
      createdAt: toInstant(clock.now()),
      expiresAt: toInstant(clock.now() + CLASS_DURATION_MS),
      studentCount: 0,
    };
    boards.push({session, students: [], submissions: []});
    return reply.code(201).send(session);
  });

  api.post('/classes/:id/close', (request: Call) => {
    const {board, caller} = named(request);
    if (board.session.instructorId !== caller.id) throw new Refusal('not_allowed');
    return Object.assign(board.session, {open: false});
  });

  api.post('/classes/:code/submissions', (request: Call, reply) => {
    const caller = callerOf(request, 'signedIn');
    const submission = parseInput(classSubmissionSchema, request.body);
    const id = request.headers['idempotency-key'] ?? randomUUID();
    const board = boards.find(
      ({session}) => session.code === request.params.code.trim().toUpperCase(),
    );
    if (!board) throw new Refusal('wrong_code', {code: 'wrong_code'});
    if (receipts.has(id)) return reply.code(201).send({id});
    if (!isClassOpen(board.session, clock.now())) throw new Refusal('class_closed');
    const problems = classSubmissionProblems(submission);
    if (Object.keys(problems).length > 0) throw new Refusal('invalid', problems);

    if (!takesPart(board, caller))
      board.session.studentCount = board.students.push({id: caller.id, name: caller.displayName});
    const latest = {value: submission.value, submittedAt: toInstant(clock.now())};
    const earlier = board.submissions.find(
      value => value.authorId === caller.id && comparisonIdOf(value) === comparisonIdOf(submission),
    );
    if (earlier) Object.assign(earlier, latest, {attempts: earlier.attempts + 1});
    else
      board.submissions.push({
        ...submission,
        ...latest,
        authorId: caller.id,
        attempts: 1,
        firstValue: submission.value,
      });
    receipts.add(id);
    return reply.code(201).send({id});
  });

  api.get('/classes/:id/submissions', (request: Call, reply) => {
    const {board, caller} = named(request);
    const revision = digestOf(board);
    if (revision === request.query.revision) return reply.code(204).send();
    return classBoardFor(caller.id, {...board, revision, serverTime: clock.now()});
  });
}
