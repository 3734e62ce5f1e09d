import type {Bundle} from '@plumbline/core';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ButtonProps} from '../../../components/Button';
import {Person} from '../../../components/Person';
import type {AssessmentDraft} from '../../../hooks/assessments';
import {useUploadProgress} from '../../../hooks/media';
import {useSyncStatus} from '../../../hooks/sync';
import {useNavigate} from '../../../navigation/useNavigate';
import {useClientFacts} from '../../clients/useClientFacts';

/** The client, and in the same line any upload, so that nothing below moves when it ends. */
export function DraftHeader({bundle, draft}: {bundle: Bundle; draft: AssessmentDraft}): ReactNode {
  const {t} = useTranslation('media');
  const factsOf = useClientFacts();
  const progress = useUploadProgress(bundle, draft.assessment.id);
  const online = useSyncStatus(status => status.online);
  return (
    <Person
      name={bundle.client.name}
      detail={
        progress ? t(online ? 'uploading' : 'uploadingOffline', progress) : factsOf(bundle.client)
      }
    />
  );
}

export function useReviewButton({client, assessment}: AssessmentDraft): ButtonProps {
  const {t} = useTranslation('posture');
  const navigation = useNavigate();
  return {
    label: t('review'),
    iconAfter: ArrowRight,
    onPress: () => navigation.popTo('Summary', {clientId: client.id, assessmentId: assessment.id}),
  };
}
