/** An ad's words as they were typed, and the rules that turn them into a posting. */

import { mapValues } from 'es-toolkit';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import {
  type Category,
  type FilterField,
  type Filters,
  MAX_FILTER_TEXT_LENGTH,
} from '../../../contract';
import {
  MAX_BODY_LENGTH,
  MAX_TITLE_LENGTH,
  type Posting,
} from '../../../contract/site';
import { countOf, formatCount } from '../money';
import { typedNumberSchema } from '../typedNumber';

/** Neither space nor one of the zero-width characters that pasting brings along. */
const SOME_INK = /[^\s\u200b-\u200f\u2060]/;

const typedAttributesSchema = z.record(
  z.string(),
  z.union([z.string(), z.boolean()]).optional(),
);
type TypedAttributes = z.infer<typeof typedAttributesSchema>;

export const typedWordingSchema = z.object({
  title: z.string(),
  price: z.string(),
  body: z.string(),
  locationText: z.string(),
  /** Includes what was typed under other categories, in case the seller goes back to one. */
  attributes: typedAttributesSchema,
});
export type TypedWording = z.infer<typeof typedWordingSchema>;
export type Wording = Pick<Posting, keyof TypedWording>;

export const NO_WORDING: TypedWording = {
  title: '',
  price: '',
  body: '',
  locationText: '',
  attributes: {},
};

export const isUnwritten = ({ attributes, ...texts }: TypedWording): boolean =>
  [...Object.values(texts), ...Object.values(attributes)].every(value =>
    typeof value === 'string' ? value.trim() === '' : !value,
  );

export const typedWordingOf = (wording: Wording): TypedWording => ({
  title: wording.title,
  price: String(wording.price ?? ''),
  body: wording.body,
  locationText: wording.locationText,
  attributes: mapValues(wording.attributes, value =>
    typeof value === 'number' ? String(value) : value,
  ),
});

/** As a person counts them: a flag or an accented letter is one. */
export const countCharacters = (text: string): number =>
  countGraphemes(text.trim());

const textOfAtMost = (limit: number): z.ZodString =>
  z
    .string()
    .trim()
    .superRefine((text, context) => {
      // No text has more characters than code units, so most keystrokes need no count.
      const excess = text.length > limit ? countCharacters(text) - limit : 0;
      if (excess > 0) {
        context.addIssue(
          `That is ${countOf(
            excess,
            'character',
          )} too many. The limit is ${formatCount(limit)}`,
        );
      }
    });

const priceSchema = typedNumberSchema.pipe(
  z
    .number('Enter a price, or 0 if it is free')
    .refine(Number.isInteger, 'Prices are whole numbers. Leave out the cents'),
);

/** Reads one typed value. Null means that the ad does not state it. */
const attributeSchema = ({
  type,
  options,
}: FilterField): z.ZodType<Filters[string] | null> => {
  const typedText = z.string().catch('');
  switch (type) {
    case 'range':
      return typedText.pipe(typedNumberSchema);
    case 'text':
      return typedText
        .pipe(textOfAtMost(MAX_FILTER_TEXT_LENGTH))
        .transform(text => text || null);
    case 'select':
      return z
        .enum(options ?? [])
        .nullable()
        .catch(null);
    case 'boolean':
      return z.boolean().nullable().catch(null);
  }
};

const attributesSchema = (
  fields: FilterField[],
): z.ZodType<Filters, TypedAttributes> => {
  const readers = fields.map(
    field => [field.key, attributeSchema(field)] as const,
  );
  return typedAttributesSchema.transform((typed, context) => {
    const attributes: Filters = {};
    for (const [key, reader] of readers) {
      const { data = null, error } = reader.safeParse(typed[key]);
      error?.issues.forEach(({ message }) =>
        context.addIssue({ code: 'custom', path: [key], message }),
      );
      if (data !== null) {
        attributes[key] = data;
      }
    }
    return attributes;
  });
};

export const wordingSchemaFor = (
  category: Category | null,
): z.ZodType<Wording, TypedWording> =>
  z.object({
    title: textOfAtMost(MAX_TITLE_LENGTH).regex(
      SOME_INK,
      'Give the ad a title',
    ),
    price:
      category?.hasPrice === false
        ? z.string().transform(() => null)
        : priceSchema,
    body: textOfAtMost(MAX_BODY_LENGTH).regex(SOME_INK, 'Write a description'),
    locationText: textOfAtMost(MAX_FILTER_TEXT_LENGTH),
    attributes: attributesSchema(category?.filterSchema ?? []),
  });
