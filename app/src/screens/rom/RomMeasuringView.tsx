import {NO_ROM_HISTORY, type Measurement, type RomHistory} from '@plumbline/core';
import {useKeepAwake} from 'expo-keep-awake';
import {
  useDeferredValue,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {Button, type ButtonProps} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {Screen} from '../../components/Screen';
import {useVoice} from '../../hooks/useVoice';
import {romCapture} from '../../store/romCaptureSlice';
import {useAppDispatch, useAppSelector} from '../../store/store';
import {DialCard} from './components/DialCard';
import {GuideCard} from './components/GuideCard';
import {HandsFreeToggle} from './components/HandsFreeToggle';
import {MovementFindings, VisitFindings} from './components/LiveFindings';
import {MarksCard, OffStraightChoice} from './components/MarksCard';
import {MeasuringDock} from './components/MeasuringDock';
import {RomBars} from './components/RomBars';
import {SetsButton, SetsSheet} from './components/Sets';
import {TargetCard} from './components/TargetCard';
import {useRomValues, type SaveRomValue} from './useRomValues';
import {useSensorCapture} from './useSensorCapture';
import {angleWords} from './wording';

interface Props extends PropsWithChildren {
  title: string;
  clientName?: string;
  /** What has become of a value once `onSave` has it. */
  keptLabel: string;
  values: Measurement[];
  /** Absent for a practice subject, who has no visits. */
  history?: RomHistory;
  onSave: SaveRomValue;
  /** Offered once there is a value. */
  finish: ButtonProps;
}

const NOTHING_YET: Measurement[] = [];

/** The measuring screen, for a client or for a class's practice subject. Children go above it all. */
export function RomMeasuringView({
  title,
  clientName,
  keptLabel,
  values,
  history,
  onSave,
  finish,
  children,
}: Props): ReactNode {
  const voice = useVoice();
  const {t} = voice;
  const dispatch = useAppDispatch();
  const capture = useAppSelector(state => state.romCapture);
  const [choosingSet, setChoosingSet] = useState(false);
  const actions = useRomValues(capture, values, onSave);
  const meter = useSensorCapture(capture, actions, choosingSet);
  const {target, unsaved} = capture;
  const {marks, mark} = actions;
  const handsFreeToggle = !capture.byHand && !meter.sensorMissing && <HandsFreeToggle />;
  // The results lie below the fold, so the dial and the dock are drawn first.
  const results = useDeferredValue(values, NOTHING_YET);
  const resultsHistory = useDeferredValue(history ?? NO_ROM_HISTORY);

  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
  useLayoutEffect(() => () => void dispatch(romCapture.closed()), [dispatch]);

  function setByHand(byHand: boolean): void {
    actions.retake();
    dispatch(romCapture.byHandSet(byHand));
  }

  return (
    <Screen
      title={title}
      action={<SetsButton capture={capture} values={values} onPress={() => setChoosingSet(true)} />}
      dock={<MeasuringDock {...{capture, actions, meter, values, finish}} />}>
      {children}
      <TargetCard clientName={clientName} target={target} values={values}>
        {target.movement.rule === 'deficit' && <OffStraightChoice marks={marks} mark={mark} />}
      </TargetCard>
      <DialCard {...{capture, actions, meter, values, history, keptLabel}} onByHand={setByHand} />
      {actions.settled && <MovementFindings movement={target.movement} values={values} />}
      <GuideCard capture={capture} sensorMissing={meter.sensorMissing} onByHand={setByHand} />
      <MarksCard marks={marks} mark={mark}>
        {handsFreeToggle}
      </MarksCard>
      {values.length > 0 && !actions.settled && <Button variant="card" {...finish} />}
      <VisitFindings values={results} />
      <RomBars values={results} history={resultsHistory} />

      {choosingSet && (
        <SetsSheet
          capture={capture}
          values={values}
          lastVisit={history?.lastVisit ?? []}
          onClose={() => setChoosingSet(false)}>
          {handsFreeToggle}
        </SetsSheet>
      )}
      {unsaved?.stage === 'asking' && (
        <Dialog
          title={t('rom:doubts.title')}
          message={t(`rom:doubts.${unsaved.doubt}`, {
            angle: angleWords(target.movement, unsaved.value, voice),
          })}
          cancelLabel={t('rom:retake')}
          onClose={actions.retake}
          action={{label: t('rom:doubts.keep'), onPress: () => actions.keep(unsaved)}}
        />
      )}
    </Screen>
  );
}
