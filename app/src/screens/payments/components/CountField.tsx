import type {ReactNode} from 'react';
import {View} from 'react-native';
import {ChoiceChip} from '../../../components/Chip';
import {Field, type FieldProps} from '../../../components/Field';

/** A whole number, with the usual ones a tap away. */
export function CountField({usual, ...field}: FieldProps & {usual: number[]}): ReactNode {
  return (
    <View className="gap-0.5">
      <Field inputMode="numeric" selectTextOnFocus {...field} />
      <View className="flex-row flex-wrap gap-x-1.5">
        {usual.map(String).map(count => (
          <ChoiceChip
            key={count}
            label={count}
            selected={count === field.value}
            onPress={() => field.onChange(count)}
          />
        ))}
      </View>
    </View>
  );
}
