import type {Facility} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Field} from '../../../components/Field';
import type {Form} from '../../../hooks/useForm';

export function FacilityFields({
  form,
}: {
  form: Form<Pick<Facility, 'name' | 'timeZone' | 'currency'>>;
}): ReactNode {
  const {t} = useTranslation('welcome');
  const timeZone = form.text('timeZone', 'currency');
  const currency = form.text('currency');
  return (
    <>
      <Field label={t('facility.name')} autoCapitalize="words" {...form.text('name', 'timeZone')} />
      <Field
        label={t('facility.timeZone')}
        hint={t('facility.timeZoneHint')}
        autoCapitalize="none"
        autoCorrect={false}
        {...timeZone}
        error={timeZone.error && t('facility.timeZoneError')}
      />
      <Field
        label={t('facility.currency')}
        hint={t('facility.currencyHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...currency}
        error={currency.error && t('facility.currencyError')}
      />
    </>
  );
}
