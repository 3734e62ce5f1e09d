import {clamp} from 'es-toolkit';
import {LinearGradient} from 'expo-linear-gradient';
import {memo, type ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useTheme} from '../themes/Theme';
import {Text} from './Text';

interface Props {
  /** From 0 to 1. */
  share: number;
  /** What a screen reader says for it. */
  label: string;
}

const STROKE = 6;

export const ProgressRing = memo(function ProgressRing({
  share,
  label,
  text,
  size = 58,
}: Props & {text: string; size?: number}): ReactNode {
  const {colours} = useTheme();
  const ring = {
    cx: size / 2,
    cy: size / 2,
    r: (size - STROKE) / 2,
    strokeWidth: STROKE,
    fill: 'none',
  };
  const length = 2 * Math.PI * ring.r;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="items-center justify-center"
      style={{width: size, height: size}}>
      <View className="absolute -rotate-90">
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colours.well} />
          {share > 0 && (
            <Circle
              {...ring}
              stroke={colours.accent}
              strokeLinecap="round"
              strokeDasharray={[length * Math.min(share, 1), length]}
            />
          )}
        </Svg>
      </View>
      <Text variant={text.length > 4 ? 'chip' : 'strong'} allowFontScaling={false}>
        {text}
      </Text>
    </View>
  );
});

export function ProgressBar({share, label}: Props): ReactNode {
  const {colours} = useTheme();
  const percent = Math.round(clamp(share, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-well">
      <LinearGradient
        colors={[colours.second, colours.accent]}
        start={{x: 0, y: 0}}
        end={{x: 1, y: 0}}
        style={{width: `${percent}%`, height: '100%', borderRadius: 4}}
      />
    </View>
  );
}
