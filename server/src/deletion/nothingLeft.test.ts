import {DAY_MS} from '@plumbline/core';
import {expect, test} from 'vitest';
import {DEMO_LOGINS, DEMO_PASSWORD} from '../../../dev/demo/logins';
import {seedDemo} from '../../../dev/demo/seedDemo';
import {addMediaRecord, filesIn, picture, upload} from '../../../test/media/files';
import {signIn} from '../../../test/support/apiClient';
import {serverForFile} from '../../../test/support/serverForFile';
import {sweep} from '../jobs/sweep';

const server = await serverForFile();
const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Asks the database for its tables, so that one added later is searched too. */
async function tablesWithRows(matches = (_row: string) => true) {
  const found = [];
  const tables = await server.query(
    "select tablename from pg_tables where schemaname = 'public' order by 1",
  );
  for (const {tablename} of tables) {
    const rows = await server.query(`select whole::text from "${tablename}" whole`);
    if (rows.some(({whole}) => matches(whole))) found.push(tablename);
  }
  return found;
}

async function waitOutTheThirtyDays() {
  server.clock.advance(30 * DAY_MS);
  await sweep(server.services);
}

// The demo uses every feature, so it is the fullest data there is.
test('no row or file of a removed user is left, nor of a facility once all have gone', async () => {
  await seedDemo(server.services);
  const leaver = await signIn(server.url, DEMO_LOGINS.admin.email, DEMO_PASSWORD);
  const successor = await signIn(server.url, DEMO_LOGINS.trainer.email, DEMO_PASSWORD);
  const binned = await leaver.addClient();
  await leaver.patch(`/clients/${binned}`, {chartNotes: 'Edited, so that it has field stamps'});
  await upload(
    leaver,
    {id: await addMediaRecord(leaver, binned)},
    await picture().jpeg().toBuffer(),
  );
  await leaver.delete(`/clients/${binned}`);
  await leaver.post('/invites', {role: 'trainer'});

  const {clients} = await leaver.get('/clients/revisions');
  const sessions = await server.query('select id from sessions where profile_id = $1', [leaver.id]);
  const {profile, facility, exercises} = await leaver.get('/me');
  const bundles = await Promise.all(clients.map(({id}) => leaver.bundle(id)));
  const ids = new Set(JSON.stringify([profile, sessions, bundles]).match(UUID));
  for (const shared of [facility, ...exercises]) ids.delete(shared.id);
  const isTheirs = text =>
    text.match(UUID)?.some(id => ids.has(id)) ||
    [profile.email, profile.displayName].some(words => text.includes(words));

  const files = await filesIn(server.mediaDir);
  const [{all}] = await server.query('select count(*)::int as all from clients');
  expect(files.filter(isTheirs)).not.toEqual([]);
  expect(await tablesWithRows(isTheirs)).toEqual(
    expect.arrayContaining(
      'accounts refresh_tokens receipts record_marks measurements rule_findings media payments'.split(
        ' ',
      ),
    ),
  );

  await leaver.post('/me/deletion', {password: DEMO_PASSWORD, successorId: successor.id});
  await waitOutTheThirtyDays();

  expect(await tablesWithRows(isTheirs)).toEqual([]);
  expect(await filesIn(server.mediaDir)).toEqual(files.filter(file => !isTheirs(file)));
  expect(await server.query('select from clients')).toHaveLength(all - clients.length);

  await successor.renew();
  for (const {id} of await successor.get('/trainers'))
    await successor.post(`/trainers/${id}/reactivate`);
  const adminLast = await server.query('select email from accounts order by email = $1', [
    successor.email,
  ]);
  for (const {email} of adminLast) {
    const user = await signIn(server.url, email, DEMO_PASSWORD);
    await user.post('/me/deletion', {password: DEMO_PASSWORD});
  }
  await waitOutTheThirtyDays();

  expect(await tablesWithRows()).toEqual([]);
  expect(await filesIn(server.mediaDir)).toEqual([]);
});
