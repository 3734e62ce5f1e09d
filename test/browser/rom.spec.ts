import {expect, test} from '../support/browserTest';
import {measureTo, overrideSensors, tilt} from '../support/motion';

async function clientAndPhone(server, openApp) {
  const admin = await server.newAdmin();
  const clientId = await admin.addClient();
  const phone = await openApp(admin);
  return {
    phone,
    startMeasuring: async () => {
      await phone.tap('New assessment');
      await phone.open('Min-jun Park');
      await phone.open('Range of motion');
    },
    stored: async () =>
      Object.values((await admin.bundle(clientId)).bodies).flatMap(body => body.measurements),
  };
}

test('check 3: Zero flat and Capture at 90° saves 90° and gives a moderate finding', async ({
  server,
  openApp,
}) => {
  const {phone, startMeasuring, stored} = await clientAndPhone(server, openApp);
  const sensors = await overrideSensors(phone);
  await startMeasuring();
  await sensors.turnAt(40);
  await expect(phone.text('Hold still')).toBeVisible();
  await sensors.turnAt(0);
  await expect(phone.text('Steady')).toBeVisible();
  await phone.tap('Zero');
  await expect(phone.button('Capture')).toBeEnabled();

  await sensors.turnAt(40);
  await expect(phone.text('Hold still')).toBeVisible();
  await phone.tap('Capture');
  await expect(phone.text(/^The phone was still moving/)).toBeVisible();
  expect(await stored()).toEqual([]);

  const redrawn = await phone.page.evaluateHandle(() => {
    const places = new Set();
    const dial = document.querySelector('[data-testid="live-reading"]');
    new MutationObserver(changes =>
      changes.forEach(({target}) => places.add(dial.contains(target) ? 'dial' : 'elsewhere')),
    ).observe(document.getElementById('root'), {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    return places;
  });
  await Promise.all([sensors.turnAt(0), sensors.tiltTo(90)]);
  await expect(phone.text('90°')).toBeVisible();
  await expect(phone.text('Steady')).toBeVisible();
  expect(await redrawn.evaluate(places => [...places])).toEqual(['dial']);

  await phone.tap('Capture');
  await expect(phone.text('Left shoulder flexion limited').first()).toBeVisible();
  await expect(phone.text('Moderate').first()).toBeVisible();
  await expect
    .poll(stored)
    .toMatchObject([{key: 'shoulder.flexion.L', value: 90, source: 'sensor'}]);
});

test('check 4: with no sensor, left 170° and right 150° by hand give one asymmetry', async ({
  server,
  openApp,
}) => {
  const {phone, startMeasuring, stored} = await clientAndPhone(server, openApp);
  await overrideSensors(phone, false);
  await phone.setSwitch("Only this browser's sensor", true);
  await startMeasuring();
  await expect(phone.text('No motion sensor on this phone')).toBeVisible();
  await expect(phone.text(/^(Zero|Capture|Hands-free|Use the sensor)$/)).toHaveCount(0);

  const enter = async (text: string) => {
    await phone.fill('Angle', text);
    await phone.tap('Save');
  };
  await enter('1700');
  await expect(phone.text('Enter an angle from 0 to 240°')).toBeVisible();
  await enter('170°');
  await phone.tap('Right side');
  await expect(phone.field('Angle')).toHaveValue('');
  await enter('150');
  await expect(phone.text('Shoulder flexion asymmetry').first()).toBeVisible();
  await expect(phone.text(/^Right is 20° less than left/).first()).toBeVisible();
  // Once under the dial, and once among the visit's findings.
  await expect(phone.text(/^(Mild|Moderate)$/)).toHaveText(['Mild', 'Mild']);

  await phone.select('Joint', 'Knee');
  await phone.select('Movement', 'Extension');
  await phone.choose('Passive');
  await enter('12');
  await expect(phone.text('Right knee extension deficit').first()).toBeVisible();
  await phone.tick('Painful movement');
  await expect(phone.text(/^12° short of straight \(limit 5°\) · painful/).first()).toBeVisible();
  await phone.tap('Remove');
  await expect(phone.text('Right knee extension removed')).toBeVisible();
  await phone.tap('Undo');
  await expect(phone.text('Moderate · 12° short of straight')).toBeVisible();
  await expect.poll(stored).toMatchObject([
    {key: 'knee.extension.R', value: -12, mode: 'passive', painful: true},
    {key: 'shoulder.flexion.L', value: 170, source: 'manual', mode: 'active'},
    {key: 'shoulder.flexion.R', value: 150},
  ]);

  await phone.tap('Left side');
  await expect(phone.text('Min-jun Park')).toBeVisible();
  await expect(phone.text('Left knee extension')).toBeVisible();
  await enter('2');
  await expect(phone.button('Undo')).toBeVisible();
  await phone.tap('Review results');
  await phone.button('Send to analysis').waitFor();
  // Counted once, since waiting would outlast the toast.
  expect(await phone.button('Undo').count()).toBe(0);
});

test('a set moves on by taps and hands-free, and a doubt or a full disk loses nothing', async ({
  server,
  openApp,
}) => {
  const {phone, startMeasuring, stored} = await clientAndPhone(server, openApp);
  await startMeasuring();
  await measureTo(phone, 1);
  await expect(phone.text('Keep this?')).toBeVisible();
  await phone.tap('Retake');

  await phone.tap('Sets');
  await phone.open(/^Spine/);
  await measureTo(phone, 41);
  await expect(phone.text(/^Step 3 of 4: T1 moved 40°/)).toBeVisible();
  await phone.setSwitch('Full storage', true);
  await measureTo(phone, 56);
  await expect(phone.text('Not saved')).toBeVisible();
  await phone.setSwitch('Full storage', false);
  await phone.tap('Save again');
  await phone.tap('Sets: 1 of 8');

  await phone.open('Quick screen');
  await phone.tick('Hands-free');
  await tilt(phone, 0);
  await expect(phone.button('Capture')).toBeEnabled();
  await tilt(phone, 185);
  await expect(phone.page.getByRole('radio', {name: 'Right'})).toBeChecked();
  await expect.poll(stored).toMatchObject([
    {key: 'shoulder.flexion.L', value: 185},
    {key: 'thoracic.flexion', value: 25, readings: [40, 15]},
  ]);
});
