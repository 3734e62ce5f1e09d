import {
  SEVERITIES,
  areaSchema,
  assessmentFindings,
  checkInput,
  findingPatchSchema,
  mayEditAssessment,
  reviewValueSchema,
  sideSchema,
  type Assessment,
  type Bundle,
  type Change,
  type ReviewedFinding,
  type Severity,
} from '@plumbline/core';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/Button';
import {useConfirm} from '../../components/Confirm';
import {Field, Labelled} from '../../components/Field';
import {FormScreen} from '../../components/FormScreen';
import {Segmented} from '../../components/Segmented';
import {Select} from '../../components/Select';
import {Text} from '../../components/Text';
import {useReview} from '../../hooks/analysis';
import {useSave} from '../../hooks/clients';
import {useMe} from '../../hooks/me';
import {changedFields, useForm, type BoundField} from '../../hooks/useForm';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {newId} from '../../lib/newId';
import type {ScreenProps} from '../../navigation/routes';
import {useNavigate} from '../../navigation/useNavigate';
import {WithAssessment} from './components/WithAssessment';
import {useWording} from './useWording';

const ownFindingSchema = findingPatchSchema.required();
const opinionSchema = reviewValueSchema.pick({severity: true, description: true});

function SeverityField({value, onChange}: BoundField<Severity>): ReactNode {
  const {t} = useTranslation();
  const label = t('analysis:finding.severity');
  const options = SEVERITIES.map(option => ({value: option, label: t(`severity.${option}`)}));
  return (
    <Labelled label={label}>
      <Segmented {...{label, value, options, onChange}} />
    </Labelled>
  );
}

function OwnFindingForm({
  bundle,
  assessment,
  finding,
}: {
  bundle: Bundle;
  assessment: Assessment;
  finding?: ReviewedFinding;
}): ReactNode {
  const {t} = useTranslation('analysis');
  const navigation = useNavigate();
  const confirm = useConfirm();
  const save = useSave();
  const [{id, ...opened}] = useState(() => ({
    id: finding?.id ?? newId(),
    description: finding?.description ?? '',
    region: (finding ?? assessmentFindings(bundle, assessment)[0])?.region ?? 'general',
    side: finding?.side ?? 'none',
    severity: finding?.severitySeen ?? 'mild',
  }));

  async function saveAndLeave(change: Change): Promise<void> {
    if (await save(assessment.clientId, change)) navigation.goBack();
  }

  const form = useForm({
    initialValues: opened,
    check: values => checkInput(ownFindingSchema, values),
    onSubmit: fields =>
      saveAndLeave(
        finding
          ? {op: 'patch', resource: 'findings', id, fields: changedFields(opened, fields)}
          : {
              op: 'create',
              resource: 'findings',
              id,
              fields: {...fields, assessmentId: assessment.id},
            },
      ),
  });
  useLeaveGuard(form);

  async function remove(): Promise<void> {
    if (
      await confirm({
        title: t('actions.delete.question'),
        action: t('common:delete'),
        destructive: true,
      })
    )
      await saveAndLeave({op: 'delete', resource: 'findings', id});
  }

  return (
    <FormScreen
      title={t(finding ? 'finding.edit' : 'finding.add')}
      submitLabel={t('common:save')}
      form={form}
      action={
        finding && <IconButton icon={Trash} label={t('actions.delete.label')} onPress={remove} />
      }>
      <Field multiline label={t('finding.description')} {...form.field('description')} />
      <Select
        label={t('finding.region')}
        options={areaSchema.options.map(value => ({value, label: t(`common:regions.${value}`)}))}
        {...form.field('region')}
      />
      <Select
        label={t('finding.side')}
        options={sideSchema.options.map(value => ({value, label: t(`common:sides.${value}`)}))}
        {...form.field('side')}
      />
      <SeverityField {...form.field('severity')} />
    </FormScreen>
  );
}

/** The rules' findings, and another trainer's, keep their words. The trainer adds a note or regrades them. */
function OpinionForm({clientId, finding}: {clientId: string; finding: ReviewedFinding}): ReactNode {
  const {t} = useTranslation('analysis');
  const navigation = useNavigate();
  const review = useReview(clientId);
  const {title, detail} = useWording().finding(finding);
  const form = useForm({
    initialValues: {severity: finding.severity, description: finding.note ?? ''},
    check: ({severity, description}) =>
      checkInput(opinionSchema, {severity, description: description.trim() || null}),
    onSubmit: async opinion =>
      (await review(finding, opinion, t('common:saved'))) && navigation.goBack(),
  });
  useLeaveGuard(form);
  return (
    <FormScreen title={t('finding.edit')} submitLabel={t('common:save')} form={form}>
      <Text variant="heading">{title}</Text>
      <Text colour="soft" className="-mt-2">
        {detail}
      </Text>
      {!finding.hold && <SeverityField {...form.field('severity')} />}
      <Field multiline label={t('finding.note')} {...form.field('description')} />
    </FormScreen>
  );
}

export function FindingFormScreen({route}: ScreenProps<'FindingForm'>): ReactNode {
  const {profile} = useMe();
  return (
    <WithAssessment {...route.params}>
      {(bundle, assessment, finding) =>
        finding &&
        (finding.source === 'rule' || !mayEditAssessment(profile, bundle.client, assessment)) ? (
          <OpinionForm clientId={bundle.client.id} finding={finding} />
        ) : (
          <OwnFindingForm {...{bundle, assessment, finding}} />
        )
      }
    </WithAssessment>
  );
}
