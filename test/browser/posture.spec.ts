import {dynamicLandmarks, postureLandmarks} from '@plumbline/core';
import sharp from 'sharp';
import {postureScene, samplePath, squatScene, trueLandmarks} from '../../dev/samples/scenes';
import {expect, test as browserTest} from '../support/browserTest';
import {editorOn, importPicture} from '../support/pictures';

const FRONT = trueLandmarks(postureScene('before', 'front'));
const EARS_AND_SHOULDERS = ['ear.R', 'ear.L', 'acromion.R', 'acromion.L'];

/** A trainer on the New assessment screen of their one client. */
const test = browserTest.extend<{visit}>({
  visit: async ({server, openApp}, use) => {
    const admin = await server.newAdmin();
    const clientId = await admin.addClient({name: 'Ana Costa', sex: 'F'});
    const phone = await openApp(admin, {hasTouch: true});
    const toKinds = async () => {
      await phone.tap('New assessment');
      await phone.open('Ana Costa');
    };
    await toKinds();
    const stored = async () => {
      const bundle = await admin.bundle(clientId);
      const [assessment] = bundle.assessments;
      return {...bundle, ...bundle.bodies[assessment?.id], status: assessment?.status};
    };
    const analysed = async () => {
      await phone.tap('Review results');
      await phone.tap('Send to analysis');
      await expect.poll(async () => (await stored()).status).toBe('analysed');
      return stored();
    };
    await use({phone, toKinds, stored, analysed});
  },
});

test('check 5: shoulders tilted 6° on the photo give a moderate shoulder-tilt finding', async ({
  visit: {phone, analysed},
}) => {
  await phone.open('Static posture');
  await importPicture(phone, 'Import photo', 'before-front.jpg');
  await editorOn(phone, 'Front photo').tap(FRONT, EARS_AND_SHOULDERS);
  await expect(phone.text('Shoulder tilt · Moderate')).toBeVisible();
  await phone.tap('Done');
  await expect(phone.text('Not assessed')).toHaveCount(3);

  const {ruleFindings, suggestion} = await analysed();
  expect(ruleFindings).toMatchObject([
    {code: 'posture.shoulder_tilt', side: 'R', severity: 'moderate'},
  ]);
  expect(ruleFindings[0].figures.value).toBeCloseTo(6, 0);
  expect(suggestion[0].reasons).toMatchObject([{code: 'posture.shoulder_tilt'}]);
  await expect(phone.text('Shoulder tilt')).toBeVisible();
});

test('check 7: three photos are saved offline, then upload and go from Submitted to Analysed', async ({
  visit: {phone, stored},
}) => {
  await phone.open('Static posture');
  await phone.page.context().setOffline(true);
  for (const [view, next] of [
    ['front', 'Next: back'],
    ['back', 'Next: side'],
    ['right', 'Review results'],
  ]) {
    await importPicture(phone, 'Import photo', `before-${view}.jpg`);
    await phone.tap('Done');
    await phone.tap(next);
  }
  await phone.tap('Send to analysis');
  await expect(phone.text(/Analysed on this phone/)).toBeVisible();
  await expect(phone.page.getByLabel('Status: Submitted')).toBeVisible();
  await expect(phone.text('Uploading 1 of 3')).toBeVisible();
  expect((await stored()).assessments).toEqual([]);

  await phone.page.context().setOffline(false);
  await expect.poll(stored).toMatchObject({
    status: 'analysed',
    media: [{uploaded: true}, {uploaded: true}, {uploaded: true}],
  });
  await expect(phone.page.getByLabel('Status: Analysed')).toBeVisible();
  await expect(phone.text(/Uploading|Analysed on this phone/)).toHaveCount(0);
});

