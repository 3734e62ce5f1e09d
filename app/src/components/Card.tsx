import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from './Text';

interface Props extends PropsWithChildren {
  title?: string;
  /** Stands opposite the title: a link button, a chip or a figure. */
  action?: ReactNode;
  className?: string;
}

export function Card({title, action, className = '', children}: Props): ReactNode {
  return (
    <View className={`gap-3 rounded-card bg-card p-4 ${className}`}>
      {title !== undefined && (
        <View className="z-10 flex-row items-center justify-between gap-3">
          <Text role="heading" aria-level={2} variant="heading" className="shrink">
            {title}
          </Text>
          {/* A 44-point target that does not make the title's line taller. */}
          <View className="-my-2.5">{action}</View>
        </View>
      )}
      {children}
    </View>
  );
}
