import type {Measurement} from '@plumbline/core';
import {delay} from 'es-toolkit';
import Send from 'lucide-react-native/icons/send';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ButtonProps} from '../../components/Button';
import {showFailure, showProblem, showToast} from '../../components/toast';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useNavigate} from '../../navigation/useNavigate';
import {useSession} from '../../session/contexts';
import type {PracticeParams} from './routes';

/** After this long the values are left to the outbox, and the student gets on with the class. */
const ANSWER_WAIT_MS = 4000;

/** Submits through the outbox and returns to the class. If refused, the values stay on screen under `refusal`. */
export function useSubmitButton(
  {code, className, subject}: PracticeParams,
  values: Measurement[],
): {button: ButtonProps; refusal: string | undefined} {
  const {t} = useTranslation('classroom');
  const navigation = useNavigate();
  const {engine} = useSession();
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  useLeaveGuard({isDirty: values.length > 0 && !refusal, isSubmitting: busy});

  async function submit(): Promise<void> {
    if (values.length === 0) return showProblem(t('measure.noAngles'));
    const earlier = new Set(engine.status().outbox.map(({id}) => id));
    await engine.submitToClass(
      code,
      className,
      values.map(({key, value, unit}) => ({subject, key, value, unit})),
    );
    await Promise.race([engine.sync(), delay(ANSWER_WAIT_MS)]);

    const unsent = engine.status().outbox.filter(({id}) => !earlier.has(id));
    const refused = unsent.find(entry => entry.refusal)?.refusal;
    if (refused) return setRefusal(t(`common:refusals.${refused.error}`));
    if (navigation.isFocused()) navigation.goBack();
    showToast(t(unsent.length > 0 ? 'measure.queued' : 'measure.submitted'));
  }

  const onPress = (): Promise<void> => {
    setBusy(true);
    return submit()
      .catch(showFailure)
      .finally(() => setBusy(false));
  };
  return {button: {label: t('measure.submit'), icon: Send, busy, onPress}, refusal};
}
