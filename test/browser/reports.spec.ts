import {addMediaRecord, picture, upload} from '../media/files';
import {readPdf} from '../reports/readPdf';
import {pdfFontsFetched, sharedPdf} from '../reports/sharedPdf';
import {expect, test} from '../support/browserTest';

test('both PDFs are made for the first time after the network has really gone', async ({
  openApp,
  admin,
}) => {
  const clientId = await admin.addClient({name: '김순자'});
  const rom = await admin.add('/assessments', {clientId, type: 'rom'});
  await admin.post(`/assessments/${rom}/analyse`, {
    measurements: [{key: 'shoulder.flexion.R', value: 120, unit: 'deg'}],
  });
  const assessmentId = await admin.add('/assessments', {clientId, type: 'posture'});
  const id = await addMediaRecord(admin, clientId, {assessmentId, view: 'front'});
  await upload(admin, {id}, await picture().jpeg().toBuffer());

  const phone = await openApp(admin);
  const textFrom = async (button: string) =>
    (await readPdf((await sharedPdf(phone, button)).bytes)).text;
  await phone.open('Range of motion');
  await pdfFontsFetched(phone);
  await phone.page.context().setOffline(true);

  await phone.tap('Report');
  const report = await textFrom('Only this one');
  expect(report).toContain('Hillside Rehab Assessment report 김순자');
  expect(report).toContain('120° of 180°');
  expect(report).not.toContain('Static posture');
  await phone.tap('Report');
  expect(await textFrom('Whole visit')).toContain('From the front (photo not available)');
  await expect(phone.text('Photos that are not on this phone were left out')).toBeVisible();

  await phone.tap('Open program');
  const handout = await textFrom('Print or send the handout');
  expect(handout).toContain('Hillside Rehab Exercise program 김순자');
  expect(handout).toContain('For: right shoulder flexion');

  await phone.page.context().setOffline(false);
  await phone.tap('Back');
  await phone.tap('Report');
  expect((await sharedPdf(phone, 'Whole visit')).bytes.includes('/DCTDecode')).toBe(true);
});
