import {tour} from '../support/tour';

const SHEET = `Riverside members
Name;Date of birth;Gender;Mobile;Locker
Ana Lima;04/05/1990;F;07700 900123;12
박서연;11/02/1988;여;010-5550-0199;
Theo Marsh;;M;07700 900456;7
Ana Lima;04/05/1990;F;;
Maximiliana Featherstonehaugh-Cholmondeley de la Santa Cruz;01/12/1961;F;;3`;

tour('members', async ({openApp, demo, shot, t}) => {
  const phone = await openApp(await demo('admin'));
  await phone.text(t('payments:renewals.title')).waitFor();
  await shot(phone, 'members-home');

  await phone.tab(t('tabs.schedule'));
  await shot(phone, 'members-day');
  await phone.open(/^Helen Okafor,/);
  await shot(phone, 'members-booking');
  await phone.open(t('schedule:move'));
  await phone.fill(t('schedule:form.time'), '15:00');
  await shot(phone, 'members-booking-form');
  await phone.tap(t('back'));
  await phone.tap(t('discard'));
  await phone.choose(t('schedule:views.week'));
  await shot(phone, 'members-week');
  await phone.open(t('schedule:goToDay'));
  await shot(phone, 'members-month');
  await phone.tap(t('close'));

  await phone.tab(t('tabs.clients'));
  await phone.tap(t('clients:deleted.title'));
  await shot(phone, 'members-deleted');
  await phone.tap(t('back'));
  await phone.fill(t('clients:search'), 'Min-jun Park');
  await phone.open('Min-jun Park');
  await phone.tab(t('clients:tabs.Attendance'));
  await shot(phone, 'members-attendance');
  await phone.tab(t('clients:tabs.Payments'));
  await shot(phone, 'members-payments');
  await phone.tap(t('payments:new'));
  await shot(phone, 'members-payment-form');
  await phone.tap(t('back'));
  await phone.tab(t('clients:tabs.Injuries'));
  await shot(phone, 'members-injuries');
  await phone.tap(t('injuries:new'));
  await shot(phone, 'members-injury-form');
  await phone.tap(t('back'));
  await phone.open(`${t('clients:profile.title')},`);
  await shot(phone, 'members-profile');
  await phone.tap(t('back'));
  await phone.tap(t('back'));

  await phone.tab(t('tabs.more'));
  await phone.open(t('settings:more.ExportData'));
  await shot(phone, 'members-export');
  await phone.tap(t('back'));
  await phone.open(t('settings:more.ImportClients'));
  await shot(phone, 'members-import');
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(t('transfer:choose'));
  await (
    await chooser
  ).setFiles({name: 'members.csv', mimeType: 'text/csv', buffer: Buffer.from(SHEET)});
  await phone.open(t('transfer:columns.title'));
  await shot(phone, 'members-import-question');
  await phone.open(t('transfer:columns.title'));
  await phone.choose(/1990/);
  await phone.text(t('transfer:groups.new')).waitFor();
  await shot(phone, 'members-import-preview');
});
