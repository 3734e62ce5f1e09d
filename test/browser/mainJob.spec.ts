import {expect, test} from '../support/browserTest';
import {measureTo} from '../support/motion';
import type {Phone} from '../support/phone';

const FINDING = 'Left shoulder flexion limited';
const REASON = /For: left shoulder flexion/;

async function expectTheResults(phone: Phone) {
  await phone.open('Min-jun Park');
  await expect(phone.page.getByLabel('Status: Analysed')).toBeVisible();
  await expect(phone.row(FINDING)).toContainText('132° of 180°');
  await phone.tap('Open program');
  await expect(phone.text(REASON).first()).toBeVisible();
}

test('a new client is measured, analysed and given a program, and all of it lasts', async ({
  server,
  openApp,
}) => {
  const trainer = await server.newAdmin();
  const phone = await openApp(trainer);
  await phone.tap('New client');
  await phone.fill('Name', 'Min-jun Park');
  await phone.fill('Birth date', '1992 4 18');
  await phone.tick('Consent given');
  await phone.tap('Save');
  await expect(phone.text('No assessments yet')).toBeVisible();

  await phone.tap('New assessment');
  await phone.open('Range of motion');
  await measureTo(phone, 132);
  await expect(phone.text('Saved')).toBeVisible();
  await phone.tap('Review results');
  await phone.tap('Send to analysis');
  await expect(phone.page.getByLabel('Status: Analysed')).toBeVisible();
  await expect(phone.row(FINDING)).toContainText('Mild');
  await phone.tap('Open program');
  await expect(phone.text(REASON).first()).toBeVisible();

  const [{id}] = (await trainer.get('/clients/revisions')).clients;
  const {assessments, bodies, suggestion} = await trainer.bundle(id);
  expect(assessments).toMatchObject([{type: 'rom', status: 'analysed'}]);
  expect(bodies[assessments[0].id]).toMatchObject({
    measurements: [{key: 'shoulder.flexion.L', value: 132, source: 'sensor', normHigh: 180}],
    ruleFindings: [{code: 'rom.limited.shoulder.flexion', side: 'L', severity: 'mild'}],
  });
  await expect(phone.text(REASON)).toHaveCount(suggestion.length);

  await phone.page.reload();
  await expectTheResults(phone);
  await server.restart();
  await expectTheResults(await openApp(trainer));
});
