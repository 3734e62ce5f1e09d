import {beforeEach, describe, expect, test} from 'vitest';
import {newColleague} from '../../../test/support/apiClient';
import {serverForFile} from '../../../test/support/serverForFile';
import {followTimeZones} from '../facilities/followTimeZones';

const server = await serverForFile();
// 00:30 on 15 June in Seoul, and still the 14th in UTC.
beforeEach(() => server.clock.set('2026-06-14T15:30:00Z'));

const MARCH = 'from=2026-03-01&to=2026-03-31';
const JUNE = 'from=2026-06-01&to=2026-06-30';
const NO_BOOKINGS = {booked: 0, attended: 0, no_show: 0, cancelled: 0};

function practiceOf(user) {
  return {
    user,
    stats: query => user.get(`/stats?${query}`),
    client: async (firstRegisteredAt, fields = {}) => {
      const clientId = await user.addClient({firstRegisteredAt, ...fields});
      const add = (path, record) => user.add(path, {clientId, ...record});
      return {
        id: clientId,
        books: (start, attendance) => add('/bookings', {start, attendance, durationMin: 50}),
        pays: (date, sessions, amount = 500_000, currency = 'KRW') =>
          add('/payments', {date, sessions, amount, currency, method: 'card'}),
        hurts: (region, onset, recovered = null) =>
          add('/injuries', {region, onset, recovered, side: 'L'}),
        isAssessed: date => add('/assessments', {type: 'rom', date}),
      };
    },
  };
}

const inSeoul = async () =>
  practiceOf(await server.newAdmin({timeZone: 'Asia/Seoul', currency: 'KRW'}));

test('new registrations count both edges of the period and neither neighbour', async () => {
  const {client, stats} = await inSeoul();
  for (const day of ['2026-02-28', '2026-03-01', '2026-03-31', '2026-03-31', '2026-04-01'])
    await client(day);

  expect(await stats(MARCH)).toMatchObject({
    current: {newRegistrations: 3},
    previous: {newRegistrations: 1, period: {from: '2026-02-01', to: '2026-02-28'}},
    registrationsByDay: [
      {day: '2026-03-01', count: 1},
      {day: '2026-03-31', count: 2},
    ],
  });
});

test("a running month counts up to the facility's today, against as many days of the last", async () => {
  const {client, stats} = await inSeoul();
  for (const day of ['2026-05-15', '2026-05-16', '2026-06-15', '2026-06-16']) await client(day);

  expect(await stats(JUNE)).toMatchObject({
    current: {newRegistrations: 1},
    previous: {newRegistrations: 1, period: {from: '2026-05-01', to: '2026-05-15'}},
  });
});

describe('re-registration', () => {
  test('is the share with a second package, among first packages that ended in the period', async () => {
    const {client, stats} = await inSeoul();

    const usedUpAndRenewedLater = await client('2026-02-01');
    await usedUpAndRenewedLater.pays('2026-02-01', 2);
    await usedUpAndRenewedLater.books('2026-02-10T01:00:00Z', 'attended');
    await usedUpAndRenewedLater.books('2026-02-28T15:00:00Z', 'no_show'); // 1 March in Seoul
    await usedUpAndRenewedLater.pays('2026-04-20', 10);

    const renewedEarly = await client('2026-02-01');
    await renewedEarly.pays('2026-02-01', 10);
    await renewedEarly.pays('2026-03-31', 10);

    const lapsedOn11March = await client('2026-01-10');
    await lapsedOn11March.pays('2026-01-10', 10);

    const endedInFebruary = await client('2026-02-01');
    await endedInFebruary.pays('2026-02-01', 1);
    await endedInFebruary.books('2026-02-28T14:59:00Z', 'attended');

    const boughtOnlyABand = await client('2026-03-01');
    await boughtOnlyABand.pays('2026-03-01', 10);
    await boughtOnlyABand.pays('2026-03-05', 0);

    expect(await stats(MARCH)).toMatchObject({
      current: {reRegistration: {renewed: 2, ended: 3}},
      previous: {reRegistration: {renewed: 0, ended: 1}},
    });
  });

  test('counts two packages bought today, and not a lapse that is still to come', async () => {
    const {client, stats} = await inSeoul();
    const twoToday = await client('2026-06-15');
    await twoToday.pays('2026-06-15', 10);
    await twoToday.pays('2026-06-15', 10);
    const lapsesOn19June = await client('2026-04-20');
    await lapsesOn19June.pays('2026-04-20', 10);

    expect((await stats(JUNE)).current.reRegistration).toEqual({renewed: 1, ended: 1});
  });
});

