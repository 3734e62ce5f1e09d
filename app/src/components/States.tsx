import {range} from 'es-toolkit';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isNetworkFailure} from '../api/failure';
import {describeFailure} from '../lib/describeFailure';
import {TONES, type Tone} from '../themes/tones';
import {Button, type ButtonProps, type PressHandler} from './Button';
import {Card} from './Card';
import {Icon, IconBadge, type IconShape} from './Icon';
import {Text} from './Text';

interface EmptyStateProps {
  icon: IconShape;
  title: string;
  message?: string;
  action?: ButtonProps;
  tone?: Tone;
}

/** A card that says why there is nothing here, and what to do next. */
export function EmptyState({icon, title, message, action, tone}: EmptyStateProps): ReactNode {
  return (
    <Card>
      <View className="items-center gap-3 px-2 py-5">
        <IconBadge shape={icon} size={64} tone={tone} />
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text colour="soft" className="-mt-1.5 text-center">
            {message}
          </Text>
        ) : null}
        {action && <Button variant="tinted" className="mt-1 min-w-[200px]" {...action} />}
      </View>
    </Card>
  );
}

export function ErrorState({error, onRetry}: {error: unknown; onRetry: PressHandler}): ReactNode {
  const {t} = useTranslation();
  const offline = isNetworkFailure(error);
  return (
    <EmptyState
      icon={offline ? CloudOff : CircleAlert}
      tone={offline ? 'neutral' : 'severe'}
      title={t(offline ? 'needsNetwork' : 'couldNotLoad')}
      message={describeFailure(error)}
      action={{label: t('retry'), onPress: onRetry}}
    />
  );
}

/** The outline of a card of rows, while its content loads. */
export function Skeleton({rows = 3}: {rows?: number}): ReactNode {
  const {t} = useTranslation();
  return (
    <View role="progressbar" aria-label={t('loading')} className="gap-5 rounded-card bg-card p-4">
      {range(rows).map(row => (
        <View key={row} className="flex-row items-center gap-3">
          <View className="h-10 w-10 rounded-full bg-well" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-1/2 rounded-full bg-well" />
            <View className="h-3 w-3/4 rounded-full bg-well" />
          </View>
        </View>
      ))}
    </View>
  );
}

/** A line that the user should not miss. Draws nothing without a text. */
export function Notice({
  text,
  tone = 'accent',
  icon,
  children,
}: PropsWithChildren<{text: string | undefined; tone?: Tone; icon?: IconShape}>): ReactNode {
  if (!text) return null;
  const isProblem = tone === 'severe';
  return (
    <View
      role={isProblem ? 'alert' : undefined}
      className={`flex-row items-center gap-2.5 rounded-control px-3 ${TONES[tone].ground}`}>
      <Icon shape={icon ?? (isProblem ? CircleAlert : Info)} size={18} colour={TONES[tone].text} />
      <Text variant="caption" colour={TONES[tone].text} className="flex-1 py-3">
        {text}
      </Text>
      {children}
    </View>
  );
}
