import {drawFigure, type Pose} from '@plumbline/core';
import {TYPE, card, chip, notice} from '../parts';
import {aligned, drawing, flow, row, stack, text, type Box} from '../pdf/boxes';
import {roundedRect} from '../pdf/shapes';

export interface ExerciseOnPaper {
  name: string;
  dose: string;
  frequency: string;
  steps: string[];
  reason: string | null;
  note: string;
  poses: {start: Pose; end: Pose} | null;
}

export interface CardLabels {
  start: string;
  end: string;
  weekdays: string[];
}

const PICTURES_WIDTH = 190;
const PICTURE_HEIGHT = 83;
const CAPTION_HEIGHT = 9;
const TICK_BOX = 14;
/** More than these run on in one paragraph, so that the card still fits a page. */
const MOST_LISTED_STEPS = 20;

function picture(pose: Pose, alongside: Pose, caption: string): Box {
  return drawing(PICTURE_HEIGHT, (canvas, width) => {
    canvas.path(roundedRect(0, 0, width, PICTURE_HEIGHT, 8), {fill: 'tint'});
    const shapes = drawFigure(pose, {width, height: PICTURE_HEIGHT - CAPTION_HEIGHT, alongside});
    canvas.clipped(width, PICTURE_HEIGHT, 8, () =>
      canvas.at(0, CAPTION_HEIGHT, () => {
        for (const {path, colour, opacity} of shapes) canvas.path(path, {fill: colour, opacity});
      }),
    );
    canvas.text(caption, 6, 11, TYPE.tiny);
  });
}

const tickBox = drawing(TICK_BOX, (canvas, width) =>
  canvas.path(roundedRect((width - TICK_BOX) / 2, 0, TICK_BOX, TICK_BOX, 3.5), {stroke: 'figure'}),
);

function week(weekdays: string[]): Box {
  return row(
    0,
    weekdays.map(day => [stack(1, [aligned('centre', text(day, TYPE.tiny)), tickBox])]),
  );
}

export function exerciseCard(
  {name, dose, frequency, steps, reason, note, poses}: ExerciseOnPaper,
  labels: CardLabels,
): Box {
  const pictures =
    poses &&
    row(6, [
      [picture(poses.start, poses.end, labels.start)],
      [picture(poses.end, poses.start, labels.end)],
    ]);
  const numbered = steps.map((step, index) =>
    row(0, [
      [text(`${index + 1}`, {...TYPE.strong, colour: 'accent'}), 15],
      [text(step, TYPE.body)],
    ]),
  );
  const words = stack(5, [
    text(name, TYPE.name),
    flow(4, [
      chip({label: dose, tone: 'accent'}, TYPE.strong),
      chip({label: frequency, tone: 'neutral'}, TYPE.strong),
    ]),
    steps.length > MOST_LISTED_STEPS ? text(steps.join(' · '), TYPE.body) : stack(1.5, numbered),
    note && notice({label: note, tone: 'mild'}, TYPE.body),
    reason && text(reason, TYPE.caption),
  ]);
  return card(row(14, [[stack(4, [pictures, week(labels.weekdays)]), PICTURES_WIDTH], [words]]));
}
