import {tour} from '../support/tour';

tour('progress', async ({openApp, demo, shot, t}) => {
  const phone = await openApp(await demo('admin'));
  const openClient = async name => {
    await phone.page.getByPlaceholder(t('clients:search')).fill(name);
    await phone.open(name);
  };
  await phone.tab(t('tabs.clients'));
  await openClient('Min-jun Park');
  await shot(phone, 'progress-trend');
  await phone.tap(t('clients:history.compare'));
  await shot(phone, 'progress-compare');
  await phone.tap(t('back'));
  await phone.tap(t('back'));

  await openClient('Ana Costa');
  await phone.tap(t('clients:history.compare'));
  await shot(phone, 'progress-compare-photos');
  await phone.tap(t('back'));
  await phone.open(t('progress:trend.change', {name: ''}));
  await shot(phone, 'progress-trend-picker');
  await phone.row(t('posture:metrics.shoulder_tilt')).click();
  await phone.row(t('progress:trend.change', {name: ''})).scrollIntoViewIfNeeded();
  await shot(phone, 'progress-trend-posture');
});
