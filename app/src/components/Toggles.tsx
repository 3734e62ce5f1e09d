import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {Labelled} from './Field';
import {Icon} from './Icon';
import {Text} from './Text';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const LAYOUT = 'min-h-[44px] flex-row items-center gap-3 active:opacity-70';

function Wording({label, detail}: Pick<Props, 'label' | 'detail'>): ReactNode {
  return (
    <View className="flex-1">
      <Text variant="strong">{label}</Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
    </View>
  );
}

export function Checkbox({
  label,
  detail,
  value,
  onChange,
  error,
}: Props & {error?: string}): ReactNode {
  const emptyBox = error ? 'border-severe' : 'border-soft';
  return (
    <Labelled label={label} hideLabel error={error}>
      <Pressable
        role="checkbox"
        aria-label={label}
        aria-checked={value}
        onPress={() => onChange(!value)}
        className={LAYOUT}>
        <View
          className={`h-6 w-6 items-center justify-center rounded-md border-2 ${value ? 'border-accent bg-accent' : emptyBox}`}>
          {value && <Icon shape={Check} size={16} colour="onAccent" />}
        </View>
        <Wording label={label} detail={detail} />
      </Pressable>
    </Labelled>
  );
}

/** The whole row is the switch, so its target is far larger than the track. */
export function Toggle({label, detail, value, onChange}: Props): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className={LAYOUT}>
      <Wording label={label} detail={detail} />
      <View
        className={`h-[30px] w-[50px] justify-center rounded-full px-[3px] ${value ? 'items-end bg-accent' : 'items-start bg-figure'}`}>
        <View className="h-6 w-6 rounded-full bg-card" />
      </View>
    </Pressable>
  );
}
