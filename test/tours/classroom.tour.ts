import {tour} from '../support/tour';

tour('classes', async ({openApp, demo, shot, t}) => {
  const teacher = await demo('instructor');
  const {code} = await teacher.post('/classes', {
    name: 'Shoulder practical',
    subjects: ['Subject A', 'Subject B'],
  });
  const instructor = await openApp(teacher);
  await instructor.tab(t('tabs.more'));
  await instructor.open(t('classroom:title'));
  await shot(instructor, 'classroom-list');
  await instructor.tap(t('classroom:new.title'));
  await shot(instructor, 'classroom-new');
  await instructor.tap(t('back'));
  await instructor.open('Goniometry lab');
  await shot(instructor, 'classroom-past');
  await instructor.tap(t('back'));
  await instructor.open('Shoulder practical');
  await shot(instructor, 'classroom-waiting');

  const learner = await demo('student');
  for (const [user, value] of [
    [teacher, 164],
    [learner, 161],
    [await demo('trainer'), 172],
  ]) {
    await user.post(`/classes/${code}/submissions`, {
      subject: 'Subject A',
      key: 'shoulder.flexion.R',
      value,
    });
  }
  await instructor.text('172°').waitFor();
  await shot(instructor, 'classroom-live');

  const student = await openApp(learner);
  await student.row('Shoulder practical').waitFor();
  await shot(student, 'classroom-student-home');
  await student.tap(t('classroom:join.title'));
  await student.fill(t('classroom:join.code'), code);
  await shot(student, 'classroom-join');
  await student.tap(t('classroom:join.title'));
  await student.text(t('classroom:results.title')).waitFor();
  await shot(student, 'classroom-results');
  await student.tap(t('classroom:measure.action'));
  await shot(student, 'classroom-measure');
});
