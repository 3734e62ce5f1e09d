import {dynamicLandmarks, postureLandmarks} from '@plumbline/core';
import {postureScene, squatScene, trueLandmarks} from '../../dev/samples/scenes';
import {editorOn, importPicture} from '../support/pictures';
import {tour} from '../support/tour';

const NAME = 'Maria-Antonietta Alexandropoulou Featherstonehaugh de la Cruz';

tour('posture', async ({openApp, server, shot, t}) => {
  const admin = await server.newAdmin();
  await admin.addClient({name: NAME, sex: 'F'});
  const phone = await openApp(admin);
  const {page} = phone;
  async function start(kind) {
    await phone.tap(t('assessments:new'));
    await phone.open(NAME);
    await phone.open(t(`assessments:kinds.${kind}.title`));
  }

  await start('posture');
  await shot(phone, 'posture-empty');
  await phone.tap(t('posture:photo.take'));
  await phone.text(t('posture:camera.level.pitched')).waitFor();
  await shot(phone, 'posture-viewfinder');
  await phone.tap(t('posture:camera.shoot'));
  const front = trueLandmarks(postureScene('before', 'front'));
  const editor = editorOn(phone, t('posture:photo.names.front'));
  await editor.tap(front, postureLandmarks('front').slice(0, 5));
  await page.mouse.move(...(await editor.spotOf(front.find(({name}) => name === 'asis.L'))));
  await page.mouse.down();
  await shot(phone, 'posture-editor');
  await page.mouse.up();
  await phone.tap(t('posture:editor.zoomIn'));
  await phone.tap(t('posture:editor.straighten'));
  await shot(phone, 'posture-straighten');
  await phone.tap(t('posture:editor.allPoints'));
  await shot(phone, 'posture-points');
  await phone.tap(t('close'));
  await phone.tap(t('done'));
  await shot(phone, 'posture-marked');
  await phone.choose(t('posture:slots.side'));
  await importPicture(phone, t('posture:photo.import'), 'before-right.jpg');
  await editorOn(phone, t('posture:photo.names.side')).tap(
    trueLandmarks(postureScene('before', 'right')),
    postureLandmarks('right'),
  );
  await phone.tap(t('done'));
  await phone.tap(t('posture:review'));
  await phone.text(t('posture:metrics.ankle_tilt')).scrollIntoViewIfNeeded();
  await shot(phone, 'posture-results');
  await phone.tap(t('back'));

  await start('dynamic');
  await shot(phone, 'posture-dynamic-empty');
  await phone.setSwitch('Camera denied', true);
  await shot(phone, 'posture-denied');
  await phone.setSwitch('Camera denied', false);
  await importPicture(phone, t('posture:video.import'), 'squat-front.webm');
  await page.getByRole('slider').last().click();
  await shot(phone, 'posture-dynamic-frame');
  await phone.tap(t('dynamic:frame.mark'));
  await editorOn(phone, t('posture:video.names.front')).tap(
    trueLandmarks(squatScene('front')),
    dynamicLandmarks('front', 'both'),
  );
  await shot(phone, 'posture-dynamic-editor');
  await phone.tap(t('done'));
  await phone.tick(t('dynamic:checks.heel_rise.name'));
  await shot(phone, 'posture-dynamic-marked');
  await phone.tap(t('posture:review'));
  await phone.text(t('dynamic:notSeen')).last().scrollIntoViewIfNeeded();
  await shot(phone, 'posture-dynamic-results');
});
