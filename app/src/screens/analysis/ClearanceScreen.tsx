import {checkInput, pastDaySchema, reviewValueSchema, type ReviewedFinding} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DateField} from '../../components/DateField';
import {Field} from '../../components/Field';
import {FormScreen} from '../../components/FormScreen';
import {Text} from '../../components/Text';
import {useReview} from '../../hooks/analysis';
import {useToday} from '../../hooks/me';
import {useForm} from '../../hooks/useForm';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import type {ScreenProps} from '../../navigation/routes';
import {useNavigate} from '../../navigation/useNavigate';
import {WithAssessment} from './components/WithAssessment';
import {useWording} from './useWording';

function ClearanceForm({
  clientId,
  finding,
}: {
  clientId: string;
  finding: ReviewedFinding;
}): ReactNode {
  const {t} = useTranslation('analysis');
  const navigation = useNavigate();
  const review = useReview(clientId);
  const {title} = useWording().finding(finding);
  const clearedOn = pastDaySchema(useToday(), finding.date, 'analysis:clearance.tooEarly');
  const form = useForm({
    initialValues: {clearedOn: useToday(), clearanceNote: finding.clearanceNote},
    check: values =>
      checkInput(reviewValueSchema.pick({clearanceNote: true}).extend({clearedOn}), values),
    onSubmit: async clearance =>
      (await review(finding, clearance, t('clearance.done'))) && navigation.goBack(),
  });
  useLeaveGuard(form);
  return (
    <FormScreen title={t('clearance.title')} submitLabel={t('clearance.record')} form={form}>
      <Text variant="heading">{title}</Text>
      <Text colour="soft">{t('clearance.intro')}</Text>
      <DateField label={t('clearance.date')} {...form.text('clearedOn', 'clearanceNote')} />
      <Field label={t('clearance.note')} {...form.text('clearanceNote')} />
    </FormScreen>
  );
}

export function ClearanceScreen({route}: ScreenProps<'Clearance'>): ReactNode {
  return (
    <WithAssessment {...route.params}>
      {({client}, _, finding) =>
        finding && <ClearanceForm clientId={client.id} finding={finding} />
      }
    </WithAssessment>
  );
}
