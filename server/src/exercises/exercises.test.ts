import {randomUUID} from 'node:crypto';
import {MAX_FACILITY_EXERCISES} from '@plumbline/core';
import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {newColleague, signUp} from '../../../test/support/apiClient';
import {clientAged} from '../../../test/support/programs';
import {serverForFile} from '../../../test/support/serverForFile';
import {exercises} from './tables';

const server = await serverForFile();
const SLED = {
  name: 'Sled push',
  category: 'strength',
  targetRegion: 'knee',
  instructions: 'Lean in.\nPush.',
} as const;

test("a trainer's exercise reaches colleagues' phones, and is archived and never deleted", async () => {
  const admin = await server.newAdmin();
  const trainer = await newColleague(admin);
  const revision = async () => (await admin.get('/clients/revisions')).me;
  const atFirst = await revision();
  const id = await trainer.add('/exercises', SLED);
  const afterAdding = await revision();
  await trainer.patch(`/exercises/${id}`, {archived: true});

  expect(new Set([atFirst, afterAdding, await revision()]).size).toBe(3);
  expect((await admin.call('DELETE', `/exercises/${id}`)).status).toBe(404);
  expect(await admin.patch(`/exercises/${id}`, {})).toEqual({id, ...SLED, archived: true});
  expect((await admin.get('/me')).exercises).toEqual([{id, ...SLED, archived: true}]);
});

test('a repeated request adds one exercise, and no one outside the facility can touch it', async () => {
  const [admin, stranger, student] = await Promise.all([
    server.newAdmin(),
    server.newAdmin(),
    signUp(server.url),
  ]);
  const id = randomUUID();
  await admin.post('/exercises', {id, ...SLED});
  await admin.post('/exercises', {id, ...SLED});

  expect((await stranger.call('POST', '/exercises', {id, ...SLED, name: 'Theirs'})).status).toBe(
    409,
  );
  expect((await stranger.call('PATCH', `/exercises/${id}`, {name: 'Theirs'})).status).toBe(404);
  expect((await student.call('POST', '/exercises', SLED)).status).toBe(403);
  expect(await stranger.get('/exercises')).toEqual([]);
  expect(await admin.get('/exercises')).toEqual([{id, ...SLED, archived: false}]);
});

test('bad fields are named, and of two requests for the last place one is refused', async () => {
  const admin = await server.newAdmin();
  const refused = await admin.call('POST', '/exercises', {
    ...SLED,
    name: ' ',
    category: 'yoga',
    instructions: 'a\0b',
  });
  expect(refused.body.fields).toEqual({
    name: 'required',
    category: 'invalid',
    instructions: 'invalid',
  });

  await server.services.db.insert(exercises).values(
    range(MAX_FACILITY_EXERCISES - 1).map(() => ({
      id: randomUUID(),
      facilityId: admin.facility.id,
      ...SLED,
    })),
  );
  const answers = await Promise.all(range(2).map(() => admin.call('POST', '/exercises', SLED)));
  expect(answers.map(({status}) => status).sort()).toEqual([201, 413]);
});

test("a program's reasons are stored whole, and text that PostgreSQL cannot hold is refused", async () => {
  const admin = await server.newAdmin();
  const clientId = await admin.addClient();
  const items = clientAged().measure({'knee.flexion.L': 80}).suggestion();
  const id = await admin.add('/programs', {clientId, items, declined: ['add/bridge/none']});
  await admin.patch(`/programs/${id}`, {items: items.slice(1)});
  expect((await admin.bundle(clientId)).programs).toMatchObject([
    {items: items.slice(1), declined: ['add/bridge/none']},
  ]);

  for (const flaw of [{id: 'a\0'}, {figures: {value: '\ud800'}}, {figures: {'a\0': 1}}]) {
    const item = {...items[0], reasons: [{...items[0].reasons[0], ...flaw}]};
    expect((await admin.call('POST', '/programs', {clientId, items: [item]})).status).toBe(400);
  }
});
