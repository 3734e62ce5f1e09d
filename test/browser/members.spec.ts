import {readFile} from 'node:fs/promises';
import {addDays, dayIn, instantAt, timeIn} from '@plumbline/core';
import {newColleague} from '../support/apiClient';
import {expect, test} from '../support/browserTest';
import type {Phone} from '../support/phone';

const SEOUL = 'Asia/Seoul';
const LOS_ANGELES = 'America/Los_Angeles';

async function downloadOf(phone: Phone, row: string) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.open(row)]);
  return {name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8')};
}

test('offline, a weekly booking is made, marked, moved and cancelled', async ({
  openApp,
  server,
}) => {
  const admin = await server.newAdmin({timeZone: SEOUL});
  const today = dayIn(Date.now(), SEOUL);
  const clientId = await admin.addClient();
  const start = instantAt(today, '09:30', SEOUL);
  await admin.add('/bookings', {
    clientId: await admin.addClient({name: 'Helen Okafor'}),
    start,
    durationMin: 50,
  });
  const phone = await openApp(admin, {timezoneId: LOS_ANGELES});
  await expect(phone.text('Helen Okafor')).toBeVisible();
  await phone.setSwitch('No network', true);

  await phone.tab('Schedule');
  await phone.tap('Book 09:00');
  await phone.open('Min-jun Park');
  await expect(phone.text(/^Overlaps Helen Okafor at 09:30/)).toBeVisible();
  await phone.fill('Time', '8.40');
  await phone.tick('Repeat weekly');
  await phone.fill('Number of weeks', '3');
  await phone.tap('Save');
  await phone.tap('No-show: Min-jun Park');
  await expect(phone.button('Min-jun Park, 08:40–09:30, No-show')).toBeVisible();
  await phone.tap('Undo');

  await phone.tab('Home');
  await phone.tap('Attended: Min-jun Park');
  await expect(phone.text('1/2')).toBeVisible();

  await phone.tab('Schedule');
  await phone.choose('Week');
  await phone.tap('Next week');
  await phone.tap('Min-jun Park, 08:40–09:30, Booked');
  await phone.open('Move booking');
  await phone.fill('Time', '2 pm');
  await phone.tick('Move the next one too');
  await phone.tap('Save');
  await phone.tap('Next week');
  await phone.tap('Min-jun Park, 14:00–14:50, Booked');
  await phone.open('Cancel booking');

  await phone.openClient('Min-jun Park');
  await phone.tab('Attendance');
  await expect(phone.text('100 %')).toBeVisible();
  await expect(phone.text('1 cancelled')).toBeVisible();

  await phone.setSwitch('No network', false);
  const stored = async () =>
    (await admin.bundle(clientId)).bookings
      .map(
        booking =>
          `${dayIn(booking.start, SEOUL)} ${timeIn(booking.start, SEOUL)} ${booking.attendance}`,
      )
      .sort();
  await expect
    .poll(stored)
    .toEqual([
      `${today} 08:40 attended`,
      `${addDays(today, 7)} 14:00 booked`,
      `${addDays(today, 14)} 14:00 cancelled`,
    ]);
});

test('a package is sold, renewed and corrected, with the same dates in Seoul and Los Angeles', async ({
  openApp,
  server,
}) => {
  const admin = await server.newAdmin({timeZone: SEOUL, currency: 'KRW'});
  const clientId = await admin.addClient({birthDate: '1988-01-01'});
  await admin.add('/bookings', {clientId, start: new Date().toISOString(), durationMin: 50});
  const phone = await openApp(admin, {timezoneId: SEOUL});
  await phone.open('Min-jun Park');
  await phone.open('Open client');
  await phone.tab('Payments');
  await phone.tap('New payment');
  await phone.fill('Amount', '180.50');
  await phone.fill('Date', '2150 1 1');
  await phone.tap('Save');
  await expect(phone.text(/^Enter an amount in this currency/)).toBeVisible();
  await expect(phone.text('This date is in the future')).toBeVisible();
  await phone.fill('Amount', '180,000');
  await phone.fill('Package sessions', '3');
  await phone.fill('Date', '2025 1 1');
  await phone.tap('Save');
  await expect(phone.text('3 of 3 left')).toBeVisible();

  await phone.tap('Back');
  await expect(phone.text('50 min · 3 sessions left')).toBeVisible();
  await expect(phone.text('Due to renew')).toBeHidden();
  await phone.tap('Attended: Min-jun Park');
  await phone.tap('Renew: Min-jun Park');
  await expect(phone.text('₩60,000 a session')).toBeVisible();
  await phone.choose('Cash');
  await phone.tap('Save');
  await expect(phone.text('50 min · 5 sessions left')).toBeVisible();
  await expect(phone.text('Due to renew')).toBeHidden();
  const amounts = async () =>
    (await admin.bundle(clientId)).payments.map(({amount}) => amount).sort();
  await expect.poll(amounts).toEqual([180_000, 180_000]);

  const abroad = await openApp(admin, {timezoneId: LOS_ANGELES});
  await abroad.openClient('Min-jun Park');
  await abroad.tab('Payments');
  await abroad.open('1 Jan 2025 · Card');
  await abroad.fill('Amount', '150000');
  await abroad.tap('Save');
  await expect(abroad.text('₩330,000')).toBeVisible();
  await abroad.open('Cash');
  await abroad.tap('Delete payment');
  await abroad.tap('Delete');
  await abroad.open('2 sessions left');
  await expect(abroad.text('1 Jan 1988')).toBeVisible();
  await expect
    .poll(async () => (await admin.bundle(clientId)).payments)
    .toMatchObject([{amount: 150_000, date: '2025-01-01'}]);
});

