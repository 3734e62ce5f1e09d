import {filesIn, picture} from '../media/files';
import {importChartPages} from '../media/importChartPages';
import {expect, test} from '../support/browserTest';

const naturalWidth = (image: HTMLImageElement) => image.naturalWidth;

test('a paper chart imported offline survives a restart, and is read with zoom on a second device', async ({
  openApp,
  server,
  admin,
}) => {
  await admin.addClient({name: 'Tomás Rivera', birthDate: '1990-05-14'});
  const phone = await openApp(admin);
  await phone.tap('New client');
  await phone.fill('Name', 'tomas  RIVERA');
  await phone.fill('Birth date', '14 May 1990');
  const warning = phone.text('You already have a client with this name and birth date.');
  await expect(warning).toBeVisible();
  await phone.fill('Name', 'Lucía Rivera');
  await expect(warning).toBeHidden();

  await phone.setSwitch('No network', true);
  await phone.tick('Consent given');
  await importChartPages(
    phone,
    await Promise.all([610, 620, 630, 640].map(width => picture(width).jpeg().toBuffer())),
  );
  await phone.tap('Page 2 of 4');
  await phone.tap('Remove page');
  await phone.tap('Save');
  await expect(phone.text('No assessments yet')).toBeVisible();

  await phone.page.reload();
  await phone.open('Offline');
  await expect(phone.page.getByRole('button', {name: 'Paper chart of Lucía Rivera'})).toHaveCount(
    3,
  );
  await phone.setSwitch('No network', false);
  await expect(phone.text('Photos and clips to send')).toBeHidden();
  const [{id}] = (await admin.get('/clients?search=lucia')).clients;
  expect(await filesIn(server.mediaDir, id)).toHaveLength(6);

  const tablet = await openApp(admin);
  await tablet.openClient('Lucía Rivera');
  await tablet.tap('Edit client');
  await tablet.tap('Page 1 of 3');
  const page = (number: number) => tablet.page.getByRole('img', {name: `Page ${number} of 3`});
  await expect.poll(() => page(1).evaluate(naturalWidth)).toBe(610);
  await tablet.tap('Next page');
  await expect.poll(() => page(2).evaluate(naturalWidth)).toBe(630);
  const fitted = await page(2).boundingBox();
  await tablet.tap('Zoom in');
  await expect
    .poll(async () => (await page(2).boundingBox()).width / fitted.width)
    .toBeCloseTo(1.6);
  await tablet.page.mouse.move(100, 400);
  await tablet.page.mouse.down();
  await tablet.page.mouse.move(350, 400, {steps: 8});
  await tablet.page.mouse.up();
  await expect.poll(async () => (await page(2).boundingBox()).x).toBeCloseTo(fitted.x, 0);
  await tablet.tap('Zoom out');
  await tablet.tap('Turn');
  await expect
    .poll(() => page(2).evaluate(image => image.clientWidth))
    .toBe(Math.round(fitted.height));

  await tablet.tap('Remove page');
  await tablet.tap('Back');
  await tablet.tap('Keep editing');
  await tablet.tap('Save');
  await expect.poll(() => filesIn(server.mediaDir, id)).toHaveLength(4);
});

test('an oversized page loses nothing typed, and a refused one can be seen until it is dismissed', async ({
  openApp,
  admin,
}) => {
  const phone = await openApp(admin);
  const photo = await picture().jpeg().toBuffer();
  await phone.tap('New client');
  await phone.fill('Name', 'Ana Cost');
  await phone.fill('Birth date', '1990 5 14');
  await phone.tick('Consent given');
  await importChartPages(phone, [
    photo.subarray(0, photo.length - 5000),
    Buffer.concat([photo], 26 * 1024 * 1024),
  ]);
  await phone.tap('Save');
  await expect(phone.text('A photo can be up to 25 MB and 100 megapixels')).toBeVisible();
  await expect(phone.text(/^The client is saved, but page 2 is not/)).toBeVisible();
  await phone.tap('Page 2 of 2');
  await phone.tap('Remove page');
  await phone.fill('Name', 'Ana Costa');
  await phone.tap('Save');
  await expect
    .poll(async () => (await admin.get('/clients')).clients)
    .toMatchObject([{name: 'Ana Costa'}]);

  await phone.tap('Back');
  await phone.open('1 not saved');
  await expect(phone.text(/The file is damaged/)).toBeVisible();
  await phone.tap(/^Paper chart of Ana/);
  await expect
    .poll(() => phone.page.getByRole('img', {name: /^Paper chart of Ana/}).evaluate(naturalWidth))
    .toBe(600);
  await phone.tap('Close');
  await phone.tap('Dismiss file');
  await phone.tap('Remove');
  await expect(phone.text('Could not be uploaded')).toBeHidden();
});
