/** Steps for browser tests of saved searches and alerts. */

import type { Reader } from './reader';

export const HONDAS = {
  name: 'Hondas',
  regionIds: ['sfbay'],
  categoryCode: 'motorcycles',
  query: 'honda',
  filters: {},
  alertsOn: true,
  lastSeenPostedAt: null,
};

export const FIVE_REGIONS = [
  'sfbay',
  'sacramento',
  'losangeles',
  'portland',
  'seattle',
];

const checksDone = (reader: Reader) =>
  reader.page.evaluate(() => globalThis.redPencil.alerts.catchUp());

/** Saves the search on the page, and waits until its present matches are known. */
export const saveSearch = async (reader: Reader, name: string) => {
  await reader.button('Save search').tap();
  await reader.field('Name').fill(name);
  await reader.button('Save').tap();
  await reader.button(`Saved as ${name}`).waitFor();
  await checksDone(reader);
};

/** Saves searches without the sheet, for tests that are about something else. */
export const seedSearches = async (reader: Reader, ...searches: object[]) => {
  await reader.page.evaluate(
    async all => {
      const { library, alerts } = globalThis.redPencil;
      all.forEach(search => library.searches.add(search));
      await alerts.askPermission();
    },
    searches.map(search => ({ ...HONDAS, ...search })),
  );
  await checksDone(reader);
};

/** Plays the system's background wake-up. */
export const wakeUp = (reader: Reader) =>
  reader.page.evaluate(() => globalThis.redPencil.device.notifier.wake());

export const notifierCalls = (reader: Reader, kind = 'notify') =>
  reader.page.evaluate(
    wanted =>
      globalThis.redPencil.device.notifier.calls.filter(
        ({ call }) => call === wanted,
      ),
    kind,
  );

export const banner = (reader: Reader, title: string) =>
  reader.page
    .getByRole('complementary', { name: 'Notifications' })
    .getByRole('button', { name: title });

export const searchRow = (reader: Reader, name: string) =>
  reader.button(new RegExp(`^${name} .*checked`, 'i'));
