import assert from 'node:assert/strict';
import {bodyOf, recordsOf, targetOf} from '@plumbline/core';
import {readBundle} from '@plumbline/server/records/readBundles';
import {groupBy, maxBy, omit} from 'es-toolkit';
import {nodeTransport, type EnginePhone} from '../support/enginePhone';

const recordIn = (bundle, {resource, id}) =>
  bundle && recordsOf(bundle, resource).find(record => record.id === id);

/** The one field that a simulated edit writes, what it writes, and how to read it back. */
function fieldOf(clientId, change) {
  if (change.op === 'put') {
    const read = bundle =>
      bundle &&
      (bodyOf(bundle, change.assessmentId).measurements.find(({key}) => key === change.key)
        ?.value ??
        null);
    return {name: `${change.assessmentId}/${change.key}`, value: change.value?.value ?? null, read};
  }
  if (change.op !== 'patch') return null;
  const [[field, value]] = Object.entries(change.fields);
  return {
    name: `${targetOf(clientId, change)}/${field}`,
    value,
    read: bundle => recordIn(bundle, change)?.[field],
  };
}

/**
 * Watches the database before and after every write that reaches the server. It knows the true
 * order of the edits, and shares none of the merge's code.
 */
export function referee(db, now: () => number) {
  const writes = new Map();
  const deleted = [];
  const purged = new Set<string>();
  const stored = (clientId: string) => readBundle(db, clientId);

  function checkFirstDelivery({id, change, field, sawValue, lane}, before, after) {
    if (field && sawValue !== null && field.read(before) === sawValue) {
      assert.equal(
        field.read(after),
        field.value,
        'an edit lost to the value that its author was looking at',
      );
    }
    if (change.op === 'create') assert(recordIn(after, change), 'a created record is missing');
    if (change.op === 'delete' && change.resource !== 'clients') deleted.push({lane, ...change});

    let deletionId = before?.client.deletionId ?? null;
    if (change.op === 'delete' && change.resource === 'clients') deletionId = id;
    if (change.op === 'restore' && change.deletionId === deletionId) deletionId = null;
    assert.equal(
      after.client.deletionId,
      deletionId,
      "something other than its own restore undid a client's deletion",
    );
  }

  async function checkNothingDeletedReturned() {
    for (const id of purged) assert.equal(await stored(id), null, 'a purged client returned');
    for (const record of deleted)
      assert(!recordIn(await stored(record.lane), record), 'a deleted record returned');
  }

  async function checkLastEditsWon() {
    const edits = [...writes.values()].filter(({field, applied}) => field && applied);
    for (const rivals of Object.values(groupBy(edits, ({field}) => field.name))) {
      // The design's stated limit: a late request or a clock changed in between can misorder edits.
      if (rivals.some(({misdated}) => misdated)) continue;
      const {lane, change, field} = maxBy(rivals, ({at}) => at);
      if (purged.has(lane) || deleted.some(({id}) => id === targetOf(lane, change))) continue;
      assert.equal(
        field.read(await stored(lane)),
        field.value,
        'the last edit of a field did not win',
      );
    }
  }

  async function checkPhone({engine, user}: EnginePhone) {
    const {rows} = await db.$client.query('select id from clients where trainer_id = $1', [
      user.id,
    ]);
    assert.deepEqual(
      engine
        .charts()
        .map(({client}) => client.id)
        .sort(),
      rows.map(({id}) => id).sort(),
      'a phone holds the wrong clients',
    );
    for (const {id} of rows) {
      assert.deepEqual(
        omit(await engine.loadBundle(id), ['serverTime']),
        await stored(id),
        "a phone's copy differs from the server's",
      );
    }
  }

  return {
    tally: () => ({
      writes: writes.size,
      applied: [...writes.values()].filter(({applied}) => applied).length,
    }),

    noteSaved(phone, {id, lane, change}, viewBefore) {
      const field = fieldOf(lane, change);
      writes.set(id, {
        id,
        phone,
        lane,
        change,
        field,
        at: now(),
        sawValue: field?.read(viewBefore),
        applied: false,
        misdated: false,
      });
    },

    noteClockJump(phone) {
      for (const write of writes.values())
        write.misdated ||= write.phone === phone && !write.applied;
    },

    async notePurge(purge: () => Promise<void>) {
      const created = [...writes.values()].filter(
        ({applied, change}) => applied && change.op === 'create' && change.resource === 'clients',
      );
      const before = await Promise.all(created.map(({lane}) => stored(lane)));
      await purge();
      for (const {client} of before.filter(Boolean)) {
        if (await stored(client.id)) continue;
        assert(client.deletedAt, 'a live client was purged');
        purged.add(client.id);
      }
    },

    async deliver(config, late: boolean) {
      const id = config.headers['idempotency-key'];
      if (!id) return nodeTransport(config);
      // The engine starts sending before the step that saved has noted the write.
      await new Promise(setImmediate);
      const write = writes.get(id);
      const before = await stored(write.lane);
      const answer = await nodeTransport(config);
      assert(answer.status < 500, `the server erred: ${answer.data}`);
      const after = await stored(write.lane);
      if (write.applied) assert.deepEqual(after, before, 'a write was applied twice');
      else if (answer.status >= 300)
        assert.deepEqual(after, before, 'a refused write changed something');
      else
        checkFirstDelivery(
          Object.assign(write, {applied: true, misdated: write.misdated || late}),
          before,
          after,
        );
      return answer;
    },

    async checkEnd(phones: EnginePhone[]) {
      const listed = new Map(
        phones.flatMap(({engine}) => engine.status().outbox).map(entry => [entry.id, entry]),
      );
      for (const {id, lane, change, applied} of writes.values()) {
        assert.notEqual(listed.get(id)?.state, 'waiting', 'a write is stuck');
        // A failed analysis is dropped once its assessment is edited or analysed again.
        if (!applied && change.op !== 'analyse') {
          assert.match(
            listed.get(id)?.refusal.error ?? 'lost',
            /^(not_allowed|not_found|gone)$/,
            'a saved write was lost',
          );
        }
        if (
          applied &&
          change.op === 'create' &&
          !purged.has(lane) &&
          !deleted.some(record => record.id === change.id)
        ) {
          assert(recordIn(await stored(lane), change), 'a record vanished');
        }
      }
      await checkNothingDeletedReturned();
      await checkLastEditsWon();
      for (const phone of phones) await checkPhone(phone);
    },
  };
}