test('a client is active in a year through registration, a visit, an assessment or a payment', async () => {
  const {client, stats} = await inSeoul();
  const visitor = await client('2023-05-01');
  await visitor.books('2024-12-31T15:00:00Z', 'attended'); // New Year's Day 2025 in Seoul
  await visitor.books('2025-03-01T01:00:00Z', 'attended');
  const payer = await client('2023-12-31');
  await payer.pays('2024-07-01', 0);
  await payer.isAssessed('2026-03-02');
  const absentee = await client('2022-01-01');
  await absentee.books('2026-03-03T01:00:00Z', 'no_show');
  await absentee.pays('2026-07-01', 10);

  const {activeByYear, current} = await stats(MARCH);
  expect(activeByYear.map(({year, count}) => `${year}: ${count}`)).toEqual([
    '2021: 0',
    '2022: 1',
    '2023: 2',
    '2024: 1',
    '2025: 1',
    '2026: 1',
  ]);
  expect(current.activeMembers).toBe(1);
});

test('age and gender cover those active in the period, at their age on its last day', async () => {
  const {client, stats} = await inSeoul();
  await client('2026-03-02', {birthDate: '1996-03-31', sex: 'F'});
  await client('2026-03-02', {birthDate: '1996-04-01', sex: 'F'});
  await client('2026-03-02', {birthDate: '2007-01-01', sex: 'other'});
  await client('2026-03-02', {birthDate: '1931-01-01', sex: null});
  await client('2026-02-02', {birthDate: '1996-02-29', sex: 'M'});

  const march = await stats(MARCH);
  expect(march.ages.map(({fromAge}) => fromAge)).toEqual([0, 20, 30, 40, 50, 60, 70]);
  expect(march.ages.map(({count}) => count)).toEqual([1, 1, 1, 0, 0, 0, 1]);
  expect(march.genders).toEqual([
    {sex: 'M', count: 0},
    {sex: 'F', count: 2},
    {sex: 'other', count: 1},
    {sex: null, count: 1},
  ]);
  // Born on a leap day, and so still 29 on 28 February.
  expect((await stats('from=2026-02-01&to=2026-02-28')).ages[1]).toEqual({fromAge: 20, count: 1});
});

test('injury sites go by onset, and recovery days by the recovered date', async () => {
  const {client, stats} = await inSeoul();
  const athlete = await client('2026-01-01');
  await athlete.hurts('knee', '2026-01-30', '2026-03-01'); // 30 days
  await athlete.hurts('knee', '2026-03-20', '2026-03-31'); // 11 days
  await athlete.hurts('knee', '2026-03-31');
  await athlete.hurts('ankle', '2026-03-01', '2026-03-01'); // 0 days
  await athlete.hurts('neck', '2026-02-21', '2026-02-28'); // 7 days
  await athlete.hurts('wrist', '2026-02-28', '2026-04-01');

  expect(await stats(MARCH)).toMatchObject({
    injurySites: [
      {region: 'knee', count: 2},
      {region: 'ankle', count: 1},
    ],
    recoveryBySite: [
      {region: 'ankle', injuries: 1, totalDays: 0},
      {region: 'knee', injuries: 2, totalDays: 41},
    ],
    current: {recovery: {injuries: 3, totalDays: 41}},
    previous: {recovery: {injuries: 1, totalDays: 7}},
  });
});

describe('attendance', () => {
  async function withEdgeBookings() {
    const practice = await inSeoul();
    const regular = await practice.client('2026-01-01');
    await regular.books('2026-02-28T14:59:00Z', 'attended');
    await regular.books('2026-02-28T15:00:00Z', 'attended');
    await regular.books('2026-03-01T03:00:00Z', 'attended');
    await regular.books('2026-03-01T14:59:00Z', 'no_show');
    await regular.books('2026-03-31T14:59:00Z', 'cancelled');
    await regular.books('2026-03-31T15:00:00Z', 'booked');
    return practice;
  }

  test("goes by the facility's calendar day", async () => {
    const {stats} = await withEdgeBookings();
    expect(await stats(MARCH)).toMatchObject({
      attendanceByDay: [
        {day: '2026-03-01', counts: {...NO_BOOKINGS, attended: 2, no_show: 1}},
        {day: '2026-03-31', counts: {...NO_BOOKINGS, cancelled: 1}},
      ],
      current: {attendance: {booked: 0, attended: 2, no_show: 1, cancelled: 1}},
      previous: {attendance: {...NO_BOOKINGS, attended: 1}},
    });
  });

  const IN_NEW_YORK = [
    {day: '2026-03-01', counts: {...NO_BOOKINGS, no_show: 1}},
    {day: '2026-03-31', counts: {...NO_BOOKINGS, cancelled: 1, booked: 1}},
  ];

  test('follows a change of time zone at once, as do the active members', async () => {
    const {user, stats} = await withEdgeBookings();
    expect((await stats(MARCH)).current.activeMembers).toBe(1);
    await user.patch('/facility', {timeZone: 'America/New_York'});
    expect(await stats(MARCH)).toMatchObject({
      attendanceByDay: IN_NEW_YORK,
      current: {activeMembers: 0},
    });
  });

  test('catches up with a change of zone that was cut short', async () => {
    const {user, stats} = await withEdgeBookings();
    await server.query("update facilities set time_zone = 'America/New_York' where id = $1", [
      user.facility.id,
    ]);
    await followTimeZones(server.services);
    expect((await stats(MARCH)).attendanceByDay).toEqual(IN_NEW_YORK);
  });

  test('shows a mark as soon as it is written, also on a day still to come', async () => {
    const {user, client, stats} = await inSeoul();
    const id = await (await client('2026-06-01')).books('2026-06-20T01:00:00Z', 'booked');
    await user.patch(`/bookings/${id}`, {attendance: 'no_show'});
    expect((await stats(JUNE)).attendanceByDay).toEqual([
      {day: '2026-06-20', counts: {...NO_BOOKINGS, no_show: 1}},
    ]);
    await user.delete(`/bookings/${id}`);
    expect((await stats(JUNE)).attendanceByDay).toEqual([]);
  });
});

