import {groupBy, median} from 'es-toolkit';

/** Columns to each side of the centre. */
export const HALF_COLUMNS = 8;

export interface DotLayout {
  centre: number;
  /** The span of values that one column stands for. */
  step: number;
  tallest: number;
  dots: {value: number; column: number; level: number}[];
}

/** Stacks values in columns around the reference, or around their median where there is none. */
export function layOutDots(
  values: number[],
  reference: number | null,
  tolerance: number,
): DotLayout {
  const centre = reference ?? Math.round(median(values));
  const farthest = Math.max(tolerance, ...values.map(value => Math.abs(value - centre)));
  // At the finest scale the tolerance ends between two columns, so no dot sits on the wrong side of it.
  const finest = tolerance / 2.5;
  const step = finest * Math.ceil(farthest / (finest * HALF_COLUMNS));
  const columnOf = (value: number): number =>
    Math.sign(value - centre) * Math.ceil(Math.abs(value - centre) / step - 0.5);
  const columns = Object.values(groupBy(values, columnOf));
  return {
    centre,
    step,
    tallest: Math.max(1, ...columns.map(({length}) => length)),
    dots: columns.flatMap(stack =>
      stack.map((value, level) => ({value, column: columnOf(value), level})),
    ),
  };
}