test('an injury is followed to its recovery; the client is exported, deleted and restored', async ({
  openApp,
  admin,
}) => {
  const colleague = await newColleague(admin);
  const colleaguesClient = await colleague.addClient({name: 'Priya Raman'});
  await colleague.delete(`/clients/${colleaguesClient}`);
  const clientId = await admin.addClient();
  const daysAgo = (days: number) => addDays(dayIn(Date.now(), 'UTC'), -days);
  const phone = await openApp(admin);
  await phone.openClient('Min-jun Park');
  await phone.tab('Injuries');
  await phone.tap('New injury');
  const map = phone.page.getByRole('img', {name: 'Body map', exact: true});
  const {width, height} = await map.boundingBox();
  await map.click({position: {x: width / 2 - height * 0.31, y: height * 0.7}});
  await phone.fill('Onset', daysAgo(12));
  await phone.fill('Recovery date', daysAgo(13));
  await phone.tap('Save');
  await expect(phone.text('Recovery cannot be before onset')).toBeVisible();
  await phone.fill('Recovery date', '');
  await phone.tap('Save');
  await expect(phone.text('Right knee injury')).toBeVisible();
  await expect(phone.text('Open 12 days')).toBeVisible();
  await phone.tap('Recovered today: Right knee');
  await expect(phone.text('Took 12 days')).toBeVisible();
  await expect(phone.text('Right knee injury')).toBeHidden();

  await phone.open('Profile');
  const record = await downloadOf(phone, 'Export whole record');
  expect(record.name).toBe(`Min-jun Park - ${daysAgo(0)}.zip`);
  expect(record.text).toContain(`knee,R,${daysAgo(12)},${daysAgo(0)}`);

  await phone.open('Delete client');
  await phone.tap('Delete');
  await expect(phone.text('No clients yet – add your first')).toBeVisible();
  const statusOf = (id: string) => async () => (await admin.get(`/clients/${id}`)).status;
  await expect.poll(statusOf(clientId)).toBe('deleted');
  await phone.tap('Recently deleted');
  await expect(phone.text('30 days left')).toHaveCount(2);
  await phone.tap('Restore: Min-jun Park');
  await phone.tap('Restore: Priya Raman');
  await expect(phone.text('Nobody was deleted lately')).toBeVisible();
  await expect.poll(statusOf(clientId)).toBe('active');
  await expect.poll(statusOf(colleaguesClient)).toBe('active');
});

test('a walk-in under 18 is added from the search and booked for the chosen hour', async ({
  openApp,
  admin,
}) => {
  await admin.addClient();
  const phone = await openApp(admin);
  await phone.tab('Schedule');
  await phone.tap('Book 09:00');
  await phone.fill('Search name, phone or notes', 'Ana Lima');
  await phone.tap('New client');
  await expect(phone.field('Name')).toHaveValue('Ana Lima');
  await phone.fill('Birth date', addDays(dayIn(Date.now(), 'UTC'), -5000));
  await phone.tap('Save');
  // The guardian and the consent, together.
  await expect(phone.text('This is required')).toHaveCount(2);
  await phone.fill(/^Guardian/, 'Rosa Lima');
  await phone.tick('Consent given');
  await phone.tap('Save');
  await expect(phone.text('Saved')).toBeVisible();
  await expect(phone.field('Time')).toHaveValue('09:00');
  await phone.tap('Save');
  await expect(phone.text(/^Booked for \w{3} \d+ \w{3}, 09:00$/)).toBeVisible();
  await expect(phone.button('Ana Lima, 09:00–09:50, Booked')).toBeVisible();
});

test('a client list is imported after its preview, and a second time adds nobody', async ({
  openApp,
  server,
}) => {
  const phone = await openApp(await server.newAdmin());
  const buffer = Buffer.from(
    '회원 명단\n이름;생년월일;HP\n김순자;04/05/1958;01055500168\nTomás Rivera;02/03/1999;\nTheo Marsh;soon;',
  );
  async function chooseFile() {
    await phone.tab('More');
    await phone.open('Import clients');
    const [chooser] = await Promise.all([
      phone.page.waitForEvent('filechooser'),
      phone.tap('Choose a file'),
    ]);
    await chooser.setFiles({name: 'members.csv', mimeType: 'text/csv', buffer});
    await expect(phone.text('Which date is 04/05/1958?')).toBeVisible();
    await phone.choose('4 May 1958');
  }

  await chooseFile();
  await expect(phone.text('Birth date: “soon” is not a date')).toBeVisible();
  await phone.open('Not imported: HP');
  await phone.select('Phone', 'HP');
  await expect(phone.text('4 May 1958 · 01055500168')).toBeVisible();
  await phone.tap('Import 2 clients');
  await expect(phone.text('This is required')).toBeVisible();
  await phone.tick('Consent given');
  await phone.tap('Import 2 clients');
  await phone.fill('Search name, phone or notes', 'TOMAS');
  await expect(phone.text('Tomás Rivera')).toBeVisible();
  await expect(phone.text('김순자')).toBeHidden();

  await chooseFile();
  await expect(phone.text('2 Mar 1999 · Already a client')).toBeVisible();
  await expect(phone.button('Nobody new to import')).toBeDisabled();

  await phone.tap('Back');
  await phone.open('Export');
  expect((await downloadOf(phone, 'Details, notes')).text).toContain(
    `김순자,1958-05-04,,"'01055500168"`,
  );
});
