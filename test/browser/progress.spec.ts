import {expect, test} from '../support/browserTest';
import {dayAgo} from '../support/fitness';

test('a trend follows any measurement, and two visits are compared', async ({
  openApp,
  admin,
  clientId,
}) => {
  for (const [daysAgo, type, unit, values] of [
    [84, 'rom', 'deg', {'shoulder.flexion.L': 165, 'shoulder.flexion.R': 101}],
    [42, 'rom', 'deg', {'shoulder.flexion.L': 166, 'shoulder.flexion.R': 118}],
    [42, 'fitness_general', 'kg', {grip: 48}],
    [1, 'rom', 'deg', {'shoulder.flexion.L': 168, 'shoulder.flexion.R': 132, 'neck.flexion': 50}],
    [1, 'fitness_general', 'kg', {grip: 45.5}],
  ] as const) {
    const id = await admin.add('/assessments', {clientId, type, date: dayAgo(daysAgo)});
    const measurements = Object.entries(values).map(([key, value]) => ({key, value, unit}));
    await admin.post(`/assessments/${id}/analyse`, {measurements});
  }
  const phone = await openApp(admin);
  await phone.openClient('Min-jun Park');

  await expect(phone.text('Right +31°')).toBeVisible();
  const chart = phone.page.getByRole('img', {
    name: /^Shoulder flexion\. Left from 165°.*Right from 101°/,
  });
  await expect(chart).toContainText(/144°180°.*LeftRight/);
  await phone.open('choose another measurement');
  await phone.row('Grip strength').click();
  await expect(phone.text('−2.5 kg')).toBeVisible();

  await phone.tap('Compare');
  for (const words of [
    '118° → 132°',
    '+14°',
    '166° → 168° · within measuring error',
    '48 kg → 45.5 kg',
  ])
    await expect(phone.text(words)).toBeVisible();
  await phone.tap('Show 1 assessed at only one visit');
  await expect(phone.text('Not assessed → 50°')).toBeVisible();
  await phone.page.getByRole('combobox', {name: 'Earlier visit'}).selectOption(dayAgo(84));
  await expect(phone.text('101° → 132°')).toBeVisible();
  await expect(phone.text('Two visits, 83 days apart')).toBeVisible();
});
