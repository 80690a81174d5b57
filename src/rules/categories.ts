/** The site's flat list of categories, arranged for the page. */

import { minBy, range, sumBy } from 'es-toolkit';
import type { Category } from '../../contract';

export interface Section {
  head: Category;
  categories: Category[];
}

/** Every category that any of the regions has, with their counts added up. */
export const combineCategories = (byRegion: Category[][]): Category[] => {
  const combined = new Map<string, Category>();
  for (const category of byRegion.flat()) {
    const earlier = combined.get(category.code);
    combined.set(
      category.code,
      earlier?.count === undefined
        ? earlier ?? category
        : { ...earlier, count: earlier.count + (category.count ?? 0) },
    );
  }
  return [...combined.values()];
};

export const sectionsOf = (all: readonly Category[]): Section[] => {
  const beneath = (code: string): Category[] =>
    all
      .filter(category => category.parentCode === code)
      .flatMap(category => [category, ...beneath(category.code)]);
  return all
    .filter(head => head.parentCode === null)
    .map(head => ({ head, categories: beneath(head.code) }));
};

/** Deals sections, in order, to whichever column is shortest so far. */
export const dealIntoColumns = (
  sections: Section[],
  count: number,
): Section[][] => {
  const columns = range(count).map((): Section[] => []);
  for (const section of sections) {
    minBy(columns, column =>
      sumBy(column, ({ categories }) => categories.length + 2),
    )?.push(section);
  }
  return columns;
};
