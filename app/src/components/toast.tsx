import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, Pressable, View, useWindowDimensions} from 'react-native';
import {initialWindowMetrics} from 'react-native-safe-area-context';
import Toast, {type ToastConfig, type ToastConfigParams} from 'react-native-toast-message';
import {describeFailure} from '../lib/describeFailure';
import type {PressHandler} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';

/** Clears the tab bar, and a dock of one row. */
const LOWEST_OFFSET = 80 + (initialWindowMetrics?.insets.bottom ?? 0);
const GAP = 8;

const dockHeights = new Set<() => number>();

/** Until the returned function is called. */
export function keepToastsAbove(height: () => number): () => void {
  dockHeights.add(height);
  return () => void dockHeights.delete(height);
}

export function hideToast(): void {
  Toast.hide();
}

function show(type: 'success' | 'error', text: string, undo?: PressHandler): void {
  Toast.show({
    type,
    text1: text,
    props: {undo},
    bottomOffset: Math.max(LOWEST_OFFSET, ...[...dockHeights].map(height => height())) + GAP,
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
  const width = Math.min(useWindowDimensions().width, 640) - 48;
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
            hideToast();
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

export function ToastHost(): ReactNode {
  return <Toast config={CONFIG} position="bottom" />;
}
