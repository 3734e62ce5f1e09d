import {expect, test} from 'vitest';
import {clientAged} from '../../../test/support/programs';
import {
  itemVersion,
  libraryExercise,
  programItemFor,
  programOffers,
  programSaveChange,
  withOffersAccepted,
} from '..';

const offersFor = (items, visit) => programOffers(items, visit.suggestion(), visit.findings());
const summary = offers => offers.map(({kind, item}) => `${kind} ${item.exerciseId} ${item.side}`);

test("the trainer's doses, swaps and additions prompt no offer", () => {
  const visit = clientAged().measure({'knee.flexion.L': 80});
  const [stretch, strength] = visit.suggestion();
  const items = [
    itemVersion(stretch, 'easier'),
    {...strength, sets: 5},
    programItemFor(libraryExercise('plank')),
  ];
  expect(offersFor(items, visit)).toEqual([]);
});

test('a new finding offers additions, a resolved one removals, and only the accepted are made', () => {
  const visit = clientAged().measure({'knee.flexion.L': 80});
  const saved = visit.suggestion();
  const offers = offersFor(saved, visit.measure({'knee.flexion.L': 135, 'neck.flexion': 20}));
  expect(summary(offers)).toEqual([
    'add chin_to_chest none',
    'add chin_tuck none',
    'resolved standing_quad_stretch L',
    'resolved sit_to_stand none',
  ]);
  expect(withOffersAccepted(saved, offers.slice(1, 3)).map(({exerciseId}) => exerciseId)).toEqual([
    'sit_to_stand',
    'chin_tuck',
  ]);
  expect(offersFor(withOffersAccepted(saved, offers), visit)).toEqual([]);
});

test('a finding on the other side offers both sides, at the dose that the trainer set', () => {
  const visit = clientAged().measure({'knee.flexion.L': 80});
  const saved = visit.suggestion().map(item => ({...item, sets: 7}));
  const offers = offersFor(saved, visit.measure({'knee.flexion.R': 80}));
  expect(summary(offers)).toEqual(['side standing_quad_stretch both']);
  expect(withOffersAccepted(saved, offers)[0]).toMatchObject({side: 'both', sets: 7});
});

test('a referral or a loose joint offers to take out what is no longer safe', () => {
  const visit = clientAged().measure({'knee.flexion.L': 80});
  const saved = visit.suggestion();
  expect(summary(offersFor(saved, visit.examine(['knee.knee_valgus_stress.L'])))).toContain(
    'noStretching standing_quad_stretch L',
  );
  expect(summary(offersFor(saved, visit.examine(['knee.lachman.L'])))).toEqual([
    'held standing_quad_stretch L',
    'held sit_to_stand none',
  ]);
});

test("a save corrects a program of the facility's same day, and keeps an older one", () => {
  const latest = {
    id: 'old',
    clientId: 'client',
    createdAt: '2027-01-06T16:00:00.000Z',
    items: [],
    declined: [],
  };
  const saveIn = (timeZone: string, items = []) =>
    programSaveChange(
      latest,
      {items, declined: ['key']},
      {newId: 'new', today: '2027-01-07', timeZone},
    );
  expect(saveIn('Asia/Seoul')).toMatchObject({op: 'patch', id: 'old'});
  expect(saveIn('UTC')).toMatchObject({op: 'create', id: 'new'});
  expect(saveIn('UTC', latest.items)).toEqual({
    op: 'patch',
    resource: 'programs',
    id: 'old',
    fields: {declined: ['key']},
  });
});
