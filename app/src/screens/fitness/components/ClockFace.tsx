import type {TestPlan} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {ProgressBar} from '../../../components/Progress';
import {Text} from '../../../components/Text';
import type {TestRun} from '../useTestRun';

const STEP_BEATS = ['up', 'up', 'down', 'down'];

const minutesAndSeconds = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** What is happening and for how long. Before the start it shows the length of the test itself. */
export function ClockFace({plan, run}: {plan: TestPlan; run: TestRun}): ReactNode {
  const {t} = useTranslation('fitness');
  const {stage, elapsedMs} = run;
  const phase = stage === 'waiting' ? plan.phases.find(({name}) => name !== 'ready') : run.phase;
  const lengthMs = phase ? phase.to - phase.from : 0;
  const spentMs = phase ? Math.max(0, elapsedMs - phase.from) : 0;
  const beat = stage === 'running' && phase?.beatMs ? Math.floor(spentMs / phase.beatMs) : null;

  function digits(): string {
    const secondsLeft = Math.ceil((lengthMs - spentMs) / 1000);
    if (plan.scoredBy === 'stopwatch') return (Math.round(spentMs / 100) / 10).toFixed(1);
    if (phase?.name === 'ready') return String(secondsLeft);
    return minutesAndSeconds(plan.openEnded ? Math.floor(spentMs / 1000) : secondsLeft);
  }

  function headline(): string {
    if (!phase) return t('run.timeUp');
    return t(stage === 'running' ? `run.phases.${phase.name}` : `run.${stage}`);
  }

  return (
    <View className="gap-2">
      <View className="items-center">
        <View aria-live="polite">
          <Text variant="action" colour="accent">
            {headline()}
          </Text>
        </View>
        <Text role="timer" variant="hero" style={{fontVariant: ['tabular-nums']}}>
          {digits()}
        </Text>
      </View>
      {!plan.openEnded && (
        <ProgressBar share={phase ? spentMs / lengthMs : 1} label={t('run.timeSpent')} />
      )}
      {phase?.name === 'step' && (
        <View aria-hidden className="mt-1 flex-row justify-center gap-2">
          {STEP_BEATS.map((move, index) => (
            <Chip
              key={index}
              label={t(`run.beats.${move}`)}
              tone={beat !== null && beat % STEP_BEATS.length === index ? 'good' : 'neutral'}
            />
          ))}
        </View>
      )}
    </View>
  );
}
