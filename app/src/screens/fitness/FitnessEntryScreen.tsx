import {
  FITNESS_BATTERIES,
  fitnessTakerOf,
  openingBattery,
  previousMeasurements,
  type Bundle,
  type FitnessTest,
} from '@plumbline/core';
import {useKeepAwake} from 'expo-keep-awake';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {Screen} from '../../components/Screen';
import {WithClient} from '../../components/WithClient';
import {showProblem} from '../../components/toast';
import {useAssessmentDraft} from '../../hooks/assessments';
import {useToday} from '../../hooks/me';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import type {ScreenProps} from '../../navigation/routes';
import {BatteryCard} from './components/BatteryCard';
import {BoxChoice} from './components/BoxChoice';
import {TestCard} from './components/TestCard';
import type {RunOutcome} from './routes';
import {useScoreForm} from './useScoreForm';

type Props = ScreenProps<'FitnessEntry'>;

function FitnessEntry({bundle, navigation, route}: Props & {bundle: Bundle}): ReactNode {
  const {t} = useTranslation('fitness');
  const {clientId, assessmentId, outcome} = route.params;
  const today = useToday();
  const [battery, setBattery] = useState(() => openingBattery(bundle, today, assessmentId));
  const draft = useAssessmentDraft(bundle, {type: battery}, assessmentId);
  const {client, assessment} = draft;
  const form = useScoreForm(draft);
  const inputs = useRef(new Map<FitnessTest, TextInput | null>());
  const previous = useMemo(() => previousMeasurements(bundle, assessment), [bundle, assessment]);
  const taker = fitnessTakerOf(client, assessment.date);
  const tests = FITNESS_BATTERIES[battery];
  const done = draft.body.measurements.length;
  const focus = (test: FitnessTest): void => inputs.current.get(test)?.focus();

  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
  useLeaveGuard({isDirty: form.unsaved.length > 0, isSubmitting: false});

  const takeOutcome = useEffectEvent(({test, reading}: RunOutcome) => {
    if (reading === null) return focus(test);
    const entry = form.entryOf(test);
    entry.type(String(reading));
    entry.settle();
  });
  useEffect(() => outcome && takeOutcome(outcome), [outcome]);

  function onceAllIsSaved(goOn: () => void): void {
    const [test] = form.unsaved;
    if (!test) return goOn();
    form.entryOf(test).settle();
    focus(test);
    showProblem(t('entry.checkFirst', {name: t(`tests.${test}.name`)}));
  }
  const review = (): void => navigation.popTo('Summary', {clientId, assessmentId: assessment.id});

  return (
    <Screen
      title={t('title')}
      action={<Chip onGradient label={t('entry.progress', {done, all: tests.length})} />}
      dock={
        <Button
          className="flex-1"
          label={t('entry.review')}
          iconAfter={ArrowRight}
          disabled={done + form.unsaved.length === 0}
          onPress={() => onceAllIsSaved(review)}
        />
      }>
      <BatteryCard
        {...{client, taker, battery}}
        onSwitch={assessmentId ? undefined : other => onceAllIsSaved(() => setBattery(other))}
      />
      {tests.map((test, index) => {
        const entry = form.entryOf(test);
        const nextTest = tests[index + 1];
        return (
          <TestCard
            key={test}
            {...{test, client, taker, entry}}
            previous={previous.get(test)?.value}
            inputRef={input => void inputs.current.set(test, input)}
            onFocusWanted={() => focus(test)}
            onNext={nextTest && (() => focus(nextTest))}
            onRun={() => navigation.navigate('FitnessRun', {clientId, test, age: taker.age})}>
            {test === 'sit_and_reach' && <BoxChoice entry={entry} onChoose={form.chooseBox} />}
          </TestCard>
        );
      })}
    </Screen>
  );
}

export function FitnessEntryScreen(props: Props): ReactNode {
  return (
    <WithClient clientId={props.route.params.clientId}>
      {bundle => <FitnessEntry bundle={bundle} {...props} />}
    </WithClient>
  );
}
