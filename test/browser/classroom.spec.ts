import {readFile} from 'node:fs/promises';
import {postureScene, trueLandmarks} from '../../dev/samples/scenes';
import {expect, test} from '../support/browserTest';
import {measureTo} from '../support/motion';
import {editorOn, importPicture} from '../support/pictures';

async function join(phone, code) {
  await phone.fill('Class code', code);
  await phone.tap('Join class');
}

async function submitByHand(phone, angle) {
  await phone.tap('Enter by hand');
  await phone.fill('Angle', angle);
  await phone.tap('Save');
  await expect(phone.text('Not submitted')).toBeVisible();
  await expect(phone.text('Last visit')).toBeHidden();
  await phone.tap('Submit');
}

test("check 11: a student's value reaches the instructor within 5 s, and is rejected after closing", async ({
  openApp,
  server,
}) => {
  const instructor = await openApp(await server.newAdmin());
  await instructor.tab('More');
  await instructor.open('Classes');
  await instructor.tap('New class');
  await instructor.fill('Class name (optional)', 'Goniometry lab');
  await instructor.tap('Open class');
  await expect(instructor.text('Class code · closes in 4 h 0 min')).toBeVisible();
  const code = await instructor.text(/^[A-Z2-9]{6}$/).textContent();
  await instructor.tap('Add a subject');
  await instructor.fill("Subject's name", 'Subject A');
  await instructor.tap('Add');
  await instructor.button('Remove Subject A').waitFor();
  await instructor.tap('Measure');
  await instructor.open('Range of motion');
  await submitByHand(instructor, '160');

  const student = await openApp(await server.signUp('Ji-woo Lee'));
  await student.open('Join class');
  await join(student, '000000');
  await expect(student.text('That code is wrong or has expired')).toBeVisible();
  await join(student, code.toLowerCase());
  await expect(student.text('No results yet')).toBeVisible();
  await student.tap('Measure');
  await student.open('Range of motion');
  await measureTo(student, 152);
  await student.tap('Submit');
  await expect(student.text('Subject A · instructor 160°')).toBeVisible();
  await expect(instructor.text('152°')).toBeVisible({timeout: 5000});
  await expect(instructor.text('−8°')).toBeVisible();

  await student.open('Try again');
  await instructor.tap('Close class');
  await instructor.text('Close this class?').waitFor();
  await instructor.tap('Close class');
  await expect(instructor.text('Mean error')).toBeVisible();
  await submitByHand(student, '158');
  await expect(student.text('Class closed').first()).toBeVisible();
  await expect(student.text('158°').first()).toBeVisible();

  const download = instructor.page.waitForEvent('download');
  await instructor.tap('Export for marking');
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'Ji-woo Lee,8,Subject A,shoulder.flexion.L,deg,152,160,-8,152,1',
  );

  await student.tap('Back');
  await student.tap('Back');
  await expect(student.row('Goniometry lab')).toBeVisible();
  await expect(student.page.getByRole('tab')).toHaveCount(0);
});

test('posture submitted during a drop in the network arrives once, as angles alone', async ({
  openApp,
  server,
}) => {
  const instructor = await server.newAdmin();
  const {id, code} = await instructor.post('/classes');
  const student = await openApp(await server.signUp(), {hasTouch: true});
  const posted = [];
  student.page.on(
    'request',
    request => request.method() === 'POST' && posted.push(request.url().split('/').at(-1)),
  );
  await student.open('Join class');
  await join(student, code);
  await student.tap('Measure');
  await student.fill("Subject's name", 'Omar');
  await student.open('Static posture');
  await importPicture(student, 'Import photo', 'before-front.jpg');
  await editorOn(student, 'Front photo').tap(trueLandmarks(postureScene('before', 'front')), [
    'ear.R',
    'ear.L',
    'acromion.R',
    'acromion.L',
  ]);
  await student.tap('Done');

  await student.setSwitch('No network', true);
  await student.tap('Submit');
  await expect(student.text('Waiting')).toHaveCount(2);
  await student.setSwitch('No network', false);
  await expect(student.text("Omar · no instructor's value")).toHaveCount(2);

  const {submissions} = await instructor.get(`/classes/${id}/submissions`);
  expect(submissions.find(({key}) => key === 'posture.shoulder_tilt')).toMatchObject({
    value: expect.closeTo(6, 0),
    attempts: 1,
  });
  expect(posted).toEqual(['join', 'submissions', 'submissions']);
});
