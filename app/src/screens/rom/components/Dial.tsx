import {romLimits, type RomMovement} from '@plumbline/core';
import {range} from 'es-toolkit';
import {memo, useId, type ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Defs, LinearGradient, Path, Stop, Text as SvgText} from 'react-native-svg';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';
import {useVoice} from '../../../hooks/useVoice';
import {FONTS} from '../../../themes/fonts';
import {useTheme} from '../../../themes/Theme';
import {scaleOf, shareOf} from '../scale';
import {angleWords} from '../wording';

const BOX = {width: 304, height: 168};
const CENTRE = {x: 152, y: 152};
const RADIUS = {bands: 148, track: 129, ticks: 115, labels: 93};
const TRACK = {strokeWidth: 17, strokeLinecap: 'round', fill: 'none'} as const;
const BAND_GAP = 0.007;
const TICKS = 16;

function pointAt(share: number, radius: number): {x: number; y: number} {
  return {
    x: CENTRE.x - radius * Math.cos(share * Math.PI),
    y: CENTRE.y - radius * Math.sin(share * Math.PI),
  };
}

function arcPath(from: number, to: number, radius: number): string {
  const [start, end] = [pointAt(from, radius), pointAt(to, radius)];
  return `M${start.x} ${start.y}A${radius} ${radius} 0 0 1 ${end.x} ${end.y}`;
}

function spokePath(share: number, inner: number, outer: number): string {
  const [start, end] = [pointAt(share, inner), pointAt(share, outer)];
  return `M${start.x} ${start.y}L${end.x} ${end.y}`;
}

/** What stays put while the angle moves: the severity bands, the track and the scale. */
const Face = memo(function Face({movement}: {movement: RomMovement}): ReactNode {
  const {colours} = useTheme();
  const format = useFormat();
  const scale = scaleOf(movement);
  const limits = romLimits(movement);
  const band = (from: number, to: number, stroke: string): ReactNode => (
    <Path
      d={arcPath(shareOf(scale, from) + BAND_GAP, shareOf(scale, to) - BAND_GAP, RADIUS.bands)}
      {...TRACK}
      strokeWidth={4}
      stroke={stroke}
    />
  );
  const ticks = range(TICKS + 1).map(tick =>
    spokePath(tick / TICKS, RADIUS.ticks - (tick % 4 === 0 ? 8 : 4), RADIUS.ticks),
  );
  return (
    <>
      {limits && band(scale.from, limits.moderate, colours.moderateFill)}
      {limits && band(limits.moderate, limits.mild, colours.mildFill)}
      {limits && band(limits.mild, scale.to, colours.goodFill)}
      <Path d={arcPath(0, 1, RADIUS.track)} {...TRACK} stroke={colours.well} />
      <Path d={ticks.join('')} stroke={colours.figure} />
      {[0, 0.25, 0.5, 0.75, 1].map(share => (
        <SvgText
          key={share}
          {...pointAt(share, RADIUS.labels)}
          dy={4}
          textAnchor="middle"
          fontSize={11}
          fontFamily={FONTS.regular}
          fill={colours.soft}>
          {format.number(scale.from + share * (scale.to - scale.from))}
        </SvgText>
      ))}
    </>
  );
});

export interface DialProps {
  movement: RomMovement;
  otherSide: number | undefined;
  lastVisit: number | undefined;
}

export function Dial({
  movement,
  value,
  otherSide,
  lastVisit,
}: DialProps & {value: number | null}): ReactNode {
  const voice = useVoice();
  const {colours} = useTheme();
  const gradientId = useId();
  const scale = scaleOf(movement);
  const share = shareOf(scale, value ?? 0);
  const onTrack = (degrees: number): {cx: number; cy: number} => {
    const {x, y} = pointAt(shareOf(scale, degrees), RADIUS.track);
    return {cx: x, cy: y};
  };
  const words = value === null ? null : angleWords(movement, value, voice);

  return (
    <View
      accessible
      role="img"
      aria-label={words ? voice.t('rom:dial.reads', {angle: words}) : voice.t('rom:dial.empty')}
      className="w-full max-w-[304px] self-center"
      style={{aspectRatio: BOX.width / BOX.height}}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${BOX.width} ${BOX.height}`}>
        <Defs>
          <LinearGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            x1={20}
            y1={0}
            x2={250}
            y2={0}>
            <Stop offset={0} stopColor={colours.second} />
            <Stop offset={1} stopColor={colours.accent} />
          </LinearGradient>
        </Defs>
        <Face movement={movement} />
        {words && (
          <Path d={arcPath(0, share, RADIUS.track)} {...TRACK} stroke={`url(#${gradientId})`} />
        )}
        {lastVisit !== undefined && (
          <Circle
            {...onTrack(lastVisit)}
            r={5}
            fill={colours.soft}
            stroke={colours.card}
            strokeWidth={2}
          />
        )}
        {otherSide !== undefined && (
          <Path
            d={spokePath(shareOf(scale, otherSide), RADIUS.track - 11, RADIUS.track + 11)}
            {...TRACK}
            strokeWidth={3}
            stroke={colours.ink}
          />
        )}
        {value !== null && (
          <Circle
            {...onTrack(value)}
            r={11}
            fill={colours.card}
            stroke={colours.accent}
            strokeWidth={4}
          />
        )}
      </Svg>
      <View className="absolute inset-x-0 bottom-0 h-[70px]">
        <Text
          variant="hero"
          colour={words ? 'ink' : 'soft'}
          allowFontScaling={false}
          className="text-center">
          {words ?? '–'}
        </Text>
      </View>
    </View>
  );
}
