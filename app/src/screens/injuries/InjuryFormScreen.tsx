import {REGIONS, sideSchema, type Chart, type Region} from '@plumbline/core';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BodyMap} from '../../components/BodyMap';
import {IconButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {DateField} from '../../components/DateField';
import {Field} from '../../components/Field';
import {FormScreen} from '../../components/FormScreen';
import {Select} from '../../components/Select';
import {Text} from '../../components/Text';
import {WithClient} from '../../components/WithClient';
import {useToday} from '../../hooks/me';
import type {ScreenProps} from '../../navigation/routes';
import {useRecordForm} from '../clients/useRecordForm';
import {checkInjuryForm, injuryFormValues} from './injuryForm';

/** A tap on the spine lands on one half or the other by chance, so it sets no side. */
const SPINE: Region[] = ['neck', 'thoracic', 'lumbar'];

function InjuryForm({chart, injuryId}: {chart: Chart; injuryId?: string}): ReactNode {
  const {t} = useTranslation('injuries');
  const today = useToday();
  const injury = chart.injuries.find(({id}) => id === injuryId);
  const form = useRecordForm({
    resource: 'injuries',
    clientId: chart.client.id,
    record: injury,
    initialValues: injuryFormValues(injury, today),
    check: values => checkInjuryForm(values, today),
  });
  const {region, side, recovered} = form.values;

  return (
    <FormScreen
      title={t(injury ? 'edit' : 'new')}
      submitLabel={t('common:save')}
      form={form}
      action={
        injury && <IconButton label={t('delete.action')} icon={Trash} onPress={form.remove} />
      }
      after={
        <Card>
          <DateField label={t('form.onset')} {...form.text('onset', 'recovered')} />
          <DateField
            label={t('form.recovered')}
            placeholder={t('form.stillOpen')}
            {...form.text('recovered')}
          />
          <Field
            multiline
            label={t('form.notes')}
            placeholder={t('form.notesHint')}
            {...form.field('notes')}
          />
        </Card>
      }>
      <BodyMap
        height={250}
        label={t('form.map')}
        marks={region ? [{region, side, tone: recovered ? 'good' : 'moderate'}] : []}
        onPick={(picked, pickedSide) => {
          form.field('side').onChange(SPINE.includes(picked) ? 'none' : pickedSide);
          form.field('region').onChange(picked);
        }}
      />
      <Text variant="caption" className="text-center">
        {t('form.mapHint')}
      </Text>
      <View className="flex-row gap-2.5">
        <Select
          className="flex-[4]"
          label={t('form.region')}
          options={[
            {value: '' as const, label: t('form.chooseRegion')},
            ...REGIONS.map(value => ({value, label: t(`common:regions.${value}`)})),
          ]}
          {...form.field('region')}
        />
        <Select
          className="flex-[3]"
          label={t('form.side')}
          options={sideSchema.options.map(value => ({value, label: t(`common:sides.${value}`)}))}
          {...form.field('side')}
        />
      </View>
    </FormScreen>
  );
}

export function InjuryFormScreen({route: {params}}: ScreenProps<'InjuryForm'>): ReactNode {
  return (
    <WithClient clientId={params.clientId}>
      {bundle => <InjuryForm chart={bundle} injuryId={params.injuryId} />}
    </WithClient>
  );
}
