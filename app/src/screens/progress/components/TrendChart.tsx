import type {Trend, TrendLine} from '@plumbline/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, G, Line, Polyline, Rect, Text as SvgText} from 'react-native-svg';
import {useFormat} from '../../../hooks/useFormat';
import {FONTS} from '../../../themes/fonts';
import {useTheme} from '../../../themes/Theme';
import {PLOT, trendLayout} from '../trendLayout';

interface Props {
  trend: Trend;
  /** What a screen reader says for it. */
  label: string;
  axisLabel: (stored: number) => string;
}

const SIDE_LABEL_HEIGHT = 14;

function Plot({trend, axisLabel, width}: Omit<Props, 'label'> & {width: number}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {colours} = useTheme();
  const {lines, focus, band} = trend;
  const {xOf, yOf, days, values, roomy} = trendLayout(trend, width - 50);
  const axisText = {fontFamily: FONTS.regular, fontSize: 11, fill: colours.soft};
  const bandTop = band?.to == null ? PLOT.top : yOf(band.to);
  const bandBottom = band?.from == null ? PLOT.bottom : yOf(band.from);

  /** Where the two sides end level, their names step apart. */
  function sideLabelY(line: TrendLine, index: number): number {
    const own = yOf(line.latest.value);
    const other = lines.find(candidate => candidate !== line);
    const gap = other ? own - yOf(other.latest.value) : Infinity;
    const away = Math.sign(gap || index - 0.5);
    return own + 4 + (away * Math.max(0, SIDE_LABEL_HEIGHT - Math.abs(gap))) / 2;
  }

  return (
    <Svg width={width} height={PLOT.height}>
      {band && (
        <Rect
          x={PLOT.left}
          y={bandTop}
          width={width - PLOT.left}
          height={bandBottom - bandTop}
          rx={6}
          fill={colours.goodGround}
        />
      )}
      <Line x1={PLOT.left} x2={width} y1={PLOT.bottom} y2={PLOT.bottom} stroke={colours.line} />
      {values.map(value => (
        <SvgText key={value} y={yOf(value) + 4} {...axisText}>
          {axisLabel(value)}
        </SvgText>
      ))}
      {days.map(day => (
        <SvgText key={day} x={xOf(day)} y={PLOT.bottom + 20} textAnchor="middle" {...axisText}>
          {format.day(day)}
        </SvgText>
      ))}
      {lines.map((line, index) => {
        const stroke = line === focus ? colours.accent : colours.figure;
        const dots = line.points.map(({assessment, value}) => ({
          cx: xOf(assessment.date),
          cy: yOf(value),
        }));
        return (
          <G key={line.side}>
            <Polyline
              points={dots.flatMap(({cx, cy}) => [cx, cy]).join()}
              fill="none"
              stroke={stroke}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            {dots.slice(roomy ? 0 : -1).map(dot => (
              <Circle
                key={dot.cx}
                {...dot}
                r={4}
                fill={colours.card}
                stroke={stroke}
                strokeWidth={2}
              />
            ))}
            {line.side !== 'none' && (
              <SvgText
                x={xOf(line.latest.assessment.date) + 10}
                y={sideLabelY(line, index)}
                fontFamily={FONTS.medium}
                fontSize={12}
                fill={line === focus ? colours.accent : colours.soft}>
                {t(`sides.${line.side}`)}
              </SvgText>
            )}
          </G>
        );
      })}
    </Svg>
  );
}

/** One line for each side, over the normal band. */
export function TrendChart({label, ...plot}: Props): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{height: PLOT.height}}
      // A covered screen measures 0 in a browser.
      onLayout={({nativeEvent: {layout}}) => setWidth(last => layout.width || last)}>
      {width > 0 && <Plot {...plot} width={width} />}
    </View>
  );
}