test('check 12: a denied camera is explained with a settings button, and import still works', async ({
  visit: {phone, toKinds},
}) => {
  await phone.setSwitch('Camera denied', true);
  await phone.open('Dynamic test');
  await expect(phone.button('Open settings')).toBeVisible();
  await expect(phone.button('Record')).toBeHidden();
  await phone.tap('Back');

  await toKinds();
  await phone.open('Static posture');
  await expect(phone.text(/Plumbline needs the camera/)).toBeVisible();
  await importPicture(phone, 'Import photo', {
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });
  await expect(phone.text('That file could not be opened. Choose another.')).toBeVisible();
  await importPicture(phone, 'Import photo', 'before-front.jpg');
  await phone.tap('Done');

  phone.page.once('dialog', settings => settings.accept());
  await phone.tap('Open settings');
  await expect(phone.text('Camera access is off')).toBeHidden();
  await phone.tap('Next: back');
  await phone.tap('Take photo');
  await phone.tap('Capture');
  await phone.tap('Done');
  await expect(phone.text('2 of 3')).toBeVisible();
});

test('a photo reads 6° in each of the eight EXIF orientations', async ({visit: {phone}}) => {
  const upright = await sharp(samplePath('before-front.jpg')).resize(300).toBuffer();
  const tagged = (bytes, orientation) => sharp(bytes).withMetadata({orientation}).toBuffer();
  const editor = editorOn(phone, 'Front photo');
  await phone.open('Static posture');

  for (const orientation of [1, 2, 3, 4, 5, 6, 7, 8]) {
    // Each orientation undoes itself, except the two quarter turns, which undo each other.
    const inverse = {6: 8, 8: 6}[orientation] ?? orientation;
    const asStored = await sharp(await tagged(upright, inverse))
      .autoOrient()
      .toBuffer();
    const buffer = await tagged(asStored, orientation);
    await importPicture(phone, 'Import photo', {name: 'photo.jpg', mimeType: 'image/jpeg', buffer});
    if (orientation > 1) await phone.tap('Replace');

    // The blue door is at the upper right only if the picture is shown upright and unmirrored.
    const [x, y] = await editor.spotOf({x: 0.96, y: 0.41});
    const [red, , blue] = await sharp(
      await phone.page.screenshot({clip: {x, y, width: 1, height: 1}}),
    )
      .raw()
      .toBuffer();
    expect(blue - red, `orientation ${orientation}`).toBeGreaterThan(15);
    await editor.tap(FRONT, EARS_AND_SHOULDERS);
    await phone.tap('Done');
    await expect(phone.text('6°, right higher')).toBeVisible();
  }
});

test('points are placed under a pinch, dragged, nudged, undone and straightened', async ({
  visit: {phone, stored},
}) => {
  const {page} = phone;
  const editor = editorOn(phone, 'Front photo');
  const drawn = angle => page.locator('svg').getByText(angle, {exact: true});
  const at = name => editor.spotOf(FRONT.find(point => point.name === name));
  await phone.open('Static posture');
  await importPicture(phone, 'Import photo', 'before-front.jpg');

  const [x, y] = await editor.spotOf({x: 0.5, y: 0.25});
  const widthBefore = (await editor.picture.boundingBox()).width;
  const screen = await page.context().newCDPSession(page);
  const touch = (type, gap?) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: gap
        ? [
            {x: x - gap, y, id: 0},
            {x: x + gap, y, id: 1},
          ]
        : [],
    });
  await touch('touchStart', 30);
  for (const gap of [40, 50, 70, 90, 110]) await touch('touchMove', gap);
  await touch('touchEnd');
  await expect
    .poll(async () => (await editor.picture.boundingBox()).width)
    .toBeGreaterThan(1.5 * widthBefore);
  expect(await editor.spotOf({x: 0.5, y: 0.25})).toEqual([
    expect.closeTo(x, -1.5),
    expect.closeTo(y, -1.5),
  ]);
  await expect(phone.text('Right ear')).toBeVisible();

  await phone.tap('Skip');
  await phone.tap('Skip');
  for (const name of ['acromion.L', 'acromion.R']) await page.touchscreen.tap(...(await at(name)));
  await phone.tap('Swap');
  await expect(drawn('6°')).toBeVisible();

  const [leftX, leftY] = await at('acromion.L');
  await page.mouse.move(leftX, leftY);
  await page.mouse.down();
  await page.mouse.move(leftX, (await at('acromion.R'))[1], {steps: 4});
  await expect(page.getByTestId('magnifier')).toHaveCSS('opacity', '1');
  await expect(drawn('0°')).toBeVisible();
  await page.mouse.up();
  await phone.tap('Nudge down');
  await expect(drawn('0.3°')).toBeVisible();
  await phone.tap('Undo');
  await phone.tap('Undo');
  await expect(drawn('6°')).toBeVisible();

  await phone.tap('Straighten');
  await phone.button('Turn anticlockwise').click({clickCount: 10});
  await expect(phone.text('Shoulder tilt · Mild')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.text('5°, right higher')).toBeVisible();
  await expect.poll(async () => (await stored()).landmarks?.[0]?.straightenDeg).toBe(-1);
});

