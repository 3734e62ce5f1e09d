import {newFacilitySchema} from '@plumbline/core';
import {pick} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FormScreen} from '../../components/FormScreen';
import {Notice} from '../../components/States';
import {useAccount} from '../../hooks/account';
import {useFacility} from '../../hooks/me';
import {changedFields} from '../../hooks/useForm';
import {FacilityFields} from '../welcome/components/FacilityFields';
import {useSettingsForm} from './useSettingsForm';

export function FacilityScreen(): ReactNode {
  const {t} = useTranslation('settings');
  const {changeFacility} = useAccount();
  const [opened] = useState(pick(useFacility(), ['name', 'timeZone', 'currency']));
  const form = useSettingsForm({
    initialValues: opened,
    schema: newFacilitySchema,
    save: details => changeFacility(changedFields(opened, details)),
  });
  const changed = changedFields(opened, form.values);
  return (
    <FormScreen title={t('facility.title')} submitLabel={t('common:save')} form={form}>
      <FacilityFields form={form} />
      {'timeZone' in changed && <Notice tone="mild" text={t('facility.newTimeZone')} />}
      {'currency' in changed && <Notice tone="mild" text={t('facility.newCurrency')} />}
    </FormScreen>
  );
}
