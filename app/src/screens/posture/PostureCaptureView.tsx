import {
  isSideView,
  markupOf,
  postureLandmarks,
  postureMetricsOf,
  type MediaView,
} from '@plumbline/core';
import {useKeepAwake} from 'expo-keep-awake';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Screen} from '../../components/Screen';
import {Segmented} from '../../components/Segmented';
import {showCaptureFailure, useCameraAccess} from '../../hooks/camera';
import {useDevice} from '../../native/device';
import type {CapturedFile} from '../../native/files/parts';
import {CameraDenied} from './capture/CameraDenied';
import {CaptureButtons, type CaptureWays} from './capture/CaptureButtons';
import {PictureCard} from './capture/PictureCard';
import {SetUpCard} from './capture/SetUpCard';
import {useKeep} from './capture/useKeep';
import {ViewfinderStep} from './capture/ViewfinderStep';
import {PostureReadings} from './components/PostureReadings';
import {LandmarkEditor} from './editor/LandmarkEditor';
import {ViewWarning} from './editor/ViewWarning';
import type {PictureSet, Slot} from './picture/pictureSet';

const SLOTS: Slot[] = ['front', 'back', 'side'];
const FACINGS = ['left', 'right'] as const;

interface Props {
  title: string;
  /** Whom the photos are of, at the top of the first card. */
  header: ReactNode;
  set: PictureSet;
  /** Offered once there is a photo. */
  finish: ButtonProps;
}

/** Takes and marks up the three posture photos. It knows nothing of clients or of where they are kept. */
export function PostureCaptureView({title, header, set, finish}: Props): ReactNode {
  const {t} = useTranslation('posture');
  const {importPhotos} = useDevice();
  const cameraDenied = useCameraAccess() === 'denied';
  const keep = useKeep(set);
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
  const [slot, setSlot] = useState<Slot>('front');
  const [facing, setFacing] = useState<MediaView>('right');
  const [step, setStep] = useState<'overview' | 'shoot' | 'mark'>('overview');

  const photo = set.pictures[slot];
  const view = photo?.view ?? (slot === 'side' ? facing : slot);
  const missing = SLOTS.filter(other => !set.pictures[other]);
  const [next] = missing;
  const toOverview = (): void => setStep('overview');

  async function receive(shot: Promise<CapturedFile | null> | undefined): Promise<void> {
    const file = await shot?.catch(showCaptureFailure);
    if (file && (await keep(file, view))) setStep('mark');
  }

  if (step === 'shoot' && !cameraDenied)
    return <ViewfinderStep view={view} onShot={receive} onBack={toOverview} />;
  if (step === 'mark' && photo)
    return (
      <LandmarkEditor
        key={photo.id}
        picture={photo}
        set={set}
        names={postureLandmarks(view)}
        onDone={toOverview}
      />
    );

  const ways: CaptureWays = {
    cameraDenied,
    onCamera: () => setStep('shoot'),
    onImport: () => receive(importPhotos(1).then(([file]) => file ?? null)),
  };
  const facingChoice = isSideView(view) && (
    <Segmented
      label={t('facing.label')}
      value={view}
      options={FACINGS.map(value => ({value, label: t(`facing.${value}`)}))}
      onChange={chosen => (photo ? void set.turn(photo, chosen) : setFacing(chosen))}
    />
  );

  return (
    <Screen
      title={title}
      action={
        <Chip
          onGradient
          label={t('taken', {taken: SLOTS.length - missing.length, total: SLOTS.length})}
        />
      }
      dock={
        photo ? (
          <>
            {next && (
              <Button
                variant="tinted"
                label={t(`nextSlot.${next}`)}
                onPress={() => setSlot(next)}
                className="flex-1"
              />
            )}
            <Button {...finish} className="flex-[1.5]" />
          </>
        ) : (
          <CaptureButtons kind="photo" ways={ways} />
        )
      }>
      <Card>
        {header}
        <Segmented
          label={t('view')}
          value={slot}
          options={SLOTS.map(value => ({value, label: t(`slots.${value}`)}))}
          onChange={setSlot}
        />
      </Card>
      {cameraDenied && <CameraDenied />}
      {photo ? (
        <>
          <PictureCard
            picture={photo}
            ways={ways}
            onMark={() => setStep('mark')}
            onRemove={() => set.remove(photo)}>
            {facingChoice}
            <ViewWarning
              picture={photo}
              onSwap={points => set.mark(photo, {...markupOf(photo), points})}
              onTurn={turned => set.turn(photo, turned)}
            />
          </PictureCard>
          <Card title={t('alignment')}>
            <PostureReadings pictures={[photo]} metrics={postureMetricsOf(view)} />
          </Card>
        </>
      ) : (
        <>
          <SetUpCard
            title={t(`photo.names.${slot}`)}
            pose={{view: slot}}
            mirrored={view === 'left'}
            steps={[t(`setUp.${slot}`), t('setUp.phone'), t('setUp.frame')]}>
            {facingChoice}
          </SetUpCard>
          {missing.length < SLOTS.length && <Button {...finish} variant="card" />}
        </>
      )}
    </Screen>
  );
}
