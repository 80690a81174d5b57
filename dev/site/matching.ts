/** Which ads a search request asks for. */

import type { Filters, Listing } from '../../contract';
import type { PageRequest } from '../../contract/site';
import { coordinatesOf, haversineKm } from '../../src/rules/distance';
import { fold, wordsOf } from '../../src/rules/text';
import { categoriesUnder } from './categories';
import { fieldsByKey, numberIn, printValue, type SiteField } from './fields';
import { Refusal } from './refusal';

type Test = (ad: Listing) => boolean;

/** Spaces around every word make `includes` match whole words only. */
const spaced = (text: string): string => ` ${wordsOf(text).join(' ')} `;

// A changed ad is a new object, so an entry never goes stale.
const searchTexts = new WeakMap<Listing, string>();
const searchTextOf = (ad: Listing): string => {
  const text =
    searchTexts.get(ad) ??
    [ad.title, ad.body, ad.neighborhood]
      .map(part => spaced(part ?? ''))
      .join('');
  searchTexts.set(ad, text);
  return text;
};

const queryTest = (query: string): Test => {
  const terms = (query.match(/["“][^"“”]*["”]|[^\s"“”]+/g) ?? [])
    .map(spaced)
    .filter(term => term.trim());
  return ad => terms.every(term => searchTextOf(ad).includes(term));
};

const categoryTest = (code: string): Test => {
  const codes = new Set(categoriesUnder(code).map(category => category.code));
  if (codes.size === 0) {
    throw new Refusal('bad_request', `There is no category called "${code}".`);
  }
  return ad => codes.has(ad.categoryCode);
};

const valueOf = (ad: Listing, field: SiteField): string =>
  ad.attributes.find(({ label }) => label === field.attribute)?.value ?? '';

const fieldTest = (key: string, wanted: Filters[string]): Test => {
  const [, name = key, bound] = key.match(/^(.+)(Min|Max)$/) ?? [];
  const field = fieldsByKey.get(name);
  if (!field || (field.type === 'range') !== (bound !== undefined)) {
    throw new Refusal('bad_request', `There is no filter called "${key}".`);
  }
  if (field.type === 'range') {
    if (typeof wanted !== 'number') {
      throw new Refusal('bad_request', `The filter "${key}" takes a number.`);
    }
    return bound === 'Min'
      ? ad => numberIn(valueOf(ad, field)) >= wanted
      : ad => numberIn(valueOf(ad, field)) <= wanted;
  }
  const text = fold(printValue(wanted));
  return field.type === 'text'
    ? ad => fold(valueOf(ad, field)).includes(text)
    : ad => fold(valueOf(ad, field)) === text;
};

/** Measures ads from the request's origin; null for an ad without coordinates. */
export const distanceFrom = ({
  origin,
}: PageRequest): ((ad: Listing) => number | null) => {
  if (!origin) {
    throw new Refusal('bad_request', 'A search by distance needs an origin.');
  }
  return ad => {
    const pin = coordinatesOf(ad);
    return pin && haversineKm(origin, pin);
  };
};

export const matcherFor = (request: PageRequest): Test => {
  const { category, priceMin, priceMax, postedSince, radiusKm, query } =
    request;
  const tests: Test[] = [];
  if (category !== undefined) {
    tests.push(categoryTest(category));
  }
  if (priceMin !== undefined) {
    tests.push(ad => ad.price !== null && ad.price >= priceMin);
  }
  if (priceMax !== undefined) {
    tests.push(ad => ad.price !== null && ad.price <= priceMax);
  }
  if (request.hasImage) {
    tests.push(ad => ad.imageUrls.length > 0);
  }
  if (postedSince !== undefined) {
    const since = Date.parse(postedSince);
    tests.push(ad => Date.parse(ad.postedAt) >= since);
  }
  if (radiusKm !== undefined) {
    const distanceOf = distanceFrom(request);
    tests.push(ad => (distanceOf(ad) ?? Infinity) <= radiusKm);
  }
  for (const [key, wanted] of Object.entries(request.fields ?? {})) {
    tests.push(fieldTest(key, wanted));
  }
  if (query) {
    tests.push(queryTest(query));
  }
  return ad => tests.every(test => test(ad));
};
