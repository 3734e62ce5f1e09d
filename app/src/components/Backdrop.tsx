import {LinearGradient} from 'expo-linear-gradient';
import type {PropsWithChildren, ReactNode} from 'react';
import {GRADIENT_STOPS, type Theme} from '../themes/palettes';

export function Backdrop({theme, children}: PropsWithChildren<{theme: Theme}>): ReactNode {
  return (
    <LinearGradient
      colors={theme.gradient}
      locations={GRADIENT_STOPS[theme.scheme]}
      start={{x: 0.15, y: 0}}
      end={{x: 0.85, y: 1}}
      style={{flex: 1}}>
      {children}
    </LinearGradient>
  );
}
