import {tour} from '../support/tour';

tour('special tests and the summary', async ({openApp, demo, shot, t}) => {
  const phone = await openApp(await demo('admin'));
  const sweep = t('special:sided.R', {name: t('special:tests.knee.sweep.name')});
  const mcMurray = t('special:sided.R', {name: t('special:tests.knee.mcmurray.name')});
  await phone.tab(t('tabs.clients'));
  await phone.fill(t('clients:search'), 'Noor');
  await phone.row('Noor Haddad').click();
  await phone.open(t('assessments:types.special'));
  await shot(phone, 'analysis-referral');
  await phone.tap(t('analysis:clearance.record'));
  await shot(phone, 'analysis-clearance');
  await phone.tap(t('back'));
  await phone.open(sweep);
  await shot(phone, 'analysis-finding');
  await phone.tap(t('close'));
  await phone.tap(t('analysis:finding.add'));
  await shot(phone, 'analysis-add-finding');
  await phone.tap(t('back'));

  // Offline from here, so that the demo stays as it is for other tours.
  await phone.setSwitch('No network', true);
  await phone.tap(t('analysis:editResults'));
  await shot(phone, 'special-checklist');
  await phone.page
    .getByRole('radiogroup', {name: mcMurray})
    .getByRole('radio', {name: t('special:results.pos')})
    .click();
  await phone.text(t('special:advice.unanswered')).scrollIntoViewIfNeeded();
  await shot(phone, 'special-positive');
  await phone.tap(t('special:redFlags.title'));
  await shot(phone, 'special-red-flags');
  await phone.tap(t('close'));
  await phone.tap(t('special:review'));
  await phone.tap(t('analysis:send'));
  await phone.text(t('analysis:onThisPhone')).scrollIntoViewIfNeeded();
  await shot(phone, 'analysis-submitted');
});

tour('findings', async ({openApp, demo, shot, t}) => {
  const phone = await openApp(await demo('admin'));
  await phone.tab(t('tabs.clients'));
  await phone.fill(t('clients:search'), 'Min-jun');
  await phone.row('Min-jun Park').click();
  await phone.tab(t('clients:tabs.Findings'));
  await shot(phone, 'analysis-findings-tab');
  await phone.tab(t('clients:tabs.Assessments'));
  await phone.open(new RegExp(`^${t('assessments:types.rom')}`));
  await shot(phone, 'analysis-summary');
  await phone.tap(t('back'));
  await phone.row(t('assessments:types.special')).click();
  await phone.text(t('special:clusters.title')).evaluate(title => title.scrollIntoView());
  await shot(phone, 'special-results');
  await phone.open(t('analysis:date.title'));
  await shot(phone, 'analysis-date');
});
