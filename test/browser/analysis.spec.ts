import {newColleague, type TestUser} from '../support/apiClient';
import {expect, test} from '../support/browserTest';
import type {Phone} from '../support/phone';

const STIFF_SHOULDER = 'Right shoulder flexion limited';

const expectStatus = ({page}: Phone, status: string) =>
  expect(page.getByRole('img', {name: `Status: ${status}`})).toBeVisible();

const mark = ({page}: Phone, name: string, result: string) =>
  page.getByRole('radiogroup', {name}).getByRole('radio', {name: result, exact: true}).click();

async function addRom(
  user: TestUser,
  clientId: string,
  angles: Record<string, number>,
  date?: string,
) {
  const id = await user.add('/assessments', {clientId, type: 'rom', date});
  for (const [key, value] of Object.entries(angles))
    await user.put(`/assessments/${id}/measurements/${key}`, {value, unit: 'deg'});
  return id;
}

test('special tests done offline give findings at once, outlast a reload, and become Analysed on reconnecting', async ({
  openApp,
  server,
  admin,
  clientId,
}) => {
  const phone = await openApp(admin);
  const {page} = phone;
  await phone.tap('New assessment');
  await phone.open('Min-jun Park');
  await page.route(`${server.url}/**`, route => route.abort());

  await phone.open('Special tests');
  await phone.tick('Shoulder');
  await mark(phone, 'Neer impingement, right', 'Positive');
  await page.getByRole('slider', {name: 'Pain: Neer impingement, right'}).click();
  await expect(phone.text('Moderate')).toBeVisible();
  await phone.tap('More pain: Neer impingement, right');
  await mark(phone, 'Hawkins-Kennedy, right', 'Positive');
  await mark(phone, 'Painful arc, right', 'Positive');
  await expect(phone.text('3 of 5 positive')).toBeVisible();
  await phone.tap('Review results');
  await expectStatus(phone, 'Draft');

  await phone.tap('Send to analysis');
  await expect(phone.text('Analysed on this phone')).toBeVisible();
  await expect(phone.row('Suggested program')).toContainText(/\d exercises/);
  await page.reload();
  await phone.open(/Special tests · 3 findings.*Submitted/);
  await expectStatus(phone, 'Submitted');
  await expect(phone.row('Neer impingement, right: positive')).toContainText(
    'Pain 6 of 10 (4–6 is moderate)',
  );
  expect((await admin.bundle(clientId)).assessments).toEqual([]);

  await page.unroute(`${server.url}/**`);
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await expectStatus(phone, 'Analysed');
  await expect(phone.text('Analysed on this phone')).toBeHidden();
  expect(await admin.get(`/findings?clientId=${clientId}`)).toHaveLength(3);
});

test("a failing analysis shows Failed, and Retry mends it without undoing the trainer's edits", async ({
  openApp,
  admin,
  clientId,
}) => {
  await addRom(admin, clientId, {'shoulder.flexion.R': 100, 'neck.flexion': 33});
  const phone = await openApp(admin);
  await phone.open('Range of motion · 2 measurements');
  await phone.setSwitch('Failing analysis', true);
  await phone.tap('Send to analysis');
  await expectStatus(phone, 'Failed');
  await expect(phone.row(STIFF_SHOULDER)).toContainText(
    /Moderate.*100° of 180° \(limit 144°\).*Check: latissimus/,
  );

  await phone.open('Neck flexion limited');
  await phone.tap('Dismiss');
  await phone.open(STIFF_SHOULDER);
  await phone.tap('Edit');
  await phone.choose('Mild');
  await phone.fill("Trainer's note", 'Guarding after a hard session');
  await phone.tap('Save');
  await phone.tap('Add finding');
  await phone.tap('Save');
  await expect(phone.text('This is required')).toBeVisible();
  await phone.fill('What you found', 'Shoulder blade wings');
  await phone.tap('Save');

  await phone.tap('Back');
  await expect(phone.button('Failed · Retry')).toBeVisible();
  await phone.open('Range of motion · 2 findings');
  await phone.setSwitch('Failing analysis', false);
  await phone.tap('Retry');
  await expectStatus(phone, 'Analysed');
  await expect(phone.row(STIFF_SHOULDER)).toContainText(/Mild.*Guarding after a hard session/);
  await expect(phone.row('Neck flexion limited')).toContainText('Dismissed');
  expect(await admin.get(`/findings?clientId=${clientId}`)).toMatchObject([
    {description: 'Shoulder blade wings'},
    {source: 'rule'},
    {source: 'rule'},
  ]);
});

