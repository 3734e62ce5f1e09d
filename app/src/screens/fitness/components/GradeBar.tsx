import {GRADES, type Grade} from '@plumbline/core';
import {clamp, sumBy} from 'es-toolkit';
import type {ReactNode} from 'react';
import {View} from 'react-native';

/** Each grade's percentage of the bar, and its paint. */
const BANDS: Record<Grade, {width: number; paint: string}> = {
  low: {width: 17, paint: 'bg-severe-fill opacity-50'},
  below: {width: 17, paint: 'bg-mild-fill opacity-70'},
  normal: {width: 32, paint: 'bg-good-fill opacity-40'},
  good: {width: 17, paint: 'bg-good-fill opacity-70'},
  high: {width: 17, paint: 'bg-good-fill'},
};

/** How far along the five bands a position lies, in per cent. */
export function percentAlong(position: number): number {
  return sumBy(GRADES, (grade, index) => BANDS[grade].width * clamp(position - index, 0, 1));
}

/** Draws a position in from the edges of its band, so that its mark is never between two grades. */
export function insideBand(position: number): number {
  return Math.floor(position) + 0.14 + (position % 1) * 0.72;
}

interface Props {
  position: number | null;
  /** Where the score lay last time. */
  earlier?: number | null;
}

/** The five grades with the client's mark. The words around it say the same. */
export function GradeBar({position, earlier = null}: Props): ReactNode {
  return (
    <View aria-hidden className="h-4 flex-row items-center">
      {GRADES.map(grade => (
        <View key={grade} className="px-px" style={{width: `${BANDS[grade].width}%`}}>
          <View className={`h-2 rounded-full ${BANDS[grade].paint}`} />
        </View>
      ))}
      {earlier !== null && (
        <View
          className="absolute -ml-0.5 h-4 w-1 rounded-full bg-soft"
          style={{left: `${percentAlong(insideBand(earlier))}%`}}
        />
      )}
      {position !== null && (
        <View
          className="absolute -ml-2 h-4 w-4 rounded-full border-4 border-ink bg-card"
          style={{left: `${percentAlong(insideBand(position))}%`}}
        />
      )}
    </View>
  );
}
