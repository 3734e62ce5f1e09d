import {clipFrameAt, clipFrameCount, clipFrameTime, markupOf} from '@plumbline/core';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {useConfirm} from '../../../components/Confirm';
import {Notice} from '../../../components/States';
import {Text} from '../../../components/Text';
import {useDevice} from '../../../native/device';
import {Step} from '../../posture/capture/Step';
import {StepSlider} from '../../posture/capture/StepSlider';
import {MissingFile} from '../../posture/picture/MissingFile';
import {slotOf, type PictureSet, type ShownPicture} from '../../posture/picture/pictureSet';
import {Stage} from '../../posture/picture/Stage';

interface Props {
  clip: ShownPicture;
  set: PictureSet;
  onMarked: () => void;
  onBack: () => void;
}

export const secondsOf = (positionMs: number): string => (positionMs / 1000).toFixed(2);

/** Scrubs a clip to the lowest point of the movement. */
export function FrameStep({clip, set, onMarked, onBack}: Props): ReactNode {
  const {t} = useTranslation('dynamic');
  const {ClipView} = useDevice();
  const confirm = useConfirm();
  const durationMs = clip.durationMs ?? 0;
  const [frameMs, setFrameMs] = useState(clip.frameMs ?? clipFrameTime(0));
  const [playing, setPlaying] = useState(false);
  const [failed, setFailed] = useState(false);
  const frame = clipFrameAt(frameMs, durationMs);
  const frames = clipFrameCount(durationMs);

  function stopAt(wanted: number): void {
    setPlaying(false);
    setFrameMs(clipFrameTime(wanted));
  }

  async function mark(): Promise<void> {
    setPlaying(false);
    if (frameMs === clip.frameMs) return onMarked();
    const question = {
      title: t('frame.question'),
      message: t('frame.warning'),
      action: t('frame.change'),
      destructive: true,
    };
    if (clip.points.length > 0 && !(await confirm(question))) return;
    if (await set.mark(clip, {...markupOf(clip), frameMs, points: []})) onMarked();
  }

  return (
    <Step
      title={t(`posture:video.names.${slotOf(clip.view)}`)}
      onBack={onBack}
      dock={
        <>
          <Button
            variant="tinted"
            icon={playing ? Pause : Play}
            label={t(playing ? 'frame.pause' : 'frame.play')}
            disabled={failed}
            onPress={() => setPlaying(!playing)}
            className="flex-1"
          />
          <Button label={t('frame.mark')} disabled={failed} onPress={mark} className="flex-[2]" />
        </>
      }>
      <Text colour="soft" className="px-2 py-1.5 text-center">
        {t('frame.hint')}
      </Text>
      <Stage className="flex-1">
        {() =>
          clip.uri ? (
            <ClipView
              uri={clip.uri}
              positionMs={frameMs}
              playing={playing}
              onProgress={positionMs =>
                setFrameMs(clipFrameTime(clipFrameAt(positionMs, durationMs)))
              }
              onEnd={() => playing && stopAt(0)}
              onError={() => setFailed(true)}
            />
          ) : (
            <MissingFile picture={clip} />
          )
        }
      </Stage>
      {failed && <Notice tone="severe" text={t('unplayable')} />}
      <View className="gap-1.5 px-2 pb-1.5 pt-1">
        <View className="flex-row items-center justify-between">
          <Text variant="action">{t('seconds', {seconds: secondsOf(frameMs)})}</Text>
          <Text variant="caption">{t('frame.count', {frame: frame + 1, frames})}</Text>
        </View>
        <StepSlider
          label={t('frame.position')}
          value={frame}
          least={0}
          most={frames - 1}
          down={{icon: StepBack, label: t('frame.previous')}}
          up={{icon: StepForward, label: t('frame.next')}}
          onChange={stopAt}
        />
      </View>
    </Step>
  );
}
