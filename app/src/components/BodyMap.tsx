import type {Region} from '@plumbline/core';
import {minBy} from 'es-toolkit';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type GestureResponderEvent} from 'react-native';
import Body, {type BodyProps, type Slug} from 'react-native-body-highlighter';
import Svg, {Ellipse} from 'react-native-svg';
import {useTheme} from '../themes/Theme';
import {TONES} from '../themes/tones';
import {
  BODY_BOX,
  BODY_VIEWS,
  bodySpots,
  markedSpots,
  type BodyMark,
  type BodyView,
} from './BodyMapShapes';
import {Text} from './Text';

/** The height at which the library draws a body at scale 1. */
const NATURAL_HEIGHT = 400;

/** With the front view beside the back, the client's left sides meet in the middle. */
const SIDES_ACROSS = ['R', 'L', 'R'];

/** The library has no elbow, wrist, front of the hip or back of the knee: those get a marker. */
const MUSCLES: Record<BodyView, Partial<Record<Region, Slug[]>>> = {
  front: {neck: ['neck'], shoulder: ['deltoids'], knee: ['knees'], ankle: ['ankles', 'feet']},
  back: {
    neck: ['neck'],
    shoulder: ['deltoids'],
    thoracic: ['trapezius'],
    lumbar: ['lower-back'],
    pelvis: ['gluteal'],
    ankle: ['ankles', 'feet'],
  },
};

// prettier-ignore
const ALL_MUSCLES: Slug[] = [
  'abs', 'adductors', 'ankles', 'biceps', 'calves', 'chest', 'deltoids', 'feet', 'forearm', 'gluteal',
  'hair', 'hamstring', 'hands', 'head', 'knees', 'lower-back', 'neck', 'obliques', 'quadriceps',
  'tibialis', 'trapezius', 'triceps', 'upper-back',
];

const PlainBody = memo(function PlainBody({
  colour,
  ...body
}: Omit<BodyProps, 'data'> & {colour: string}) {
  // Each muscle comes with a dark colour of its own, which `defaultFill` does not replace.
  return <Body {...body} data={ALL_MUSCLES.map(slug => ({slug, color: colour}))} />;
});

interface Props {
  marks: readonly BodyMark[];
  /** What a screen reader says for the picture. */
  label: string;
  height?: number;
  /** Called with the spot nearest to a tap. Offer the same choice as fields too, for screen readers. */
  onPick?: (region: Region, side: 'L' | 'R') => void;
}

function OneView({
  view,
  marks,
  height,
  onPick,
}: Omit<Props, 'label'> & {view: BodyView; height: number}): ReactNode {
  const {colours} = useTheme();
  const width = height / 2;
  const spots = markedSpots(view, marks);
  const body = {side: view, scale: height / NATURAL_HEIGHT, border: 'none'};

  function pick({nativeEvent}: GestureResponderEvent): void {
    const zoom = BODY_BOX.height / height;
    const nearest = minBy(bodySpots(view), ({cx, cy}) =>
      Math.hypot(cx - nativeEvent.locationX * zoom, cy - nativeEvent.locationY * zoom),
    );
    if (nearest) onPick?.(nearest.region, nearest.side);
  }

  // The library gives a muscle one colour, so each half is a layer of its own.
  function layerOf(half: 'left' | 'right'): ReactNode {
    const data = spots
      .filter(spot => spot.half === half)
      .flatMap(({region, tone}) =>
        (MUSCLES[view][region] ?? []).map(slug => ({
          slug,
          side: half,
          color: colours[TONES[tone].fill],
        })),
      );
    if (data.length === 0) return null;
    const unmarked = ALL_MUSCLES.filter(slug => !data.some(part => part.slug === slug));
    return (
      <View className="absolute">
        <Body {...body} data={data} hiddenParts={unmarked} defaultFill="none" />
      </View>
    );
  }

  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => onPick !== undefined}
      onResponderRelease={pick}>
      <View style={{width, height, pointerEvents: 'none'}}>
        <View className="opacity-30">
          <PlainBody {...body} colour={colours.figure} />
        </View>
        {layerOf('left')}
        {layerOf('right')}
        <View className="absolute">
          <Svg width={width} height={height} viewBox={`0 0 ${BODY_BOX.width} ${BODY_BOX.height}`}>
            {spots
              .filter(({region}) => !MUSCLES[view][region])
              .map(({region, side, tone, cx, cy, rx, ry}) => (
                <Ellipse
                  key={region + side}
                  {...{cx, cy, rx, ry}}
                  fill={colours[TONES[tone].fill]}
                />
              ))}
          </Svg>
        </View>
      </View>
    </View>
  );
}

/** The body from the front and the back, with regions coloured. It is as wide as it is high. */
export function BodyMap({label, height = 200, ...shared}: Props): ReactNode {
  const {t} = useTranslation('analysis');
  return (
    <View accessible role="img" aria-label={label} className="flex-row self-center">
      {BODY_VIEWS.map(view => (
        <OneView key={view} view={view} height={height} {...shared} />
      ))}
      <View
        className="absolute inset-x-1.5 top-2.5 flex-row justify-between"
        style={{pointerEvents: 'none'}}>
        {SIDES_ACROSS.map((side, index) => (
          <Text key={index} variant="caption" allowFontScaling={false}>
            {t(`map.${side}`)}
          </Text>
        ))}
      </View>
    </View>
  );
}
