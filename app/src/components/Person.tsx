import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Avatar} from './Avatar';
import {Text} from './Text';

/** Whom a screen is about, at the top of its first card. */
export function Person({
  name,
  detail,
  trailing,
}: {
  name: string;
  detail: string;
  trailing?: ReactNode;
}): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={name} />
      <View className="flex-1">
        <Text variant="action" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption">{detail}</Text>
      </View>
      {trailing}
    </View>
  );
}
