import type {PropsWithChildren, ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {TapShield} from './DoubleTapGuard';
import {ThemedModal} from './ThemedModal';

export interface OverlayProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** What dialogs and sheets share: a dimmed screen that closes them, and room for the keyboard. */
export function Overlay({
  title,
  onClose,
  className,
  children,
}: OverlayProps & {className: string}): ReactNode {
  const {top} = useSafeAreaInsets();
  return (
    <ThemedModal title={title} onClose={onClose}>
      <View className="absolute inset-0 bg-scrim" />
      <KeyboardAvoidingView behavior="padding" style={{flex: 1, paddingTop: top + 16}}>
        <View className={`flex-1 items-center ${className}`}>
          <View
            aria-hidden
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
            className="absolute inset-0"
          />
          {children}
        </View>
      </KeyboardAvoidingView>
      <TapShield className="inset-0" />
    </ThemedModal>
  );
}
