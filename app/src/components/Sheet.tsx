import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from './Button';
import {Overlay, type OverlayProps} from './Overlay';
import {Text} from './Text';

/** A panel from the bottom edge, for a menu or a short form. It is shown while mounted. */
export function Sheet({
  title,
  onClose,
  dock,
  children,
}: OverlayProps & {dock?: ReactNode}): ReactNode {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onClose} className="justify-end">
      <View
        className="w-full max-w-[640px] shrink rounded-t-[26px] bg-card"
        style={{paddingBottom: bottom + 6}}>
        <View className="flex-row items-center gap-3 pl-4 pr-2 pt-2.5">
          <Text role="heading" variant="heading" className="flex-1">
            {title}
          </Text>
          <IconButton variant="bare" label={t('close')} icon={X} onPress={onClose} />
        </View>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={{flexGrow: 0}}
          contentContainerStyle={{gap: 12, paddingHorizontal: 16, paddingVertical: 10}}>
          {children}
        </ScrollView>
        {dock ? <View className="flex-row gap-2.5 px-4 py-2">{dock}</View> : null}
      </View>
    </Overlay>
  );
}
