import {randomUUID} from 'node:crypto';
import {
  findOrRefuse,
  lecturePatchSchema,
  newLectureSchema,
  parseInput,
  type Lecture,
} from '@plumbline/core';
import {orderBy} from 'es-toolkit';
import type {FastifyInstance} from 'fastify';
import type {Call, Memory, Person} from './memory';

export function lectureRoutes(api: FastifyInstance, {callerOf}: Memory) {
  const lectures = new Set<Lecture>();
  const seenBy = (caller: Person) =>
    [...lectures].filter(({facilityId}) => facilityId === caller.facilityId);
  const named = (request: Call) =>
    findOrRefuse(seenBy(callerOf(request, 'admin')), request.params.id);

  api.get('/lectures', request => orderBy(seenBy(callerOf(request, 'staff')), ['date'], ['desc']));
  api.post('/lectures', (request, reply) => {
    const {facilityId} = callerOf(request, 'admin');
    const lecture = {id: randomUUID(), facilityId, ...parseInput(newLectureSchema, request.body)};
    lectures.add(lecture);
    return reply.code(201).send(lecture);
  });
  api.patch('/lectures/:id', (request: Call) =>
    Object.assign(named(request), parseInput(lecturePatchSchema, request.body)),
  );
  api.delete('/lectures/:id', (request: Call, reply) => {
    lectures.delete(named(request));
    return reply.code(204).send();
  });
}
