import {expect} from '../support/browserTest';
import {measureTo, tilt} from '../support/motion';
import {tour} from '../support/tour';

tour('range of motion', async ({openApp, demo, shot, t}) => {
  const phone = await openApp(await demo('admin'));
  const [zero, capture] = [t('rom:zero'), t('rom:capture')];
  await phone.tap(t('assessments:new'));
  await phone.page.getByPlaceholder(t('clients:search')).last().fill('Min-jun Park');
  await phone.open('Min-jun Park');
  await phone.open(t('assessments:kinds.rom.title'));
  await expect(phone.text(t('rom:steady'))).toBeVisible();
  await shot(phone, 'rom-start');

  await phone.tap(t('rom:sets.open'));
  await shot(phone, 'rom-sets');
  await phone.open(t('rom:sets.lastVisit'));
  await measureTo(phone, 168, [zero, capture]);
  await expect(phone.page.getByRole('radio', {name: t('sides.R')})).toBeChecked();
  await phone.tap(zero);
  await expect(phone.button(capture)).toBeEnabled();
  await tilt(phone, 28);
  await expect(phone.text('140°')).toBeVisible();
  await expect(phone.text(t('rom:steady'))).toBeVisible();
  await shot(phone, 'rom-measuring');
  await phone.tap(capture);
  await expect(phone.text(t('severity.moderate'))).toBeVisible();
  await phone.text(t('rom:bars.legend')).scrollIntoViewIfNeeded();
  await shot(phone, 'rom-findings');

  await phone.select(t('rom:joint'), t('regions.knee'));
  await phone.select(t('rom:movement'), t('rom:movements.knee.extension.short'));
  await phone.tap(t('rom:byHand.on'));
  await phone.text(t('regions.knee')).first().scrollIntoViewIfNeeded();
  await phone.fill(t('rom:byHand.field'), '50');
  await shot(phone, 'rom-by-hand');
  await phone.tap(t('save'));
  await shot(phone, 'rom-keep-question');
  await phone.tap(t('rom:doubts.keep'));
  await expect(phone.text(t('saved'))).toBeVisible();
  await shot(phone, 'rom-saved');
  await phone.tap(t('rom:review'));
  await expect(phone.button(t('analysis:send'))).toBeVisible();
  await phone.text(t('rom:bars.legend')).scrollIntoViewIfNeeded();
  await shot(phone, 'rom-results');
});
