import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {NavigationContext} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {use, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../themes/Theme';
import {Backdrop} from './Backdrop';
import {IconButton} from './Button';
import {Dock} from './Dock';
import {Text} from './Text';

/** The pill's height, its gap to the inset, and a gap above it. */
const TAB_BAR_CLEARANCE = 62 + 15 + 10;

/** How far content must stay from the bottom edge to clear the home bar and any tab bar. */
export function useBottomClearance(): number {
  const inTabs = use(BottomTabBarHeightContext) !== undefined;
  return useSafeAreaInsets().bottom + (inTabs ? TAB_BAR_CLEARANCE : 14);
}

export interface ScreenOptions extends PropsWithChildren {
  title?: string;
  /** A main tab or a first screen, which has no back button. */
  root?: boolean;
  /** Opposite the title: an `IconButton` or a `Chip`. */
  action?: ReactNode;
  /** The main buttons, in a row under the thumb. Give each `className="flex-1"`. */
  dock?: ReactNode;
  /** False for a screen that holds its own list or fills the height. */
  scrolls?: boolean;
  /** A dashboard, which may spread over a tablet in `Columns`. */
  wide?: boolean;
}

export function Screen({
  title,
  root = false,
  action,
  dock,
  scrolls = true,
  wide = false,
  children,
}: ScreenOptions): ReactNode {
  const {t} = useTranslation();
  const navigation = use(NavigationContext);
  const insets = useSafeAreaInsets();
  const clearance = useBottomClearance();
  const column = `w-full self-center px-3 ${wide ? 'max-w-[1120px]' : 'max-w-[640px]'}`;

  return (
    <Backdrop theme={useTheme()}>
      <KeyboardAvoidingView
        behavior="padding"
        style={{
          flex: 1,
          paddingTop: insets.top + 8,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}>
        {title !== undefined && (
          <View className={`${column} min-h-[54px] flex-row items-center gap-2.5 pb-2.5`}>
            {!root && (
              <IconButton
                label={t('back')}
                icon={ChevronLeft}
                onPress={() => navigation?.goBack()}
              />
            )}
            <Text
              role="heading"
              variant="title"
              numberOfLines={1}
              className={`flex-1 ${root ? 'pl-3' : ''}`}>
              {title}
            </Text>
            {action}
          </View>
        )}
        {scrolls ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            contentContainerStyle={{flexGrow: 1, paddingBottom: dock ? 10 : clearance}}>
            <View className={`${column} grow gap-2.5`}>{children}</View>
          </ScrollView>
        ) : (
          <View className={`${column} flex-1 gap-2.5`}>{children}</View>
        )}
        {dock ? <Dock clearance={clearance}>{dock}</Dock> : null}
      </KeyboardAvoidingView>
    </Backdrop>
  );
}
