/** The editor's steps, and where in them each of the site's objections belongs. */

import { groupBy } from 'es-toolkit';
import type { Category } from '../../../contract';
import type { Rejection } from '../../../contract/site';

export const EDITOR_STEPS = ['Category', 'Details', 'Photos', 'Proof'] as const;
export type EditorStep = (typeof EDITOR_STEPS)[number];

export type WordingField =
  | 'title'
  | 'price'
  | 'body'
  | 'locationText'
  | `attributes.${string}`;

/** In the order in which the form shows them. */
export const wordingFieldsOf = (category: Category): WordingField[] => [
  'title',
  ...(category.hasPrice === false ? [] : (['price'] as const)),
  'body',
  'locationText',
  ...category.filterSchema.map(({ key }) => `attributes.${key}` as const),
];

export interface Objection {
  step: EditorStep;
  /** Null stands at the head of its step. */
  field: WordingField | null;
  message: string;
}

const stepOf = (requestKey: string): EditorStep => {
  if (requestKey === 'regionId' || requestKey === 'categoryCode') {
    return 'Category';
  }
  return requestKey.startsWith('imageUrls') ? 'Photos' : 'Details';
};

/** One objection for each place, from the first step's head to the last step's. None is dropped. */
export const placeRejections = (
  rejections: Rejection[],
  category: Category,
): Objection[] => {
  const fields = wordingFieldsOf(category);
  const byPlace = groupBy(
    rejections,
    ({ field }) => fields.find(each => each === field) ?? stepOf(field ?? ''),
  );
  return EDITOR_STEPS.flatMap(step =>
    [null, ...(step === 'Details' ? fields : [])].flatMap(field => {
      const messages = byPlace[field ?? step]?.map(({ message }) => message);
      return messages ? { step, field, message: messages.join('\n') } : [];
    }),
  );
};
