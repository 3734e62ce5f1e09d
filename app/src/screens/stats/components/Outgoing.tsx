import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';

/** Fades figures that belong to the last choice of period while the next are on their way. */
export function Outgoing({when, children}: PropsWithChildren<{when: boolean}>): ReactNode {
  return (
    <View aria-busy={when} className="gap-2.5" style={{opacity: when ? 0.5 : 1}}>
      {children}
    </View>
  );
}
