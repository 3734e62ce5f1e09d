import type {Landmark, Markup, PicturePoint, PictureSize} from '@plumbline/core';
import {clamp, round} from 'es-toolkit';

/** The landmark editor's state. Every step links to the one before, which is where Undo goes. */
export interface Editing {
  /** The points to be placed, in order. */
  names: string[];
  markup: Markup;
  /** The point that the next tap places. */
  target: string | null;
  /** The point that the arrows move. */
  selected: string | null;
  before: Editing | null;
}

/** An arrow's step, as a share of the picture's long edge: about 0.3° across the shoulders. */
const NUDGE = 0.001;

function nextOpen(names: string[], {points}: Markup, after = ''): string | null {
  const isOpen = (name: string): boolean => !points.some(point => point.name === name);
  return names.slice(names.indexOf(after) + 1).find(isOpen) ?? null;
}

export function startEditing(names: string[], markup: Markup): Editing {
  return {names, markup, target: nextOpen(names, markup), selected: null, before: null};
}

export function withPoints(now: Editing, points: Landmark[]): Editing {
  return {...now, markup: {...now.markup, points}, selected: null, before: now};
}

const otherPoints = ({markup}: Editing, name: string): Landmark[] =>
  markup.points.filter(point => point.name !== name);

export function placed(now: Editing, {name, x, y}: Landmark): Editing {
  const stored = (share: number): number => round(clamp(share, 0, 1), 6);
  const isOnlyTouched = now.markup.points.some(
    point => point.name === name && Math.hypot(point.x - x, point.y - y) < 1e-6,
  );
  const points = [...otherPoints(now, name), {name, x: stored(x), y: stored(y)}];
  const next = isOnlyTouched ? now : withPoints(now, points);
  const target = name === now.target ? nextOpen(now.names, next.markup, name) : now.target;
  return {...next, target, selected: name};
}

export function removed(now: Editing, name: string): Editing {
  return withPoints(now, otherPoints(now, name));
}

export function skipped(now: Editing): Editing {
  return {...now, target: now.target && nextOpen(now.names, now.markup, now.target), before: now};
}

export function chosen(now: Editing, name: string): Editing {
  const isPlaced = now.markup.points.some(point => point.name === name);
  return {...now, target: name, selected: isPlaced ? name : null};
}

export function nudged(now: Editing, way: PicturePoint, {width, height}: PictureSize): Editing {
  const point = now.markup.points.find(({name}) => name === now.selected);
  if (!point) return now;
  const pixels = NUDGE * Math.max(width, height);
  return placed(now, {
    ...point,
    x: point.x + (way.x * pixels) / width,
    y: point.y + (way.y * pixels) / height,
  });
}

/** A run of turns is one step to undo. */
export function turned(now: Editing, straightenDeg: number): Editing {
  const wasTurning =
    now.before !== null && now.before.markup.straightenDeg !== now.markup.straightenDeg;
  return {...now, markup: {...now.markup, straightenDeg}, before: wasTurning ? now.before : now};
}
