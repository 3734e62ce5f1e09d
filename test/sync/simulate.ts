import {DAY_MS, mayChange} from '@plumbline/core';
import {sweepDeletedClients} from '@plumbline/server/records/purgeClients';
import {newColleague} from '../support/apiClient';
import {chanceFrom} from '../../dev/demo/chance';
import {enginePhone} from '../support/enginePhone';
import {startTestServer} from '../support/testServer';
import {badNetwork} from './badNetwork';
import {newClient, randomEdit} from './edits';
import {referee} from './referee';

const STEPS = 60;
const STEP_WEIGHTS = {
  edit: 100,
  sync: 40,
  addClient: 4,
  deliverLate: 18,
  toggleNetwork: 12,
  jumpClock: 5,
  restartPhone: 8,
  expireTokens: 5,
  passMonth: 3,
  restartServer: 1,
};

/** A trainer's two phones and their admin's, editing the same few clients over a bad network. */
async function runOnce(server, clock, seed: number) {
  const chance = chanceFrom(seed);
  const judge = referee(server.services.db, clock.now);
  // The engine takes any error from its transport for a lost request, so verdicts are kept apart.
  const violations = [];
  const network = badNetwork(seed, (config, late) =>
    judge.deliver(config, late).catch(error => {
      if (!error.isAxiosError) violations.push(error);
      throw error;
    }),
  );

  const admin = await server.newAdmin();
  const trainer = await newColleague(admin);
  const phones = [];
  for (const [name, user] of Object.entries({first: trainer, second: trainer, admin})) {
    const own = chanceFrom(seed, name);
    const wrongClock = {by: chance.between(-DAY_MS, DAY_MS) * 3};
    const runtime = {now: () => clock.now() + wrongClock.by, random: () => 0, newId: own.uuid};
    phones.push(
      Object.assign(await enginePhone(user, {transport: network.transportFor(name), runtime}), {
        name,
        wrongClock,
      }),
    );
  }
  const clientIds = [];
  let serial = 0;

  async function save(phone, clientId, change, viewBefore) {
    const known = new Set(phone.engine.status().outbox.map(({id}) => id));
    await phone.engine.save(clientId, change);
    const entry = phone.engine.status().outbox.find(({id}) => !known.has(id));
    if (entry) judge.noteSaved(phone, entry, viewBefore);
  }

  async function restart(phone) {
    const {healed} = network;
    // Signing in again needs the network.
    network.healed = true;
    await phone.restart();
    network.healed = healed;
  }

  const steps = {
    addClient: async phone => {
      const change = newClient(chance);
      clientIds.push(change.id);
      await save(phone, change.id, change, null);
    },
    edit: async phone => {
      const clientId = chance.pick(
        phone.engine
          .charts()
          .map(({client}) => client.id)
          .sort(),
      );
      const bundle = clientId && (await phone.engine.loadBundle(clientId));
      if (!bundle) return;
      const situation = {
        bundle,
        chance,
        serial: ++serial,
        now: clock.now(),
        trainerIds: [admin.id, trainer.id],
      };
      const change = [1, 2, 3]
        .map(() => randomEdit(situation))
        .find(edit => edit && mayChange(phone.engine.me().profile, bundle, edit));
      if (change) await save(phone, clientId, change, bundle);
    },
    sync: async phone => {
      const unpin = phone.name === 'admin' ? clientIds.map(id => phone.engine.pin(id)) : [];
      await phone.engine.sync();
      unpin.forEach(close => close());
    },
    deliverLate: async () => {
      const name = chance.pick(network.delayedRequests());
      if (name) await network.deliverLate(name).catch(() => undefined);
    },
    retryFailedAnalyses: async ({engine}) => {
      for (const entry of engine.status().outbox)
        if (entry.state === 'failed') await engine.retry(entry);
    },
    toggleNetwork: ({name}) => network.offline.delete(name) || network.offline.add(name),
    jumpClock: phone => {
      phone.wrongClock.by += chance.between(-DAY_MS, DAY_MS);
      judge.noteClockJump(phone);
    },
    restartPhone: restart,
    restartServer: () => server.restart(),
    expireTokens: () => clock.advance(20 * 60_000),
    passMonth: () => {
      clock.advance(31 * DAY_MS);
      return judge.notePurge(() => sweepDeletedClients(server.services));
    },
  };

  async function step(name, phone) {
    clock.advance(1000);
    await steps[name](phone);
    await network.quiet();
    // A refresh that arrives after its successor's looks like a stolen token, and ends the sign-in.
    for (const ended of phones.filter(({signedOutBy}) => signedOutBy)) await restart(ended);
    if (violations.length > 0) throw violations[0];
  }

  for (const phone of phones) await step('addClient', phone);
  for (const phone of phones) await step('sync', phone);

  network.healed = false;
  network.whileAnswerTravels = async name => {
    clock.advance(10);
    if (chance.random() < 0.15) await steps.edit(phones.find(phone => phone.name === name));
  };
  for (let count = 0; count < STEPS; count++)
    await step(chance.weighted(STEP_WEIGHTS), chance.pick(phones));

  network.healed = true;
  clientIds.length = 0;
  for (const phone of phones) await step('retryFailedAnalyses', phone);
  for (const phone of [...phones, ...phones]) await step('sync', phone);
  while (network.delayedRequests().length > 0) await step('deliverLate', null);
  for (const phone of [...phones, ...phones]) await step('sync', phone);

  await judge.checkEnd(phones);
  await Promise.all(phones.map(phone => phone.stop()));
  return judge.tally();
}

/** Runs one seed after another, and throws at the first that breaks a promise. */
export async function simulate({
  runs,
  seed,
  receipts = true,
  onRun = (_done: number) => undefined,
}) {
  let time = Date.parse('2027-01-07T09:00:00Z');
  const clock = {now: () => time, advance: (ms: number) => void (time += ms)};
  const server = await startTestServer({}, {clock});
  const total = {writes: 0, applied: 0};
  try {
    // Without their unique key, receipts recognise nothing.
    if (!receipts)
      await server.query('alter table receipts drop constraint receipts_profile_id_write_id_pk');
    for (let run = 0; run < runs; run++) {
      time = Date.parse('2027-01-07T09:00:00Z');
      const {writes, applied} = await runOnce(server, clock, seed + run).catch(cause => {
        throw new Error(`Seed ${seed + run}: ${cause.message}`, {cause});
      });
      total.writes += writes;
      total.applied += applied;
      onRun(run + 1);
    }
    return total;
  } finally {
    await server.stop();
  }
}
