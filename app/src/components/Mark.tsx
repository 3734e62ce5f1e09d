import {useId, type ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../themes/Theme';

/** Plumbline's mark: a plumb bob hanging through a goniometer's arc. */
export function Mark({size = 72}: {size?: number}): ReactNode {
  const {accent, second, onAccent} = useTheme().colours;
  const ground = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Defs>
          <LinearGradient id={ground} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={second} />
            <Stop offset="0.75" stopColor={accent} />
          </LinearGradient>
        </Defs>
        <Rect width="96" height="96" rx="24" fill={`url(#${ground})`} />
        <Path
          d="M19 47A40 40 0 0 0 31 55M65 55A40 40 0 0 0 77 47"
          stroke={onAccent}
          strokeOpacity={0.6}
          strokeWidth="4"
          strokeLinecap="round"
          fill="none"
        />
        <Circle cx="48" cy="19" r="5" fill={onAccent} />
        <Path
          d="M48 19V48M43 47H53L58 58L48 80L38 58Z"
          stroke={onAccent}
          strokeWidth="3.5"
          strokeLinejoin="round"
          fill={onAccent}
        />
      </Svg>
    </View>
  );
}
