import {tour} from '../support/tour';

tour('signing in and starting a facility', async ({openApp, server, shot, t}) => {
  const visitor = await openApp();
  await visitor.button(t('auth:signIn')).waitFor();
  await shot(visitor, 'start-sign-in');
  await visitor.tap(t('auth:createAccount'));
  await shot(visitor, 'start-sign-up');
  await visitor.tap(t('back'));
  await visitor.tap(t('auth:forgot'));
  await visitor.fill(t('auth:email'), 'dana@example.com');
  await shot(visitor, 'start-forgot-password');
  await visitor.tap(t('auth:reset.sendCode'));
  await visitor.field(t('auth:reset.code')).waitFor();
  await shot(visitor, 'start-reset-password');

  const phone = await openApp(await server.signUp());
  await phone.row(t('welcome:join.title')).waitFor();
  await shot(phone, 'start-welcome');
  await phone.open(t('welcome:join.title'));
  await shot(phone, 'start-join-facility');
  await phone.tap(t('back'));
  await phone.open(t('welcome:create.title'));
  await phone.fill(t('welcome:facility.name'), 'Hillside Rehab');
  await shot(phone, 'start-create-facility');
  await phone.tap(t('welcome:create.title'));
  await phone.text(t('home:noClients')).waitFor();
  await shot(phone, 'start-home-empty');
});

tour('home and a new assessment', async ({openApp, demo, shot, t}) => {
  const phone = await openApp(await demo('admin'));
  await phone.button(t('sync:headline.synced')).waitFor();
  await shot(phone, 'home');
  await phone.tap(t('assessments:new'));
  await shot(phone, 'home-choose-client');
  await phone.open('Min-jun Park');
  await shot(phone, 'home-new-assessment');
});
