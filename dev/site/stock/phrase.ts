/** Settles a phrase's `(either|or)`, `2..9`, `<fact>` and `$40`, which is printed in local money. */

import { memoize } from 'es-toolkit';
import { formatPrice } from '../../../src/rules/money';
import type { Dice } from './dice';
import { localAmount } from './prices';

export type Facts = Record<string, string>;

export interface Wording {
  dice: Dice;
  facts: Facts;
  currency: string;
}

type Speaker = (wording: Wording) => string;

const OPEN_PART = /(\$?(?:\([^()|]*\|[^()]*\)|\d+\.\.\d+)|\$\d+|<\w+>)/;

const compileOpenPart = (part: string): Speaker => {
  const inside = part.slice(1, -1);
  if (part.startsWith('$')) {
    const dollars = compile(part.slice(1));
    return wording =>
      formatPrice(
        localAmount(Number(dollars(wording)), wording.currency),
        wording.currency,
      );
  }
  if (part.startsWith('(')) {
    const choices = inside.split('|').map(choice => compile(choice));
    return wording => wording.dice.pick(choices)(wording);
  }
  if (part.startsWith('<')) {
    return ({ facts }) => facts[inside] ?? part;
  }
  const [min = 0, max = 0] = part.split('..').map(Number);
  return ({ dice }) => String(dice.between(min, max));
};

const compile = memoize((phrase: string): Speaker => {
  const parts = phrase
    .split(OPEN_PART)
    .map(
      (part, index): Speaker =>
        index % 2 ? compileOpenPart(part) : () => part,
    );
  return wording => parts.reduce((text, part) => text + part(wording), '');
});

export const say = (phrase: string, wording: Wording): string =>
  compile(phrase)(wording);
