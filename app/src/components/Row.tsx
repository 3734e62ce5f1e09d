import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import type {PressHandler} from './Button';
import {Icon, IconBadge, type IconShape} from './Icon';
import {Text} from './Text';

interface Props {
  title: string;
  /** A string, or `Text` pieces in several colours. */
  detail?: ReactNode;
  icon?: IconShape;
  leading?: ReactNode;
  /** A chip or a figure. A row that can be pressed and has none shows a chevron. */
  trailing?: ReactNode;
  /** Buttons of the row's own, kept outside its pressable part. */
  controls?: ReactNode;
  onPress?: PressHandler;
  destructive?: boolean;
  /** Cuts the title and the detail to one line each, for lists of fixed height. */
  singleLine?: boolean;
}

const LAYOUT = 'min-h-[56px] flex-1 flex-row items-center gap-3 py-2.5';

export function Row({
  title,
  detail,
  icon,
  leading,
  trailing,
  controls,
  onPress,
  destructive = false,
  singleLine = false,
}: Props): ReactNode {
  const lines = singleLine ? 1 : undefined;
  const content = (
    <>
      {icon ? <IconBadge shape={icon} tone={destructive ? 'severe' : 'accent'} /> : leading}
      <View className="flex-1">
        <Text
          variant="strong"
          colour={destructive ? 'severe' : 'ink'}
          numberOfLines={lines ?? (onPress && 3)}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" numberOfLines={lines}>
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && !controls && <Icon shape={ChevronRight} colour="soft" />)}
    </>
  );
  return (
    <View className="flex-row items-center gap-1">
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => void onPress()}
          className={`${LAYOUT} active:opacity-60`}>
          {content}
        </Pressable>
      ) : (
        <View className={LAYOUT}>{content}</View>
      )}
      {controls}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View className="h-px bg-line" />;
}

/** Rows inside a card, with a hairline between each two. */
export function Rows({children}: PropsWithChildren): ReactNode {
  return (
    <View className="-my-2">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
