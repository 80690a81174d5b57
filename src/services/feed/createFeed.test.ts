import { chunk } from 'es-toolkit';
import fc from 'fast-check';
import { newestFirst } from '../../rules/listingOrder';
import { RequestFailure } from '../http';
import { createFeed, PATIENCE_MS } from './createFeed';

const adAt = minute => ({
  id: `ad-${minute}`,
  postedAt: new Date(minute * 60_000).toISOString(),
});
const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** Each region is its pages of posting minutes, with an optional delay or failure. */
const feedOf = regions => {
  const feed = createFeed({
    regionIds: Object.keys(regions),
    order: newestFirst,
    fetchPage: async (regionId, cursor = '0') => {
      const { pages, delay, down } = regions[regionId];
      if (delay) {
        await new Promise(resolve => setTimeout(resolve, delay));
      }
      if (down) {
        throw new RequestFailure('unreachable');
      }
      const next = Number(cursor) + 1;
      const nextCursor = next < pages.length ? String(next) : null;
      return {
        saved: false,
        value: { listings: (pages[cursor] ?? []).map(adAt), nextCursor },
      };
    },
  });
  feed.refresh();
  const state = feed.store.getState;
  return {
    ...feed,
    state,
    minutes: () => state().listings.map(ad => Number(ad.id.slice(3))),
  };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('any five regions merge in order, without repeats, and printed ads never move', async () => {
  const region = fc.record({
    minutes: fc.uniqueArray(fc.nat(150), { maxLength: 70, size: 'max' }),
    pageSize: fc.integer({ min: 1, max: 30 }),
    delay: fc.nat(200),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(region, { minLength: 1, maxLength: 5 }),
      async regions => {
        const newest = minutes => [...new Set(minutes)].sort((a, b) => b - a);
        const feed = feedOf(
          regions.map(({ minutes, pageSize, delay }) => ({
            pages: chunk(newest(minutes), pageSize),
            delay,
          })),
        );
        const expected = newest(regions.flatMap(each => each.minutes));

        while (feed.state().hasMore) {
          feed.loadMore();
          await settle(100);
          expect(feed.minutes()).toEqual(
            expected.slice(0, feed.minutes().length),
          );
        }
        expect(feed.minutes()).toEqual(expected);
        expect(feed.state()).toMatchObject({ printing: 1, troubles: [] });
      },
    ),
    { seed: 2, numRuns: 40 },
  );
});

test('a failed region is named while the others show, and joins them on retry', async () => {
  const regions = {
    up: { pages: [[9, 5]] },
    down: { pages: [[7]], down: true },
  };
  const feed = feedOf(regions);
  await settle();
  expect(feed.minutes()).toEqual([9, 5]);
  expect(feed.state().troubles).toEqual([{ regionId: 'down', kind: 'failed' }]);

  regions.down.down = false;
  feed.include('down');
  await settle();

  expect(feed.minutes()).toEqual([9, 7, 5]);
  expect(feed.state().troubles).toEqual([]);
});

test('a region that hangs holds nothing up, and its late ads wait for the reader', async () => {
  const feed = feedOf({
    quick: { pages: [[9, 5]] },
    slow: { pages: [[7]], delay: 8000 },
  });
  await settle(PATIENCE_MS);
  expect(feed.minutes()).toEqual([9, 5]);
  expect(feed.state().troubles).toEqual([{ regionId: 'slow', kind: 'slow' }]);

  await settle(8000);
  expect(feed.minutes()).toEqual([9, 5]);
  expect(feed.state().troubles).toEqual([{ regionId: 'slow', kind: 'late' }]);

  feed.include('slow');
  expect(feed.minutes()).toEqual([9, 7, 5]);
});

test('on a slow connection, regions that answer close together print together', async () => {
  const feed = feedOf({
    a: { pages: [[5]], delay: 4000 },
    b: { pages: [[7]], delay: 4500 },
  });
  await settle(4500);
  expect(feed.minutes()).toEqual([7, 5]);
});

test('a later page that failed carries on in place after a retry', async () => {
  const regions = { only: { pages: [[9], [5]] } };
  const feed = feedOf(regions);
  await settle();
  regions.only.down = true;
  feed.loadMore();
  await settle();
  regions.only.down = false;
  feed.include('only');
  await settle();

  expect(feed.minutes()).toEqual([9, 5]);
  expect(feed.state().printing).toBe(1);
});

test('pages with nothing new in them are passed over', async () => {
  const feed = feedOf({ only: { pages: [[9], [], [9], [3]] } });
  await settle();
  feed.loadMore();
  await settle();
  expect(feed.minutes()).toEqual([9, 3]);
});

test('a refresh that fails leaves the page in print', async () => {
  const regions = { only: { pages: [[9]] } };
  const feed = feedOf(regions);
  await settle();
  regions.only.down = true;
  feed.refresh();
  await settle();

  expect(feed.minutes()).toEqual([9]);
  expect(feed.state()).toMatchObject({
    refreshing: false,
    troubles: [{ kind: 'failed' }],
  });
});

test('an answer from before a refresh is ignored', async () => {
  const regions = { only: { pages: [[1]], delay: 500 } };
  const feed = feedOf(regions);
  regions.only = { pages: [[2]] };
  feed.refresh();
  await settle(500);
  expect(feed.minutes()).toEqual([2]);
});
