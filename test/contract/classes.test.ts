import {randomUUID} from 'node:crypto';
import {CLASS_DURATION_MS, classBoardSchema} from '@plumbline/core';
import {describe, expect, test} from 'vitest';
import {bothServers, refusal} from './bothServers';

describe.each(await bothServers())('the $name server', server => {
  async function openClass() {
    const instructor = await server.newAdmin();
    const {id, code} = await instructor.post('/classes', {name: 'Goniometry lab'});
    return {
      id,
      code,
      instructor,
      submit: (user, value, fields = {}, headers = {}) =>
        user.call(
          'POST',
          `/classes/${code.toLowerCase()}/submissions`,
          {subject: 'Subject A', key: 'knee.flexion.R', value, ...fields},
          headers,
        ),
      seenBy: async user =>
        classBoardSchema
          .parse(await user.get(`/classes/${id}/submissions`))
          .submissions.map(({value}) => value)
          .sort(),
    };
  }

  test("shows a student no other's values, and the instructor's only after their own", async () => {
    const {id, code, instructor, submit, seenBy} = await openClass();
    const [first, second, stranger] = [
      await server.signUp('Ji-woo'),
      await server.signUp('Omar'),
      await server.signUp(),
    ];
    expect(code).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
    await submit(instructor, 134);
    await submit(second, 122);
    await submit(first, 110, {key: 'knee.flexion.L'});
    await submit(first, 115, {subject: 'Subject B'});
    expect(await seenBy(first)).toEqual([110, 115]);

    await submit(first, 136, {subject: ' subject  a'});
    expect(await seenBy(first)).toEqual([110, 115, 134, 136]);
    expect(JSON.stringify(await first.get(`/classes/${id}/submissions`))).not.toMatch(
      new RegExp(`Omar|${second.id}`),
    );
    expect(await seenBy(instructor)).toEqual([110, 115, 122, 134, 136]);
    expect(await stranger.call('GET', `/classes/${id}/submissions`)).toMatchObject(
      refusal(404, 'not_found'),
    );
  });

  test('answers an unchanged list with nothing, and takes a repeated submission once', async () => {
    const {id, instructor, submit} = await openClass();
    const student = await server.signUp();
    const key = {'idempotency-key': randomUUID()};
    await submit(student, 120, {}, key);
    await submit(student, 130);
    const {revision, submissions} = await instructor.get(`/classes/${id}/submissions`);
    expect(submissions).toMatchObject([{value: 130, firstValue: 120, attempts: 2}]);

    expect((await submit(student, 120, {}, key)).status).toBe(201);
    expect(await submit(student, 1300)).toMatchObject(
      refusal(400, 'invalid', {value: 'out_of_range'}),
    );
    expect(
      await instructor.call('GET', `/classes/${id}/submissions?revision=${revision}`),
    ).toMatchObject({status: 204, body: ''});
  });

  test('answers 409 "Class closed" once closed, and keeps the results readable', async () => {
    const {id, instructor, submit, seenBy} = await openClass();
    const student = await server.signUp();
    const key = {'idempotency-key': randomUUID()};
    await submit(student, 120, {}, key);
    expect((await student.call('POST', `/classes/${id}/close`)).status).toBe(403);
    await instructor.post(`/classes/${id}/close`);

    expect(await submit(student, 130)).toMatchObject({
      status: 409,
      body: {message: 'Class closed'},
    });
    expect((await submit(student, 120, {}, key)).status).toBe(201);
    expect(await seenBy(student)).toEqual([120]);
  });

  test("expires after four hours of the server's clock, whatever the phone's says", async () => {
    const {submit} = await openClass();
    const student = await server.signUp();
    const madeAtTheStart = {'x-edited-at': Date.now(), 'x-sent-at': Date.now()};
    server.clock.advance(CLASS_DURATION_MS - 60_000);
    await student.renew();
    expect((await submit(student, 120)).status).toBe(201);
    server.clock.advance(60_000);
    expect(await submit(student, 130, {}, madeAtTheStart)).toMatchObject(
      refusal(409, 'class_closed'),
    );
  });
});
