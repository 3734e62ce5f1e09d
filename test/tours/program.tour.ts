import {tour} from '../support/tour';

tour('program', async ({openApp, demo, shot, t}) => {
  const phone = await openApp(await demo('admin'));
  async function openProgramOf(name: string) {
    await phone.fill(t('clients:search'), name);
    await phone.open(name);
    await phone.tab(t('clients:tabs.Program'));
  }
  const stretch = t('exercises:wall_calf_stretch.name');

  await phone.tab(t('tabs.clients'));
  await openProgramOf('Min-jun Park');
  await shot(phone, 'program-saved');
  await phone.tap(t('program:item.options', {name: stretch}));
  await shot(phone, 'program-options');
  await phone.open(t('program:item.edit'));
  await shot(phone, 'program-dose');
  await phone.tap(t('done'));
  await phone.tap(t('program:addTo', {category: t('program:categories.posture')}));
  await shot(phone, 'program-picker');
  await phone.tap(t('done'));
  await phone.open(new RegExp(t('program:ofDay', {day: '.+'})));
  await shot(phone, 'program-earlier');
  await phone.tap(t('back'));
  await phone.tap(t('back'));
  await openProgramOf('Ana Costa');
  await shot(phone, 'program-offers');
  await phone.tap(t('back'));
  await openProgramOf('Noor Haddad');
  await shot(phone, 'program-held');
  await phone.tap(t('back'));

  await phone.tab(t('tabs.more'));
  await phone.open(t('program:library.title'));
  await shot(phone, 'program-library');
  await phone.fill(t('program:library.search'), stretch);
  await phone.open(stretch);
  await shot(phone, 'program-exercise');
  await phone.tap(t('back'));
  await phone.tap(t('clear'));
  await phone.open('Poolside sculling');
  await shot(phone, 'program-own-exercise');
  await phone.tap(t('program:own.edit'));
  await shot(phone, 'program-exercise-form');
});
