import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {memo, type ReactNode} from 'react';
import {Pressable, View, useWindowDimensions} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withSpring} from 'react-native-reanimated';
import {Icon, type IconShape} from '../components/Icon';
import {Text} from '../components/Text';
import {FONTS} from '../themes/fonts';

interface TabProps {
  label: string;
  icon: IconShape | undefined;
  selected: boolean;
  /** Six labels fit a small phone only if each takes its own width, in a smaller size. */
  crowded: boolean;
  route: string;
  navigation: BottomTabBarProps['navigation'];
}

const Tab = memo(function Tab({
  label,
  icon,
  selected,
  crowded,
  route,
  navigation,
}: TabProps): ReactNode {
  const scale = useSharedValue(1);
  const spring = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));
  const narrow = useWindowDimensions().width < 385;
  const colour = selected ? 'accent' : 'soft';
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={selected}
      onPress={() => navigation.navigate(route)}
      onPressIn={() => scale.set(withSpring(0.88))}
      onPressOut={() => scale.set(withSpring(1))}
      className={`min-w-[44px] justify-center ${crowded ? 'grow' : 'flex-1'}`}>
      <Animated.View style={[{alignItems: 'center', gap: 3}, spring]}>
        {icon && <Icon shape={icon} size={22} colour={colour} />}
        <Text
          variant="tiny"
          colour={colour}
          allowFontScaling={false}
          numberOfLines={1}
          style={[
            selected && {fontFamily: FONTS.medium},
            crowded && {fontSize: 10, letterSpacing: narrow ? -0.3 : 0},
          ]}>
          {label}
        </Text>
      </Animated.View>
    </Pressable>
  );
});

export function PillTabBar({
  state,
  descriptors,
  navigation,
  insets,
  icons,
}: BottomTabBarProps & {icons: Record<string, IconShape>}): ReactNode {
  const width = Math.min(useWindowDimensions().width - 24, 520);
  return (
    <View
      role="tablist"
      className="absolute h-[62px] flex-row self-center rounded-[40px] border border-line bg-card px-2"
      style={{bottom: insets.bottom + 15, width}}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          label={descriptors[route.key]?.options.title ?? route.name}
          icon={icons[route.name]}
          selected={index === state.index}
          crowded={state.routes.length > 5}
          route={route.name}
          navigation={navigation}
        />
      ))}
    </View>
  );
}
