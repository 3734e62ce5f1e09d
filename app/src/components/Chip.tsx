import {memo, type ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {TONES, type Tone} from '../themes/tones';
import type {PressHandler} from './Button';
import {Icon, type IconShape} from './Icon';
import {Text} from './Text';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconShape;
  /** For a chip directly on the gradient, as in a screen's header. */
  onGradient?: boolean;
}

export const Chip = memo(function Chip({
  label,
  tone = 'neutral',
  icon,
  onGradient = false,
}: ChipProps): ReactNode {
  const {text, ground} = TONES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1.5 rounded-full px-2.5 py-1 ${onGradient ? 'bg-card' : ground}`}>
      {icon && <Icon shape={icon} size={14} colour={text} />}
      <Text variant="chip" colour={text} className="shrink">
        {label}
      </Text>
    </View>
  );
});

/** A chip that is switched on and off, as in a row of filters. */
export function ChoiceChip({
  label,
  selected,
  onPress,
}: {
  label: string;
  selected: boolean;
  onPress: PressHandler;
}): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={selected}
      onPress={() => void onPress()}
      className="min-h-[44px] min-w-[44px] max-w-full justify-center active:opacity-70">
      <View
        className={`items-center rounded-full px-3.5 py-2 ${selected ? 'bg-accent' : 'bg-well'}`}>
        <Text variant="label" numberOfLines={1} colour={selected ? 'onAccent' : 'soft'}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
