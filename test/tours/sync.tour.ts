import {newColleague} from '../support/apiClient';
import {tour} from '../support/tour';

tour('waiting and refused writes', async ({openApp, server, shot, t}) => {
  const admin = await server.newAdmin();
  const trainer = await newColleague(admin);
  const clientId = await trainer.addClient({
    name: 'Maximiliana Featherstonehaugh-Cholmondeley de la Santa Cruz',
  });
  const phone = await openApp(trainer);
  await phone.tab(t('tabs.clients'));
  await phone.open('Maximiliana');
  await phone.setSwitch('No network', true);
  await phone.tap(t('clients:edit'));
  await phone.fill(t('clients:form.chartNotes'), 'Left knee sore after the match.');
  await phone.tap(t('save'));
  await phone.button(t('clients:edit')).waitFor();
  await phone.tap(t('back'));
  await phone.tab(t('tabs.home'));
  await phone.tap(t('sync:headline.offline', {count: 1}));
  await shot(phone, 'sync-waiting');

  await admin.post(`/clients/${clientId}/reassign`, {trainerId: admin.id});
  await phone.setSwitch('No network', false);
  await phone.open(t('refusals.not_allowed'));
  await shot(phone, 'sync-refused');
});
