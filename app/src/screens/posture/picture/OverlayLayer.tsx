import type {PictureOverlay, PicturePoint} from '@plumbline/core';
import {clamp} from 'es-toolkit';
import {Fragment, type ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path, Rect, Text} from 'react-native-svg';
import {FONTS} from '../../../themes/fonts';
import {themeOf} from '../../../themes/palettes';
import {TONES} from '../../../themes/tones';
import {onStage, type Framing} from './framing';

/** A photo does not change with the theme, so neither does what is drawn on it. */
export const ON_PHOTO = themeOf('blue', 'light').colours;

type Reading = PictureOverlay['readings'][number];

const colourOf = ({verdict}: Reading): string =>
  verdict ? ON_PHOTO[TONES[verdict].fill] : ON_PHOTO.card;

interface Props {
  overlay: PictureOverlay;
  framing: Framing;
  selected?: string | null;
}

/** The grid, the plumb line, the points and the angles, at the same weight at any zoom. */
export function OverlayLayer({overlay, framing, selected}: Props): ReactNode {
  const {stage} = framing;
  const isSmall = stage.width < 220;
  const fontSize = isSmall ? 10 : 12;
  const trace = (path: PicturePoint[]): string =>
    `M${path
      .map(pixel => onStage(pixel, framing))
      .map(({x, y}) => `${x} ${y}`)
      .join('L')}`;
  const grid = overlay.grid.map(trace).join('');

  function label(reading: Reading): ReactNode {
    const anchor = onStage(reading.labelAt, framing);
    const width = reading.label.length * fontSize * 0.54 + 10;
    const height = fontSize + 6;
    const gap = isSmall ? 7 : 12;
    const wanted = reading.labelSide === 'right' ? anchor.x + gap : anchor.x - gap - width;
    const x = clamp(wanted, 2, stage.width - width - 2);
    return (
      <>
        <Rect
          x={x}
          y={anchor.y - height / 2}
          width={width}
          height={height}
          rx={height / 2}
          fill={colourOf(reading)}
        />
        <Text
          x={x + width / 2}
          y={anchor.y + fontSize * 0.35}
          textAnchor="middle"
          fontFamily={FONTS.medium}
          fontSize={fontSize}
          fill={ON_PHOTO.ink}>
          {reading.label}
        </Text>
      </>
    );
  }

  return (
    <View aria-hidden className="absolute inset-0" style={{pointerEvents: 'none'}}>
      <Svg width={stage.width} height={stage.height}>
        <Path d={grid} stroke={ON_PHOTO.card} strokeOpacity={0.2} strokeWidth={2} />
        <Path d={grid} stroke={ON_PHOTO.ink} strokeOpacity={0.22} strokeWidth={0.6} />
        <Path
          d={trace(overlay.plumbLine)}
          stroke={ON_PHOTO.card}
          strokeOpacity={0.7}
          strokeWidth={1.5}
        />
        <Path
          d={trace(overlay.plumbLine)}
          stroke={ON_PHOTO.accent}
          strokeWidth={1.5}
          strokeDasharray={[6, 4]}
        />
        {overlay.readings.map((reading, index) => (
          <Fragment key={index}>
            <Path d={trace(reading.path)} fill="none" stroke={ON_PHOTO.scrim} strokeWidth={3.5} />
            <Path d={trace(reading.path)} fill="none" stroke={colourOf(reading)} strokeWidth={2} />
            {label(reading)}
          </Fragment>
        ))}
        {overlay.dots.map(dot => {
          const {x, y} = onStage(dot, framing);
          return (
            <Fragment key={dot.name}>
              {dot.name === selected && (
                <Circle
                  cx={x}
                  cy={y}
                  r={10}
                  fill={ON_PHOTO.accent}
                  fillOpacity={0.2}
                  stroke={ON_PHOTO.accent}
                  strokeWidth={1.5}
                />
              )}
              <Circle
                cx={x}
                cy={y}
                r={isSmall ? 2.5 : 4}
                fill={ON_PHOTO.accent}
                stroke={ON_PHOTO.card}
                strokeWidth={isSmall ? 1 : 1.5}
              />
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
}
