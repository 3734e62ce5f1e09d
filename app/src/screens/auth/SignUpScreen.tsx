import {checkInput, signUpSchema} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Field} from '../../components/Field';
import {FormScreen} from '../../components/FormScreen';
import {PasswordField} from '../../components/PasswordField';
import {useAuth} from '../../hooks/auth';
import {useForm} from '../../hooks/useForm';
import {EmailField} from './components/EmailField';

export function SignUpScreen(): ReactNode {
  const {t} = useTranslation('auth');
  const form = useForm({
    initialValues: {displayName: '', email: '', password: ''},
    check: values => checkInput(signUpSchema, values),
    onSubmit: useAuth().signUp,
  });
  return (
    <FormScreen
      title={t('createAccount')}
      intro={t('signUpIntro')}
      submitLabel={t('signUp')}
      form={form}>
      <Field
        label={t('yourName')}
        autoComplete="name"
        autoCapitalize="words"
        {...form.text('displayName', 'email')}
      />
      <EmailField {...form.text('email', 'password')} />
      <PasswordField isNew label={t('password')} {...form.text('password')} />
    </FormScreen>
  );
}
