import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {Text, type TextColour} from './Text';

export interface ChoiceProps<T extends string> {
  /** Names the choice as a whole. */
  label: string;
  value: T | null;
  options: readonly {value: T; label: string; colour?: TextColour}[];
  onChange: (value: T) => void;
}

export function Segmented<T extends string>({
  label,
  value,
  options,
  onChange,
}: ChoiceProps<T>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-control bg-well">
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className="min-h-[44px] flex-1 p-[3px] active:opacity-70">
            <View
              className={`grow items-center justify-center rounded-[11px] px-1 py-1 ${chosen ? 'bg-card' : ''}`}>
              <Text
                variant={chosen ? 'strong' : 'body'}
                colour={chosen ? (option.colour ?? 'accent') : 'soft'}
                className="text-center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
