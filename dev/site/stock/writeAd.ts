/** Writes one ad whose title, body, price, attributes and pictures agree. */

import { memoize, upperFirst } from 'es-toolkit';
import type { Filters } from '../../../contract';
import type { Posting } from '../../../contract/site';
import { formatCount } from '../../../src/rules/money';
import { categoriesByCode } from '../categories';
import { numberIn, type SiteField } from '../fields';
import { picturePaths } from '../pictures/address';
import type { Place, SiteRegion } from '../regions';
import { copyFor, poolNamed, type Item } from './copyBook';
import type { Dice } from './dice';
import { say, type Facts, type Wording } from './phrase';
import { housingPremium, localAmount, worthLeft } from './prices';

/** Its `imageUrls` are paths, since it is not yet on any site. */
export interface WrittenAd extends Omit<Posting, 'locationText'> {
  place: Place;
}

const THIS_YEAR = new Date().getFullYear();

const mileageFacts = (miles: number): Facts => {
  const odometer = Math.ceil(miles / 100) * 100;
  const inFull = formatCount(odometer);
  return {
    odometer: String(odometer),
    miles: inFull,
    shortMiles: odometer < 10_000 ? inFull : `${Math.round(odometer / 1000)}k`,
  };
};

const poolNamesByParagraph = memoize((outline: string): string[][] =>
  outline.split('/').map(paragraph =>
    paragraph
      .split(',')
      .map(name => name.trim())
      .filter(Boolean),
  ),
);

const writeBody = (outline: string, item: Item, wording: Wording): string => {
  const used = new Set<string>();
  const sentenceFrom = (poolName: string): string => {
    const phrase = wording.dice.deal(
      poolName === 'item' ? item.says : poolNamed(poolName),
    );
    if (used.has(phrase)) {
      return '';
    }
    used.add(phrase);
    return upperFirst(say(phrase, wording));
  };
  return poolNamesByParagraph(say(outline, wording))
    .map(names => names.map(sentenceFrom).filter(Boolean).join(' '))
    .join('\n\n');
};

const fieldValues = (fields: SiteField[], facts: Facts): Filters => {
  const values: Filters = {};
  for (const { key, type } of fields) {
    const fact = facts[key];
    if (fact && type === 'range') {
      values[key] = numberIn(fact);
    } else if (fact) {
      values[key] = type === 'boolean' ? fact === 'yes' : fact;
    }
  }
  return values;
};

export const writeAd = (
  categoryCode: string,
  region: SiteRegion,
  dice: Dice,
): WrittenAd => {
  const copy = copyFor(categoryCode);
  const category = categoriesByCode.get(categoryCode);
  const item = dice.deal(copy.items);
  const place = dice.pick(region.places);

  const facts: Facts = { place: place.name };
  const wording = { dice, facts, currency: region.currency };
  for (const [name, phrase] of [...copy.facts, ...item.facts]) {
    facts[name] = say(phrase, wording);
  }
  facts.name = say(item.name, wording);
  const yearsOld = facts.year ? Math.max(1, THIS_YEAR - Number(facts.year)) : 0;
  if (facts.milesAYear) {
    Object.assign(facts, mileageFacts(yearsOld * Number(facts.milesAYear)));
  }
  const worth =
    worthLeft(yearsOld, facts.condition) *
    (category?.parentCode === 'housing' ? housingPremium(region) : 1) *
    (dice.between(85, 115) / 100);

  return {
    regionId: region.id,
    categoryCode,
    place,
    title: upperFirst(say(dice.deal(copy.titles), wording)),
    body: writeBody(dice.deal(copy.outlines), item, wording),
    price:
      item.price === undefined
        ? null
        : localAmount(Math.ceil((item.price * worth) / 5) * 5, region.currency),
    attributes: fieldValues(category?.fields ?? [], facts),
    imageUrls: item.picture
      ? picturePaths(dice, item.picture.split(' '), facts.color)
      : [],
  };
};