test('a squat is measured on real clips, and reopens on the same frame and points', async ({
  visit: {phone, toKinds, analysed},
}) => {
  const {page} = phone;
  const shownSeconds = () =>
    page
      .locator('video')
      .first()
      .evaluate(video => video.currentTime);
  async function markLowest(view, name) {
    await page.getByRole('slider', {name: 'Position in the clip'}).click();
    await phone.tap('Previous frame');
    const shown = parseInt((await phone.text(/^Frame \d+ of 90$/).innerText()).slice(6));
    for (let steps = Math.abs(46 - shown); steps > 0; steps--)
      await phone.tap(shown < 46 ? 'Next frame' : 'Previous frame');
    await expect.poll(shownSeconds).toBeCloseTo(1.517, 2);
    await phone.tap('Mark lowest frame');
    await editorOn(phone, name).tap(
      trueLandmarks(squatScene(view)),
      dynamicLandmarks(view, 'both'),
    );
    await phone.tap('Done');
  }

  await phone.open('Dynamic test');
  await importPicture(phone, 'Import clip', 'too-long.webm');
  await expect(phone.text(/That clip is 20 s long, and the limit is 15 s/)).toBeVisible();
  await phone.tap('Close');
  await phone.tap('Record');
  await page.getByRole('button', {name: 'Squat, front'}).click();
  await phone.tap('Play');
  await expect.poll(shownSeconds).toBeGreaterThan(0.1);
  await markLowest('front', 'Front clip');
  await phone.tick('Knee cave');
  await phone.tick('Heel rise');
  await phone.tap('Next: side');
  await importPicture(phone, 'Import clip', 'squat-right.webm');
  await markLowest('right', 'Side clip');
  await expect(phone.text('47.8° from upright')).toBeVisible();

  await page.reload();
  await toKinds();
  await phone.open('Dynamic test');
  await phone.choose('Side clip');
  await expect(phone.text('102° of knee flexion')).toBeVisible();
  await phone.tap('Edit points');
  await expect(phone.text('4 of 4 points placed')).toBeVisible();
  await expect.poll(shownSeconds).toBeCloseTo(1.517, 2);
  await phone.tap('Done');

  const {ruleFindings, media} = await analysed();
  expect(ruleFindings).toMatchObject([
    {code: 'dynamic.heel_rise', severity: 'mild'},
    {code: 'dynamic.knee_valgus', side: 'R', severity: 'mild', figures: {seen: true}},
    {code: 'dynamic.trunk_lean', severity: 'mild'},
  ]);
  expect(media).toHaveLength(2);
});

test('a side photo filed as facing the wrong way is noticed', async ({visit: {phone}}) => {
  await phone.open('Static posture');
  await phone.choose('Side');
  await phone.choose('Facing left');
  await importPicture(phone, 'Import photo', 'before-right.jpg');
  await editorOn(phone, 'Side photo').tap(
    trueLandmarks(postureScene('before', 'right')),
    postureLandmarks('right'),
  );
  await phone.tap('Switch');
  await expect(phone.text('Forward head · Mild')).toBeVisible();
});
