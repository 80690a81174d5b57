/** The categories that take ads, by section, narrowed to what the seller has typed. */

import type { Category } from '../../../contract';
import { type Section, sectionsOf } from '../categories';
import { fold, wordsOf } from '../text';

export const postableSections = (all: Category[], typed: string): Section[] => {
  const parents = new Set(all.map(({ parentCode }) => parentCode));
  const wanted = wordsOf(typed).filter(word => word !== 'and');
  return sectionsOf(all)
    .map(({ head, categories }) => ({
      head,
      categories: [head, ...categories].filter(
        ({ code, name }) =>
          !parents.has(code) &&
          wanted.every(word => fold(`${head.name} ${name}`).includes(word)),
      ),
    }))
    .filter(({ categories }) => categories.length > 0);
};
