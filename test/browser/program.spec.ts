import {readPdf} from '../reports/readPdf';
import {pdfFontsFetched, sharedPdf} from '../reports/sharedPdf';
import type {TestUser} from '../support/apiClient';
import {expect, test} from '../support/browserTest';
import type {Phone} from '../support/phone';

async function measure(trainer: TestUser, clientId: string, angles: Record<string, number>) {
  const id = await trainer.add('/assessments', {clientId, type: 'rom'});
  const measurements = Object.entries(angles).map(([key, value]) => ({key, value, unit: 'deg'}));
  await trainer.post(`/assessments/${id}/analyse`, {measurements});
}

async function openProgram(phone: Phone) {
  await phone.openClient('Min-jun Park');
  await phone.tab('Program');
  return phone;
}

async function printedBy(phone: Phone, button: string) {
  return (await readPdf((await sharedPdf(phone, button)).bytes)).text;
}

const exerciseNames = ({page}: Phone) =>
  page
    .getByRole('button', {name: /^Options for/})
    .evaluateAll(all => all.map(button => button.ariaLabel.replace('Options for ', '')));

test('offline, a suggestion is changed, saved and printed; a second phone then shows the same', async ({
  openApp,
  admin,
  clientId,
}) => {
  await measure(admin, clientId, {'shoulder.flexion.R': 120});
  const phone = await openProgram(await openApp(admin));
  await expect(phone.text('Suggested program')).toBeVisible();
  await pdfFontsFetched(phone);
  await phone.setSwitch('No network', true);

  await phone.tap('Options for Kneeling lat stretch');
  await phone.open('Easier');
  await phone.tap('Options for Overhead reach with a stick');
  await phone.open('Edit dose and note');
  await phone.fill('Sets', '2.5');
  await phone.fill('Note for the client', 'After every swim');
  await phone.tap('Done');
  await expect(phone.page.getByRole('alert')).toContainText('whole number');
  await phone.tap('Close');
  await phone.tap('Keep editing');
  await phone.fill('Sets', '4');
  await phone.tap('Done');

  await phone.tap('Options for Wall slide');
  await phone.tap('Remove');
  await expect(phone.text('Wall slide')).toBeHidden();
  await phone.tap('Undo');
  await phone.tap('Add to Strength');
  await phone.fill('Search exercises', 'BAND row');
  await phone.tick(/^Seated band row/);
  await phone.tap('Done');
  await phone.tap('Options for Seated band row');
  await phone.tap('Move up');
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.tap('Save program');
  await expect(phone.text('Saved')).toBeVisible();

  const names = ['Wall slide', 'Overhead reach with a stick', 'Seated band row', 'Prone Y raise'];
  expect(await exerciseNames(phone)).toEqual(names);
  const handout = await printedBy(phone, 'Print or send the handout');
  for (const words of [...names, 'After every swim']) expect(handout).toContain(words);
  await phone.tab('Assessments');
  await phone.open('Range of motion');
  expect(await printedBy(phone, 'Report')).toContain('Right shoulder flexion limited');
  expect((await admin.bundle(clientId)).programs).toEqual([]);

  await phone.setSwitch('No network', false);
  await expect.poll(async () => (await admin.bundle(clientId)).programs).toHaveLength(1);
  const second = await openProgram(await openApp(admin));
  await expect(second.row('4 sets × 10 reps · hold 5 s · right')).toContainText(
    /For: right shoulder flexion\s+After every swim/,
  );
  expect(await exerciseNames(second)).toEqual(names);
});

test('new findings are offered as changes, the earlier program stays, and a referral holds a region back', async ({
  openApp,
  admin,
  clientId,
}) => {
  await measure(admin, clientId, {'knee.flexion.L': 80, 'wrist.flexion.L': 40});
  const {suggestion} = await admin.bundle(clientId);
  const lastWeek = {'x-edited-at': `${Date.now() - 7 * 86_400_000}`, 'x-sent-at': `${Date.now()}`};
  await admin.post('/programs', {clientId, items: suggestion}, lastWeek);
  await measure(admin, clientId, {'wrist.flexion.L': 80, 'neck.flexion': 20});
  const special = await admin.add('/assessments', {clientId, type: 'special'});
  await admin.put(`/assessments/${special}/special-tests/knee.lachman.L`, {
    region: 'knee',
    testName: 'knee.lachman',
    side: 'L',
    result: 'pos',
  });

  const phone = await openProgram(await openApp(admin));
  await expect(phone.text('Exercises held back: Knee')).toBeVisible();
  await expect(phone.row(/^Sit to stand/)).toContainText('Loads a held-back region');
  await phone.tap('Keep as it is');
  await expect(phone.text('New suggestion')).toBeHidden();
  await phone.tap('Undo');
  await phone.tick('Remove: Wrist curl');
  await phone.tap('Accept 5');
  await expect(phone.text('New suggestion')).toBeHidden();
  expect(await exerciseNames(phone)).toEqual(['Chin tuck', 'Chin to chest', 'Wrist curl']);
  await expect(phone.row(/^Wrist curl/)).toContainText('For: left wrist flexion');

  await phone.open('4 exercises');
  await expect(phone.text('Standing thigh stretch')).toBeVisible();
  expect(await exerciseNames(phone)).toEqual([]);
  await phone.tap('Back');
  await phone.open('Exercises held back');
  await expect(phone.text(/Lachman/).first()).toBeVisible();
});

test("the library is searched and filtered, and a facility's exercise is added and archived", async ({
  openApp,
  admin,
}) => {
  const phone = await openApp(admin);
  await phone.tab('More');
  await phone.open('Exercise library');
  await phone.select('Region', 'Ankle');
  await phone.select('Category', 'Strength');
  await phone.open(/^Heel raise/);
  await expect(phone.text('Rise onto the balls of both feet.')).toBeVisible();
  await phone.open('Harder');
  await expect(phone.text('Rise as high as you can, weight over the big toe.')).toBeVisible();
  await phone.tap('Back');
  await phone.fill('Search exercises', 'pogo');
  await expect(phone.text('No exercise matches')).toBeVisible();

  await phone.tap('New exercise');
  await phone.fill('Name', 'Pogo hops');
  await phone.select('Region', 'Ankle');
  await phone.fill('Steps', '1. Stand tall\n2. Hop on the spot');
  await phone.setSwitch('No network', true);
  await phone.tap('Save');
  await expect(phone.text(/^The server cannot be reached/)).toBeVisible();
  await phone.setSwitch('No network', false);
  await phone.tap('Save');
  await phone.open('Pogo hops');
  await expect(phone.text('Hop on the spot')).toBeVisible();
  await phone.tap('Archive');
  await expect(phone.button('Restore to the library')).toBeVisible();
  expect(await admin.get('/exercises')).toMatchObject([{name: 'Pogo hops', archived: true}]);
});
