import {
  Refusal,
  findOrRefuse,
  mayChange,
  withItem,
  type Actor,
  type Bundle,
  type MediaItem,
} from '@plumbline/core';
import type {StaffCaller} from '../auth/guard';
import type {Queryable} from '../db/database';
import {clientIdOf} from '../records/clientIdOf';
import {readBundle, readBundleAs} from '../records/readBundles';
import {updateBundle} from '../records/storeBundles';
import type {Services} from '../services';
import {lockClients} from '../sync/lockClients';
import type {Upload} from './prepareUpload';

/** Whoever may change a media record may send its file. */
async function readForUpload(
  db: Queryable,
  actor: Actor,
  clientId: string,
  id: string,
): Promise<{chart: Bundle; item: MediaItem}> {
  const chart = await readBundle(db, clientId, []);
  if (!chart || chart.client.facilityId !== actor.facilityId) throw new Refusal('not_found');
  if (!mayChange(actor, chart, {op: 'patch', resource: 'media', id, fields: {}}))
    throw new Refusal('not_allowed');
  const item = chart.media.find(other => other.id === id);
  if (!item) throw new Refusal('gone');
  return {chart, item};
}

/** Gives a media record its file. The first file stays: sending one again changes nothing. */
export async function attachFile(
  {db, media}: Services,
  caller: StaffCaller,
  id: string,
  file: Omit<Upload, 'kind'>,
): Promise<void> {
  const clientId = await clientIdOf(db, 'media', id);
  const {kind, uploaded} = (await readForUpload(db, caller, clientId, id)).item;
  if (uploaded) return;

  await media.receive({...file, kind}, keep =>
    db.transaction(async tx => {
      await lockClients(tx, [clientId]);
      // Again under the lock: much can happen while a clip is on its way.
      const {chart, item} = await readForUpload(tx, caller, clientId, id);
      if (item.uploaded) return;
      const stored = {...item, storagePath: await keep(item), uploaded: true};
      const changed = {...chart, media: withItem(chart.media, stored, 'id')};
      await updateBundle(tx, chart, changed, caller.facility.timeZone);
    }),
  );
}

export async function storagePathFor(db: Queryable, actor: Actor, id: string): Promise<string> {
  const chart = await readBundleAs(db, actor, await clientIdOf(db, 'media', id), []);
  if (chart.client.deletedAt) throw new Refusal('gone');
  const {uploaded, storagePath} = findOrRefuse(chart.media, id);
  if (!uploaded) throw new Refusal('not_found');
  return storagePath;
}
