import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {serverForFile} from '../../../test/support/serverForFile';

const server = await serverForFile();
const instructor = await server.newAdmin();

const submit = (user, {code}, key, value, fields = {}) =>
  user.call('POST', `/classes/${code}/submissions`, {key, value, ...fields});

test('a submission that races the close is stored or refused, never lost', async () => {
  const session = await instructor.post('/classes');
  const student = await server.signUp();
  await student.post(`/classes/${session.code}/join`);
  const send = number => submit(student, session, 'knee.flexion.R', 120, {subject: `${number}`});

  const early = range(12).map(send);
  await Promise.race(early);
  const closing = instructor.post(`/classes/${session.id}/close`);
  const answers = await Promise.all([
    ...early,
    ...range(12, 24).map(send),
    closing.then(() => send(24)),
  ]);

  expect(new Set(answers.map(({status}) => status))).toEqual(new Set([201, 409]));
  const {submissions} = await instructor.get(`/classes/${session.id}/submissions`);
  expect(submissions.map(({subject}) => subject).sort()).toEqual(
    answers.flatMap(({status}, number) => (status === 201 ? `${number}` : [])).sort(),
  );
});

test('wrong codes are slowed, without blocking a class already joined or a classmate', async () => {
  const session = await instructor.post('/classes');
  const student = await server.signUp();
  await student.post(`/classes/${session.code}/join`);
  const errors = [];
  for (let tries = 0; tries < 11; tries++)
    errors.push((await student.call('POST', '/classes/000000/join')).body.error);

  expect(errors).toEqual([...Array(10).fill('wrong_code'), 'too_many_attempts']);
  expect((await submit(student, session, 'neck.flexion', 40)).status).toBe(201);
  expect((await (await server.signUp()).call('POST', `/classes/${session.code}/join`)).status).toBe(
    200,
  );
});

test("the export gives each student's mean error over the angles that have a reference", async () => {
  const session = await instructor.post('/classes');
  const [keen, idle] = [await server.signUp('=Ji-woo'), await server.signUp('Omar')];
  await idle.post(`/classes/${session.code}/join`);
  const percent = {unit: 'percent'};
  for (const entry of [
    ['knee.flexion.R', 134],
    ['posture.shoulder_tilt', 2],
    ['posture.forward_head', 3, percent],
  ])
    await submit(instructor, session, ...entry);
  for (const entry of [
    ['knee.flexion.R', 150],
    ['knee.flexion.R', 136],
    ['posture.shoulder_tilt', -3],
    ['posture.forward_head', 30, percent],
    ['neck.flexion', 40],
  ])
    await submit(keen, session, ...entry);

  // (|136 − 134| + |−3 − 2|) / 2 = 3.5
  expect(
    (await instructor.get(`/classes/${session.id}/export`)).trim().split('\r\n').slice(1).sort(),
  ).toEqual([
    `"'=Ji-woo",3.5,,knee.flexion.R,deg,136,134,2,150,2`,
    `"'=Ji-woo",3.5,,neck.flexion,deg,40,,,40,1`,
    `"'=Ji-woo",3.5,,posture.forward_head,percent,30,3,27,30,1`,
    `"'=Ji-woo",3.5,,posture.shoulder_tilt,deg,-3,2,-5,-3,1`,
    'Omar,,,,,,,,,',
  ]);
});

test("a teacher who joins another's class is only a student in it", async () => {
  const session = await instructor.post('/classes');
  await submit(instructor, session, 'knee.flexion.R', 134);
  const guest = await server.newAdmin();
  const answers = [
    await guest.post(`/classes/${session.code}/join`),
    await guest.get('/classes'),
    await guest.get(`/classes/${session.id}/submissions`),
  ];

  expect(JSON.stringify(answers)).not.toContain('knee.flexion');
  expect((await guest.call('GET', `/classes/${session.id}/export`)).status).toBe(403);
  expect((await guest.call('POST', `/classes/${session.id}/close`)).status).toBe(403);
});
