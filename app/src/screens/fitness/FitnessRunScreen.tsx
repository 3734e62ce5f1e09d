import {fasterTry, runGivesScore, scoreScale, testPlanFor, type TestPlan} from '@plumbline/core';
import {useKeepAwake} from 'expo-keep-awake';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Square from 'lucide-react-native/icons/square';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {useConfirm} from '../../components/Confirm';
import {Field} from '../../components/Field';
import {Screen} from '../../components/Screen';
import {Notice} from '../../components/States';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useVoice} from '../../hooks/useVoice';
import type {ScreenProps} from '../../navigation/routes';
import {ClockFace} from './components/ClockFace';
import {ProtocolCard, StopNotice} from './components/ProtocolCard';
import {TapCounter} from './components/TapCounter';
import type {FitnessRoutes, RunOutcome} from './routes';
import {scoreWords} from './scoreWords';
import {useTestRun} from './useTestRun';
import {useWalkCourse} from './useWalkCourse';

type TimedProps = FitnessRoutes['FitnessRun'] & {
  plan: TestPlan;
  isLeaving: boolean;
  onFinish: (reading: number | null) => void;
};

function TimedTest({test, age, plan, isLeaving, onFinish}: TimedProps): ReactNode {
  const {t} = useTranslation('fitness');
  const voice = useVoice();
  const confirm = useConfirm();
  const run = useTestRun(plan);
  const course = useWalkCourse();
  const [bestTime, setBestTime] = useState<number | null>(null);
  const scale = scoreScale(test, voice.units);
  const inWords = (figure: number): string => scoreWords(test, voice).score(scale.toStored(figure));
  const isScored = run.stage === 'over' && runGivesScore(plan, run.elapsedMs);

  function readingOf(): number | null {
    if (!isScored) return bestTime;
    if (plan.scoredBy === 'stopwatch') return fasterTry(test, run.elapsedMs, bestTime);
    // No taps means that the trainer counted some other way, and not a score of 0.
    return (plan.scoredBy === 'laps' ? course.distanceOf(run.count) : run.count) || null;
  }
  const reading = readingOf();

  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
  useLeaveGuard({isDirty: run.stage === 'running' || reading !== null, isSubmitting: isLeaving});

  async function again(): Promise<void> {
    if (plan.scoredBy === 'stopwatch') setBestTime(reading);
    const question = {title: t('run.discardCount'), action: t('common:discard'), destructive: true};
    if (run.count === 0 || (await confirm(question))) run.reset();
  }

  const finish = (
    <Button
      className="flex-1"
      variant={run.stage === 'over' ? 'primary' : 'tinted'}
      icon={Check}
      label={reading === null ? t('run.enter') : t('run.use', {score: inWords(reading)})}
      onPress={() => onFinish(reading)}
    />
  );
  const docks = {
    waiting: (
      <>
        {reading !== null && finish}
        <Button className="flex-1" icon={Play} label={t('run.start')} onPress={run.start} />
      </>
    ),
    running: (
      <Button
        className="flex-1"
        variant="danger"
        icon={Square}
        label={t('run.stop')}
        onPress={run.stop}
      />
    ),
    over: (
      <>
        <Button variant="tinted" icon={RotateCcw} label={t('run.again')} onPress={again} />
        {finish}
      </>
    ),
  };

  return (
    <Screen title={t(`tests.${test}.name`)} dock={docks[run.stage]}>
      <Card>
        <ClockFace plan={plan} run={run} />
        {plan.scoredBy !== 'stopwatch' && <TapCounter label={t(`tests.${test}.tap`)} run={run} />}
        {plan.scoredBy === 'laps' && run.stage !== 'running' && (
          <View className="flex-row gap-2.5">
            {course.fields.map(field => (
              <Field key={field.label} className="flex-1" {...field} />
            ))}
          </View>
        )}
        {bestTime !== null && (
          <Notice text={t('run.bestSoFar', {score: inWords(bestTime)})}>
            <Button variant="link" label={t('common:clear')} onPress={() => setBestTime(null)} />
          </Notice>
        )}
        {run.stage === 'over' && !isScored && (
          <Notice tone="mild" text={t(`tests.${test}.unscored`)} />
        )}
        {run.stage === 'running' && <StopNotice test={test} />}
      </Card>
      {/* Without it the page is short, which brings the clock back into view at the start. */}
      {run.stage !== 'running' && <ProtocolCard test={test} age={age} />}
    </Screen>
  );
}

export function FitnessRunScreen({navigation, route}: ScreenProps<'FitnessRun'>): ReactNode {
  const {t} = useTranslation('fitness');
  const {clientId, test, age} = route.params;
  const [outcome, setOutcome] = useState<RunOutcome>();
  const plan = testPlanFor(test, age);
  const finish = (reading: number | null): void => setOutcome({test, reading});

  // Leaves in an effect, once the leave guard has seen that the score is being taken along.
  useEffect(() => {
    if (outcome) navigation.popTo('FitnessEntry', {clientId, outcome}, {merge: true});
  }, [navigation, clientId, outcome]);

  if (plan)
    return (
      <TimedTest
        {...route.params}
        plan={plan}
        isLeaving={outcome !== undefined}
        onFinish={finish}
      />
    );
  return (
    <Screen
      title={t(`tests.${test}.name`)}
      dock={<Button className="flex-1" label={t('run.enter')} onPress={() => finish(null)} />}>
      <ProtocolCard test={test} age={age} />
    </Screen>
  );
}
