import * as pdf from '@cantoo/pdf-lib';
import {memoize} from 'es-toolkit';
import type {ColourName, Theme} from '../../themes/palettes';
import type {Typesetter, Weight} from './typesetter';

export type Matrix = [number, number, number, number, number, number];

export interface Paint {
  fill?: ColourName;
  stroke?: ColourName;
  strokeWidth?: number;
  opacity?: number;
}

export interface TextStyle {
  size: number;
  weight: Weight;
  colour: ColourName;
}

/** One page, in points from its top left corner, as on a screen. */
export interface Canvas {
  /** Takes an SVG path. */
  path: (path: string, paint: Paint) => void;
  text: (line: string, x: number, baseline: number, style: TextStyle) => void;
  /** Fills the unit square. */
  image: (image: pdf.PDFImage) => void;
  /** The app's gradient, over everything that is not clipped away. */
  gradient: (width: number, height: number) => void;
  at: (x: number, y: number, draw: () => void, scale?: number) => void;
  transformed: (matrices: Matrix[], draw: () => void) => void;
  /** To a rounded rectangle at the origin. */
  clipped: (width: number, height: number, radius: number, draw: () => void) => void;
}

const UPSIDE_DOWN: Matrix = [1, 0, 0, -1, 0, 0];

const channelsOf = (hex: string): [number, number, number] =>
  [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16) / 255) as [number, number, number];

function roundedOutline(width: number, height: number, radius: number): pdf.PDFOperator[] {
  // How far from a corner a quarter circle's Bézier handles lie.
  const handle = radius * 0.448;
  return [
    pdf.moveTo(width - radius, 0),
    pdf.appendBezierCurve(width - handle, 0, width, handle, width, radius),
    pdf.lineTo(width, height - radius),
    pdf.appendBezierCurve(width, height - handle, width - handle, height, width - radius, height),
    pdf.lineTo(radius, height),
    pdf.appendBezierCurve(handle, height, 0, height - handle, 0, height - radius),
    pdf.lineTo(0, radius),
    pdf.appendBezierCurve(0, handle, handle, 0, radius, 0),
  ];
}

export function canvasOn(page: pdf.PDFPage, type: Typesetter, theme: Theme): Canvas {
  const {context} = page.doc;
  const rgbOf = (name: ColourName): pdf.RGB => pdf.rgb(...channelsOf(theme.colours[name]));
  const fontKey = memoize((font: pdf.PDFFont) => page.node.newFontDictionary('F', font.ref));
  const opacityKey = memoize((opacity: number) =>
    page.node.newExtGState('GS', context.obj({ca: opacity, CA: opacity})),
  );

  function within(setUp: pdf.PDFOperator[], draw: () => void): void {
    page.pushOperators(pdf.pushGraphicsState(), ...setUp);
    draw();
    page.pushOperators(pdf.popGraphicsState());
  }

  const transformed: Canvas['transformed'] = (matrices, draw) =>
    within(
      matrices.map(matrix => pdf.concatTransformationMatrix(...matrix)),
      draw,
    );

  page.pushOperators(
    pdf.concatTransformationMatrix(1, 0, 0, -1, 0, page.getHeight()),
    pdf.setLineJoin(pdf.LineJoinStyle.Round),
  );

  return {
    path: (path, {fill, stroke, strokeWidth = 0.75, opacity}) =>
      page.pushOperators(
        ...pdf.drawSvgPath(path, {
          x: 0,
          y: 0,
          scale: 1,
          // The library turns a path over for an ordinary page, which this one is not.
          matrix: UPSIDE_DOWN,
          color: fill && rgbOf(fill),
          borderColor: stroke && rgbOf(stroke),
          borderWidth: stroke ? strokeWidth : 0,
          borderLineCap: pdf.LineCapStyle.Round,
          graphicsState: opacity === undefined ? undefined : opacityKey(opacity),
        }),
      ),

    text: (line, x, baseline, {size, weight, colour}) =>
      page.pushOperators(
        pdf.beginText(),
        pdf.setFillingRgbColor(...channelsOf(theme.colours[colour])),
        pdf.setTextMatrix(1, 0, 0, -1, x, baseline),
        ...type
          .runsOf(line, weight)
          .flatMap(({hex, font}) => [
            pdf.setFontAndSize(fontKey(font), size),
            pdf.showText(pdf.PDFHexString.of(hex)),
          ]),
        pdf.endText(),
      ),

    image: ({ref}) =>
      transformed([[1, 0, 0, -1, 0, 1]], () =>
        page.pushOperators(pdf.drawObject(page.node.newXObject('Image', ref))),
      ),

    gradient: (width, height) => {
      const [, from, to] = theme.gradient;
      const shading = {
        ShadingType: 2,
        ColorSpace: 'DeviceRGB',
        Coords: [0, 0, width, height],
        Function: {FunctionType: 2, Domain: [0, 1], N: 1, C0: channelsOf(to), C1: channelsOf(from)},
      };
      page.node
        .normalizedEntries()
        .Resources.set(pdf.PDFName.of('Shading'), context.obj({Gradient: shading}));
      page.pushOperators(
        pdf.PDFOperator.of(pdf.PDFOperatorNames.ShadingFill, [pdf.PDFName.of('Gradient')]),
      );
    },

    at: (x, y, draw, scale = 1) => transformed([[scale, 0, 0, scale, x, y]], draw),
    transformed,
    clipped: (width, height, radius, draw) =>
      within([...roundedOutline(width, height, radius), pdf.clip(), pdf.endPath()], draw),
  };
}
