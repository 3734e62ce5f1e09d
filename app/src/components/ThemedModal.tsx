import type {PropsWithChildren, ReactNode} from 'react';
import {Modal} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {ThemeColours} from '../themes/Theme';

/** A modal is a root of its own, so it needs the theme's colours and the gesture root again. */
export function ThemedModal({
  title,
  onClose,
  children,
}: PropsWithChildren<{title: string; onClose: () => void}>): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}>
      <GestureHandlerRootView style={{flex: 1}}>
        <ThemeColours>{children}</ThemeColours>
      </GestureHandlerRootView>
    </Modal>
  );
}
