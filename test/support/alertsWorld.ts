/** Devices with no screen that check a stand-in site, on a clock that the test moves. */

import { startStandInCloud } from '../../dev/cloud/standIn';
import { newestFirst } from '../../src/rules/listingOrder';
import { pageRequestOf } from '../../src/rules/pageRequest';
import { HONDAS } from './alerts';
import { loadServices, memoryDevice } from './memoryDevice';
import { siteForEachTest } from './standInSite';

const ACCOUNT = { email: 'reader@example.com', password: 'blue pencil' };

/** A local time on the day that tests start, or some days on. */
export const timeAt = (clock: string, days = 0) => {
  const [hours, minutes] = clock.split(':').map(Number);
  return new Date(2031, 5, 10 + days, hours, minutes);
};

export const alertsWorld = () => {
  const { site } = siteForEachTest();
  const stops = [];
  beforeEach(() => {
    jest.useFakeTimers({
      now: timeAt('09:00'),
      doNotFake: [
        'hrtime',
        'nextTick',
        'performance',
        'queueMicrotask',
        'setImmediate',
        'clearImmediate',
        'setInterval',
        'clearInterval',
        'setTimeout',
        'clearTimeout',
      ],
    });
  });
  afterEach(async () => {
    await Promise.all(stops.splice(0).map(stop => stop()));
    jest.useRealTimers();
  });

  /** Hand it an earlier launch's device to play a restart. */
  const launch = async (device = memoryDevice(), cloudUrl?: string) => {
    const services = await loadServices(device, site.url, cloudUrl);
    const { alerts } = services;
    const { searches } = services.library;
    const { notifier } = device;
    notifier.permission = 'granted';
    const callsOf = (kind: string) =>
      notifier.calls.filter(({ call }) => call === kind);
    const search = () => searches.store.getState().inUse[0];

    return {
      ...services,
      searches,
      notifier,
      callsOf,
      /** The one saved last. */
      search,
      badge: () => search().newCount,
      told: () => callsOf('notify').map(({ title }) => title),
      tally: () => alerts.tallies.get(search().id),
      mount: () => stops.push(alerts.start()),
      wake: (deadline = new AbortController().signal) =>
        services.wake(deadline),
      save: async (details = {}) => {
        const saved = searches.add({ ...HONDAS, ...details });
        await alerts.catchUp();
        return saved;
      },
      /** Prints the first page of each region that answers, as the screen would. */
      open: async (request = {}) => {
        const { id, regionIds } = search();
        const today = alerts.unreadSince(search()) ?? Date.now();
        const asked = { ...pageRequestOf(search(), today), ...request };
        const pages = await Promise.all(
          regionIds.map(each =>
            services.site.search(each, asked).catch(() => null),
          ),
        );
        const ads = pages.flatMap(page => page?.listings ?? []);
        alerts.noteViewing(id, {
          ads: asked.sort ? ads : ads.sort(newestFirst),
          hasMore: pages.some(page => page?.nextCursor),
          fromTop: true,
          liveRegionIds: regionIds.filter((_, at) => pages[at]),
          failedRegionIds: regionIds.filter((_, at) => !pages[at]),
        });
        return ads;
      },
    };
  };

  const aMinuteOn = () => {
    jest.setSystemTime(Date.now() + 60_000);
    return new Date().toISOString();
  };

  return {
    site,
    launch,
    setClock: (clock: string, days?: number) =>
      jest.setSystemTime(timeAt(clock, days)),
    /** A minute passes, and a matching ad is posted. */
    post: (ad = {}) =>
      site.controls.addAd({ title: 'Honda', postedAt: aMinuteOn(), ...ad }),
    searchRequests: () =>
      site.controls.requests.filter(({ path }) => path.endsWith('/search')),
    phoneAndTablet: async () => {
      const cloud = await startStandInCloud();
      stops.push(cloud.close);
      const phone = await launch(undefined, cloud.url);
      const tablet = await launch(undefined, cloud.url);
      await phone.cloud.account.register(ACCOUNT);
      await tablet.cloud.account.signIn(ACCOUNT);
      const sync = async () => {
        for (const device of [phone, tablet, phone]) {
          await device.cloud.sync.now();
        }
      };
      return { phone, tablet, sync, cloud };
    },
  };
};
