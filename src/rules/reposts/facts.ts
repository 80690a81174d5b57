/** Whether two ads state facts that cannot both hold of one item. */

import { intersection } from 'es-toolkit';
import type { Listing } from '../../../contract';
import { fold } from '../text';
import { among } from '../vocabulary';

/** An item is one of each line. */
const CHOICES = [
  'beige black blue brown burgundy charcoal gold gray green grey maroon navy orange pink purple red silver tan white yellow',
  'automatic manual stick',
  'convertible coupe hatchback sedan wagon',
  'diesel electric gas hybrid',
  'awd fwd rwd',
  'cloth fabric leather velvet',
  'cherry mahogany maple oak pine teak walnut',
  'twin queen king',
  'small medium large',
  'upstairs downstairs upper lower',
  'north south east west',
];
const choiceOf = new Map(
  CHOICES.flatMap(line => line.split(' ').map(word => [word, line] as const)),
);
const isCount = among(
  'one two three four five six first second third fourth fifth ground top',
);
const isLabel = among('apartment apt building grade plan size suite unit');
const isStreet = among('ave avenue blvd rd st street');
const SMALL_NUMBER = /^\d\d?$/;

export const hasDigit = (word: string): boolean => /\d/.test(word);

const plainValue = (value: string): string => fold(value).replace(/[\s,]/g, '');

export const attributesClash = (a: Listing, b: Listing): boolean =>
  a.attributes.some(({ label, value }) => {
    const others = b.attributes.filter(other => other.label === label);
    return (
      others.length > 0 &&
      others.every(
        other =>
          other.value !== value &&
          plainValue(other.value) !== plainValue(value),
      ) &&
      !/price|^rent|available/i.test(label)
    );
  });

/** What a word tells of. A small number or a letter says little without its neighbour: "2 bed", "unit B". */
const topicsOf = (word: string, previous = '', next = ''): string[] => {
  if (
    (word.length === 1 && isLabel(previous)) ||
    SMALL_NUMBER.test(word) ||
    isCount(word)
  ) {
    return [`${previous} _`, `_ ${next}`];
  }
  if (isStreet(next)) {
    return ['street'];
  }
  const topic = hasDigit(word) ? 'number' : choiceOf.get(word);
  return topic ? [topic] : [];
};

/** One says "90k miles" or "silver" where the other says "120k miles" or "black". */
export const factsClash = (a: string[], b: string[]): boolean => {
  const surplus = new Map<string, number>();
  a.forEach(word => surplus.set(word, (surplus.get(word) ?? 0) + 1));
  b.forEach(word => surplus.set(word, (surplus.get(word) ?? 0) - 1));
  const ownTopics = (words: string[], sign: number): string[] =>
    words.flatMap((word, at) =>
      sign * surplus.get(word)! > 0
        ? topicsOf(word, words[at - 1], words[at + 1])
        : [],
    );
  return intersection(ownTopics(a, 1), ownTopics(b, -1)).length > 0;
};
