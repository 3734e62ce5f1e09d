import {
  assessmentFindings,
  subjectOf,
  trainsClient,
  type Assessment,
  type AssessmentStatus,
  type Bundle,
} from '@plumbline/core';
import type {TFunction} from 'i18next';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {Chip} from '../../../components/Chip';
import {Row} from '../../../components/Row';
import {useSendToAnalysis} from '../../../hooks/analysis';
import {useBundle} from '../../../hooks/clients';
import {useMe} from '../../../hooks/me';
import {useUploadProgress} from '../../../hooks/media';
import {useSyncStatus} from '../../../hooks/sync';
import {useFormat} from '../../../hooks/useFormat';
import {useNavigate} from '../../../navigation/useNavigate';
import type {Tone} from '../../../themes/tones';
import {useStatusTone} from '../../../themes/useStatusTone';
import {assessmentContents, assessmentName} from '../assessmentWords';
import {KINDS, kindOf} from '../kinds';

const STATUS_TONES: Record<AssessmentStatus, Tone> = {
  draft: 'neutral',
  submitted: 'accent',
  analysed: 'good',
  failed: 'severe',
};

function StatusChip({assessment: {status}}: {assessment: Assessment}): ReactNode {
  const {t} = useTranslation('assessments');
  const tone = useStatusTone(STATUS_TONES[status]);
  return <Chip label={t(`status.${status}`)} tone={tone} />;
}

function UploadOrStatus({bundle, assessment}: {bundle: Bundle; assessment: Assessment}): ReactNode {
  const {t} = useTranslation('media');
  const progress = useUploadProgress(bundle, assessment.id);
  const online = useSyncStatus(status => status.online);
  const tone = useStatusTone();
  return progress ? (
    <Chip label={t('uploading', progress)} tone={tone} icon={online ? undefined : CloudOff} />
  ) : (
    <StatusChip assessment={assessment} />
  );
}

function RetryChip({assessment}: {assessment: Assessment}): ReactNode {
  const {t} = useTranslation('assessments');
  const retry = useSendToAnalysis(assessment);
  return (
    <Pressable
      role="button"
      onPress={() => void retry()}
      className="min-h-[44px] justify-center active:opacity-70">
      <Chip label={t('failedRetry')} tone="severe" />
    </Pressable>
  );
}

function outcomeOf(bundle: Bundle, assessment: Assessment, t: TFunction): string {
  if (assessment.status === 'draft') return assessmentContents(subjectOf(bundle, assessment), t);
  const count = assessmentFindings(bundle, assessment).filter(({dismissed}) => !dismissed).length;
  return t('assessments:findingCount', {count});
}

/** Leads with the client's name where one is given, and otherwise with the kind of assessment. */
export const AssessmentRow = memo(function AssessmentRow({
  assessment,
  clientName,
}: {
  assessment: Assessment;
  clientName?: string;
}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigate();
  const {profile} = useMe();
  const {id, clientId, type, status, date} = assessment;
  const {data: bundle} = useBundle(clientId);
  const name = assessmentName(assessment, t);
  const canRetry = status === 'failed' && bundle && trainsClient(profile, bundle.client);
  const chip = bundle ? (
    <UploadOrStatus bundle={bundle} assessment={assessment} />
  ) : (
    <StatusChip assessment={assessment} />
  );
  return (
    <Row
      icon={KINDS[kindOf(type)].icon}
      title={clientName ?? name}
      detail={[clientName ? name : format.day(date), bundle && outcomeOf(bundle, assessment, t)]
        .filter(Boolean)
        .join(' · ')}
      trailing={!canRetry && chip}
      controls={canRetry && <RetryChip assessment={assessment} />}
      onPress={() => navigation.navigate('Summary', {clientId, assessmentId: id})}
    />
  );
});
