import {classAgreement, classTolerance, type ClassComparison} from '@plumbline/core';
import {clamp} from 'es-toolkit';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Line, Rect, Text} from 'react-native-svg';
import {FONTS} from '../../../themes/fonts';
import {useTheme} from '../../../themes/Theme';
import {HALF_COLUMNS, layOutDots} from '../dotLayout';
import {useClassWords} from '../useClassWords';

const WIDTH = 330;
const PITCH = WIDTH / (2 * HALF_COLUMNS + 1.5);
const RADIUS = 8;
const AXIS_HEIGHT = 22;
const LABELLED_COLUMNS = [-7.5, -5, -2.5, 0, 2.5, 5, 7.5];
const DOT_COLOURS = {good: 'accent', mild: 'mildFill', moderate: 'moderateFill'} as const;

/** One dot for each student, over the band in which they agree with the instructor. */
export function DotPlot({
  comparison: {key, unit, reference, entries},
  label,
}: {
  comparison: ClassComparison;
  label: string;
}): ReactNode {
  const {colours} = useTheme();
  const words = useClassWords();
  const tolerance = classTolerance(key);
  const {centre, step, tallest, dots} = layOutDots(
    entries.map(({value}) => value),
    reference,
    tolerance,
  );
  const floor = clamp(tallest, 4, 8) * PITCH + 8;
  const rise = Math.min(PITCH, (floor - 2 * RADIUS) / tallest);
  const xOf = (column: number): number => WIDTH / 2 + column * PITCH;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="w-full max-w-[440px] self-center"
      style={{aspectRatio: WIDTH / (floor + AXIS_HEIGHT)}}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${floor + AXIS_HEIGHT}`}>
        {reference !== null && (
          <>
            <Rect
              x={xOf(-tolerance / step)}
              width={(2 * tolerance * PITCH) / step}
              height={floor}
              rx={6}
              fill={colours.goodGround}
            />
            <Line
              x1={xOf(0)}
              x2={xOf(0)}
              y2={floor}
              stroke={colours.good}
              strokeWidth={1.5}
              strokeDasharray={[3, 3]}
            />
          </>
        )}
        <Line x2={WIDTH} y1={floor} y2={floor} stroke={colours.line} />
        {LABELLED_COLUMNS.map(column => (
          <Text
            key={column}
            x={xOf(column)}
            y={floor + 17}
            textAnchor="middle"
            fontSize={11}
            fontFamily={FONTS.regular}
            fill={colours.soft}>
            {words.figure(centre + column * step, unit)}
          </Text>
        ))}
        {dots.map(({value, column, level}) => (
          <Circle
            key={`${column} ${level}`}
            cx={xOf(column)}
            cy={floor - RADIUS - 3 - level * rise}
            r={RADIUS}
            stroke={colours.card}
            fill={colours[DOT_COLOURS[classAgreement(key, value - (reference ?? value))]]}
          />
        ))}
      </Svg>
    </View>
  );
}
