import {clamp, sumBy} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BarChart, type stackDataItem} from 'react-native-gifted-charts';
import {Text} from '../../../components/Text';
import type {ColourName} from '../../../themes/palettes';
import {useTheme} from '../../../themes/Theme';

export interface Bar {
  /** Under the bar: "Sep". */
  label: string;
  /** In full: "Sep 2026". */
  name: string;
  /** Its value in words. */
  words: string;
  /** From the bottom up. A part with no colour of its own is the accent, paler unless its bar is chosen. */
  parts: {value: number; colour?: ColourName}[];
}

const HEIGHT = 104;
const HEADROOM = 14;
const WIDEST_BAR = 34;
const LETTER_WIDTH = 6.5;
const LABEL_WIDTH = 64;
const PALE = '8C';

const totalOf = ({parts}: Bar): number => sumBy(parts, ({value}) => value);
const widthOfLongest = (texts: string[]): number =>
  Math.max(...texts.map(({length}) => length)) * LETTER_WIDTH;

function Caption({text, centre, top}: {text: string; centre: number; top: number}): ReactNode {
  return (
    <Text
      variant="tiny"
      allowFontScaling={false}
      className="absolute text-center"
      style={{top, left: centre - LABEL_WIDTH / 2, width: LABEL_WIDTH}}>
      {text}
    </Text>
  );
}

function Plot({bars, chosen, width}: {bars: Bar[]; chosen: number; width: number}): ReactNode {
  const {colours} = useTheme();
  const slot = width / bars.length;
  const barWidth = Math.min(slot * 0.66, WIDEST_BAR);
  const gap = slot - barWidth;
  const most = Math.max(1, ...bars.map(totalOf));
  const labelEvery = Math.ceil((widthOfLongest(bars.map(({label}) => label)) + 5) / slot);
  const valuesFit = widthOfLongest(bars.map(({words}) => words)) < slot;

  const stackData = bars.map(({parts}, index): stackDataItem => ({
    stacks: parts
      .filter(({value}, position) => value > 0 || position === 0)
      .map(({value, colour}) => ({
        value,
        color: colour ? colours[colour] : colours.accent + (index === chosen ? '' : PALE),
      })),
  }));

  // The library cuts its labels to a bar's width, which a month of days makes narrower than a date.
  return (
    <>
      {/* A margin, because in a browser the library applies `initialSpacing` twice. */}
      <View style={{marginLeft: gap / 2}}>
        <BarChart
          stackData={stackData}
          width={width - gap / 2}
          height={HEIGHT}
          maxValue={most}
          stepValue={most}
          noOfSections={1}
          barWidth={barWidth}
          spacing={gap}
          initialSpacing={0}
          endSpacing={0}
          stackBorderRadius={Math.min(barWidth / 3, 6)}
          yAxisExtraHeight={HEADROOM}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisThickness={0}
          hideAxesAndRules
          disableScroll
          disablePress
        />
      </View>
      <View className="absolute inset-x-0 h-px bg-line" style={{top: HEADROOM + HEIGHT + 1}} />
      {bars.map((bar, index) => {
        const centre = (index + 0.5) * slot;
        return [
          index % labelEvery === 0 && (
            <Caption key="label" text={bar.label} centre={centre} top={HEADROOM + HEIGHT + 6} />
          ),
          valuesFit && totalOf(bar) > 0 && (
            <Caption
              key="value"
              text={bar.words}
              centre={centre}
              top={HEIGHT * (1 - totalOf(bar) / most) - 2}
            />
          ),
        ];
      })}
    </>
  );
}

/** A bar chart that fills its card. It reads out its highest bar, or the one that was touched. */
export function Bars({title, bars}: {title: string; bars: Bar[]}): ReactNode {
  const {t} = useTranslation('stats');
  const [width, setWidth] = useState(0);
  const [touchedName, setTouchedName] = useState<string>();
  const totals = bars.map(totalOf);
  const touched = bars.findIndex(({name}) => name === touchedName);
  const chosen = touched >= 0 ? touched : totals.lastIndexOf(Math.max(...totals));
  const readings = bars.map(({name, words}) => `${name}: ${words}`);

  return (
    <View className="gap-2">
      <View
        accessible
        role="img"
        aria-label={[title, ...readings.filter((_, index) => totals[index])].join('. ')}
        onLayout={({nativeEvent}) => setWidth(known => nativeEvent.layout.width || known)}
        // Captured, or a touch that lands on a bar would go to the chart library.
        onStartShouldSetResponderCapture={() => true}
        onResponderRelease={({nativeEvent}) => {
          const index = Math.floor((nativeEvent.locationX / width) * bars.length);
          setTouchedName(bars[clamp(index, 0, bars.length - 1)]?.name);
        }}>
        <View aria-hidden style={{height: HEADROOM + HEIGHT + 20, pointerEvents: 'none'}}>
          {width > 0 && <Plot bars={bars} chosen={chosen} width={width} />}
        </View>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption">
          {touched >= 0 ? touchedName : t('highest', {name: bars[chosen]?.name})}
        </Text>
        <Text variant="label">{bars[chosen]?.words}</Text>
      </View>
    </View>
  );
}