test('a referral holds its region until the trainer who takes the client over records clearance', async ({
  openApp,
  admin,
}) => {
  const trainer = await newColleague(admin);
  const clientId = await trainer.addClient();
  const id = await trainer.add('/assessments', {clientId, type: 'special'});
  const positive = {region: 'knee', testName: 'knee.mcmurray', side: 'L', result: 'pos', pain: 2};
  await trainer.put(`/assessments/${id}/special-tests/knee.mcmurray.L`, positive);
  await trainer.post(`/assessments/${id}/analyse`, {});

  const onlooker = await openApp(admin);
  await onlooker.tab('More');
  await onlooker.open('All clients');
  await onlooker.open('Min-jun Park');
  await expect(onlooker.text('Trainer: Marcus Oyelaran')).toBeVisible();
  await onlooker.open('Special tests');
  await expect(onlooker.text('Clearance before exercise')).toBeVisible();

  const authors = await openApp(trainer);
  await authors.open('Special tests');
  await mark(authors, 'Does the knee lock, swell or give way?', 'Yes');
  await expect(authors.text('Refer before exercise')).toBeVisible();
  await expectStatus(authors, 'Analysed');

  await admin.post(`/clients/${clientId}/reassign`, {trainerId: admin.id});
  const phone = await openApp(admin);
  await phone.open('Special tests');
  await expect(
    phone.text(/^Assessed by Marcus Oyelaran, so the results are read-only/),
  ).toBeVisible();
  await expect(phone.button(/Edit results|Add finding|Delete assessment/)).toBeHidden();
  await expect(phone.text('Knee exercises wait for clearance.')).toBeVisible();
  await phone.tap('Record clearance');
  await phone.fill(/^Who cleared it/, 'Dr Amin');
  await phone.tap('Record clearance');
  await expect(phone.row('McMurray, left: positive')).toContainText('Cleared for exercise on');
  await expect(phone.text('Refer before exercise')).toBeHidden();
  await phone.tap('Open program');
  await expect(phone.text(/positive McMurray, left/).first()).toBeVisible();
});

test('dating an assessment back resolves its finding on the Findings tab, and deleting it asks first', async ({
  openApp,
  admin,
  clientId,
}) => {
  await addRom(admin, clientId, {'shoulder.flexion.R': 170}, '2025-11-03');
  await addRom(admin, clientId, {'shoulder.flexion.R': 100});
  const phone = await openApp(admin);
  await phone.tab('Clients');
  await phone.row('Min-jun Park').click();
  await phone.tab('Findings');
  await expect(phone.row(STIFF_SHOULDER)).toContainText('−70° since 3 Nov 2025');
  await phone.open(STIFF_SHOULDER);
  await phone.tap('Open the assessment');

  await phone.open('Assessment date');
  await phone.fill('Assessment date', '2150 1 1');
  await phone.tap('Save');
  await expect(phone.text('This date is in the future')).toBeVisible();
  await phone.fill('Assessment date', '1 Oct 2025');
  await phone.tap('Save');
  await phone.tap('Back');
  await expect(phone.row(STIFF_SHOULDER)).toContainText('Resolved on 3 Nov 2025');
  await expect(phone.text('No current findings.')).toBeVisible();

  await phone.open(STIFF_SHOULDER);
  await phone.tap('Open the assessment');
  await phone.open('Delete assessment');
  await phone.tap('Delete');
  await expect
    .poll(async () => (await admin.bundle(clientId)).assessments)
    .toMatchObject([{date: '2025-11-03'}]);
  await expect(phone.row(STIFF_SHOULDER)).toBeHidden();
});

test('an empty assessment cannot be sent, and deleting a client closes their unsaved program', async ({
  openApp,
  admin,
  clientId,
}) => {
  await admin.add('/assessments', {clientId, type: 'special'});
  await addRom(admin, clientId, {'shoulder.flexion.R': 120});
  const phone = await openApp(admin);
  await phone.openClient('Min-jun Park');
  await phone.open('Special tests');
  await expect(phone.text(/^Nothing to send yet/)).toBeVisible();
  await expect(phone.button('Send to analysis')).toBeDisabled();
  await expect(phone.text('findings')).toBeHidden();
  await phone.tap('Back');

  await phone.open('Range of motion');
  await phone.tap('Send to analysis');
  await phone.tap('Open program');
  await phone.open('Options for');
  await phone.open('Remove');
  await phone.tab('Assessments');
  await phone.open('Profile');
  await phone.open('Delete client');
  await phone.tap('Delete');
  await expect(phone.text('No clients yet – add your first')).toBeVisible();
});
