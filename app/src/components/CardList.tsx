import type {ReactElement, ReactNode} from 'react';
import {FlatList, View, useWindowDimensions} from 'react-native';
import {useBottomClearance} from './Screen';

interface Props<T> {
  items: readonly T[];
  keyOf: (item: T) => string;
  renderRow: (item: T) => ReactNode;
  /** At the normal text size. */
  rowHeight?: number;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  onEndReached?: () => void;
}

/** A long list that looks like one card. Put it in a `Screen` with `scrolls={false}`. */
export function CardList<T>({
  items,
  keyOf,
  renderRow,
  rowHeight = 64,
  header,
  footer,
  empty,
  onEndReached,
}: Props<T>): ReactNode {
  const height = Math.ceil(rowHeight * Math.min(Math.max(useWindowDimensions().fontScale, 1), 1.4));
  const paddingBottom = useBottomClearance();
  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      // Fixed heights keep the list windowed even while another screen hides it.
      getItemLayout={(_, index) => ({length: height, offset: height * index, index})}
      initialNumToRender={12}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{paddingBottom}}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      onEndReached={onEndReached}
      renderItem={({item, index}) => (
        <View
          className={`bg-card px-4 ${index === 0 ? 'rounded-t-card' : ''} ${index === items.length - 1 ? 'rounded-b-card' : ''}`}>
          <View
            className={`justify-center ${index > 0 ? 'border-t border-line' : ''}`}
            style={{height}}>
            {renderRow(item)}
          </View>
        </View>
      )}
    />
  );
}
