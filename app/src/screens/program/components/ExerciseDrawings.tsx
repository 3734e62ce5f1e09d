import type {LibraryExercise} from '@plumbline/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Figure} from '../../../components/Figure';
import {Text} from '../../../components/Text';

const PHASES = [
  ['start', 'end'],
  ['end', 'start'],
] as const;

/** The start and the end side by side, at one scale, as wide as their parent. */
export function ExerciseDrawings({poses}: Pick<LibraryExercise, 'poses'>): ReactNode {
  const {t} = useTranslation('program');
  const [size, setSize] = useState(0);
  return (
    <View className="flex-row gap-2.5">
      {PHASES.map(([phase, other]) => (
        <View key={phase} className="flex-1 gap-1.5">
          <View
            className="aspect-square rounded-control bg-tint"
            onLayout={({nativeEvent}) => setSize(nativeEvent.layout.width)}>
            {size > 0 && (
              <View className="absolute">
                <Figure pose={poses[phase]} alongside={poses[other]} width={size} height={size} />
              </View>
            )}
          </View>
          <Text variant="label" colour="soft" className="text-center" aria-hidden>
            {t(`detail.${phase}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
