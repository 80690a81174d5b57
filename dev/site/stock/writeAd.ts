/** Writes one ad whose title, body, price, attributes and pictures agree. */

import { upperFirst } from 'es-toolkit';
import type { Filters } from '../../../contract';
import type { Posting } from '../../../contract/site';
import { formatCount, formatPrice } from '../../../src/rules/money';
import { categoriesByCode } from '../categories';
import type { SiteField } from '../fields';
import { pictureUrls } from '../pictures/address';
import type { Place, SiteRegion } from '../regions';
import { copyFor, poolNamed, type Item } from './copyBook';
import type { Dice } from './dice';
import { housingPremium, localAmount, worthLeft } from './prices';

export interface WrittenAd extends Omit<Posting, 'locationText'> {
  place: Place;
}

export interface Writer {
  dice: Dice;
  region: SiteRegion;
  siteUrl: string;
}

type Facts = Record<string, string>;

/** Settles a phrase's `(either|or)`, `2..9`, `$40` and `<fact>`. */
const fill = (
  phrase: string,
  facts: Facts,
  { dice, region: { currency } }: Writer,
): string =>
  phrase
    .replace(/\(([^()|]*\|[^()]*)\)/g, (_, choices: string) =>
      dice.pick(choices.split('|')),
    )
    .replace(/(\d+)\.\.(\d+)/g, (_, min, max) =>
      String(dice.between(Number(min), Number(max))),
    )
    .replace(/\$(\d+)/g, (_, dollars) =>
      formatPrice(localAmount(Number(dollars), currency), currency),
    )
    .replace(/<(\w+)>/g, (slot, name) => facts[name] ?? slot);

const mileageFacts = (miles: number): Facts => {
  const odometer = Math.ceil(miles / 100) * 100;
  return {
    odometer: String(odometer),
    miles: formatCount(odometer),
    shortMiles:
      odometer < 10_000
        ? formatCount(odometer)
        : `${Math.round(odometer / 1000)}k`,
  };
};

const writeBody = (
  outline: string,
  item: Item,
  facts: Facts,
  writer: Writer,
): string => {
  const used = new Set<string>();
  const sentenceFrom = (poolName: string): string[] => {
    const phrase = writer.dice.deal(
      poolName === 'item' ? item.says : poolNamed(poolName),
    );
    if (used.has(phrase)) {
      return [];
    }
    used.add(phrase);
    return [upperFirst(fill(phrase, facts, writer))];
  };
  return fill(outline, facts, writer)
    .split('/')
    .map(paragraph =>
      paragraph
        .split(',')
        .map(name => name.trim())
        .filter(Boolean)
        .flatMap(sentenceFrom)
        .join(' '),
    )
    .filter(Boolean)
    .join('\n\n');
};

const fieldValues = (fields: SiteField[], facts: Facts): Filters => {
  const values: Filters = {};
  for (const { key, type } of fields) {
    const fact = facts[key];
    if (fact) {
      values[key] = {
        range: Number(fact.replace(/[^\d.]/g, '')),
        boolean: fact === 'yes',
        select: fact,
        text: fact,
      }[type];
    }
  }
  return values;
};

/** Leaves a name such as "iPhone" as it is. */
const asHeadline = (title: string): string =>
  /^.[A-Z]/.test(title) ? title : upperFirst(title);

export const writeAd = (writer: Writer, categoryCode: string): WrittenAd => {
  const { dice, region } = writer;
  const copy = copyFor(categoryCode);
  const category = categoriesByCode.get(categoryCode);
  const item = dice.deal(copy.items);
  const place = dice.pick(region.places);

  const facts: Facts = { place: place.name };
  for (const [name, phrase] of Object.entries({
    ...copy.facts,
    ...item.facts,
    name: item.name,
  })) {
    facts[name] = fill(phrase, facts, writer);
  }
  const yearsOld = facts.year
    ? Math.max(1, new Date().getFullYear() - Number(facts.year))
    : 0;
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
    title: asHeadline(fill(dice.deal(copy.titles), facts, writer)),
    body: writeBody(dice.deal(copy.outlines), item, facts, writer),
    price:
      item.price === undefined
        ? null
        : localAmount(Math.ceil((item.price * worth) / 5) * 5, region.currency),
    attributes: fieldValues(category?.fields ?? [], facts),
    imageUrls: item.picture
      ? pictureUrls(writer, item.picture.split(' '), facts.color)
      : [],
  };
};
