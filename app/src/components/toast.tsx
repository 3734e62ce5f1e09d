import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, Pressable, View, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig, type ToastConfigParams} from 'react-native-toast-message';
import {describeFailure} from '../lib/describeFailure';
import type {PressHandler} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';

const HEADER_BUTTON_ROOM = 62;

function show(type: 'success' | 'error', text: string, undo?: PressHandler): void {
  Toast.show({
    type,
    text1: text,
    props: {undo},
    visibilityTime: undo || type === 'error' ? 6000 : 2200,
  });
  AccessibilityInfo.announceForAccessibility(text);
}

/** Small news, with an Undo button if there is a way back. */
export function showToast(text: string, undo?: PressHandler): void {
  show('success', text, undo);
}

export function showProblem(text: string): void {
  show('error', text);
}

export function showFailure(error: unknown): void {
  showProblem(describeFailure(error));
}

function ToastCard({
  type,
  text1,
  props,
  isVisible,
}: ToastConfigParams<{undo?: PressHandler}>): ReactNode {
  const {t} = useTranslation();
  const width = Math.min(useWindowDimensions().width, 640) - 2 * HEADER_BUTTON_ROOM;
  const {undo} = props;
  const failed = type === 'error';
  if (!isVisible) return null;
  return (
    <View
      role={failed ? 'alert' : 'status'}
      className="min-h-[46px] flex-row items-center gap-2.5 rounded-[23px] bg-ink px-3.5"
      style={{width}}>
      <Icon
        shape={failed ? CircleAlert : CircleCheck}
        colour={failed ? 'severeFill' : 'goodFill'}
      />
      <Text variant="label" colour="card" className="flex-1 py-1.5">
        {text1}
      </Text>
      {undo && (
        <Pressable
          role="button"
          className="min-h-[44px] min-w-[44px] items-center justify-center active:opacity-70"
          onPress={() => {
            Toast.hide();
            undo();
          }}>
          <Text variant="strong" colour="card" className="underline">
            {t('undo')}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const renderCard: ToastConfig[string] = params => <ToastCard {...params} />;
const CONFIG: ToastConfig = {success: renderCard, error: renderCard};

/** Toasts lie over the title, between the header's buttons, where they cover no control. */
export function ToastHost(): ReactNode {
  return <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + 7} />;
}
