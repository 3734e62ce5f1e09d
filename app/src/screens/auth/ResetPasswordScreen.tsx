import {checkInput, resetSchema} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CodeField} from '../../components/CodeField';
import {FormScreen} from '../../components/FormScreen';
import {PasswordField} from '../../components/PasswordField';
import {useAuth} from '../../hooks/auth';
import {useForm} from '../../hooks/useForm';
import type {ScreenProps} from '../../navigation/routes';

export function ResetPasswordScreen({route}: ScreenProps<'ResetPassword'>): ReactNode {
  const {t} = useTranslation('auth');
  const {email} = route.params;
  const form = useForm({
    initialValues: {code: '', password: ''},
    check: values => checkInput(resetSchema, {...values, email}),
    onSubmit: useAuth().resetPassword,
  });
  return (
    <FormScreen
      title={t('reset.checkMail')}
      intro={t('reset.codeIntro', {email})}
      submitLabel={t('reset.submit')}
      form={form}>
      <CodeField label={t('reset.code')} {...form.text('code', 'password')} />
      <PasswordField isNew label={t('reset.newPassword')} {...form.text('password')} />
    </FormScreen>
  );
}
