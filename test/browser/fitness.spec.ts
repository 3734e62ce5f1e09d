import type {AssessmentBody} from '@plumbline/core';
import {expect, test} from '../support/browserTest';
import {bornAged, dayAgo, openFitnessForm} from '../support/fitness';

/** Every score that the server holds for a client, by test. */
const scoresOf = (user, clientId) =>
  expect.poll(async () => {
    const bodies = Object.values<AssessmentBody>((await user.bundle(clientId)).bodies);
    return Object.fromEntries(
      bodies.flatMap(body => body.measurements).map(({key, value}) => [key, value]),
    );
  });

test('check 6: 8 chair stands at 70 is below normal for a man, a woman and sex "other"', async ({
  openApp,
  admin,
}) => {
  const people = {M: 'Walter Berg', F: 'Helen Okafor', other: 'Robin Vale'};
  const ids = {};
  for (const [sex, name] of Object.entries(people))
    ids[sex] = await admin.addClient({name, sex, birthDate: bornAged(70)});
  const phone = await openApp(admin);

  for (const name of Object.values(people)) {
    await openFitnessForm(phone, name);
    await expect(phone.page.getByRole('radio', {name: 'Senior · suggested'})).toBeChecked();
    await phone.fill('30-s chair stand', '8');
    await expect(phone.text('Below normal')).toBeVisible();
    if (name !== people.other) await phone.tap('Back');
  }
  for (const id of Object.values(ids)) await scoresOf(admin, id).toEqual({chair_stand: 8});

  await phone.fill('30-s chair stand', '11');
  await expect(phone.text('Not graded')).toBeVisible();
  await phone.choose("Men's table");
  await expect(phone.text('Normal 12–17 · 1 stand more for Normal')).toBeVisible();
  await phone.tap('Review results');
  await expect(phone.text('30-s chair stand below normal')).toBeVisible();
  await expect(phone.text(/about the 20th percentile/)).toBeVisible();
  await expect(phone.text('Rikli & Jones 1999, men aged 70–74')).toBeVisible();
  await expect(phone.text(/^Fall risk:/)).toBeVisible();
  await expect(phone.text('11 stands · standard 15 stands')).toBeVisible();
});

test('scores are refused, confirmed or kept as typed, and imperial ones do not drift', async ({
  openApp,
  admin,
}) => {
  const clientId = await admin.addClient({birthDate: bornAged(32)});
  const earlier = await admin.add('/assessments', {
    clientId,
    type: 'fitness_general',
    date: dayAgo(40),
  });
  await admin.put(`/assessments/${earlier}/measurements/step_test`, {value: 110, unit: 'bpm'});
  const phone = await openApp(admin);
  await openFitnessForm(phone, 'Min-jun Park');
  await expect(phone.text('Last time 110 bpm')).toBeVisible();

  await phone.fill('Push-ups', '0');
  await phone.field('Sit-ups in 1 min').pressSequentially('150');
  await expect(phone.text('Not saved. The possible range is 0–120.')).toBeVisible();
  await phone.tap('Plus or minus: Sit-and-reach');
  await phone.page.keyboard.type('4,5');
  await phone.field('Grip strength').pressSequentially('95');
  await phone.tap('Review results');
  await expect(phone.field('Sit-ups in 1 min')).toBeFocused();
  await scoresOf(admin, clientId).toEqual({step_test: 110, push_ups: 0, sit_and_reach: -4.5});

  await phone.fill('Sit-ups in 1 min', '');
  await phone.tap('It is right');
  await phone.fill('Sit-and-reach', '30');
  await phone.choose('26 cm');
  await phone.fill('Push-ups', '');
  await scoresOf(admin, clientId).toEqual({step_test: 110, sit_and_reach: 4, grip: 95});

  await phone.choose('Senior');
  await expect(phone.text('No norm for this age')).toHaveCount(7);
  await phone.tap('Back');
  await phone.tab('More');
  await phone.open('Settings');
  await phone.choose(/Imperial/);
  await phone.tap('Back');
  await phone.tab('Home');
  await openFitnessForm(phone, 'Min-jun Park');
  await phone.fill('Grip strength', '61');
  await phone.fill('3-min step test', '98');
  await phone.tap('Review results');
  await expect(phone.text(/^−12 bpm since/)).toBeVisible();
  await expect(
    phone.page.getByRole('img', {name: 'Fitness profile: Reach Good, Step test Normal, Grip Low'}),
  ).toBeVisible();

  await phone.tap('Continue');
  await expect(phone.field('Grip strength')).toHaveValue('61');
  await expect(phone.field('Sit-and-reach')).toHaveValue('11.8');
  await phone.field('Sit-and-reach').focus();
  await phone.fill('Grip strength', '61.0');
  await phone.fill('3-min step test', '');
  await scoresOf(admin, clientId).toEqual({step_test: 110, sit_and_reach: 4, grip: 27.66913457});
});

test('the phone runs the timed tests by the clock, with sound', async ({openApp, admin}) => {
  await admin.addClient({birthDate: bornAged(65)});
  const phone = await openApp(admin);
  await openFitnessForm(phone, 'Min-jun Park');
  // The clock jumps and no timer fires in between, as when a phone suspends the app.
  const rig = await phone.page.evaluateHandle(() => {
    const state = {now: Date.now(), sounds: [], wakeLocks: 0};
    Date.now = () => state.now;
    HTMLMediaElement.prototype.play = async function () {
      state.sounds.push(/(tick|start|finish)[\w.]*\.wav/.exec(this.src)[1]);
    };
    navigator.wakeLock.request = async () => ({held: ++state.wakeLocks}) as never;
    return state;
  });
  const skip = seconds => rig.evaluate((state, ms) => void (state.now += ms), seconds * 1000);
  const start = async name => {
    await phone.tap(`How to run: ${name}`);
    await phone.tap('Start');
  };
  const count = clickCount => phone.row('Tap for each').click({clickCount});

  await start('30-s chair stand');
  await expect(phone.text('Get ready')).toBeVisible();
  await skip(3 + 18);
  await expect(phone.text('0:12')).toBeVisible();
  await count(13);
  await skip(12);
  await expect(phone.text('Time is up')).toBeVisible();
  expect(await rig.jsonValue()).toMatchObject({sounds: ['tick', 'start', 'finish'], wakeLocks: 1});
  await phone.tap('Take one off');
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.tap('Use 12 stands');
  await expect(phone.field('30-s chair stand')).toHaveValue('12');

  await start('6-min walk');
  await skip(3 + 360);
  await count(11);
  await phone.fill('Last part lap', '20');
  await phone.tap('Use 523 m');

  await start('8-ft up-and-go');
  await skip(6.42);
  await phone.tap('Stop');
  await phone.tap('Again');
  await phone.tap('Start');
  await skip(7);
  await phone.tap('Stop');
  await phone.tap('Use 6.4 s');
  await expect(phone.field('8-ft up-and-go')).toHaveValue('6.4');
  await expect(phone.text('3 of 7')).toBeVisible();

  await phone.choose('General');
  await start('3-min step test');
  for (const [seconds, words] of [
    [3, 'Step to the beat, 96 a minute'],
    [180, 'Sit down and find the pulse'],
    [5, 'Count the pulse'],
    [60, 'Time is up'],
  ] as const) {
    await skip(seconds);
    await expect(phone.text(words)).toBeVisible();
  }
  await phone.tap('Enter the score');
  await expect(phone.field('3-min step test')).toBeFocused();
});
