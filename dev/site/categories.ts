/** The site's sections and categories, and which regions carry them. */

import { fieldSets, type SiteField } from './fields';
import type { SiteRegion } from './regions';

type Reach = (region: SiteRegion) => boolean;

export interface SiteCategory {
  code: string;
  name: string;
  parentCode: string;
  hasPrice: boolean;
  /** Its weight among a region's generated ads. */
  share: number;
  fields: SiteField[];
  isOfferedIn: Reach;
}

export interface Section {
  code: string;
  name: string;
  hasPrice: boolean;
  categories: SiteCategory[];
}

type Row = [
  code: string,
  name: string,
  share: number,
  fields?: SiteField[],
  reach?: Reach,
];

const everywhere: Reach = () => true;
const cities: Reach = region => region.adCount >= 1500;
const snowCountry: Reach = region => region.lat > 38;

const section = (head: Omit<Section, 'categories'>, rows: Row[]): Section => ({
  ...head,
  categories: rows.map(
    ([code, name, share, fields = [], isOfferedIn = everywhere]) => ({
      code,
      name,
      share,
      fields,
      isOfferedIn,
      parentCode: head.code,
      hasPrice: head.hasPrice,
    }),
  ),
});

const { branded, goods, jobs } = fieldSets;

export const sections: Section[] = [
  section({ code: 'for-sale', name: 'For sale', hasPrice: true }, [
    ['cars', 'Cars & trucks', 200, fieldSets.cars],
    ['motorcycles', 'Motorcycles', 90, fieldSets.motorcycles],
    ['furniture', 'Furniture', 120, fieldSets.furniture],
    ['bicycles', 'Bicycles', 90, fieldSets.bicycles],
    ['electronics', 'Electronics', 25, branded],
    ['computers', 'Computers', 18, branded],
    ['phones', 'Phones', 14, branded],
    ['appliances', 'Appliances', 12, branded],
    ['instruments', 'Musical instruments', 20, branded],
    ['tools', 'Tools', 12, branded],
    ['sporting', 'Sporting goods', 14, goods],
    ['snow', 'Skis & skates', 6, goods, snowCountry],
    ['boats', 'Boats', 6, goods, cities],
    ['garden', 'Farm & garden', 8],
    ['clothing', 'Clothing', 10, goods],
    ['general', 'General', 20, goods],
    ['free', 'Free', 14],
  ]),
  section({ code: 'housing', name: 'Housing', hasPrice: true }, [
    ['apartments', 'Apartments', 170, fieldSets.apartments],
    ['rooms', 'Rooms & shares', 30, fieldSets.rooms],
    ['sublets', 'Sublets', 12, fieldSets.sublets, cities],
    ['houses', 'Homes for sale', 12, fieldSets.houses],
    ['premises', 'Offices & studios', 6, fieldSets.premises, cities],
    ['parking', 'Parking & storage', 5, [], cities],
  ]),
  section({ code: 'jobs', name: 'Jobs', hasPrice: false }, [
    ['hospitality', 'Food & hospitality', 24, jobs],
    ['trades', 'Skilled trades', 18, jobs],
    ['office', 'Office', 15, jobs],
    ['retail', 'Retail & customer service', 10, jobs],
    ['education', 'Education', 8, jobs],
    ['healthcare', 'Healthcare', 10, jobs],
    ['software', 'Software', 8, jobs, cities],
  ]),
  section({ code: 'services', name: 'Services', hasPrice: false }, [
    ['moving', 'Moving & hauling', 5],
    ['home-repair', 'Home & garden', 9],
    ['lessons', 'Lessons & tutoring', 6],
    ['pet-care', 'Pet care', 4, [], cities],
  ]),
  section({ code: 'gigs', name: 'Gigs', hasPrice: false }, [
    ['labor', 'Labor', 6],
    ['creative', 'Creative', 4, [], cities],
    ['event-staff', 'Event staff', 4, [], cities],
  ]),
  section({ code: 'community', name: 'Community', hasPrice: false }, [
    ['activities', 'Activities', 6],
    ['lost-found', 'Lost & found', 5],
    ['volunteers', 'Volunteers', 4],
    ['musicians', 'Musicians', 4, [], cities],
  ]),
];

export const categories = sections.flatMap(each => each.categories);

export const categoriesByCode = new Map(
  categories.map(category => [category.code, category]),
);

/** The categories that a section's or a category's code covers. */
export const categoriesUnder = (code: string): SiteCategory[] =>
  categories.filter(each => each.code === code || each.parentCode === code);
