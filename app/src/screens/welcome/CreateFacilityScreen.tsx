import {checkInput, newFacilitySchema} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getCurrencies, getTimeZone} from 'react-native-localize';
import {FormScreen} from '../../components/FormScreen';
import {useFacilityEntry} from '../../hooks/auth';
import {useForm} from '../../hooks/useForm';
import {FacilityFields} from './components/FacilityFields';

export function CreateFacilityScreen(): ReactNode {
  const {t} = useTranslation('welcome');
  const form = useForm({
    initialValues: {name: '', timeZone: getTimeZone(), currency: getCurrencies()[0] ?? 'USD'},
    check: values => checkInput(newFacilitySchema, values),
    onSubmit: useFacilityEntry().create,
  });
  return (
    <FormScreen
      title={t('create.title')}
      intro={t('create.intro')}
      submitLabel={t('create.title')}
      form={form}>
      <FacilityFields form={form} />
    </FormScreen>
  );
}
