import {addDays, dayIn, timeIn, type Day} from '@plumbline/core';
import {range} from 'es-toolkit';
import type {Visit} from './visits';

const DAY_MINUTES = 24 * 60;
const [OPENING_HOUR, CLOSING_HOUR] = [7, 22];

/** A stretch of one day's column, in minutes on the wall clock. Without a visit it is free. */
export interface Block {
  day: Day;
  from: number;
  to: number;
  visit?: Visit;
}

export const minutesOf = (time: string): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** `HH:mm:ss`, for minutes short of a whole day. */
export const clockOf = (minutes: number): string =>
  new Date(minutes * 60_000).toISOString().slice(11, 19);

export const timeOf = (minutes: number): string => clockOf(minutes).slice(0, 5);

/** The visits' blocks on the given days. One that crosses midnight has a block on each side. */
export function bookedBlocks(visits: Visit[], days: Day[], timeZone: string): Block[] {
  return visits
    .flatMap(visit => {
      const {start, durationMin} = visit.booking;
      const day = dayIn(start, timeZone);
      const from = minutesOf(timeIn(start, timeZone));
      const to = from + durationMin;
      return [
        {day, from, to: Math.min(to, DAY_MINUTES), visit},
        {day: addDays(day, 1), from: 0, to: to - DAY_MINUTES, visit},
      ];
    })
    .filter(({day, from, to}) => to > from && days.includes(day));
}

/** The working day, stretched to take in every block. */
export function hoursShown(blocks: Block[]): number[] {
  return range(
    Math.min(OPENING_HOUR, ...blocks.map(({from}) => Math.floor(from / 60))),
    Math.max(CLOSING_HOUR, ...blocks.map(({to}) => Math.ceil(to / 60))),
  );
}

/** Each free hour, and the free half of an hour that is partly taken. */
export function freeBlocks(day: Day, booked: Block[]): Block[] {
  return hoursShown(booked).flatMap(hour => {
    const [first, second] = [hour * 60, hour * 60 + 30].filter(
      half => !booked.some(({from, to}) => from < half + 30 && to > half),
    );
    return first === undefined ? [] : {day, from: first, to: (second ?? first) + 30};
  });
}
