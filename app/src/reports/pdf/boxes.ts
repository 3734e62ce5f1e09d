import {compact, sumBy} from 'es-toolkit';
import type {Canvas, Paint, TextStyle} from './canvas';
import {roundedRect} from './shapes';
import type {Typesetter} from './typesetter';
import {wrapLines} from './wrapLines';

/** Something that has been measured. It draws itself from the origin. */
export interface Block {
  width: number;
  height: number;
  draw: (canvas: Canvas) => void;
  /** Goes above this block if it opens a page, as a table's headings do. */
  runningHead?: Block;
}

/** Something that can be laid out in any width. It may take less than it is given. */
export type Box = (width: number, type: Typesetter) => Block;
export type OptionalBox = Box | false | null | undefined | '';

interface Placed {
  block: Block;
  x: number;
  y: number;
}

const LEADING = 1.36;

function group(width: number, placed: Placed[]): Block {
  return {
    width,
    height: Math.max(0, ...placed.map(({block, y}) => y + block.height)),
    draw: canvas => {
      for (const {block, x, y} of placed) canvas.at(x, y, () => block.draw(canvas));
    },
  };
}

export function text(words: string, style: TextStyle): Box {
  return (width, type) => {
    const {size, weight} = style;
    const widthOf = (piece: string): number => type.widthOf(piece, weight) * size;
    const lines = wrapLines(type.printable(words), width, widthOf);
    return {
      width: Math.max(0, ...lines.map(widthOf)),
      height: lines.length * size * LEADING,
      draw: canvas =>
        lines.forEach((line, index) =>
          canvas.text(line, 0, size * (index * LEADING + 1.03), style),
        ),
    };
  };
}

export function drawing(
  height: number,
  draw: (canvas: Canvas, width: number, type: Typesetter) => void,
): Box {
  return (width, type) => ({width, height, draw: canvas => draw(canvas, width, type)});
}

export function stack(gap: number, boxes: OptionalBox[]): Box {
  return (width, type) => {
    let next = 0;
    const placed = compact(boxes).map(box => {
      const [block, y] = [box(width, type), next];
      next += block.height + gap;
      return {block, x: 0, y};
    });
    return group(width, placed);
  };
}

/** A column without a width shares what the others leave. */
export type Column = [box: OptionalBox, width?: number];

export function row(gap: number, columns: Column[], align: 'top' | 'middle' = 'top'): Box {
  return (width, type) => {
    const left = width - gap * (columns.length - 1) - sumBy(columns, ([, fixed]) => fixed ?? 0);
    const share = left / columns.filter(([, fixed]) => fixed === undefined).length;
    let next = 0;
    const cells = columns.flatMap(([box, given = share]) => {
      const x = next;
      next += given + gap;
      return box ? {block: box(given, type), x} : [];
    });
    const height = Math.max(...cells.map(({block}) => block.height));
    return group(
      width,
      cells.map(cell => ({...cell, y: align === 'top' ? 0 : (height - cell.block.height) / 2})),
    );
  };
}

/** Side by side at their own widths, on as many lines as that takes. */
export function flow(gap: number, boxes: OptionalBox[]): Box {
  return (width, type) => {
    let [x, y, bottom] = [0, 0, 0];
    const placed = compact(boxes).map(box => {
      const block = box(width, type);
      if (x > 0 && x + block.width > width) [x, y] = [0, bottom + gap];
      const here = {block, x, y};
      [x, bottom] = [x + block.width + gap, Math.max(bottom, y + block.height)];
      return here;
    });
    return group(width, placed);
  };
}

export function aligned(to: 'centre' | 'right', box: Box): Box {
  return (width, type) => {
    const block = box(width, type);
    return group(width, [{block, x: (width - block.width) / (to === 'centre' ? 2 : 1), y: 0}]);
  };
}

export function panel(
  {
    padding: [padX, padY],
    radius = 0,
    ...paint
  }: Paint & {padding: [number, number]; radius?: number},
  box: Box,
): Box {
  return (given, type) => {
    const block = box(given - 2 * padX, type);
    const [width, height] = [block.width + 2 * padX, block.height + 2 * padY];
    return {
      width,
      height,
      draw: canvas => {
        canvas.path(roundedRect(0, 0, width, height, radius), paint);
        canvas.at(padX, padY, () => block.draw(canvas));
      },
    };
  };
}
