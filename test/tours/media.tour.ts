import {readFile} from 'node:fs/promises';
import {samplePath} from '../../dev/samples/scenes';
import {projectPath} from '../../dev/server/expo';
import {importChartPages} from '../media/importChartPages';
import {sharedPdf} from '../reports/sharedPdf';
import {tour} from '../support/tour';

tour('paper charts and PDFs', async ({openApp, demo, shot, t}, {project}) => {
  const phone = await openApp(await demo('admin'));
  const keepPdf = async (button: string, name: string) =>
    (await sharedPdf(phone, button)).download.saveAs(
      projectPath(`screens/${project.name}/${name}.pdf`),
    );

  await phone.tab(t('tabs.clients'));
  await phone.open('Ana Costa');
  await phone.open(t('assessments:types.posture'));
  await keepPdf(t('analysis:report'), 'media-report');
  await phone.tap(t('back'));
  await phone.tab(t('clients:tabs.Program'));
  await keepPdf(t('program:handout'), 'media-handout');
  await phone.tap(t('back'));

  await phone.tab(t('tabs.home'));
  await phone.tap(t('clients:new'));
  await phone.fill(t('clients:form.name'), 'Ana Costa');
  const admin = await demo('admin');
  await phone.fill(
    t('clients:form.birthDate'),
    (await admin.get('/clients?search=ana costa')).clients[0].birthDate,
  );
  await shot(phone, 'media-namesake');
  await phone.fill(
    t('clients:form.name'),
    'Maximiliana Wolfeschlegelsteinhausenbergerdorff-Montgomery W',
  );
  await phone.tick(t('clients:form.consent'));
  const chart = await readFile(samplePath('chart.jpg'));
  await importChartPages(
    phone,
    [chart, chart, chart.subarray(0, 60_000)],
    t('media:chart.importSpoken'),
  );
  await phone.button(t('media:chart.take')).scrollIntoViewIfNeeded();
  await shot(phone, 'media-form');
  await phone.tap(t('media:chart.page', {page: 1, total: 3}));
  await shot(phone, 'media-reader');
  await phone.tap(t('close'));
  await phone.tap(t('save'));
  await phone.text(t('clients:history.emptyTitle')).waitFor();
  await phone.tap(t('back'));
  await phone.open(t('sync:headline.refused', {count: 1}));
  await shot(phone, 'media-refused');

  // The other tours share this facility.
  await admin.delete(`/clients/${(await admin.get('/clients?search=maximiliana')).clients[0].id}`);
});
