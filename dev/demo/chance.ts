import {createHash} from 'node:crypto';

export interface Chance {
  random: () => number;
  /** A whole number, both ends included. */
  between: (low: number, high: number) => number;
  pick: <T>(items: readonly T[]) => T;
  weighted: <K extends string>(weights: Record<K, number>) => K;
  uuid: () => string;
}

/** Seeded chance: the same seed always gives the same draws. */
export function chanceFrom(...seed: (string | number)[]): Chance {
  let draws = 0;
  const bytes = (): Buffer =>
    createHash('sha256')
      .update(`${seed.join('/')}/${draws++}`)
      .digest();
  const random: Chance['random'] = () => bytes().readUInt32BE() / 2 ** 32;
  const between: Chance['between'] = (low, high) => low + Math.floor(random() * (high - low + 1));
  const pick = <T>(items: readonly T[]): T => items[between(0, items.length - 1)] as T;
  return {
    random,
    between,
    pick,
    weighted: <K extends string>(weights: Record<K, number>) =>
      pick(
        Object.entries<number>(weights).flatMap(([name, weight]) =>
          Array<K>(weight).fill(name as K),
        ),
      ),
    uuid: () =>
      bytes()
        .toString('hex')
        .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5'),
  };
}
