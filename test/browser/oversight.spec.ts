import {readFile} from 'node:fs/promises';
import {range} from 'es-toolkit';
import {newColleague} from '../support/apiClient';
import {expect, test} from '../support/browserTest';

async function openFromMore(phone, entry) {
  await phone.tab('More');
  await phone.open(entry);
}

test('check 8: a booking marked No-show shows in Stats as 1 no-show for that day', async ({
  openApp,
  admin,
  clientId,
}) => {
  await admin.add('/bookings', {clientId, start: new Date().toISOString(), durationMin: 50});
  const phone = await openApp(admin);
  await phone.tap('No-show: Min-jun Park');
  await phone.tab('Stats');
  const today = phone.text('Today').locator('..');
  await expect(today).toHaveText('Today1 no-show');

  await phone.page.getByRole('img', {name: /^Attendance\./}).click({position: {x: 2, y: 60}});
  await expect(phone.text(/^1 [A-Z][a-z]{2}$/)).toBeVisible();

  await test.step('offline, the last figures show with their date', async () => {
    await phone.setSwitch('No network', true);
    await phone.choose('Year');
    await expect(phone.text('This needs a connection')).toBeVisible();
    await phone.open('Show the last figures');
    await expect(phone.text(/^Offline\. Last updated \d+ \w+, \d\d:\d\d\.$/)).toBeVisible();
    await expect(today).toHaveText('Today1 no-show');
  });
});

test('check 9: a client with two packages is in the re-registration rate', async ({
  openApp,
  admin,
}) => {
  await admin.addClient();
  const phone = await openApp(admin);
  await phone.tab('Stats');
  await expect(phone.row('Re-registration')).toContainText('–0 of 0 clients');

  await phone.openClient('Min-jun Park');
  await phone.tab('Payments');
  for (const amount of ['450', '500']) {
    await phone.tap('New payment');
    await phone.fill('Amount', amount);
    await phone.fill('Package sessions', '10');
    await phone.tap('Save');
  }
  await expect(phone.button('New payment')).toBeVisible();
  await phone.tap('Back');
  await phone.tab('Stats');
  await expect(phone.row('Re-registration')).toContainText('100 %1 of 1 client');
  await expect(phone.row('Sales')).toContainText('$950.002 payments+$950.00');

  await phone.choose('Custom');
  await phone.fill('To', '1 March 2020');
  await expect(phone.text('The end is before the start')).toBeVisible();
  await phone.fill('From', '2020.2.1');
  await expect(phone.text('Nothing to count yet')).toBeVisible();
});

test("check 10: the admin sees 3 and 5 clients, and cannot edit a trainer's assessment", async ({
  openApp,
  admin,
}) => {
  const ana = await newColleague(admin, 'trainer', 'Ana Costa');
  const ben = await newColleague(admin, 'trainer', 'Ben Ito');
  const clientId = await ana.addClient({name: 'Tomás Rivera'});
  await Promise.all([ana, ana, ben, ben, ben, ben, ben].map(trainer => trainer.addClient()));
  const assessmentId = await ana.add('/assessments', {clientId, type: 'rom'});
  const flexion = `/assessments/${assessmentId}/measurements/shoulder.flexion.L`;
  await ana.put(flexion, {value: 90, unit: 'deg'});

  const phone = await openApp(admin);
  await phone.tab('Stats');
  await expect(phone.text('among 8 active')).toBeVisible();
  await phone.select('Trainer', 'Ben Ito');
  await expect(phone.text('among 5 active')).toBeVisible();

  await openFromMore(phone, 'Trainers');
  await expect(phone.row('Ana Costa')).toHaveAccessibleName(/ 3 clients 1 assessment this month/);
  await expect(phone.row('Ben Ito')).toHaveAccessibleName(/ 5 clients 0 assessments this month/);

  await phone.open('Ana Costa');
  await phone.open('See clients');
  await phone.open('Tomás Rivera');
  await expect(phone.row('Range of motion')).toBeVisible();
  await expect(phone.button('New assessment')).toBeHidden();
  await phone.open('Range of motion');
  await expect(phone.text(/^Read-only\. Assessed by Ana Costa/)).toBeVisible();
  await expect(phone.button(/Edit|Send to analysis|Delete|Add|Dismiss/)).toBeHidden();

  for (const edit of [
    admin.call('PUT', flexion, {value: 180, unit: 'deg'}),
    admin.call('PATCH', `/assessments/${assessmentId}`, {date: '2026-01-01'}),
    admin.call('DELETE', `/assessments/${assessmentId}`),
  ]) {
    expect(await edit).toMatchObject({status: 403, body: {message: 'Not allowed'}});
  }
});

