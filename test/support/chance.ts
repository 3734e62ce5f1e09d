import {createHash} from 'node:crypto';

/** Seeded chance: the same seed always gives the same draws. */
export function chanceFrom(...seed: (string | number)[]) {
  let draws = 0;
  const bytes = () =>
    createHash('sha256')
      .update(`${seed.join('/')}/${draws++}`)
      .digest();
  const random = () => bytes().readUInt32BE() / 2 ** 32;
  const between = (low: number, high: number) => low + Math.floor(random() * (high - low + 1));
  return {
    random,
    between,
    pick: <T>(items: readonly T[]): T => items[between(0, items.length - 1)],
    weighted: <K extends string>(weights: Record<K, number>): K => {
      const names = Object.entries<number>(weights).flatMap(([name, weight]) =>
        Array(weight).fill(name),
      );
      return names[between(0, names.length - 1)];
    },
    uuid: () =>
      bytes()
        .toString('hex')
        .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5'),
  };
}

export type Chance = ReturnType<typeof chanceFrom>;
