import {newColleague} from '../support/apiClient';
import {expect, test} from '../support/browserTest';

async function editClient(phone, label, text) {
  await phone.openClient('Min-jun');
  await phone.tap('Edit client');
  await phone.fill(label, text);
  await phone.tap('Save');
}

async function goHome(phone) {
  await phone.button('Edit client').waitFor();
  await phone.tap('Back');
  await phone.tab('Home');
}

async function signIn(phone, {email, password}) {
  await phone.fill('Email', email);
  await phone.fill('Password', password);
  await phone.tap('Sign in');
}

/** Everything that the page keeps, in every store, as one text. */
const everythingStored = ({page}) =>
  page.evaluate(async () => {
    const result = request =>
      new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const found = [{...sessionStorage}, {...localStorage}];
    for (const {name} of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name));
      for (const store of database.objectStoreNames)
        found.push(await result(database.transaction(store).objectStore(store).getAll()));
      database.close();
    }
    return JSON.stringify(found);
  });

test('two phones that edit different fields of one client offline both keep their edits', async ({
  openApp,
  admin,
  clientId,
}) => {
  const phones = [await openApp(admin), await openApp(admin)];
  for (const [index, [label, text]] of [
    ['Name', 'Min-jun Park-Lee'],
    ['Phone (optional)', '010-5550-0199'],
  ].entries()) {
    await phones[index].button('All synced').waitFor();
    await phones[index].setSwitch('No network', true);
    await editClient(phones[index], label, text);
    await goHome(phones[index]);
    await expect(phones[index].button('Offline · 1 waiting')).toBeVisible();
  }
  for (const phone of phones) {
    await phone.setSwitch('No network', false);
    await expect(phone.button('All synced')).toBeVisible();
  }

  expect((await admin.bundle(clientId)).client).toMatchObject({
    name: 'Min-jun Park-Lee',
    phone: '010-5550-0199',
  });
  await phones[1].tab('Clients');
  await expect(phones[1].row('Min-jun Park-Lee')).toBeVisible();
});

test('a full store shows an error, and a 403 shows "Not allowed" and keeps the text readable', async ({
  openApp,
  admin,
}) => {
  const trainer = await newColleague(admin);
  const clientId = await trainer.addClient();
  const phone = await openApp(trainer);
  await phone.button('All synced').waitFor();
  await phone.setSwitch('No network', true);
  await phone.setSwitch('Full storage', true);
  await editClient(phone, 'Chart notes', 'Knee sore after the match');
  await expect(phone.text(/^Not saved: this phone's storage/)).toBeVisible();
  await expect(phone.field('Chart notes')).toHaveValue('Knee sore after the match');
  await expect(phone.text('Saved')).toHaveCount(0);

  await phone.setSwitch('Full storage', false);
  await phone.tap('Save');
  await goHome(phone);
  await admin.post(`/clients/${clientId}/reassign`, {trainerId: admin.id});
  await phone.setSwitch('No network', false);
  await expect(phone.text('Not allowed')).toBeVisible();
  await phone.tap('1 not saved');
  await phone.open('Edited client');
  await expect(phone.text('Chart notes: Knee sore after the match')).toBeVisible();
  await phone.tap('Discard');
  await phone.tap('Discard');
  await expect(phone.text('All synced')).toBeVisible();
  expect((await admin.bundle(clientId)).client.chartNotes).toBe('');
});

test('unsent work survives a forced sign-out, a chosen one warns of it, and nothing reaches the next user', async ({
  openApp,
  server,
  admin,
  clientId,
}) => {
  const phone = await openApp(admin);
  await phone.button('All synced').waitFor();
  await phone.setSwitch('No network', true);
  await editClient(phone, 'Chart notes', 'Kept for my return');
  await goHome(phone);
  await server.query('delete from sessions where profile_id = $1', [admin.id]);
  await phone.setSwitch('No network', false);
  await expect(phone.text(/^You were signed out/)).toBeVisible();
  await signIn(phone, admin);
  await phone.button('All synced').waitFor();
  await admin.renew();
  expect((await admin.bundle(clientId)).client.chartNotes).toBe('Kept for my return');

  await phone.setSwitch('No network', true);
  await editClient(phone, 'Chart notes', 'Never sent');
  await goHome(phone);
  expect(await everythingStored(phone)).toContain('Never sent');
  await phone.tab('More');
  await phone.open('Settings');
  await phone.open('Sign out');
  await expect(phone.text(/^1 change exists only on this phone/)).toBeVisible();
  await phone.tap('Sign out anyway');
  await expect
    .poll(() => everythingStored(phone))
    .not.toMatch(/Min-jun|Never sent|Dana|refreshToken/);

  await phone.setSwitch('No network', false);
  await signIn(phone, await server.newAdmin());
  await expect(phone.text('No clients yet')).toBeVisible();
});
