import type {ColourName} from '../themes/palettes';
import {TONES, type Tone} from '../themes/tones';
import {drawing, panel, stack, text, type Box, type OptionalBox} from './pdf/boxes';
import type {TextStyle} from './pdf/canvas';

export const TYPE = {
  title: {size: 24, weight: 'medium', colour: 'ink'},
  heading: {size: 14, weight: 'medium', colour: 'ink'},
  name: {size: 12, weight: 'medium', colour: 'ink'},
  strong: {size: 10, weight: 'medium', colour: 'ink'},
  body: {size: 10, weight: 'regular', colour: 'ink'},
  label: {size: 8.5, weight: 'medium', colour: 'soft'},
  caption: {size: 8.5, weight: 'regular', colour: 'soft'},
  tiny: {size: 7.5, weight: 'regular', colour: 'soft'},
} satisfies Record<string, TextStyle>;

export interface Toned {
  label: string;
  tone: Tone;
}

function groundOf(tone: Tone): ColourName {
  if (tone === 'neutral') return 'well';
  return tone === 'accent' ? 'tint' : `${tone}Ground`;
}

export function tonedText({label, tone}: Toned, style: TextStyle): Box {
  return text(label, {...style, colour: TONES[tone].text});
}

export function chip(words: Toned, style: TextStyle = TYPE.label): Box {
  return panel({padding: [7, 2.5], radius: 9, fill: groundOf(words.tone)}, tonedText(words, style));
}

export function notice(words: Toned, style: TextStyle = TYPE.strong): Box {
  return panel(
    {padding: [10, 7], radius: 8, fill: groundOf(words.tone)},
    stack(0, [tonedText(words, style)]),
  );
}

export function card(content: Box): Box {
  return panel({padding: [10, 10], radius: 12, stroke: 'line', strokeWidth: 1}, content);
}

export const RULE = drawing(0, (canvas, width) =>
  canvas.path(`M 0 0 H ${width}`, {stroke: 'line'}),
);

/** Joins a lead-in to the first of its boxes, so that it is never left alone at the foot of a page. */
export function ledBy(lead: OptionalBox, [first, ...rest]: Box[]): Box[] {
  return first ? [stack(7, [lead, first]), ...rest] : [];
}

export function section(title: string, boxes: Box[]): Box[] {
  return ledBy(stack(0, [drawing(8, () => undefined), text(title, TYPE.heading)]), boxes);
}