test('sales are totalled for each currency', async () => {
  const {client, stats} = await inSeoul();
  const buyer = await client('2026-01-01');
  await buyer.pays('2026-02-28', 10, 400_000);
  await buyer.pays('2026-03-01', 10, 3_000_000_000);
  await buyer.pays('2026-03-01', 0, 25_000);
  await buyer.pays('2026-03-31', 1, 4550, 'USD');
  await buyer.pays('2026-04-01', 10, 700_000);

  expect(await stats(MARCH)).toMatchObject({
    current: {
      sales: [
        {currency: 'KRW', amount: 3_000_025_000, payments: 2},
        {currency: 'USD', amount: 4550, payments: 1},
      ],
    },
    previous: {sales: [{currency: 'KRW', amount: 400_000, payments: 1}]},
    salesByDay: [
      {day: '2026-03-01', currency: 'KRW', amount: 3_000_025_000},
      {day: '2026-03-31', currency: 'USD', amount: 4550},
    ],
  });
});

async function addBusyClient({client}) {
  const busy = await client('2026-02-10');
  await busy.pays('2026-02-10', 1);
  await busy.books('2026-03-02T01:00:00Z', 'attended');
  await busy.pays('2026-03-03', 10);
  await busy.hurts('knee', '2026-03-01', '2026-03-20');
  return busy.id;
}

test.each([
  ['long ago', 'from=1900-01-01&to=1900-12-31'],
  ['in the future', 'from=2199-12-01&to=2199-12-31'],
  ['of one day', 'from=2026-01-05&to=2026-01-05'],
])('an empty period %s is all zeros', async (_, period) => {
  const practice = await inSeoul();
  await addBusyClient(practice);
  const stats = await practice.stats(period);
  const nothing = {
    newRegistrations: 0,
    activeMembers: 0,
    reRegistration: {renewed: 0, ended: 0},
    recovery: {injuries: 0, totalDays: 0},
    attendance: NO_BOOKINGS,
    sales: [],
  };
  expect(stats).toMatchObject({
    current: nothing,
    previous: nothing,
    registrationsByDay: [],
    attendanceByDay: [],
    salesByDay: [],
    injurySites: [],
    recoveryBySite: [],
  });
  expect([...stats.ages, ...stats.genders].filter(({count}) => count > 0)).toEqual([]);
});

test('a deleted client leaves every statistic, and comes back when restored', async () => {
  const practice = await inSeoul();
  const {user, stats} = practice;
  const without = await stats(MARCH);
  const id = await addBusyClient(practice);
  const withClient = await stats(MARCH);
  expect(withClient.current.activeMembers).toBe(1);

  await user.delete(`/clients/${id}`);
  expect(await stats(MARCH)).toEqual(without);
  await user.post(`/clients/${id}/restore`, {
    deletionId: (await user.bundle(id)).client.deletionId,
  });
  expect(await stats(MARCH)).toEqual(withClient);
});

test("a trainer gets their own figures, and the admin the facility's or one trainer's", async () => {
  const [admin, stranger] = [await inSeoul(), await inSeoul()];
  const trainer = practiceOf(await newColleague(admin.user));
  for (const practice of [admin, trainer, trainer, stranger]) await addBusyClient(practice);
  const only = ({user}) => `${MARCH}&trainerId=${user.id}`;

  expect((await admin.stats(MARCH)).current.activeMembers).toBe(3);
  expect((await trainer.stats(MARCH)).current.activeMembers).toBe(2);
  expect(await admin.stats(only(trainer))).toEqual(await trainer.stats(MARCH));
  expect(await admin.stats(only(stranger))).toEqual(await (await inSeoul()).stats(MARCH));
  expect((await trainer.user.call('GET', `/stats?${only(admin)}`)).status).toBe(403);
});

test.each([
  ['from=2026-03-02&to=2026-03-01', {to: 'before_start'}],
  ['from=2010-01-01&to=2026-03-01', {to: 'period_too_long'}],
  ['from=2026-02-30&to=2026-03-01', {from: 'invalid'}],
  ['from=2026-02-01', {to: 'required'}],
])('the period %s is refused', async (query, fields) => {
  const {status, body} = await (await inSeoul()).user.call('GET', `/stats?${query}`);
  expect([status, body.fields]).toEqual([400, fields]);
});