test('the admin invites, searches, reassigns, deactivates and hands the role on', async ({
  openApp,
  server,
  admin,
}) => {
  const phone = await openApp(admin);
  const unwanted = await admin.post('/invites', {role: 'trainer'});
  await openFromMore(phone, 'Trainers');
  await phone.tap(`Revoke ${unwanted.code}`);
  await phone.tap('Revoke');
  await expect(phone.text('Open invites')).toBeHidden();

  await phone.tap('Invite');
  await phone.choose('Instructor');
  await phone.tap('Create code');
  const [letter] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Share')]);
  const [code] = /[A-Z2-9]{8}/.exec(await readFile(await letter.path(), 'utf8'));
  const ana = await server.signUp('Ana Costa');
  await ana.post('/invites/redeem', {code});
  await Promise.all(range(10, 65).map(number => ana.addClient({name: `Client ${number}`})));
  await phone.tap('Done');
  await phone.tap('Back');

  await phone.open('All clients');
  await phone.text('Client 10').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 3000);
    await expect(phone.text('Client 64')).toBeVisible({timeout: 100});
  }).toPass({intervals: [50]});
  await phone.fill('Search name, phone or notes', 'client 37');
  await expect(phone.text('Client 64')).toBeHidden();
  await phone.tap('Reassign Client 37');
  await phone.choose('Dana Whitfield');
  await phone.tap('Reassign');
  await expect(phone.row('Client 37 Dana Whitfield')).toBeVisible();
  await phone.tap('Back');

  await phone.open('Trainers');
  await phone.open(/Ana Costa Instructor.* 54 clients/);
  await phone.open('Deactivate');
  await phone.tap('Deactivate');
  await expect(phone.text('Choose who takes over')).toBeVisible();
  await phone.choose('Dana Whitfield');
  await phone.tap('Deactivate');
  await expect(phone.text('Deactivated')).toBeVisible();
  expect((await ana.call('GET', '/me')).status).toBe(401);
  expect(await admin.get('/trainers')).toMatchObject([{clientCount: 55}, {clientCount: 0}]);

  await phone.open('Reactivate');
  await phone.open('Make admin');
  await phone.tap('Make admin');
  await expect(phone.row('Lectures')).toBeVisible();
  await expect(phone.row('Trainers')).toBeHidden();
  expect((await ana.get('/me')).profile.role).toBe('admin');
});

test('a lecture is added, opens with no token, fails plainly offline, and is removed', async ({
  openApp,
  server,
}) => {
  const phone = await openApp(await server.newAdmin());
  const address = 'https://lectures.plumbline.test/gait';
  const headerNames = [];
  await phone.page.route(address, async route => {
    headerNames.push(...Object.keys(route.request().headers()));
    await route.fulfill({contentType: 'text/html', body: '<h1>How we walk</h1>'});
  });

  await openFromMore(phone, 'Lectures');
  await phone.tap('New lecture');
  await phone.fill('Title', 'Gait <basics>');
  await phone.fill('Web address', address.replace('https', 'http'));
  await phone.tap('Save');
  await expect(phone.text(/^Enter an https address/)).toBeVisible();
  await phone.fill('Web address', address.replace('https://', ''));
  await phone.tap('Save');
  await expect(phone.text('This week')).toBeVisible();

  await phone.setSwitch('No network', true);
  await phone.open('Gait <basics>');
  await expect(phone.text('This lecture could not be opened')).toBeVisible();
  await phone.setSwitch('No network', false);
  await phone.tap('Retry');
  await expect(phone.page.frameLocator('iframe').getByText('How we walk')).toBeVisible();
  expect(headerNames.join()).not.toMatch(/authorization|cookie|referer/);
  await phone.tap('Back');

  await phone.tap('Edit: Gait <basics>');
  await phone.fill('Link text (optional)', 'Watch, 12 min');
  await phone.tap('Save');
  await expect(phone.text('Watch, 12 min')).toBeVisible();
  await phone.tap('Edit: Gait <basics>');
  await phone.tap('Remove lecture');
  await phone.tap('Remove');
  await expect(phone.text('No lectures yet')).toBeVisible();
});

test('an admin edits the facility, names a successor, asks for deletion and cancels it', async ({
  openApp,
  admin,
}) => {
  const successor = await newColleague(admin);
  const phone = await openApp(admin);
  await openFromMore(phone, 'Settings');
  await phone.open('Facility');
  await phone.fill('Facility name', 'Lakeside Rehab');
  await phone.tap('Save');
  await expect(phone.row('Facility Lakeside Rehab')).toBeVisible();

  await phone.open('Request data deletion');
  await expect(phone.text(/^Removed for good on \d+ \w+ \d{4}$/)).toBeVisible();
  await phone.fill('Your password', 'not the password');
  await phone.tap('Request data deletion');
  await expect(phone.text('This is required')).toBeVisible();
  await phone.choose('Marcus Oyelaran');
  await phone.tap('Request data deletion');
  await expect(phone.text('Wrong password')).toBeVisible();
  await phone.fill('Your password', admin.password);
  await phone.tap('Request data deletion');
  await expect(phone.text(/^Your data will be deleted on/)).toBeVisible();
  expect((await successor.get('/trainers'))[0].deletionRequestedAt).not.toBeNull();

  await phone.tap('Cancel deletion');
  await expect(phone.row('Request data deletion')).toBeVisible();
  expect((await admin.get('/me')).profile.deletionRequestedAt).toBeNull();
});

test('a student, who has no facility, changes name and password and asks for deletion', async ({
  openApp,
  server,
}) => {
  const student = await server.signUp();
  const phone = await openApp(student);
  await phone.tap('Settings');
  await phone.open('Profile');
  await phone.fill('Your name', '이지우');
  await phone.tap('Save');
  await expect(phone.row('Profile 이지우')).toBeVisible();

  await phone.open('Password');
  await phone.fill('Current password', student.password);
  await phone.fill('New password', 'a brand new password');
  await phone.tap('Change password');

  await phone.open('Request data deletion');
  await phone.fill('Your password', 'a brand new password');
  await expect(phone.text('All your clients')).toBeHidden();
  await phone.tap('Request data deletion');
  await expect(phone.text(/^Your data will be deleted on/)).toBeVisible();
});
