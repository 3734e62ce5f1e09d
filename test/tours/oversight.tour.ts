import {DEMO_LOGINS} from '../../dev/demo/logins';
import {newColleague} from '../support/apiClient';
import {expect} from '../support/browserTest';
import {tour} from '../support/tour';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley de la Santa Cruzz';

tour('stats', async ({openApp, demo, shot, t}) => {
  const phone = await openApp(await demo('admin'));
  const settled = () => expect(phone.page.locator('[aria-busy="true"]')).toHaveCount(0);
  await phone.tab(t('tabs.stats'));
  await shot(phone, 'stats-month');

  await phone.choose(t('stats:period.year'));
  await phone.tap(t('stats:period.earlier'));
  await settled();
  await phone.open(t('stats:figures.reRegistration.title'));
  await shot(phone, 'stats-definition');
  await phone.tap(t('close'));
  for (const card of ['registrations', 'ageAndGender', 'recovery', 'sales']) {
    await phone
      .text(t(`stats:cards.${card}.note`))
      .evaluate(note => note.parentElement.scrollIntoView());
    await shot(phone, `stats-year-${card}`);
  }

  await phone.choose(t('stats:period.custom'));
  await phone.fill(t('stats:period.from'), `${new Date().getFullYear() - 1} 10 1`);
  await settled();
  await phone.setSwitch('No network', true);
  await phone.tab(t('tabs.more'));
  await phone.tab(t('tabs.stats'));
  await expect(phone.button(t('retry'))).toBeVisible();
  await shot(phone, 'stats-custom-offline');
});

tour('admin, lectures and settings', async ({openApp, demo, shot, t}) => {
  const phone = await openApp(await demo('admin'));
  const back = () => phone.tap(t('back'));
  async function visit(words, name, leave = back) {
    await phone.open(words);
    await shot(phone, name);
    await leave();
  }
  const close = () => phone.tap(t('close'));
  const stay = async () => {};

  await phone.tab(t('tabs.more'));
  await shot(phone, 'settings-more');
  await visit(t('settings:more.Trainers'), 'admin-trainers', stay);
  await visit(DEMO_LOGINS.trainer.displayName, 'admin-trainer', stay);
  await visit(t('admin:deactivate.action'), 'admin-deactivate', close);
  await back();
  await back();
  await visit(t('settings:more.FacilityClients'), 'admin-clients');

  await visit(t('settings:more.Lectures'), 'lectures-list', stay);
  await visit('Measuring the shoulder', 'lectures-page');
  await visit(t('lectures:editNamed', {title: 'Measuring'}), 'lectures-form');
  await back();

  await visit(t('settings:more.Settings'), 'settings-admin', stay);
  await visit(t('settings:appearance.title'), 'settings-appearance');
  for (const page of ['profile', 'password', 'facility'])
    await visit(t(`settings:${page}.title`), `settings-${page}`);
  await visit(t('settings:deletion.action'), 'settings-deletion');
});

tour('a new facility, and a colleague who leaves', async ({openApp, server, shot, t}) => {
  const admin = await server.newAdmin();
  const leaver = await newColleague(admin, 'trainer', LONG_NAME);
  await leaver.addClient({name: LONG_NAME, firstRegisteredAt: '2001-01-01'});
  for (const user of [leaver, admin]) await user.post('/me/deletion', {password: user.password});

  const phone = await openApp(admin);
  await phone.tab(t('tabs.stats'));
  await shot(phone, 'stats-empty');
  await phone.tab(t('tabs.more'));
  await phone.open(t('settings:more.Settings'));
  await shot(phone, 'settings-deletion-pending');
  await phone.tap(t('back'));
  await phone.open(t('settings:more.Trainers'));
  await phone.tap(t('admin:invite.action'));
  await phone.tap(t('admin:invite.create'));
  await expect(phone.button(t('done'))).toBeVisible();
  await shot(phone, 'admin-invite');
  await phone.tap(t('done'));
  await shot(phone, 'admin-leaving');
});
