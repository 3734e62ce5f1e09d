import type {LucideIcon} from 'lucide-react-native';
import {memo, type ReactNode} from 'react';
import {View} from 'react-native';
import type {ColourName} from '../themes/palettes';
import {useTheme} from '../themes/Theme';
import {TONES, type Tone} from '../themes/tones';

/** Import each from its own file, `lucide-react-native/icons/moon`: the index holds 2,000 modules. */
export type IconShape = LucideIcon;

export const Icon = memo(function Icon({
  shape: Shape,
  size = 20,
  colour = 'ink',
}: {
  shape: IconShape;
  size?: number;
  colour?: ColourName;
}): ReactNode {
  const {colours} = useTheme();
  return (
    <View aria-hidden>
      <Shape size={size} color={colours[colour]} />
    </View>
  );
});

/** An icon on a round tinted ground, as rows and empty states lead with. */
export const IconBadge = memo(function IconBadge({
  shape,
  size = 40,
  tone = 'accent',
}: {
  shape: IconShape;
  size?: number;
  tone?: Tone;
}): ReactNode {
  return (
    <View
      className={`items-center justify-center rounded-full ${TONES[tone].ground}`}
      style={{width: size, height: size}}>
      <Icon shape={shape} size={size / 2} colour={TONES[tone].text} />
    </View>
  );
});
