import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {View} from 'react-native';

const DOUBLE_TAP_MS = 300;

/** Covers its area for a moment, so that the second tap of a double tap cannot press what has just appeared there. */
export function TapShield({className}: {className: string}): ReactNode {
  const [raised, setRaised] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setRaised(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return raised && <View collapsable={false} className={`absolute ${className}`} />;
}

/** Shields the bottom of the app, where the next screen's dock or tab bar is about to be. */
export const ShieldDock = createContext((): void => undefined);

export function DockShieldHost({children}: PropsWithChildren): ReactNode {
  const [presses, setPresses] = useState(0);
  const shield = useCallback(() => setPresses(count => count + 1), []);
  return (
    <ShieldDock value={shield}>
      {children}
      {presses > 0 && <TapShield key={presses} className="bottom-0 left-0 right-0 h-[120px]" />}
    </ShieldDock>
  );
}
