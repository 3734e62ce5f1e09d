import {usePreventRemove} from '@react-navigation/native';
import {useEffect, type ReactNode} from 'react';
import {View} from 'react-native';
import {Screen, type ScreenOptions} from '../../../components/Screen';
import {useNavigate} from '../../../navigation/useNavigate';

/** A full-screen step inside a capture screen. Going back leaves only the step. */
export function Step({
  onBack,
  children,
  ...screen
}: ScreenOptions & {onBack: () => void}): ReactNode {
  const navigation = useNavigate();
  usePreventRemove(true, onBack);
  // On iOS a drag to the right would otherwise start to close the screen.
  useEffect(() => {
    navigation.setOptions({gestureEnabled: false});
    return () => navigation.setOptions({gestureEnabled: true});
  }, [navigation]);
  return (
    <Screen scrolls={false} {...screen}>
      <View className="mb-2.5 flex-1 gap-2 rounded-card bg-card p-2">{children}</View>
    </Screen>
  );
}
