import type {NormalBand} from '@plumbline/core';
import {isNotNil} from 'es-toolkit';
import type {TFunction} from 'i18next';
import {PROGRESS_LOOKS} from '../../screens/progress/looks';
import {TONES} from '../../themes/tones';
import {RULE, TYPE, chip, ledBy, tonedText} from '../parts';
import {aligned, drawing, row, stack, text, type Box, type OptionalBox} from '../pdf/boxes';
import {oval, roundedRect} from '../pdf/shapes';
import type {FigureOnPaper} from './resultsContent';

/** Measure, result, norm, change and verdict. */
const COLUMN_WIDTHS = [undefined, 90, 90, 120, 70];

function tableRow(cells: OptionalBox[]): Box {
  return row(
    10,
    COLUMN_WIDTHS.map((width, index) => [cells[index], width]),
    'middle',
  );
}

function normBar({value, lastTime, verdict}: FigureOnPaper, {from, to}: NormalBand): Box {
  const shown = [value, lastTime?.value, from, to].filter(isNotNil);
  const [least, most] = [Math.min(...shown), Math.max(...shown)];
  const margin = (most - least) / 4 || 1;
  return drawing(8, (canvas, width) => {
    const xOf = (figure: number): number =>
      (width * (figure - least + margin)) / (most - least + 2 * margin);
    const [start, end] = [from === null ? 0 : xOf(from), to === null ? width : xOf(to)];
    canvas.path(roundedRect(0, 1.5, width, 5, 2.5), {fill: 'well'});
    canvas.path(roundedRect(start, 1.5, Math.max(end - start, 2), 5, 2.5), {
      fill: 'goodFill',
      opacity: 0.35,
    });
    if (lastTime) canvas.path(oval(xOf(lastTime.value), 4, 2.8), {fill: 'card', stroke: 'soft'});
    canvas.path(oval(xOf(value), 4, 4), {
      fill: TONES[verdict?.tone ?? 'accent'].fill,
      stroke: 'card',
    });
  });
}

function figureRow(figure: FigureOnPaper, t: TFunction): Box {
  const {name, result, norm, band, lastTime, verdict} = figure;
  return stack(7, [
    RULE,
    tableRow([
      text(name, TYPE.body),
      text(result, TYPE.strong),
      stack(1, [band && normBar(figure, band), norm && text(norm, TYPE.tiny)]),
      lastTime
        ? stack(0, [
            tonedText(
              {label: lastTime.change, tone: PROGRESS_LOOKS[lastTime.progress].tone},
              TYPE.label,
            ),
            text(lastTime.words, TYPE.tiny),
          ])
        : text(t('reports:report.first'), TYPE.caption),
      verdict && aligned('right', chip(verdict)),
    ]),
  ]);
}

export function figureTable(figures: FigureOnPaper[], t: TFunction): Box[] {
  const headings = tableRow(
    ['measure', 'result', 'normal', 'change'].map(column =>
      text(t(`reports:report.${column}`), TYPE.label),
    ),
  );
  const headed =
    (box: Box): Box =>
    (width, type) => ({...box(width, type), runningHead: headings(width, type)});
  return ledBy(
    headings,
    figures.map(figure => headed(figureRow(figure, t))),
  );
}
