import {DAY_MS, daysLeftToRestore} from '@plumbline/core';
import {expect, test} from 'vitest';
import {filesIn} from '../../../test/media/files';
import {newColleague} from '../../../test/support/apiClient';
import {serverForFile} from '../../../test/support/serverForFile';
import {addFullClient} from '../../../test/support/fullClient';
import {sweep} from '../jobs/sweep';

const server = await serverForFile();
const MINUTE_MS = 60_000;

/** Looks through every column of every table, so that a table added later is covered too. */
async function tablesMentioning(ids: string[]) {
  const found = [];
  for (const {tablename} of await server.query(
    "select tablename from pg_tables where schemaname = 'public'",
  )) {
    const rows = await server.query(`select from "${tablename}" as t where t::text ~ $1`, [
      ids.join('|'),
    ]);
    if (rows.length > 0) found.push(tablename);
  }
  return found;
}

async function sweepAfter(ms: number) {
  server.clock.advance(ms);
  await sweep(server.services);
}

test('30 days after a deletion no row or file of the client remains, and nobody else is touched', async () => {
  const admin = await server.newAdmin();
  const [deleted, kept] = [await addFullClient(admin), await addFullClient(admin)];
  const keptBefore = await tablesMentioning(Object.values(kept));
  await admin.delete(`/clients/${deleted.clientId}`);
  const {deletedAt} = await admin.get(`/clients/${deleted.clientId}`);

  await sweepAfter(30 * DAY_MS - MINUTE_MS);
  expect(daysLeftToRestore(deletedAt, server.clock.now())).toBe(1);
  expect(await tablesMentioning(Object.values(deleted))).toEqual(
    expect.arrayContaining([
      'clients',
      'measurements',
      'rule_findings',
      'media',
      'bookings',
      'payments',
      'injuries',
    ]),
  );
  expect(await filesIn(server.mediaDir, deleted.clientId)).toHaveLength(2);

  await sweepAfter(MINUTE_MS);
  expect(await tablesMentioning(Object.values(deleted))).toEqual([]);
  expect(await filesIn(server.mediaDir, deleted.clientId)).toEqual([]);
  expect(await tablesMentioning(Object.values(kept))).toEqual(keptBefore);
  expect(await filesIn(server.mediaDir, kept.clientId)).toHaveLength(2);
});

test("an admin restores a colleague's client on the last day, whole and for good", async () => {
  const admin = await server.newAdmin();
  const trainer = await newColleague(admin);
  const {clientId} = await addFullClient(trainer);
  const {revision, serverTime, ...before} = await trainer.bundle(clientId);
  await trainer.delete(`/clients/${clientId}`);

  await sweepAfter(29.5 * DAY_MS);
  await admin.renew();
  const [{id, deletionId}, ...others] = await admin.get('/clients/deleted');
  expect(others).toEqual([]);
  await admin.post(`/clients/${id}/restore`, {deletionId});

  await sweepAfter(DAY_MS);
  await trainer.renew();
  expect(await trainer.bundle(clientId)).toMatchObject(before);
  expect(await filesIn(server.mediaDir, clientId)).toHaveLength(2);
});

test('deleting again does not put off the purge, and two sweeps may run at once', async () => {
  const admin = await server.newAdmin();
  const clientId = await admin.addClient();
  await admin.delete(`/clients/${clientId}`);
  server.clock.advance(20 * DAY_MS);
  await admin.renew();
  await admin.delete(`/clients/${clientId}`);
  await Promise.all([sweepAfter(10 * DAY_MS), sweepAfter(0)]);
  expect(await tablesMentioning([clientId])).toEqual([]);
});
