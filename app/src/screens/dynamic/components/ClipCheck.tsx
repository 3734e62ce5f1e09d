import {DYNAMIC_CLIP_SECONDS, isDynamicClipTooLong} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Notice} from '../../../components/States';
import type {ClipFacts} from '../../../native/camera/parts';
import {useDevice} from '../../../native/device';
import type {CapturedFile} from '../../../native/files/parts';

interface Props {
  file: CapturedFile;
  onPassed: (file: CapturedFile) => void;
  onRefused: (reason: string) => void;
}

/** Opens a new clip in the player before it is kept: on iOS only the player knows its upright size. */
export function ClipCheck({file, onPassed, onRefused}: Props): ReactNode {
  const {t} = useTranslation('dynamic');
  const {ClipView} = useDevice();

  function judge(facts: ClipFacts): void {
    const {width, durationMs} = facts;
    if (isDynamicClipTooLong(durationMs))
      onRefused(
        t('tooLong', {seconds: Math.round(durationMs / 1000), limit: DYNAMIC_CLIP_SECONDS}),
      );
    else onPassed({...file, ...(width > 0 ? facts : {durationMs})});
  }

  return (
    <Notice text={t('checking')}>
      <View className="h-8 w-8">
        <ClipView
          uri={file.uri}
          positionMs={0}
          onLoad={judge}
          onError={() => onRefused(t('unplayable'))}
        />
      </View>
    </Notice>
  );
}
