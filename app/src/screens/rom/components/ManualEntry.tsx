import {checkTypedRom, romBounds} from '@plumbline/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Field} from '../../../components/Field';
import {Text} from '../../../components/Text';
import {useVoice} from '../../../hooks/useVoice';
import type {RomCapture} from '../../../store/romCaptureSlice';
import type {RomValueActions} from '../useRomValues';
import {sidedName} from '../wording';

interface Props {
  capture: RomCapture;
  actions: RomValueActions;
  text: string;
  onChange: (text: string) => void;
}

/** Sits in the dock, so that the field stays above the keyboard from one value of a set to the next. */
export function ManualEntry({capture, actions, text, onChange}: Props): ReactNode {
  const {t} = useTranslation('rom');
  const [refusedText, setRefusedText] = useState<string>();
  const {movement, side} = capture.target;
  const name = sidedName(movement.key, side, useVoice());
  const {offStraight} = actions.marks;
  const isSaving = capture.unsaved?.stage === 'saving';

  const checked = checkTypedRom(movement, text, offStraight);
  const problem = refusedText === text ? checked.problems?.angle : undefined;
  const {min, max} = romBounds(movement);

  function submit(): void {
    setRefusedText(checked.problems ? text : undefined);
    if (!checked.problems && !isSaving) actions.offer(checked.value, 'manual');
  }

  return (
    <View className="-mt-1 flex-1 gap-1">
      <Text variant="label" className="px-1">
        {name}
      </Text>
      <View className="flex-row gap-2.5">
        <Field
          hideLabel
          className="flex-1 pt-0.5"
          label={t('byHand.field')}
          accessibilityHint={name}
          placeholder={t('byHand.field')}
          trailing={t('byHand.unit')}
          inputMode="decimal"
          maxLength={16}
          autoFocus={capture.byHand}
          returnKeyType="done"
          submitBehavior="submit"
          value={text}
          onChange={onChange}
          onSubmitEditing={submit}
          error={
            problem &&
            t(`byHand.${problem}`, {most: min < 0 && offStraight === 'short' ? -min : max})
          }
        />
        <Button
          className="min-w-[120px] self-start"
          label={t('common:save')}
          busy={isSaving}
          onPress={submit}
        />
      </View>
    </View>
  );
}
