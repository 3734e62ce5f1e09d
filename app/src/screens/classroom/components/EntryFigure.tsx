import {classAgreement, type ClassEntry} from '@plumbline/core';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {Text} from '../../../components/Text';
import {useClassWords} from '../useClassWords';

/** A student's value, and how far it is from the instructor's. */
export function EntryFigure({
  entry: {key, value, unit, difference},
}: {
  entry: ClassEntry;
}): ReactNode {
  const words = useClassWords();
  return (
    <View className="flex-row items-center">
      <Text variant="heading">{words.figure(value, unit)}</Text>
      {difference !== null && (
        <View className="min-w-[56px] items-end pl-2">
          <Chip label={words.difference(difference, unit)} tone={classAgreement(key, difference)} />
        </View>
      )}
    </View>
  );
}
