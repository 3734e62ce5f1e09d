import {sumBy} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PieChart} from 'react-native-gifted-charts';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';
import type {ColourName} from '../../../themes/palettes';
import {useTheme} from '../../../themes/Theme';

const RADIUS = 46;

interface Slice {
  label: string;
  count: number;
  colour: ColourName;
}

export function LegendEntry({label, colour}: Omit<Slice, 'count'>): ReactNode {
  const {colours} = useTheme();
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <View className="h-2.5 w-2.5 rounded-full" style={{backgroundColor: colours[colour]}} />
      <Text variant="caption" colour="ink" className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** Parts of a whole, each also in words beside the ring. */
export function Donut({slices}: {slices: Slice[]}): ReactNode {
  const {t} = useTranslation('stats');
  const format = useFormat();
  const {colours} = useTheme();
  const shown = slices.filter(({count}) => count > 0);
  const total = sumBy(shown, ({count}) => count);
  return (
    <View className="flex-row items-center gap-4">
      <View aria-hidden style={{width: 2 * RADIUS, height: 2 * RADIUS, pointerEvents: 'none'}}>
        <PieChart
          donut
          radius={RADIUS}
          innerRadius={RADIUS - 14}
          innerCircleColor={colours.card}
          data={shown.map(({count, colour}) => ({value: count, color: colours[colour]}))}
          centerLabelComponent={() => (
            <Text variant="action" allowFontScaling={false}>
              {format.number(total)}
            </Text>
          )}
        />
      </View>
      <View className="flex-1 gap-2">
        {shown.map(({label, count, colour}) => (
          <View key={label} accessible className="flex-row items-center gap-2">
            <LegendEntry label={label} colour={colour} />
            <Text variant="caption" className="ml-auto">
              {format.number(count)}
            </Text>
            <Text variant="label" className="min-w-[42px] text-right">
              {t('percent', {percent: Math.round((100 * count) / total)})}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
