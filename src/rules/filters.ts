/** The filter form: which fields a category offers, and how typed values become a search's filters. */

import { z } from 'zod';
import {
  type Category,
  type FilterField,
  type Filters,
  MAX_FILTER_TEXT_LENGTH,
} from '../../contract';
import { readTypedNumber } from './typedNumber';

const PRICE: FilterField = {
  key: 'price',
  label: 'Price',
  type: 'range',
  options: null,
};
const EVERY_CATEGORY: FilterField[] = [
  { key: 'hasImage', label: 'Has a picture', type: 'boolean', options: null },
  { key: 'postedToday', label: 'Posted today', type: 'boolean', options: null },
];

export const filterFieldsOf = (
  category: Category | undefined,
): FilterField[] => [
  ...(category?.hasPrice === false ? [] : [PRICE]),
  ...EVERY_CATEGORY,
  ...(category?.filterSchema ?? []),
];

export const rangeKeysOf = ({
  key,
}: FilterField): [min: string, max: string] => [`${key}Min`, `${key}Max`];

export const filterKeysOf = (field: FilterField): string[] =>
  field.type === 'range' ? rangeKeysOf(field) : [field.key];

/** A range counts once, whichever of its ends are set. */
export const countFilters = (filters: Filters): number =>
  new Set(Object.keys(filters).map(key => key.replace(/(Min|Max)$/, ''))).size;

export type TypedFilters = Record<string, string | boolean>;

export const typedFiltersOf = (
  fields: FilterField[],
  filters: Filters,
): TypedFilters =>
  Object.fromEntries(
    fields.flatMap(field =>
      filterKeysOf(field).map(key => [
        key,
        field.type === 'boolean'
          ? filters[key] === true
          : String(filters[key] ?? ''),
      ]),
    ),
  );

export const filterFormSchema = (
  fields: FilterField[],
): z.ZodType<Filters, TypedFilters> =>
  z
    .record(z.string(), z.union([z.string(), z.boolean()]))
    .transform((typed, context) => {
      const filters: Filters = {};
      const refuse = (key: string, message: string): void =>
        context.addIssue({ code: 'custom', path: [key], message });

      const readRange = ([minKey, maxKey]: [string, string]): void => {
        for (const key of [minKey, maxKey]) {
          const reading = readTypedNumber(String(typed[key] ?? ''));
          if ('problem' in reading) {
            refuse(key, reading.problem);
          } else if (reading.value !== null) {
            filters[key] = reading.value;
          }
        }
        if (Number(filters[minKey]) > Number(filters[maxKey])) {
          refuse(minKey, 'The minimum is above the maximum');
        }
      };

      for (const field of fields) {
        const entered = typed[field.key];
        const value = typeof entered === 'string' ? entered.trim() : entered;
        if (field.type === 'range') {
          readRange(rangeKeysOf(field));
        } else if (String(value).length > MAX_FILTER_TEXT_LENGTH) {
          refuse(field.key, `Use at most ${MAX_FILTER_TEXT_LENGTH} characters`);
        } else if (value) {
          filters[field.key] = value;
        }
      }
      return filters;
    });
