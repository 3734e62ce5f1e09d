import type {MediaKind, PictureReading} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {Text} from '../../../components/Text';

const AREAS = {photo: 'posture', video: 'dynamic'};

/** What the points have shown so far; until they show anything, how to place them well. */
export function LiveFindings({
  kind,
  readings,
}: {
  kind: MediaKind;
  readings: PictureReading[];
}): ReactNode {
  const {t} = useTranslation();
  const chips = readings.flatMap(({metric, side, verdict}) => {
    if (!verdict || verdict === 'good') return [];
    const name = t(`${AREAS[kind]}:findings.${metric}.title`, {context: side});
    return <Chip key={name} tone={verdict} label={`${name} · ${t(`severity.${verdict}`)}`} />;
  });
  if (chips.length > 0)
    return <View className="flex-row flex-wrap justify-center gap-1">{chips}</View>;
  return (
    <Text variant="caption" className="px-2 text-center">
      {t('posture:editor.hint')}
    </Text>
  );
}
