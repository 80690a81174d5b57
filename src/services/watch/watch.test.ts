import { startSite } from '../../../dev/site';
import { loadServices, memoryDevice } from '../../../test/support/memoryDevice';
import { eventually } from '../../../test/sync/withStandIn';

let site, device, app, bike;
const isRemoved = () =>
  app.library.marks.store.getState().byId.get(bike.id).snapshot.removed;
const announcements = () =>
  device.notifier.calls.filter(({ call }) => call === 'announce');
const check = async () => {
  await app.watch.recheck();
  await app.watch.announceDrops();
  await app.disk.flush();
};

beforeEach(async () => {
  site = await startSite();
  device = memoryDevice();
  device.notifier.permission = 'granted';
  app = await loadServices(device, site.url);
  bike = site.controls.addAd({
    regionId: 'sacramento',
    title: 'Honda Rebel',
    price: 4800,
    imageUrls: ['https://example.com/1.jpg'],
  });
  app.library.marks.set(bike, 'favorite');
});
afterEach(() => site.close());

test('only not-found stamps a favorite removed, and an answer clears the stamp', async () => {
  site.controls.failNext({ path: bike.id, status: 503 });
  expect(await app.watch.recheck()).toBe(1);
  expect(isRemoved()).toBe(false);

  site.controls.removeAd(bike.id);
  expect(await app.watch.lookUp(bike.id)).toBeNull();
  expect(isRemoved()).toBe(true);

  site.controls.restoreAd(bike.id);
  await check();
  expect(isRemoved()).toBe(false);
});

test('a price drop is announced once, across restarts', async () => {
  site.controls.changeAd(bike.id, { price: 4300 });
  await check();
  await check();
  app = await loadServices(device, site.url);
  await check();

  expect(announcements()).toMatchObject([
    {
      title: 'Price drop: Honda Rebel',
      detail: { body: 'Now $4,300, was $4,800' },
    },
  ]);
});

test.each([5200, null])('a price changed to %p is no drop', async price => {
  site.controls.changeAd(bike.id, { price });
  await check();

  expect(announcements()).toEqual([]);
  expect(app.watch.prices.get(bike.id)).toMatchObject({
    price,
    formerPrice: null,
  });
});

test('a 429 ends the round', async () => {
  site.controls
    .addAds(9, () => ({ regionId: 'sacramento' }))
    .forEach(ad => app.library.marks.set(ad, 'favorite'));
  site.controls.failNext({ path: /listings/, status: 429, times: 10 });

  expect(await app.watch.recheck()).toBe(10);
  expect(site.controls.requests).toHaveLength(4);
});

test('a drop is not announced again when signing in corrects the clock', async () => {
  site.controls.changeAd(bike.id, { price: 4300 });
  await check();
  const serverTime = new Date(Date.now() + 60_000).toISOString();
  await app.library.replica.open({ id: 'a', email: 'a@b.co' }, serverTime);
  await check();

  expect(announcements()).toHaveLength(1);
});

test('signing out takes a drop’s notification off the screen', async () => {
  const { replica } = app.library;
  await replica.open({ id: 'a', email: 'a@b.co' }, new Date().toISOString());
  site.controls.changeAd(bike.id, { price: 4300 });
  await check();
  await replica.close();

  expect(device.notifier.calls.at(-1)).toEqual({
    call: 'withdraw',
    id: announcements()[0].detail.id,
  });
});

test('a drop that was held back is not announced once the ad is gone', async () => {
  site.controls.changeAd(bike.id, { price: 4300 });
  await app.watch.recheck();
  site.controls.removeAd(bike.id);
  await check();

  expect(announcements()).toEqual([]);
});

describe('a favorite’s photos, price and successor', () => {
  const files = new Set();
  const kept = () => [
    files.has('kept:https://example.com/1.jpg'),
    ...[app.watch.prices, app.watch.successors.found].map(
      rows => rows.get(bike.id) !== undefined,
    ),
  ];
  const restart = async () => {
    await app.disk.flush();
    app = await loadServices(device, site.url);
  };
  /** Circles another ad, and runs until its photo is kept. */
  const keepPhotos = async (id: string) => {
    const url = `https://example.com/${id}.jpg`;
    app.library.marks.set({ ...bike, id, imageUrls: [url] }, 'favorite');
    const stop = app.watch.start();
    await eventually(() => expect(files).toContain(`kept:${url}`));
    stop();
  };

  beforeEach(async () => {
    files.clear();
    device.photos = {
      download: async url => files.add(`kept:${url}`) && `kept:${url}`,
      discard: async uri => files.delete(uri),
    };
    site.controls.changeAd(bike.id, { price: 4300 });
    await check();
    app.watch.successors.found.put(bike.id, { ...bike, id: 'twin' });
    await keepPhotos('first');
  });

  test('wait for Undo, and go at the next launch', async () => {
    app.library.marks.set(bike, 'crossed');
    await keepPhotos('second');
    expect(kept()).toEqual([true, true, true]);

    await restart();
    await keepPhotos('third');
    expect(kept()).toEqual([false, false, false]);
  });

  test('stay while it is held beyond the free limit', async () => {
    app.entitlement.update({ unlocked: true });
    for (const id of '123456789') {
      app.library.marks.set({ ...bike, id, imageUrls: [] }, 'favorite');
    }
    app.library.marks.set(
      { ...bike, id: 'last', imageUrls: ['https://example.com/last.jpg'] },
      'favorite',
    );
    app.entitlement.update({ unlocked: false });

    await restart();
    await keepPhotos('last');
    expect(kept()).toEqual([true, true, true]);
  });
});
