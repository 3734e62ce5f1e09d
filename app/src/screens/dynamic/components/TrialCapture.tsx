import {
  DYNAMIC_CLIP_SECONDS,
  dynamicLandmarks,
  dynamicTrialOf,
  type MediaView,
} from '@plumbline/core';
import Film from 'lucide-react-native/icons/film';
import {useKeepAwake} from 'expo-keep-awake';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Dialog} from '../../../components/Dialog';
import {Row, Rows} from '../../../components/Row';
import {Screen} from '../../../components/Screen';
import {Segmented} from '../../../components/Segmented';
import type {AssessmentDraft} from '../../../hooks/assessments';
import {showCaptureFailure, useCameraAccess} from '../../../hooks/camera';
import {useDevice} from '../../../native/device';
import type {CapturedFile} from '../../../native/files/parts';
import {CameraDenied} from '../../posture/capture/CameraDenied';
import {CaptureButtons, type CaptureWays} from '../../posture/capture/CaptureButtons';
import {useReviewButton} from '../../posture/capture/draftParts';
import {PictureCard} from '../../posture/capture/PictureCard';
import {SetUpCard} from '../../posture/capture/SetUpCard';
import {useKeep} from '../../posture/capture/useKeep';
import {LandmarkEditor} from '../../posture/editor/LandmarkEditor';
import {useDraftPictures} from '../../posture/picture/pictureSet';
import {TEST_POSES} from '../poses';
import {Checklist} from './Checklist';
import {ClipCheck} from './ClipCheck';
import {DynamicReadings} from './DynamicReadings';
import {FrameStep, secondsOf} from './FrameStep';

const SLOTS = ['front', 'side'] as const;

/** Records and marks up the front and side clips of one test on one side. */
export function TrialCapture({
  draft,
  header,
}: {
  draft: AssessmentDraft;
  header: ReactNode;
}): ReactNode {
  const {t} = useTranslation('dynamic');
  const {recordClip, importClip} = useDevice();
  const cameraDenied = useCameraAccess() === 'denied';
  const set = useDraftPictures(draft);
  const keep = useKeep(set);
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
  const review = useReviewButton(draft);
  const [slot, setSlot] = useState<(typeof SLOTS)[number]>(
    set.pictures.side && !set.pictures.front ? 'side' : 'front',
  );
  const [step, setStep] = useState<'overview' | 'frame' | 'mark'>('overview');
  const [arrival, setArrival] = useState<{file?: CapturedFile; refusal?: string}>({});

  const {test, side} = dynamicTrialOf(draft.assessment);
  const clip = set.pictures[slot];
  const sideView: MediaView = side === 'L' ? 'left' : 'right';
  const view = clip?.view ?? (slot === 'front' ? slot : sideView);
  const next = SLOTS.find(other => !set.pictures[other]);
  const toOverview = (): void => setStep('overview');

  async function receive(shot: Promise<CapturedFile | null>): Promise<void> {
    const file = await shot.catch(showCaptureFailure);
    if (file) setArrival({file});
  }

  async function accept(file: CapturedFile): Promise<void> {
    setArrival({});
    if (await keep(file, view)) setStep('frame');
  }

  if (step === 'frame' && clip)
    return (
      <FrameStep
        key={clip.id}
        clip={clip}
        set={set}
        onMarked={() => setStep('mark')}
        onBack={toOverview}
      />
    );
  if (step === 'mark' && clip) {
    return (
      <LandmarkEditor
        key={`${clip.id}.${clip.frameMs}`}
        picture={clip}
        set={set}
        names={dynamicLandmarks(view, side)}
        side={side}
        onDone={toOverview}
      />
    );
  }

  const ways: CaptureWays = {
    cameraDenied,
    onCamera: () => receive(recordClip(DYNAMIC_CLIP_SECONDS)),
    onImport: () => receive(importClip()),
  };

  return (
    <Screen
      title={t('assessments:types.dynamic')}
      dock={
        clip ? (
          <>
            {next && (
              <Button
                variant="tinted"
                label={t(`posture:nextSlot.${next}`)}
                onPress={() => setSlot(next)}
                className="flex-1"
              />
            )}
            <Button {...review} className="flex-[1.5]" />
          </>
        ) : (
          <CaptureButtons kind="video" ways={ways} />
        )
      }>
      {cameraDenied && <CameraDenied />}
      <Card>
        {header}
        <Segmented
          label={t('posture:view')}
          value={slot}
          options={SLOTS.map(value => ({value, label: t(`posture:video.names.${value}`)}))}
          onChange={setSlot}
        />
        {arrival.file && (
          <ClipCheck
            file={arrival.file}
            onPassed={file => void accept(file)}
            onRefused={refusal => setArrival({refusal})}
          />
        )}
      </Card>
      {clip ? (
        <>
          <PictureCard
            picture={clip}
            side={side}
            ways={ways}
            onMark={() => setStep(clip.frameMs === null ? 'frame' : 'mark')}
            onRemove={() => set.remove(clip)}>
            <Rows>
              <Row
                icon={Film}
                title={t('frame.lowest')}
                detail={
                  clip.frameMs === null
                    ? t('frame.unmarked')
                    : t('seconds', {seconds: secondsOf(clip.frameMs)})
                }
                onPress={() => setStep('frame')}
              />
            </Rows>
          </PictureCard>
          <Card title={t('angles')}>
            <DynamicReadings clips={[clip]} side={side} />
          </Card>
        </>
      ) : (
        <SetUpCard
          title={t(`setUp.title.${slot}`)}
          pose={TEST_POSES[test][slot]}
          mirrored={slot === 'front' ? side === 'R' : view === 'left'}
          steps={[
            t(`setUp.${view}`),
            t(`setUp.${test}`),
            t('setUp.length', {limit: DYNAMIC_CLIP_SECONDS}),
          ]}
        />
      )}
      <Checklist draft={draft} />
      {!clip && draft.isStored && <Button {...review} variant="card" />}
      {arrival.refusal !== undefined && (
        <Dialog title={t('notAdded')} message={arrival.refusal} onClose={() => setArrival({})} />
      )}
    </Screen>
  );
}
