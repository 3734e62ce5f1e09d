import {NavigationContext} from '@react-navigation/native';
import {use, useEffect, useRef, type PropsWithChildren, type ReactNode} from 'react';
import {View} from 'react-native';
import {ButtonPressed} from './Button';
import {ShieldDock} from './DoubleTapGuard';
import {keepToastsAbove} from './toast';

/** A screen's main buttons, in a row under the thumb. */
export function Dock({clearance, children}: PropsWithChildren<{clearance: number}>): ReactNode {
  const navigation = use(NavigationContext);
  const height = useRef(0);
  useEffect(
    () => keepToastsAbove(() => (navigation?.isFocused() ? height.current : 0)),
    [navigation],
  );
  return (
    <View
      onLayout={({nativeEvent}) => (height.current = nativeEvent.layout.height)}
      className="w-full max-w-[640px] flex-row gap-2.5 self-center rounded-t-[26px] border-x border-t border-line bg-card px-3 pt-3"
      style={{paddingBottom: clearance}}>
      <ButtonPressed value={use(ShieldDock)}>{children}</ButtonPressed>
    </View>
  );
}
