import { loadServices, memoryDevice } from '../../../test/support/memoryDevice';
import { siteForEachTest } from '../../../test/support/standInSite';
import { arrangementOf, withArrangement } from '../../rules/arrangement';
import { distanceKmTo } from '../../rules/distance';
import { orderOf } from '../../rules/listingOrder';
import { pageRequestOf } from '../../rules/pageRequest';
import { createFeed } from '../feed';

const { site } = siteForEachTest();
const BODY =
  'Garage kept since new, with a fresh chain, heated grips and every service record.';
const everything = {
  regionIds: ['sacramento'],
  categoryCode: '',
  query: '',
  filters: {},
};
const post = (ad = {}) =>
  site.controls.addAd({
    regionId: 'sacramento',
    title: 'Honda Rebel 300',
    body: BODY,
    posterKey: 'p1',
    ...ad,
  });

let device, app;
beforeEach(async () => {
  device = memoryDevice();
  app = await loadServices(device, site.url);
});

test('a cross-off follows the item until it is rubbed out, and that is remembered', async () => {
  const repost = post({ title: '🔥 HONDA REBEL 300 🔥', price: 900 });
  expect(app.hunting.markOn(repost)).toBeUndefined();
  app.library.marks.set(post(), 'crossed');
  expect(app.hunting.judge(everything)(repost)).toBe('crossed');

  app.hunting.rubOut(repost)();
  expect(app.hunting.isRepost(repost)).toBe(true);

  app.hunting.rubOut(repost);
  await app.disk.flush();
  app = await loadServices(device, site.url);
  expect(app.hunting.judge(everything)(repost)).toBe('wanted');
});

test('an inherited cross-off ends with the first one, and yields to a circle', () => {
  const [first, second, third] = [post(), post(), post()];
  app.library.marks.set(first, 'crossed');
  app.library.marks.set(second, 'favorite');
  expect(app.hunting.markOn(third)).toBeUndefined();

  app.library.marks.clear(second.id);
  expect(app.hunting.markOn(third)).toBe('crossed');
  app.library.marks.clear(first.id);
  expect(app.hunting.markOn(third)).toBeUndefined();
});

test('an ad that shares only a title and price is another item', () => {
  app.library.marks.set(post(), 'crossed');
  expect(
    app.hunting.markOn(
      post({
        body: 'Dropped once, needs a mirror and a battery.',
        posterKey: 'p2',
      }),
    ),
  ).toBeUndefined();
});

test('reposts, unwanted words and blocked posters raise no alert', async () => {
  site.controls.clearAds('sacramento');
  device.notifier.permission = 'granted';
  const seen = post();
  app.library.marks.set(seen, 'crossed');
  app.hunting.blocked.put('dealer', {
    adTitle: 'Any',
    blockedAt: seen.postedAt,
  });
  app.library.searches.add({
    ...everything,
    query: '-salvage',
    name: 'Bikes',
    alertsOn: true,
    lastSeenPostedAt: seen.postedAt,
  });

  post();
  post({ title: 'Ducati', body: 'SALVAGE title.' });
  post({ title: 'Yamaha', body: '', posterKey: 'dealer' });
  post({ title: 'Vespa', body: '' });
  await app.wake(new AbortController().signal);

  expect(
    device.notifier.calls.filter(({ call }) => call === 'notify'),
  ).toMatchObject([
    {
      title: 'Bikes: 1 new',
      detail: { body: expect.stringContaining('Vespa') },
    },
  ]);
});

const origin = { lat: 38.3, lon: -121.9 };
test.each([
  ['priceLow', undefined, ad => ad.price],
  ['priceHigh', undefined, ad => (ad.price === null ? null : 0 - ad.price)],
  ['nearest', undefined, ad => distanceKmTo(ad, origin)],
  ['nearest', 60, ad => distanceKmTo(ad, origin)],
])(
  '%s within %p km holds across regions and pages, with ads that lack the value last',
  async (sort, radiusKm, valueOf) => {
    const regionIds = ['sfbay', 'sacramento'];
    const terms = {
      ...everything,
      regionIds,
      categoryCode: 'motorcycles',
      filters: withArrangement({}, { sort, radiusKm, origin }),
    };
    const feed = createFeed({
      regionIds,
      order: orderOf(arrangementOf(terms.filters)),
      fetchPage: async (id, cursor) => ({
        value: await app.site.search(id, {
          ...pageRequestOf(terms, 0),
          cursor,
        }),
      }),
    });
    const expected = regionIds
      .flatMap(id => site.controls.listings(id))
      .filter(ad => ad.categoryCode === 'motorcycles')
      .map(ad => valueOf(ad) ?? Infinity)
      .filter(value => value <= (radiusKm ?? Infinity))
      .sort((a, b) => a - b);

    await new Promise(done => {
      feed.store.subscribe(({ hasMore }) =>
        hasMore ? feed.loadMore() : done(),
      );
      feed.refresh();
    });

    expect(expected.length).toBeGreaterThan(150);
    expect(
      feed.store.getState().listings.map(ad => valueOf(ad) ?? Infinity),
    ).toEqual(expected);
  },
);
