import Slider from '@react-native-community/slider';
import type {ComponentProps, ReactNode} from 'react';
import {View} from 'react-native';
import {IconButton} from '../../../components/Button';
import {useTheme} from '../../../themes/Theme';

type Stepper = Pick<ComponentProps<typeof IconButton>, 'label' | 'icon'>;

interface Props {
  label: string;
  /** A whole number from `least` to `most`. */
  value: number;
  least: number;
  most: number;
  down: Stepper;
  up: Stepper;
  onChange: (value: number) => void;
}

/** A slider for the rough place, between two buttons for the exact one. */
export function StepSlider({label, value, least, most, down, up, onChange}: Props): ReactNode {
  const {colours} = useTheme();
  // The slider takes a value of 0 for none at all, so its own scale starts at 1.
  const shift = 1 - least;
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        variant="tinted"
        {...down}
        disabled={value <= least}
        onPress={() => onChange(value - 1)}
      />
      <Slider
        accessibilityLabel={label}
        aria-valuemin={least}
        aria-valuemax={most}
        aria-valuenow={value}
        minimumValue={least + shift}
        maximumValue={most + shift}
        step={1}
        tapToSeek
        value={value + shift}
        onValueChange={moved => moved !== value + shift && onChange(moved - shift)}
        thumbTintColor={colours.accent}
        minimumTrackTintColor={least < 0 ? colours.line : colours.accent}
        maximumTrackTintColor={colours.line}
        style={{flex: 1, height: 44}}
      />
      <IconButton
        variant="tinted"
        {...up}
        disabled={value >= most}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
