import {oppositeRomTarget, type Measurement, type RomHistory} from '@plumbline/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Keyboard from 'lucide-react-native/icons/keyboard';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Button, IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Divider} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {useVoice} from '../../../hooks/useVoice';
import type {RomCapture} from '../../../store/romCaptureSlice';
import {useStatusTone} from '../../../themes/useStatusTone';
import type {Meter} from '../useMeter';
import type {RomValueActions} from '../useRomValues';
import {angleWords, normWords} from '../wording';
import {LiveReading, Reading, Step} from './Reading';

/** `mark` repeats the figure's mark on the dial. */
function Reference({
  figure,
  label,
  mark,
}: {
  figure?: string;
  label: string;
  mark?: string;
}): ReactNode {
  return (
    <View accessible className="flex-1 items-center">
      <Text variant="heading" colour={figure ? 'ink' : 'soft'}>
        {figure ?? '–'}
      </Text>
      <View className="max-w-full flex-row items-center gap-1.5">
        {figure && mark ? <View className={`rounded-full ${mark}`} /> : null}
        <Text variant="caption" className="shrink text-center">
          {label}
        </Text>
      </View>
    </View>
  );
}

/** The string that says what to do next. */
function stepKey({target, zeroed, upperReading}: RomCapture): string {
  const {method, region} = target.movement;
  const step = zeroed ? 'capture' : 'zero';
  const landmark = upperReading === null ? 'upper' : 'lower';
  if (method === 'single') return `rom:steps.single.${step}`;
  return method === 'subtract'
    ? `rom:steps.${region}.${landmark}.${step}`
    : `rom:steps.${region}.${step}`;
}

interface Props {
  capture: RomCapture;
  actions: RomValueActions;
  meter: Meter;
  values: Measurement[];
  history: RomHistory | undefined;
  keptLabel: string;
  onByHand: (byHand: boolean) => void;
}

export function DialCard({
  capture,
  actions,
  meter,
  values,
  history,
  keptLabel,
  onByHand,
}: Props): ReactNode {
  const voice = useVoice();
  const {t, format} = voice;
  const keptTone = useStatusTone();
  const {target, unsaved, handsFree, problem} = capture;
  const {movement} = target;
  const {settled, marks} = actions;
  const opposite = oppositeRomTarget(target);
  const otherSide = values.find(({key}) => key === opposite?.key);
  const lastVisit = history?.values.get(target.key);
  const dial = {movement, otherSide: otherSide?.value, lastVisit: lastVisit?.value};

  function reading(): ReactNode {
    if (settled) {
      const [upper, lower] = settled.readings ?? [];
      return (
        <>
          <Reading {...dial} value={settled.value}>
            <Chip tone={keptTone} icon={CircleCheck} label={keptLabel} />
          </Reading>
          {settled.readings && (
            <Text variant="caption" className="text-center">
              {t('rom:subtraction', {upper, lower})}
            </Text>
          )}
          <View className="-my-1 flex-row justify-center gap-8">
            <Button
              variant="link"
              icon={RotateCcw}
              label={t('rom:retake')}
              onPress={actions.retake}
            />
            <Button
              variant="link"
              icon={Trash}
              label={t('common:remove')}
              onPress={actions.remove}
            />
          </View>
        </>
      );
    }
    if (unsaved) {
      return (
        <>
          <Reading {...dial} value={unsaved.value}>
            {unsaved.stage === 'failed' && <Chip tone="severe" label={t('rom:notSaved')} />}
          </Reading>
          <View className="h-9" />
        </>
      );
    }
    if (capture.byHand || meter.sensorMissing) {
      return (
        <>
          <Reading {...dial} value={null}>
            <Chip
              icon={Keyboard}
              label={t(meter.sensorMissing ? 'rom:noSensor' : 'rom:byHand.chip')}
            />
          </Reading>
          <Step
            text={t(movement.method === 'subtract' ? 'rom:byHand.subtract' : 'rom:byHand.step')}
          />
        </>
      );
    }
    const then = t(`rom:then.${handsFree ? 'hold' : capture.zeroed ? 'capture' : 'zero'}`);
    return (
      <LiveReading
        {...dial}
        display={meter.display}
        offStraight={marks.offStraight}
        handsFree={handsFree}
        problem={problem}
        step={t(stepKey(capture), {then, upper: capture.upperReading})}
      />
    );
  }

  return (
    <Card>
      {reading()}
      {!meter.sensorMissing && !settled && (
        <View className="absolute right-2 top-2">
          <IconButton
            variant="tinted"
            icon={capture.byHand ? Smartphone : Keyboard}
            label={t(capture.byHand ? 'rom:byHand.off' : 'rom:byHand.on')}
            onPress={() => onByHand(!capture.byHand)}
          />
        </View>
      )}
      <Divider />
      <View className="flex-row gap-2">
        <Reference figure={normWords(movement)} label={t('rom:normal')} />
        {opposite && (
          <Reference
            figure={otherSide && angleWords(movement, otherSide.value, voice)}
            label={t(`rom:otherSide.${opposite.side}`)}
            mark="h-3 w-[3px] bg-ink"
          />
        )}
        {history && (
          <Reference
            figure={lastVisit && angleWords(movement, lastVisit.value, voice)}
            label={lastVisit ? format.day(lastVisit.assessment.date) : t('rom:lastVisit')}
            mark="h-2 w-2 bg-soft"
          />
        )}
      </View>
    </Card>
  );
}
