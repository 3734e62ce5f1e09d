import type {TFunction} from 'i18next';
import {
  BODY_BOX,
  BODY_OUTLINE,
  BODY_VIEWS,
  markedSpots,
  type BodyMark,
  type BodyView,
} from '../../components/BodyMapShapes';
import {TONES} from '../../themes/tones';
import {TYPE} from '../parts';
import {aligned, drawing, row, stack, text, type Box} from '../pdf/boxes';
import {oval} from '../pdf/shapes';

const HEIGHT = 150;
const SCALE = HEIGHT / BODY_BOX.height;
const HALO = 1.45;
export const BODY_MAP_WIDTH = 2 * BODY_BOX.width * SCALE;

function figure(view: BodyView, marks: BodyMark[], t: TFunction): Box {
  const [onLeft, onRight] = view === 'front' ? ['R', 'L'] : ['L', 'R'];
  return drawing(HEIGHT - 6, (canvas, width) => {
    canvas.at(
      0,
      -4,
      () => {
        canvas.path(BODY_OUTLINE, {fill: 'well', stroke: 'figure', strokeWidth: 5});
        for (const {cx, cy, rx, ry, tone} of markedSpots(view, marks)) {
          canvas.path(oval(cx, cy, rx * HALO, ry * HALO), {fill: TONES[tone].fill, opacity: 0.25});
          canvas.path(oval(cx, cy, rx, ry), {fill: TONES[tone].fill});
        }
      },
      SCALE,
    );
    canvas.text(t(`analysis:map.${onLeft}`), 12, 18, TYPE.tiny);
    canvas.text(t(`analysis:map.${onRight}`), width - 17, 18, TYPE.tiny);
  });
}

export function bodyMap(marks: BodyMark[], t: TFunction): Box {
  return row(
    0,
    BODY_VIEWS.map(view => [
      stack(0, [
        figure(view, marks, t),
        aligned('centre', text(t(`reports:report.${view}`), TYPE.tiny)),
      ]),
    ]),
  );
}
