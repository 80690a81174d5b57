/** What the site objects to in a posting, in its own words. */

import { countGraphemes } from 'unicode-segmenter/grapheme';
import type { Filters } from '../../../contract';
import {
  MAX_BODY_LENGTH,
  MAX_TITLE_LENGTH,
  type Posting,
  type Rejection,
} from '../../../contract/site';
import { categoriesByCode } from '../categories';
import type { SiteField } from '../fields';
import { regionsById } from '../regions';

type Objection = string | false;

const PHONE_NUMBER = /\d{3}\)?[ .-]?\d{3}[ .-]\d{4}/;
const UNSAFE_PAYMENT = /\b(wire transfer|western union)\b/i;
const PROHIBITED = /\b(fireworks|ammunition)\b/i;
const FIRST_MODEL_YEAR = 1900;
const MAX_PRICE = 999_999_999;

const lengthObjection = (
  name: string,
  text: string,
  limit: number,
): Objection =>
  text.trim()
    ? countGraphemes(text) > limit &&
      `Your ${name} runs past our limit of ${limit} characters.`
    : `Every posting needs a ${name}.`;

const attributeObjection = (
  field: SiteField | undefined,
  value: Filters[string],
): Objection => {
  if (!field) {
    return 'This category does not take that detail.';
  }
  if (field.key === 'year') {
    const latest = new Date().getFullYear() + 1;
    const isModelYear =
      typeof value === 'number' && value >= FIRST_MODEL_YEAR && value <= latest;
    return (
      !isModelYear &&
      `Model year must be between ${FIRST_MODEL_YEAR} and ${latest}.`
    );
  }
  const fits = {
    range: typeof value === 'number' && value >= 0,
    select: field.options?.some(option => option === value),
    boolean: typeof value === 'boolean',
    text: typeof value === 'string',
  }[field.type];
  return !fits && `We do not recognize "${value}" for ${field.attribute}.`;
};

export const review = (posting: Posting): Rejection[] => {
  const { title, body, price } = posting;
  const region = regionsById.get(posting.regionId);
  const category = categoriesByCode.get(posting.categoryCode);
  if (!region) {
    return [
      { field: 'regionId', message: 'We have no edition in that region.' },
    ];
  }
  if (!category?.isOfferedIn(region)) {
    return [
      {
        field: 'categoryCode',
        message: `That category takes no postings in ${region.name}.`,
      },
    ];
  }

  const rejections: Rejection[] = [];
  const check = (field: string | null, message: Objection): void => {
    if (message) {
      rejections.push({ field, message });
    }
  };
  check('title', lengthObjection('title', title, MAX_TITLE_LENGTH));
  check(
    'title',
    PHONE_NUMBER.test(title) &&
      'Phone numbers are not allowed in posting titles.',
  );
  check('body', lengthObjection('description', body, MAX_BODY_LENGTH));
  check(
    'body',
    UNSAFE_PAYMENT.test(body) && 'Postings may not ask for payment by wire.',
  );
  if (price !== null) {
    check(
      'price',
      !category.hasPrice && 'Postings in this category carry no price.',
    );
    check('price', price > MAX_PRICE && 'Please enter a realistic price.');
  }
  for (const [key, value] of Object.entries(posting.attributes)) {
    const field = category.fields.find(each => each.key === key);
    check(`attributes.${key}`, attributeObjection(field, value));
  }
  check(
    null,
    PROHIBITED.test(`${title} ${body}`) &&
      'This posting appears to offer something on our prohibited list.',
  );
  return rejections;
};
