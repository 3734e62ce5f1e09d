import {drawFigure, type FigureFrame, type Pose} from '@plumbline/core';
import {memo, type ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../themes/Theme';

interface FigureProps extends FigureFrame {
  pose: Pose;
  /** Leave it out where the words beside the drawing already say what it shows. */
  label?: string;
}

/** The jointed figure on its tinted tile. */
export const Figure = memo(function Figure({pose, label, ...frame}: FigureProps): ReactNode {
  const {colours} = useTheme();
  const {width, height} = frame;
  return (
    <View
      className="rounded-control bg-tint"
      style={{width, height}}
      {...(label ? {accessible: true, role: 'img', 'aria-label': label} : {'aria-hidden': true})}>
      <Svg width={width} height={height}>
        {drawFigure(pose, frame).map(({path, colour, opacity}, index) => (
          <Path key={index} d={path} fill={colours[colour]} fillOpacity={opacity} />
        ))}
      </Svg>
    </View>
  );
});
