import type {Bundle} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {WithClient} from '../../components/WithClient';
import {useAssessmentDraft} from '../../hooks/assessments';
import type {ScreenProps} from '../../navigation/routes';
import {DraftHeader, useReviewButton} from './capture/draftParts';
import {useDraftPictures} from './picture/pictureSet';
import {PostureCaptureView} from './PostureCaptureView';

function ClientPosture({bundle, assessmentId}: {bundle: Bundle; assessmentId?: string}): ReactNode {
  const {t} = useTranslation('assessments');
  const draft = useAssessmentDraft(bundle, {type: 'posture'}, assessmentId);
  return (
    <PostureCaptureView
      title={t('types.posture')}
      header={<DraftHeader bundle={bundle} draft={draft} />}
      set={useDraftPictures(draft)}
      finish={useReviewButton(draft)}
    />
  );
}

export function PostureCaptureScreen({route: {params}}: ScreenProps<'PostureCapture'>): ReactNode {
  return (
    <WithClient clientId={params.clientId}>
      {bundle => <ClientPosture bundle={bundle} assessmentId={params.assessmentId} />}
    </WithClient>
  );
}
