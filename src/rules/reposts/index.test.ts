import { range } from 'es-toolkit';
import { createTwinIndex, isSameItem } from '.';
import type { Listing } from '../../../contract';
import { sampleAd } from '../../../test/sync/samples';

const bike = sampleAd('501', {
  title: 'Trek 520 touring bike $1,200',
  price: 1200,
  body: 'Green steel frame, 56 cm. New chain and racks on both ends. Asking 1200. Available until May 3.',
});
const repost = (changes: Partial<Listing> = {}) => ({
  ...bike,
  id: '777',
  ...changes,
});

const BOILERPLATE =
  'Every vehicle passes our inspection. Financing for all credit, and trade-ins are welcome. Open seven days a week on Auto Row.';
const dealerAd = (id: string, more: Partial<Listing>) =>
  sampleAd(id, {
    title: '2015 Honda Civic',
    body: BOILERPLATE,
    posterKey: 'dealer',
    imageUrls: ['https://example.com/logo.jpg'],
    ...more,
  });

const indexOf = (...ads: Listing[]) => {
  const index = createTwinIndex<string>();
  ads.forEach(ad => index.add(ad, ad.id));
  return index;
};

test.each<[string, Partial<Listing>]>([
  ['the same text', {}],
  ['another region', { regionId: 'sacramento', neighborhood: 'Davis' }],
  [
    'capitals',
    { title: bike.title.toUpperCase(), body: bike.body.toUpperCase() },
  ],
  ['emoji', { title: `🔥 ${bike.title} 🔥`, body: `🚲 ${bike.body}!!!` }],
  [
    'a lower price',
    {
      price: 950,
      title: 'PRICE DROP Trek 520 touring bike 950$',
      body: bike.body.replace('1200', '950'),
    },
  ],
  ['a later date', { body: bike.body.replace('May 3', 'June 10th') }],
  [
    'a changed sentence',
    {
      body: bike.body.replace(
        'New chain and racks on both ends',
        'The last buyer never came',
      ),
    },
  ],
  [
    'a new sentence that has a number of its own',
    { body: bike.body.replace('Green steel frame, 56 cm', 'Moving in 3 days') },
  ],
  ['a reordered title', { title: 'Touring bike, Trek 520' }],
  ['a second account', { posterKey: 'second' }],
])('finds a repost with %s', (_, changes) => {
  const index = indexOf({ ...bike, posterKey: 'first' });
  expect(index.twinsOf(repost(changes))).toEqual(['501']);
});

test.each<[string, Partial<Listing>, Partial<Listing>]>([
  ['no bodies', { body: '' }, { body: '' }],
  [
    'bodies without words',
    { body: '.', posterKey: 'one' },
    { body: '.', posterKey: 'one' },
  ],
  [
    'bodies that anyone might write',
    { body: 'Like new' },
    { body: 'Like new' },
  ],
  [
    'different bodies',
    {},
    { body: 'Ridden across the country twice and it shows.' },
  ],
  [
    'two posters and similar bodies',
    { posterKey: 'one' },
    { posterKey: 'two', body: `${bike.body} Mine has a bell.` },
  ],
])('the same title and price are no match with %s', (_, first, second) => {
  expect(isSameItem({ ...bike, ...first }, repost(second))).toBe(false);
});

test.each<[string, Partial<Listing>, Partial<Listing>]>([
  ['model', {}, { title: '2015 Honda Accord' }],
  ['year', {}, { title: '2016 Honda Civic' }],
  ['trim', {}, { title: '2015 Honda Civic Touring' }],
  [
    'odometer',
    { attributes: [{ label: 'odometer', value: '61000' }] },
    { attributes: [{ label: 'odometer', value: '88000' }] },
  ],
  [
    'stock number',
    { body: `${BOILERPLATE} Stock A113.` },
    { body: `${BOILERPLATE} Stock A207.` },
  ],
  [
    'color',
    { body: `Silver. ${BOILERPLATE}` },
    { body: `Black. ${BOILERPLATE}` },
  ],
  [
    'a trim that the body repeats',
    { body: `2015 Honda Civic. ${BOILERPLATE}` },
    {
      title: '2015 Honda Civic Touring',
      body: `2015 Honda Civic Touring. ${BOILERPLATE}`,
    },
  ],
  [
    'body style',
    { body: `A tidy coupe. ${BOILERPLATE}` },
    { body: `A tidy sedan. ${BOILERPLATE}` },
  ],
  [
    'owner count',
    { body: `It had 2 owners. ${BOILERPLATE}` },
    { body: `Only 3 owners. ${BOILERPLATE}` },
  ],
  [
    'street',
    { body: `On Alder St. ${BOILERPLATE}` },
    { body: `On Birch St. ${BOILERPLATE}` },
  ],
  [
    'description',
    { body: `Sunroof. Heated seats. Fresh brakes. ${BOILERPLATE}` },
    { body: `Former rental. Dented tailgate. ${BOILERPLATE}` },
  ],
  ['unit', { title: 'Sunny flat, unit A' }, { title: 'Sunny flat, unit B' }],
  [
    'room count',
    { title: 'Flat, 2 bed 1 bath' },
    { title: 'Flat, 1 bed 2 bath' },
  ],
])('two ads under one boilerplate differ by %s', (_, first, second) => {
  const [a, b] = [dealerAd('1', first), dealerAd('2', second)];
  expect([isSameItem(a, b), isSameItem(b, a)]).toEqual([false, false]);
  expect(isSameItem(a, { ...a, id: '3' })).toBe(true);
});

test('one kept sentence is enough beside a long title, but not a short one', () => {
  const matchUnder = (title: string) =>
    isSameItem(
      { ...bike, title, body: 'Ridden across the country twice. Needs tires.' },
      repost({ title, body: 'Back on the market. Needs tires.' }),
    );
  expect(matchUnder('Trek 520 steel touring bike')).toBe(true);
  expect(matchUnder('Touring bike')).toBe(false);
});

test('a shared photo stands in for a missing body', () => {
  const pictured = { body: '', imageUrls: ['https://example.com/trek.jpg'] };
  expect(isSameItem({ ...bike, ...pictured }, repost(pictured))).toBe(true);
});

describe('the index', () => {
  test('gives each twin once, in the order added, and never the ad itself', () => {
    const ids = range(12).map(String);
    const index = indexOf(...ids.map(id => repost({ id })), bike);
    expect(index.twinsOf(bike)).toEqual(ids);
  });

  test('finds one car among a dealer’s many', () => {
    const car = (id: string, stock: number) =>
      dealerAd(id, { body: `Stock A${stock}. ${BOILERPLATE}` });
    const index = indexOf(...range(50).map(stock => car(`${stock}`, stock)));
    expect(index.twinsOf(car('again', 31))).toEqual(['31']);
  });

  test('replaces an ad that is added again, and forgets a removed one', () => {
    const index = indexOf(bike);
    index.add(bike, 'newer');
    expect(index.twinsOf(repost())).toEqual(['newer']);
    index.remove(bike.id);
    expect(index.twinsOf(repost())).toEqual([]);
  });
});
