import {dynamicTrialOf, type Bundle, type DynamicTrial} from '@plumbline/core';
import {isEqual} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {WithClient} from '../../components/WithClient';
import {useAssessmentDraft} from '../../hooks/assessments';
import type {ScreenProps} from '../../navigation/routes';
import {DraftHeader} from '../posture/capture/draftParts';
import {TrialCapture} from './components/TrialCapture';
import {TrialChoice} from './components/TrialChoice';

/** Each test and side is an assessment of its own, so choosing another never relabels a clip. */
function ClientTrials({bundle, assessmentId}: {bundle: Bundle; assessmentId?: string}): ReactNode {
  const opened = bundle.assessments.find(({id}) => id === assessmentId);
  const openedTrial = opened && dynamicTrialOf(opened);
  const [trial, setTrial] = useState<DynamicTrial>(openedTrial ?? {test: 'squat', side: 'both'});
  const draft = useAssessmentDraft(
    bundle,
    {type: 'dynamic', dynamicTest: trial.test, side: trial.side},
    isEqual(trial, openedTrial) ? assessmentId : undefined,
  );
  return (
    <TrialCapture
      draft={draft}
      header={
        <>
          <DraftHeader bundle={bundle} draft={draft} />
          <TrialChoice trial={trial} onChange={setTrial} />
        </>
      }
    />
  );
}

export function DynamicCaptureScreen({route: {params}}: ScreenProps<'DynamicCapture'>): ReactNode {
  return (
    <WithClient clientId={params.clientId}>
      {bundle => <ClientTrials bundle={bundle} assessmentId={params.assessmentId} />}
    </WithClient>
  );
}
