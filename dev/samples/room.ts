import {range} from 'es-toolkit';
import {CANVAS, limb, reach} from './shapes';

const DEFINITIONS = `
  <linearGradient id="wall" x2="1" y2="0.4"><stop stop-color="#F1F0EA"/><stop offset="1" stop-color="#D9DDD9"/></linearGradient>
  <linearGradient id="floor" x2="0" y2="1"><stop stop-color="#BE9C72"/><stop offset="1" stop-color="#D9BC94"/></linearGradient>
  <filter id="round" color-interpolation-filters="sRGB">
    <feGaussianBlur in="SourceAlpha" stdDeviation="8"/>
    <feOffset dx="-5" dy="-2" result="core"/>
    <feFlood flood-color="#3B1A0C" flood-opacity="0.5"/>
    <feComposite in2="core" operator="out"/>
    <feComposite in2="SourceGraphic" operator="atop"/>
  </filter>`;

const box = (x: number, y: number, width: number, height: number, fill: string): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="3" fill="${fill}"/>`;

export function canvas(...content: string[]): string {
  const {width, height} = CANVAS;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><defs>${DEFINITIONS}</defs>${content.join('')}</svg>`;
}

/** A studio whose wall bars and door frame give true verticals to straighten by. */
export function inRoom(person: string): string {
  const leaves = [150, 205, 168, 192, 180].map((heading, index) =>
    limb(
      [728, 950],
      reach([728, 950], heading, 130 + 24 * index),
      '0,3,3 0.5,15,15 0.8,10,10 1,1,1',
      index % 2 ? '#4F8A5B' : '#67A070',
    ),
  );
  return canvas(
    box(-9, -9, 918, 1020, 'url(#wall)'),
    box(-9, 1000, 918, 210, 'url(#floor)'),
    ...range(-6, 7).map(
      plank =>
        `<path d="M${490 + plank * 84} 1000L${510 + plank * 130} 1200" stroke="#8A6A42" opacity="0.25" stroke-width="2"/>`,
    ),
    box(-9, 972, 918, 30, '#FAFAF7'),
    ...range(110, 960, 70).map(y => box(-9, y, 150, 13, '#D8B684')),
    box(130, 60, 22, 950, '#C39D68'),
    box(800, 40, 120, 962, '#FAFAF7'),
    box(824, 64, 100, 938, '#A9BDC2'),
    box(838, 560, 52, 10, '#66737A'),
    ...leaves,
    '<path d="M692 940h72l-10 84h-52z" fill="#F4F1EA" filter="url(#round)"/>',
    person,
  );
}
