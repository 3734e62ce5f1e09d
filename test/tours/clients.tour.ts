import {tour} from '../support/tour';

tour('clients', async ({openApp, demo, shot, t}) => {
  const phone = await openApp(await demo('admin'));
  await phone.tab(t('tabs.clients'));
  await shot(phone, 'clients-list');
  await phone.open('Min-jun Park');
  await shot(phone, 'clients-detail');
  await phone.tap(t('clients:edit'));
  await shot(phone, 'clients-form');
  await phone.fill(t('clients:form.name'), 'Min-jun');
  await phone.tap(t('back'));
  await shot(phone, 'clients-leave-question');
});
