import {expect} from '../support/browserTest';
import {tour} from '../support/tour';

const toTop = locator =>
  locator.first().evaluate(element => element.scrollIntoView({block: 'start'}));

tour('fitness', async ({openApp, demo, shot, t}) => {
  const phone = await openApp(await demo('admin'));
  const nameOf = test => t(`fitness:tests.${test}.name`);
  const run = test => phone.tap(t('fitness:entry.run', {name: nameOf(test)}));
  await phone.tap(t('assessments:new'));
  await phone.row('Helen Okafor').click();
  await phone.open(t('assessments:kinds.fitness.title'));
  await shot(phone, 'fitness-senior');

  await run('six_min_walk');
  await shot(phone, 'fitness-run-walk');
  await phone.tap(t('back'));
  await run('back_scratch');
  await shot(phone, 'fitness-protocol');
  await phone.tap(t('fitness:run.enter'));
  const scores = {
    back_scratch: '-9',
    chair_sit_and_reach: '11',
    two_min_step: '84',
    six_min_walk: '535',
  };
  for (const [test, score] of Object.entries(scores)) await phone.fill(nameOf(test), score);

  await phone.choose(t('fitness:battery.fitness_general'));
  await phone.fill(nameOf('push_ups'), '95');
  await phone.fill(nameOf('sit_ups'), '300');
  await shot(phone, 'fitness-general-doubts');
  for (const test of ['push_ups', 'sit_ups']) await phone.fill(nameOf(test), '');
  await run('step_test');
  await phone.tap(t('fitness:run.start'));
  await expect(phone.text(t('fitness:run.phases.step'))).toBeVisible();
  await shot(phone, 'fitness-run-step');
  await phone.tap(t('fitness:run.stop'));
  await phone.tap(t('back'));

  await phone.choose(new RegExp(t('fitness:battery.fitness_senior')));
  await phone.tap(t('fitness:entry.review'));
  for (const [name, title] of Object.entries({
    level: 'result.level',
    tests: 'result.tests',
    standards: 'senior.title',
  })) {
    await toTop(phone.text(t(`fitness:${title}`)));
    await shot(phone, `fitness-result-${name}`);
  }
});
