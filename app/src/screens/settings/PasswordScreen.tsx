import {passwordChangeSchema} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FormScreen} from '../../components/FormScreen';
import {PasswordField} from '../../components/PasswordField';
import {useAccount} from '../../hooks/account';
import {useSettingsForm} from './useSettingsForm';

export function PasswordScreen(): ReactNode {
  const {t} = useTranslation('settings');
  const form = useSettingsForm({
    initialValues: {password: '', newPassword: ''},
    schema: passwordChangeSchema,
    save: useAccount().changePassword,
    news: t('password.done'),
  });
  return (
    <FormScreen
      title={t('password.title')}
      intro={t('password.intro')}
      submitLabel={t('password.action')}
      form={form}>
      <PasswordField label={t('password.current')} {...form.text('password', 'newPassword')} />
      <PasswordField isNew label={t('password.new')} {...form.text('newPassword')} />
    </FormScreen>
  );
}
