import {ADULT_AGE, ageOn, daySchema, sexSchema, type Client} from '@plumbline/core';
import {omit} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {DateField} from '../../components/DateField';
import {Field, Labelled} from '../../components/Field';
import {FormScreen} from '../../components/FormScreen';
import {Segmented} from '../../components/Segmented';
import {showToast} from '../../components/toast';
import {Checkbox} from '../../components/Toggles';
import {WithClient} from '../../components/WithClient';
import {useSave} from '../../hooks/clients';
import {useToday} from '../../hooks/me';
import {changedFields, useForm} from '../../hooks/useForm';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {newId} from '../../lib/newId';
import type {ScreenProps} from '../../navigation/routes';
import {useNavigate} from '../../navigation/useNavigate';
import {useToastEndsWithScreen} from '../assessments/useToastEndsWithScreen';
import {PaperChartField} from '../media/components/PaperChartField';
import {usePaperChartEdit} from '../media/usePaperChartEdit';
import {checkClientForm, formValuesOf} from './clientForm';
import {NamesakeNotice} from './components/NamesakeNotice';
import type {WalkIn} from './routes';

function ClientForm({client, walkIn = {}}: {client?: Client; walkIn?: WalkIn}): ReactNode {
  const {t} = useTranslation('clients');
  const navigation = useNavigate();
  const save = useSave();
  const today = useToday();
  const [opened] = useState(client);
  const [id] = useState(() => opened?.id ?? newId());
  // A new client is saved before their photos, so the form may still be open once they exist.
  const [lastSaved, setLastSaved] = useState<Partial<Client> | undefined>(opened);
  const paperChart = usePaperChartEdit(id);
  useToastEndsWithScreen();

  function goOn(): void {
    const {wantedFor} = walkIn;
    if (opened) navigation.goBack();
    else if (!wantedFor) navigation.replace('ClientDetail', {clientId: id});
    else if (wantedFor === 'assessment') navigation.replace('NewAssessment', {clientId: id});
    else navigation.replace('BookingForm', {...wantedFor.booking, clientId: id});
  }

  const form = useForm({
    initialValues: formValuesOf(opened ?? {name: walkIn.name}, today),
    check: values => checkClientForm(values, today),
    onSubmit: async fields => {
      // Left to the server's clock unless the trainer chose a date, as this phone's may be wrong.
      const chosen =
        fields.firstRegisteredAt === today ? omit(fields, ['firstRegisteredAt']) : fields;
      const saved = await save(
        id,
        lastSaved
          ? {op: 'patch', resource: 'clients', id, fields: changedFields(lastSaved, fields)}
          : {op: 'create', resource: 'clients', id, fields: chosen},
      );
      if (!saved) return;
      setLastSaved(fields);
      if (!(await paperChart.save())) return;
      goOn();
      showToast(t('common:saved'));
    },
  });
  useLeaveGuard({...form, isDirty: form.isDirty || paperChart.isDirty});

  const {name, birthDate} = form.values;
  const isMinor = daySchema.safeParse(birthDate).success && ageOn(birthDate, today) < ADULT_AGE;

  return (
    <FormScreen
      title={t(opened ? 'edit' : 'new')}
      submitLabel={t('common:save')}
      form={form}
      after={
        <>
          <Card>
            <Field
              multiline
              label={t('form.chartNotes')}
              placeholder={t('form.chartNotesHint')}
              {...form.field('chartNotes')}
            />
          </Card>
          <PaperChartField edit={paperChart} />
        </>
      }>
      <Field
        label={t('form.name')}
        autoCapitalize="words"
        autoComplete="off"
        {...form.text('name', 'birthDate')}
      />
      <DateField
        label={t('form.birthDate')}
        opensAt="1990-01-01"
        {...form.text('birthDate', 'phone')}
      />
      <NamesakeNotice id={id} name={name} birthDate={birthDate} />
      <Labelled label={t('form.sex')}>
        <Segmented
          label={t('form.sex')}
          options={sexSchema.options.map(value => ({value, label: t(`common:sex.${value}`)}))}
          {...form.field('sex')}
        />
      </Labelled>
      <Field
        label={t('form.phone')}
        inputMode="tel"
        autoComplete="off"
        {...form.text('phone', 'firstRegisteredAt')}
      />
      <DateField
        label={t('form.firstRegisteredAt')}
        {...form.text('firstRegisteredAt', isMinor ? 'guardianName' : undefined)}
      />
      {isMinor && (
        <Field
          label={t('form.guardianName')}
          hint={t('form.guardianHint')}
          autoCapitalize="words"
          {...form.text('guardianName')}
        />
      )}
      <Checkbox
        label={t('form.consent')}
        detail={t(isMinor ? 'form.guardianConsentDetail' : 'form.consentDetail')}
        {...form.field('consent')}
      />
    </FormScreen>
  );
}

export function ClientFormScreen({route}: ScreenProps<'ClientForm'>): ReactNode {
  if (!route.params?.clientId) return <ClientForm walkIn={route.params} />;
  return (
    <WithClient clientId={route.params.clientId}>
      {({client}) => <ClientForm client={client} />}
    </WithClient>
  );
}
