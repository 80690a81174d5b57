/** Gives a file's ads the category, time, place and pictures that they lack. */

import { wordsOf } from '../../../src/rules/text';
import type { StockAd } from '../board';
import { categoriesByCode } from '../categories';
import { picturePaths } from '../pictures/address';
import { placeNamedIn, type SiteRegion } from '../regions';
import type { FileAd } from './adsFile';
import { createDice } from './dice';
import { newPosterKey, pinNear, ageAtDepth } from './notice';

type Shelf = [
  kind: string,
  categoryCode: string,
  pictures: string[],
  clue?: RegExp,
];

/** The first shelf of an ad's kind whose clue is in its title or attributes takes it. */
const SHELVES: Shelf[] = [
  ['car', 'cars', ['pickup'], /pickup|truck/i],
  ['car', 'cars', ['suv'], /\bsuv\b/i],
  ['car', 'cars', ['van'], /van\b/i],
  ['car', 'cars', ['car']],
  ['motorcycle', 'motorcycles', ['scooter'], /scooter|vespa|moped/i],
  ['motorcycle', 'motorcycles', ['motorcycle']],
  ['bike', 'bicycles', ['bicycle']],
  [
    'furniture',
    'furniture',
    ['sofa'],
    /sofa|couch|love ?seat|sectional|futon/i,
  ],
  ['furniture', 'furniture', ['desk'], /desk/i],
  ['furniture', 'furniture', ['table'], /\btable/i],
  ['furniture', 'furniture', ['chair'], /chair|stool|recliner/i],
  ['furniture', 'furniture', ['bed'], /\bbed|mattress/i],
  ['furniture', 'furniture', ['bookcase'], /book|shel[fv]/i],
  [
    'furniture',
    'furniture',
    ['dresser'],
    /dresser|drawer|cabinet|chest|stand/i,
  ],
  ['furniture', 'furniture', []],
  ['electronics', 'electronics', ['headphones'], /headphone|headset/i],
  ['electronics', 'electronics', ['speakers'], /speaker|stereo|woofer/i],
  ['electronics', 'electronics', ['camera'], /camera/i],
  ['electronics', 'electronics', ['television'], /tv\b|television/i],
  ['electronics', 'electronics', []],
  ['phone', 'phones', ['phone']],
  ['computer', 'computers', ['laptop'], /laptop|book|thinkpad/i],
  ['computer', 'computers', ['printer'], /printer/i],
  ['computer', 'computers', ['desktop']],
  ['apartment', 'apartments', ['building', 'sofa', 'bed', 'bathtub']],
  ['job', 'hospitality', [], /food|cook|chef|restaurant/i],
  ['job', 'education', [], /education|teacher|tutor/i],
  ['job', 'trades', [], /labor|mechanic|warehouse/i],
  ['job', 'retail', [], /customer|retail|sales/i],
  ['job', 'office', []],
];
const ANY_OTHER: Shelf = ['general', 'general', []];

const shelfFor = ({ kind, title, attributes }: FileAd): Shelf => {
  const text = [title, ...attributes.map(({ value }) => value)].join(' ');
  return (
    SHELVES.find(
      ([each, , , clue]) => each === kind && (clue?.test(text) ?? true),
    ) ?? ANY_OTHER
  );
};

/** Under the labels that the filters read, with a vehicle's make and year taken from its title. */
const attributesOf = (
  ad: FileAd,
  categoryCode: string,
): FileAd['attributes'] => {
  const stated = ad.attributes.map(({ label, value }) =>
    /^engine displacement/i.test(label)
      ? { label: 'engine', value: value.replace(/^\d+$/, '$& cc') }
      : { label: label.toLowerCase(), value },
  );
  const makes = categoriesByCode
    .get(categoryCode)
    ?.fields.find(({ key }) => key === 'make')?.options;
  if (!makes) {
    return stated;
  }
  const words = wordsOf(ad.title);
  const implied = Object.entries({
    make: makes.find(make => words.includes(wordsOf(make)[0] ?? '')),
    year: words.find(word => /^(19|20)\d\d$/.test(word)),
  }).flatMap(([label, value]) =>
    value && !stated.some(each => each.label === label) ? { label, value } : [],
  );
  return [...implied, ...stated];
};

export const fileStock = (region: SiteRegion, ads: FileAd[]): StockAd[] => {
  const dice = createDice('file');
  return ads.map((ad, index) => {
    const [, categoryCode, pictures] = shelfFor(ad);
    const attributes = attributesOf(ad, categoryCode);
    const color = attributes.find(
      ({ label }) => label === 'paint color',
    )?.value;
    const place =
      placeNamedIn(ad.neighborhood ?? '', region) ?? dice.pick(region.places);
    return {
      categoryCode,
      title: ad.title,
      body: ad.body,
      price: ad.price,
      attributes,
      imageUrls: picturePaths(dice, pictures, color),
      neighborhood: ad.neighborhood ?? place.name,
      ageMs: ageAtDepth(index / ads.length),
      posterKey: newPosterKey(dice),
      ...pinNear(place, dice),
    };
  });
};
