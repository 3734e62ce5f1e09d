import {toInstant, type Bundle, type Change} from '@plumbline/core';
import type {Chance} from '../../dev/demo/chance';

interface Situation {
  bundle: Bundle;
  chance: Chance;
  /** Never the same twice, so that a stored value names the edit that wrote it. */
  serial: number;
  now: number;
  trainerIds: string[];
}

const create = (resource, chance: Chance, fields) => ({
  op: 'create',
  resource,
  id: chance.uuid(),
  fields,
});
const patch = (resource, record, fields) =>
  record && {op: 'patch', resource, id: record.id, fields};

const EDITS = {
  editClient: [
    6,
    ({bundle, chance, serial}) =>
      patch('clients', bundle.client, {
        [chance.pick(['name', 'phone', 'chartNotes'])]: `v${serial}`,
      }),
  ],
  assess: [2, ({chance}) => create('assessments', chance, {type: 'rom'})],
  measure: [
    6,
    ({bundle, chance, serial}) => {
      const assessmentId = chance.pick(bundle.assessments)?.id;
      const value = chance.random() < 0.15 ? null : {value: 1 + serial, unit: 'deg'};
      return (
        assessmentId && {
          op: 'put',
          kind: 'measurements',
          assessmentId,
          key: `shoulder.flexion.${chance.pick(['L', 'R'])}`,
          value,
        }
      );
    },
  ],
  analyse: [
    2,
    ({bundle, chance}) =>
      bundle.assessments[0] && {
        op: 'analyse',
        assessmentId: chance.pick(bundle.assessments).id,
        measurements: [],
      },
  ],
  book: [
    2,
    ({chance, now}) =>
      create('bookings', chance, {
        start: toInstant(now + chance.between(-48, 48) * 3_600_000),
        durationMin: 5,
      }),
  ],
  moveBooking: [
    3,
    ({bundle, chance, serial}) =>
      patch('bookings', chance.pick(bundle.bookings), {durationMin: 5 + serial}),
  ],
  pay: [
    2,
    ({chance}) =>
      create('payments', chance, {
        amount: 1000,
        currency: 'USD',
        date: '2027-01-07',
        sessions: 10,
        method: 'card',
      }),
  ],
  correctPayment: [
    3,
    ({bundle, chance, serial}) =>
      patch('payments', chance.pick(bundle.payments), {amount: 1000 + serial}),
  ],
  deleteRecord: [
    2,
    ({bundle, chance}) => {
      const resource = chance.pick(['assessments', 'bookings', 'payments']);
      return (
        bundle[resource][0] && {
          op: 'delete',
          resource,
          id: chance.pick<{id: string}>(bundle[resource]).id,
        }
      );
    },
  ],
  deleteClient: [1, ({bundle}) => ({op: 'delete', resource: 'clients', id: bundle.client.id})],
  restore: [
    4,
    ({bundle: {client}}) => client.deletionId && {op: 'restore', deletionId: client.deletionId},
  ],
  reassign: [
    3,
    ({bundle, trainerIds}) => ({
      op: 'reassign',
      trainerId: trainerIds.find(id => id !== bundle.client.trainerId),
    }),
  ],
} satisfies Record<string, [weight: number, (situation: Situation) => unknown]>;

const WEIGHTS = Object.fromEntries(Object.entries(EDITS).map(([name, [weight]]) => [name, weight]));

/** Something that a trainer might do to this client; undefined if the draw does not apply to them. */
export function randomEdit(situation: Situation): Change | undefined {
  return EDITS[situation.chance.weighted(WEIGHTS)][1](situation) || undefined;
}

export function newClient(chance: Chance) {
  return create('clients', chance, {
    name: 'New',
    phone: 'none yet',
    birthDate: '1990-05-14',
    consent: true,
  }) as Change & {id: string};
}
