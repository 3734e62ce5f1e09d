import {bodyOf, type Assessment, type AssessmentStatus} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/Chip';
import {Row} from '../../../components/Row';
import {useBundle} from '../../../hooks/clients';
import {useFormat} from '../../../hooks/useFormat';
import {useNavigate} from '../../../navigation/useNavigate';
import type {Tone} from '../../../themes/tones';
import {KINDS, kindOf} from '../kinds';

const STATUS_TONES: Record<AssessmentStatus, Tone> = {
  draft: 'neutral',
  submitted: 'accent',
  analysed: 'good',
  failed: 'severe',
};

/** Leads with the client's name where one is given, and otherwise with the kind of assessment. */
export function AssessmentRow({
  assessment,
  clientName,
}: {
  assessment: Assessment;
  clientName?: string;
}): ReactNode {
  const {t} = useTranslation('assessments');
  const format = useFormat();
  const navigation = useNavigate();
  const {id, clientId, type, status, date} = assessment;
  const {data: bundle} = useBundle(clientId);
  const outcome =
    bundle &&
    status !== 'draft' &&
    t('findingCount', {count: bodyOf(bundle, id).ruleFindings.length});
  return (
    <Row
      icon={KINDS[kindOf(type)].icon}
      title={clientName ?? t(`types.${type}`)}
      detail={[clientName ? t(`types.${type}`) : format.day(date), outcome]
        .filter(Boolean)
        .join(' · ')}
      trailing={<Chip label={t(`status.${status}`)} tone={STATUS_TONES[status]} />}
      onPress={() => navigation.navigate('Summary', {clientId, assessmentId: id})}
    />
  );
}
