import {PASSWORD} from '../support/apiClient';
import {expect, test} from '../support/browserTest';

test('check 1: a new trainer signs up, creates a facility and sees "No clients yet"', async ({
  openApp,
}) => {
  const phone = await openApp();
  await phone.tap('Create an account');
  await phone.fill('Your name', 'Dana Whitfield');
  await phone.fill('Email', ` Dana.${Date.now()}@Example.com `);
  await phone.fill('Password', PASSWORD);
  await phone.tap('Sign up');
  await phone.open('Create facility');
  await phone.fill('Facility name', 'Hillside Rehab');
  await phone.fill('Time zone', 'Seoul');
  await phone.fill('Currency', 'won');
  await phone.tap('Create facility');
  await expect(phone.text(/^Enter a region and a city, such as Asia\/Seoul/)).toBeVisible();
  await expect(phone.text(/^Enter a currency code, such as KRW/)).toBeVisible();
  await phone.fill('Time zone', 'Asia/Seoul');
  await phone.fill('Currency', 'krw');
  await phone.tap('Create facility');

  await expect(phone.text('No clients yet')).toBeVisible();
  await expect(phone.text('Hillside Rehab')).toBeVisible();
  await phone.tab('Clients');
  await expect(phone.text('No clients yet – add your first')).toBeVisible();
});

test('check 2: a client with an empty name is refused and no record is made', async ({
  openApp,
  admin,
}) => {
  const phone = await openApp(admin);
  await phone.tap('New client');
  await phone.fill('Birth date', '18 April 1992');
  await phone.tick('Consent given');
  await phone.tap('Save');

  await expect(phone.text('This is required')).toBeVisible();
  await expect(phone.field('Name')).toBeFocused();
  expect((await admin.get('/clients/revisions')).clients).toEqual([]);

  await phone.fill('Name', 'Min-jun Park');
  await phone.tap('Save');
  await expect(phone.text('No assessments yet')).toBeVisible();
  await expect.poll(async () => (await admin.get('/clients/revisions')).clients).toHaveLength(1);
});

test('an invited trainer joins with a code typed in lower case', async ({
  openApp,
  server,
  admin,
}) => {
  const {code} = await admin.post('/invites', {role: 'trainer'});
  const phone = await openApp(await server.signUp());
  await phone.open('Join by invite code');
  await phone.fill('Invite code', 'WRONGONE');
  await phone.tap('Join facility');
  await expect(phone.text('That code is wrong or has expired')).toBeVisible();

  await phone.fill('Invite code', ` ${code.toLowerCase()} `);
  await phone.tap('Join facility');
  await expect(phone.text('Hillside Rehab')).toBeVisible();
});

test('a forgotten password is reset with the mailed code', async ({openApp, server}) => {
  const {email} = await server.newAdmin();
  const phone = await openApp();
  await phone.fill('Email', email);
  await phone.fill('Password', 'not the password');
  await phone.tap('Sign in');
  await expect(phone.text('Wrong email or password')).toBeVisible();

  await phone.tap('Forgot your password?');
  await phone.tap('Send code');
  await phone.fill('New password', 'a brand new password');
  await phone.fill('Code', /[A-Z2-9]{8}/.exec(server.mailbox.find(({to}) => to === email).text)[0]);
  await phone.tap('Set password and sign in');
  await expect(phone.text('No clients yet')).toBeVisible();
});

test('a crashed screen is reported, and offers a way back', async ({openApp, server}) => {
  const phone = await openApp(await server.newAdmin());
  await phone.text('No clients yet').waitFor();
  const reported = await phone.page.evaluateHandle(() => {
    const errors = [];
    console.error = error => errors.push(error.message);
    crypto.randomUUID = () => {
      throw new Error('No ids today');
    };
    return errors;
  });
  await phone.tap('New client');
  await expect(phone.text('This screen stopped working')).toBeVisible();
  expect(await reported.jsonValue()).toContain('No ids today');
  await phone.tap('Back');
  await expect(phone.text('No clients yet')).toBeVisible();
});
