import { siteForEachTest } from '../../test/support/standInSite';

const { site, search } = siteForEachTest();
const titles = async request =>
  (await search(request)).listings.map(ad => ad.title);
const attributes = values =>
  Object.entries(values).map(([label, value]) => ({ label, value }));
const origin = { lat: 37, lon: -122 };

beforeEach(() => {
  const { clearAds, addAd } = site.controls;
  clearAds('sfbay');
  addAd({
    title: 'Racer',
    body: 'A café racer with a red tank.',
    price: 3000,
    postedAt: '2020-01-04T00:00:00Z',
    lat: 37.5,
    lon: -122,
    attributes: attributes({
      make: 'Honda',
      engine: '750 cc',
      odometer: '12,000',
    }),
  });
  addAd({
    title: 'Scooter',
    body: 'Tank is red, battery is tired.',
    price: null,
    postedAt: '2020-01-03T00:00:00Z',
    lat: 37.01,
    lon: -122,
    attributes: attributes({
      make: 'Vespa',
      engine: '150 cc',
      odometer: 'unknown',
    }),
  });
  addAd({
    title: 'Truck',
    categoryCode: 'cars',
    price: 0,
    postedAt: '2020-01-02T00:00:00Z',
    lat: null,
    lon: null,
    imageUrls: ['https://example.com/truck.jpg'],
    attributes: attributes({ model: 'F-150 XLT', 'one owner': 'yes' }),
  });
  addAd({
    title: 'Studio',
    categoryCode: 'apartments',
    price: 1500,
    postedAt: '2020-01-01T00:00:00Z',
    lat: 37.1,
    lon: -122,
  });
});

test.each([
  [{}, ['Racer', 'Scooter', 'Truck', 'Studio']],
  [{ category: 'for-sale' }, ['Racer', 'Scooter', 'Truck']],
  [{ category: 'cars' }, ['Truck']],
  [{ query: 'CAFE' }, ['Racer']],
  [{ query: 'red tank' }, ['Racer', 'Scooter']],
  [{ query: '"red tank"' }, ['Racer']],
  [{ query: '“red tank”' }, ['Racer']],
  [{ query: 'tire' }, []],
  [{ priceMin: 1500 }, ['Racer', 'Studio']],
  [{ priceMax: 0 }, ['Truck']],
  [{ hasImage: true }, ['Truck']],
  [{ postedSince: '2020-01-02T16:00:00-08:00' }, ['Racer', 'Scooter']],
  [{ origin, radiusKm: 20 }, ['Scooter', 'Studio']],
  [{ fields: { make: 'Vespa' } }, ['Scooter']],
  [{ fields: { engineCcMin: 150, engineCcMax: 749 } }, ['Scooter']],
  [{ fields: { odometerMin: 12000, odometerMax: 12000 } }, ['Racer']],
  [{ fields: { model: 'f-150', oneOwner: true } }, ['Truck']],
  [{ sort: 'priceLow' }, ['Truck', 'Studio', 'Racer', 'Scooter']],
  [{ sort: 'priceHigh' }, ['Racer', 'Studio', 'Truck', 'Scooter']],
  [{ sort: 'nearest', origin }, ['Scooter', 'Studio', 'Racer', 'Truck']],
])('%j finds %j', async (request, expected) => {
  expect(await titles(request)).toEqual(expected);
});

test.each([
  { limit: 121 },
  { category: 'spaceships' },
  { sort: 'nearest' },
  { radiusKm: 5 },
  { cursor: 'nonsense' },
  { fields: { wings: 2 } },
  { fields: { year: 2020 } },
  { fields: { yearMin: 'old' } },
])('refuses %j', async request => {
  expect(await search(request)).toMatchObject({
    status: 400,
    error: { code: 'bad_request' },
  });
});

test('refuses a cursor from another order', async () => {
  const { nextCursor: cursor } = await search({ limit: 1 });
  expect((await search({ cursor, sort: 'priceLow' })).status).toBe(400);
});

test.each(['newest', 'priceLow', 'priceHigh', 'nearest'])(
  'pages by %s through ties, while the ads behind the cursors vanish',
  async sort => {
    site.controls.addAds(50, index => ({
      price: index % 3 || null,
      ...(index % 4 ? origin : { lat: null, lon: null }),
    }));
    const whole = await search({ sort, origin, limit: 120 });
    const paged = [];
    let cursor;
    do {
      const page = await search({ sort, origin, limit: 9, cursor });
      paged.push(...page.listings);
      site.controls.removeAd(page.listings.at(-1).id);
      cursor = page.nextCursor;
    } while (cursor);
    expect(whole.total).toBe(54);
    expect(paged).toEqual(whole.listings);
  },
);

test('a new ad does not shift the next page', async () => {
  const { nextCursor: cursor } = await search({ limit: 2 });
  site.controls.addAd();
  expect(await titles({ cursor })).toEqual(['Truck', 'Studio']);
});

test('searches the changed text of an ad, and lists a renewed one first', async () => {
  const [scooter] = (await search({ query: 'scooter' })).listings;
  site.controls.changeAd(scooter.id, { title: 'Moped' });
  site.controls.renewAd(scooter.id);
  expect(await titles({ query: 'scooter' })).toEqual([]);
  expect(await titles({ query: 'tank' })).toEqual(['Moped', 'Racer']);
});
