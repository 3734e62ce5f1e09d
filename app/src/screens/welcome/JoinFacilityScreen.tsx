import {checkInput, redeemInviteSchema} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CodeField} from '../../components/CodeField';
import {FormScreen} from '../../components/FormScreen';
import {useFacilityEntry} from '../../hooks/auth';
import {useForm} from '../../hooks/useForm';

export function JoinFacilityScreen(): ReactNode {
  const {t} = useTranslation('welcome');
  const {join} = useFacilityEntry();
  const form = useForm({
    initialValues: {code: ''},
    check: values => checkInput(redeemInviteSchema, values),
    onSubmit: ({code}) => join(code),
  });
  return (
    <FormScreen
      title={t('join.title')}
      intro={t('join.intro')}
      submitLabel={t('join.submit')}
      form={form}>
      <CodeField label={t('join.code')} {...form.text('code')} />
    </FormScreen>
  );
}
