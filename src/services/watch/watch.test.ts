import { startSite } from '../../../dev/site';
import { loadServices, memoryDevice } from '../../../test/support/memoryDevice';
import { createKeptPhotos } from './keptPhotos';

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

test('a favorite’s photos are kept for as long as it is one', async () => {
  const files = new Set();
  device.photos = {
    download: async url => files.add(`kept:${url}`) && `kept:${url}`,
    discard: async uri => files.delete(uri),
  };
  const photos = createKeptPhotos(app);
  await photos.reconcile();
  expect([...files]).toEqual(['kept:https://example.com/1.jpg']);

  app.library.marks.clear(bike.id);
  await photos.reconcile();
  expect(files.size).toBe(0);
});
