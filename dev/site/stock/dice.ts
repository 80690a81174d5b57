/** Seeded choices, so that a region has the same ads at every start. */

import { crc32 } from 'node:zlib';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export interface Dice {
  /** A whole number, both ends included. */
  between(min: number, max: number): number;
  chance(probability: number): boolean;
  pick<T>(choices: readonly T[]): T;
  /** Like `pick`, but no choice comes up again until all the others have. */
  deal<T>(choices: readonly T[]): T;
}

export const createDice = (seed: string): Dice => {
  const generator = xoroshiro128plus(crc32(seed));
  const decks = new Map<readonly unknown[], unknown[]>();
  const between: Dice['between'] = (min, max) =>
    unsafeUniformIntDistribution(min, max, generator);
  return {
    between,
    chance: probability => between(0, 999) < probability * 1000,
    pick: <T>(choices: readonly T[]) =>
      choices[between(0, choices.length - 1)] as T,
    deal: <T>(choices: readonly T[]) => {
      const left = decks.get(choices);
      const deck = left?.length ? left : [...choices];
      decks.set(choices, deck);
      return deck.splice(between(0, deck.length - 1), 1)[0] as T;
    },
  };
};
