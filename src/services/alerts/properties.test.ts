import fc from 'fast-check';
import { searchPage } from '../../../dev/site/search';
import { HONDAS } from '../../../test/support/alerts';
import { sampleAd } from '../../../test/sync/samples';
import { afterCheck, BLANK_REGION } from '../../rules/alerts/regionTally';
import { afterViewing } from '../../rules/alerts/viewing';
import { fetchHaul } from './fetchHaul';

const EVERYTHING = { ...HONDAS, categoryCode: '', query: '' };
const appraisal = { isWanted: () => true, headlineOf: () => '' };

const moves = fc.array(
  fc.oneof(
    fc.tuple(fc.constant('post'), fc.constantFrom(1, 2, 3)),
    fc.tuple(fc.constantFrom('postLate', 'renew', 'remove'), fc.nat(90)),
    fc.tuple(fc.constantFrom('check', 'openByPrice', 'openWhole')),
  ),
  { maxLength: 40, size: 'max' },
);

/** The model remembers every id for ever, which the tally must match without doing so. */
const play = async history => {
  let clock = Date.parse('2020-01-01T00:00:00Z');
  let made = 0;
  let region = BLANK_REGION;
  let ads = [];
  const seen = new Set();
  const stamp = (minutesLate = 0) =>
    new Date((clock += 10 * 60_000) - minutesLate * 60_000).toISOString();
  const add = postedAt =>
    ads.push({
      ...sampleAd(`ad-${(made += 1)}`),
      regionId: 'sfbay',
      price: (made * 37) % 101,
      postedAt,
    });
  const open = request => {
    const { listings, nextCursor } = searchPage(ads, request);
    [...listings, ...region.unread].forEach(({ id }) => seen.add(id));
    region = afterViewing(
      { lastSeenMs: 0, regions: { sfbay: region } },
      {
        ads: listings,
        hasMore: nextCursor !== null,
        fromTop: true,
        liveRegionIds: ['sfbay'],
        failedRegionIds: [],
      },
      EVERYTHING,
      clock,
    ).regions.sfbay;
  };

  const steps = {
    post: count => Array(count).fill(stamp()).forEach(add),
    postLate: minutes => add(stamp(minutes)),
    renew: at => {
      ads = ads.map((ad, index) =>
        index === at % ads.length ? { ...ad, postedAt: stamp() } : ad,
      );
    },
    remove: at => ads.splice(at % ads.length, 1),
    openByPrice: () => open({ sort: 'priceLow', limit: 3 }),
    openWhole: () => open({ limit: Infinity }),
    check: async () => {
      const haul = await fetchHaul(EVERYTHING, region, async request =>
        searchPage(ads, request),
      );
      region = afterCheck(region, haul, appraisal, clock);
      expect(new Set(region.unread.map(({ id }) => id))).toEqual(
        new Set(ads.map(({ id }) => id).filter(id => !seen.has(id))),
      );
    },
  };
  for (const [step, argument] of [...history, ['check']]) {
    await steps[step](argument);
  }
};

test('after any history, a check counts exactly the ads that the reader has not seen', () =>
  fc.assert(fc.asyncProperty(moves, play), { seed: 6, numRuns: 300 }));
