import {memo, type ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from './Text';

function initialsOf(name: string): string {
  const [first = '', ...rest] = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0] ?? '');
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}

export const Avatar = memo(function Avatar({
  name,
  size = 40,
}: {
  name: string;
  size?: number;
}): ReactNode {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-tint"
      style={{width: size, height: size}}>
      <Text variant={size > 44 ? 'heading' : 'strong'} colour="accent" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
});
