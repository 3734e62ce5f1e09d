import {checkInput} from '@plumbline/core';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {showToast} from '../../components/toast';
import {useForm, type Form} from '../../hooks/useForm';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useNavigate} from '../../navigation/useNavigate';

/** A form that saves to the server, says so, and goes back to Settings. */
export function useSettingsForm<Values extends object, Valid>({
  initialValues,
  schema,
  save,
  news,
}: {
  initialValues: Values;
  schema: z.ZodType<Valid>;
  save: (valid: Valid) => Promise<unknown>;
  news?: string;
}): Form<Values> {
  const {t} = useTranslation();
  const navigation = useNavigate();
  const form = useForm({
    initialValues,
    check: values => checkInput(schema, values),
    onSubmit: async valid => {
      await save(valid);
      showToast(news ?? t('saved'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  useLeaveGuard(form);
  return form;
}
