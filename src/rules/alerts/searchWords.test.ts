import { describeFilters, describeNewCount, suggestName } from './searchWords';
import { filtersCarriedOver, sameTerms } from './terms';

const field = (key, label, type) => ({ key, label, type, options: null });
const motorcycles = {
  name: 'Motorcycles',
  filterSchema: [
    field('make', 'Make', 'select'),
    field('year', 'Year', 'range'),
  ],
};
const filters = {
  priceMax: 5000,
  hasImage: true,
  make: 'Honda',
  yearMin: 2015,
};

test.each([
  ['honda  rebel', motorcycles, 'Honda rebel'],
  ['“low miles” -salvage -"rent to own" t-max', motorcycles, 'Low miles t-max'],
  ['-salvage', motorcycles, 'Motorcycles'],
  ['', undefined, 'All classifieds'],
])('the name suggested for %j', (query, category, name) => {
  expect(suggestName({ query }, category)).toBe(name);
});

test('filters are told in words, with a currency only where the regions share one', () => {
  expect(describeFilters(filters, motorcycles, 'GBP')).toBe(
    'up to £5,000 · Has a picture · Make: Honda · Year from 2015',
  );
  expect(describeFilters({ priceMin: 0, priceMax: 1200 })).toBe(
    'Price 0 to 1,200',
  );
});

test('a count at the cap says that there may be more', () => {
  expect([2, 300].map(describeNewCount)).toEqual(['2 new', '300+ new']);
});

test('case, spacing and order do not make a search another one', () => {
  const terms = {
    regionIds: ['a', 'b'],
    categoryCode: '',
    query: 'café racer',
    filters,
  };
  const retyped = {
    ...terms,
    regionIds: ['b', 'a'],
    query: ' Cafe  RACER',
    filters: { yearMin: 2015, ...filters },
  };
  expect(sameTerms(terms, retyped)).toBe(true);
  expect(sameTerms(terms, { ...terms, regionIds: ['a'] })).toBe(false);
  expect(sameTerms(terms, { ...terms, filters: {} })).toBe(false);
});

test('a change of category drops only the filters that the new one lacks', () => {
  const jobs = { hasPrice: false, filterSchema: [] };
  expect(filtersCarriedOver(filters, motorcycles, jobs)).toEqual({
    hasImage: true,
  });
});
