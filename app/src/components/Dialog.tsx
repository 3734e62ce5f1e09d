import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Button, type ButtonProps} from './Button';
import {Overlay, type OverlayProps} from './Overlay';
import {Text} from './Text';

interface Props extends OverlayProps {
  message?: string;
  /** The second of the two equal buttons. */
  action?: ButtonProps;
  cancelLabel?: string;
}

/** A centred question. It is shown while mounted. */
export function Dialog({title, message, action, cancelLabel, onClose, children}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <Overlay title={title} onClose={onClose} className="justify-center px-5 pb-4">
      <View className="w-full max-w-[400px] shrink gap-4 rounded-[24px] bg-card p-5">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        {message || children ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={{flexGrow: 0}}
            contentContainerStyle={{gap: 12}}>
            {message ? (
              <Text colour="soft" className="text-center">
                {message}
              </Text>
            ) : null}
            {children}
          </ScrollView>
        ) : null}
        <View className="flex-row gap-2.5">
          <Button
            variant="quiet"
            label={cancelLabel ?? t(action ? 'cancel' : 'close')}
            onPress={onClose}
            className="flex-1"
          />
          {action && <Button className="flex-1" {...action} />}
        </View>
      </View>
    </Overlay>
  );
}
