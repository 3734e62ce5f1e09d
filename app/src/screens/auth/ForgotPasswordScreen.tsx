import {checkInput, resetRequestSchema} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FormScreen} from '../../components/FormScreen';
import {useAuth} from '../../hooks/auth';
import {useForm} from '../../hooks/useForm';
import type {ScreenProps} from '../../navigation/routes';
import {EmailField} from './components/EmailField';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactNode {
  const {t} = useTranslation('auth');
  const {mailResetCode} = useAuth();
  const form = useForm({
    initialValues: route.params,
    check: values => checkInput(resetRequestSchema, values),
    onSubmit: async ({email}) => {
      await mailResetCode(email);
      navigation.navigate('ResetPassword', {email});
    },
  });
  return (
    <FormScreen
      title={t('reset.title')}
      intro={t('reset.askIntro')}
      submitLabel={t('reset.sendCode')}
      form={form}>
      <EmailField {...form.text('email')} />
    </FormScreen>
  );
}
