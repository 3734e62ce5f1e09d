import {NO_MARKUP, readPosture} from '@plumbline/core';
import fc from 'fast-check';
import {expect, it} from 'vitest';
import {fittedSize, landmarkUnder, onStage, pinched, slid} from './framing';

const whole = (min, max) => fc.integer({min, max});
const size = (min, max) => fc.record({width: whole(min, max), height: whole(min, max)});
const spot = fc.record({x: whole(0, 300), y: whole(0, 300)});
const anyFraming = fc.record({
  stage: size(300, 1200),
  picture: fc
    .tuple(size(200, 9000), whole(-15, 15))
    .map(([sides, straightenDeg]) => ({...sides, straightenDeg})),
  zoom: fc.record({
    scale: whole(10, 80).map(tenths => tenths / 10),
    x: whole(-900, 900),
    y: whole(-900, 900),
  }),
});
const near = ({x, y}) => ({x: expect.closeTo(x, 6), y: expect.closeTo(y, 6)});

it('reads 6° from taps that are 6° apart on screen, at any aspect ratio, zoom and letterbox', () => {
  fc.assert(
    fc.property(anyFraming, spot, fc.constantFrom('front', 'back'), (framing, right, view) => {
      const left = {
        x: right.x + (view === 'front' ? 100 : -100),
        y: right.y + 100 * Math.tan(Math.PI / 30),
      };
      const points = [
        {name: 'acromion.R', ...landmarkUnder(right, framing)},
        {name: 'acromion.L', ...landmarkUnder(left, framing)},
      ];
      const [{value, path}] = readPosture({...NO_MARKUP, ...framing.picture, view, points});
      expect(value).toBe(6);
      expect(path.map(pixel => onStage(pixel, framing))).toEqual([near(left), near(right)]);
    }),
  );
});

it('keeps what is between the fingers in place through a pinch', () => {
  fc.assert(
    fc.property(anyFraming, spot, whole(1, 100), (framing, focus, tenths) => {
      const zoom = pinched(framing.zoom, focus, tenths / 10, framing.stage);
      expect(landmarkUnder(focus, {...framing, zoom})).toEqual(near(landmarkUnder(focus, framing)));
    }),
  );
});

it('slides the picture as far as its edge and no further', () => {
  const stage = {width: 400, height: 400};
  const fitted = fittedSize(stage, {width: 900, height: 1200});
  expect(slid({scale: 2, x: 0, y: 0}, {x: 999, y: -999}, stage, fitted)).toEqual({
    scale: 2,
    x: 100,
    y: -200,
  });
});
