import {range} from 'es-toolkit';
import {Children, type PropsWithChildren, type ReactNode} from 'react';
import {View, useWindowDimensions} from 'react-native';

const COLUMN_WIDTH = 360;

/** Deals cards into as many columns as fit: one on a phone, up to `most` on a tablet. */
export function Columns({most = 2, children}: PropsWithChildren<{most?: number}>): ReactNode {
  const count = Math.max(1, Math.min(most, Math.floor(useWindowDimensions().width / COLUMN_WIDTH)));
  const cards = Children.toArray(children);
  return (
    <View className="flex-row items-start gap-2.5">
      {range(count).map(column => (
        <View key={column} className="flex-1 gap-2.5">
          {cards.filter((_, index) => index % count === column)}
        </View>
      ))}
    </View>
  );
}
