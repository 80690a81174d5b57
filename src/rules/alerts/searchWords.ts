/** A saved search in words: its name, its summary and its count. */

import { compact, upperFirst } from 'es-toolkit';
import { z } from 'zod';
import {
  ALL_CATEGORIES,
  type Category,
  type FilterField,
  type Filters,
  MAX_QUERY_LENGTH,
  MAX_SEARCH_NAME_LENGTH,
  type SearchTerms,
  searchTermsSchema,
} from '../../../contract';
import { filterFieldsOf, rangeKeysOf } from '../filters';
import { formatCount, formatPrice } from '../money';
import { withDots } from '../printedAd';
import { splitQuery } from '../unwantedWords';
import { MAX_NEW_COUNT } from './regionTally';

export const EVERY_CATEGORY_NAME = 'All categories';

const SUGGESTED_WORDS = 6;

export const searchNameFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Give the search a name')
    .max(
      MAX_SEARCH_NAME_LENGTH,
      `Use at most ${MAX_SEARCH_NAME_LENGTH} characters`,
    ),
});

export const searchFormSchema = searchTermsSchema.extend({
  ...searchNameFormSchema.shape,
  query: z
    .string()
    .trim()
    .max(MAX_QUERY_LENGTH, `Use at most ${MAX_QUERY_LENGTH} characters`),
});
export type NamedTerms = z.infer<typeof searchFormSchema>;

/** The words looked for, without the unwanted ones, or else the category. */
export const suggestName = (
  { query }: SearchTerms,
  category: Category | undefined,
): string => {
  const words = splitQuery(query).wanted.split(/[\s"]+/);
  return (
    upperFirst(compact(words).slice(0, SUGGESTED_WORDS).join(' ')) ||
    (category?.name ?? 'All classifieds')
  );
};

const describeRange = (
  field: FilterField,
  filters: Filters,
  currency: string | undefined,
): string | null => {
  const isPrice = field.key === 'price';
  const asPrice = (value: number): string =>
    currency ? formatPrice(value, currency) : formatCount(value);
  const [min, max] = rangeKeysOf(field).map(key => {
    const value = filters[key];
    return typeof value === 'number' && (isPrice ? asPrice : String)(value);
  });
  if (!min && !max) {
    return null;
  }
  const span = max ? `${min || 'up'} to ${max}` : `from ${min}`;
  return isPrice && currency ? span : `${field.label} ${span}`;
};

export const describeCategory = (
  code: string,
  category: Category | undefined,
): string =>
  code === ALL_CATEGORIES
    ? EVERY_CATEGORY_NAME
    : category?.name ?? upperFirst(code);

/** "up to $5,000 · Has a picture · Make: Honda" */
export const describeFilters = (
  filters: Filters,
  category: Category | undefined,
  currency: string | undefined,
): string =>
  withDots(
    ...filterFieldsOf(category).map(field => {
      const value = filters[field.key];
      if (field.type === 'range') {
        return describeRange(field, filters, currency);
      }
      return value === true
        ? field.label
        : Boolean(value) && `${field.label}: ${value}`;
    }),
  );

export const describeNewCount = (count: number): string =>
  `${count}${count >= MAX_NEW_COUNT ? '+' : ''} new`;

/** Follows "every". */
export const describeInterval = (hours: number): string =>
  hours === 1 ? 'hour' : `${hours} hours`;
