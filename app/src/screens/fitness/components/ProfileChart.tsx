import {GRADES} from '@plumbline/core';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Line, Polygon, Text as SvgText} from 'react-native-svg';
import {FONTS} from '../../../themes/fonts';
import {useTheme} from '../../../themes/Theme';
import {TONES, type Tone} from '../../../themes/tones';
import {insideBand, percentAlong} from './GradeBar';

interface Spoke {
  name: string;
  tone: Tone;
  position: number;
  earlier: number | null;
}

const WIDTH = 340;
const HEIGHT = 236;
const RADIUS = 90;
const HUB = 10;
const NORMAL = GRADES.indexOf('normal');

const radiusAt = (position: number): number =>
  HUB + ((RADIUS - HUB) * percentAlong(position)) / 100;

/** One spoke for each test, from low at the hub to high at the rim. The green ring is normal. */
export function ProfileChart({spokes, label}: {spokes: Spoke[]; label: string}): ReactNode {
  const {colours} = useTheme();
  const pointAt = (index: number, radius: number): {x: number; y: number} => {
    const turn = (2 * Math.PI * index) / spokes.length;
    return {x: radius * Math.sin(turn), y: -radius * Math.cos(turn)};
  };
  const outline = (positions: number[]): string =>
    positions
      .map((position, index) => pointAt(index, radiusAt(insideBand(position))))
      .map(({x, y}) => `${x},${y}`)
      .join(' ');
  const earlier = spokes.flatMap(spoke => spoke.earlier ?? []);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="w-full max-w-[400px] self-center"
      style={{aspectRatio: WIDTH / HEIGHT}}>
      <Svg width="100%" height="100%" viewBox={[-WIDTH / 2, -HEIGHT / 2, WIDTH, HEIGHT].join(' ')}>
        <Circle
          r={radiusAt(NORMAL + 0.5)}
          fill="none"
          stroke={colours.goodGround}
          strokeWidth={radiusAt(NORMAL + 1) - radiusAt(NORMAL)}
        />
        {GRADES.map((grade, index) => (
          <Circle key={grade} r={radiusAt(index + 1)} fill="none" stroke={colours.line} />
        ))}
        {spokes.map(({name}, index) => {
          const rim = pointAt(index, RADIUS);
          const {x, y} = pointAt(index, RADIUS + 10);
          const side = x > 0 ? 'start' : 'end';
          return (
            <G key={name}>
              <Line x2={rim.x} y2={rim.y} stroke={colours.line} />
              <SvgText
                x={x}
                y={y * 1.04 + 4}
                textAnchor={Math.abs(x) < 1 ? 'middle' : side}
                fontFamily={FONTS.regular}
                fontSize={11.5}
                fill={colours.soft}>
                {name}
              </SvgText>
            </G>
          );
        })}
        {earlier.length === spokes.length && (
          <Polygon
            points={outline(earlier)}
            fill="none"
            stroke={colours.figure}
            strokeWidth={1.5}
            strokeDasharray={[4, 3]}
            strokeLinejoin="round"
          />
        )}
        <Polygon
          points={outline(spokes.map(({position}) => position))}
          fill={colours.accent}
          fillOpacity={0.14}
          stroke={colours.accent}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {spokes.map(({name, position, tone}, index) => {
          const {x, y} = pointAt(index, radiusAt(insideBand(position)));
          return (
            <Circle
              key={name}
              cx={x}
              cy={y}
              r={5}
              fill={colours[TONES[tone].fill]}
              stroke={colours.card}
              strokeWidth={1.5}
            />
          );
        })}
      </Svg>
    </View>
  );
}
