/** Alerts, from saving a search to tapping its notification. */

import { randomUUID } from 'node:crypto';
import {
  banner,
  FIVE_REGIONS,
  notifierCalls,
  saveSearch,
  searchRow,
  seedSearches,
  wakeUp,
} from '../support/alerts';
import { MOTORCYCLES, stockOnly } from '../support/browsing';
import { VIEWPORTS } from '../support/reader';
import { expect, test } from './fixtures';

const alerts = { tag: '@alerts' };

const titlesSent = async reader =>
  (await notifierCalls(reader)).map(({ title }) => title);

test.beforeEach(({ site }) => {
  stockOnly(
    site,
    FIVE_REGIONS.map(regionId => ({ regionId, title: 'Honda Shadow' })),
  );
});

test(
  'acceptance 7: two newer ads make one notification, which opens the search',
  alerts,
  async ({ reader, site }) => {
    await reader.launch(`${MOTORCYCLES}&q=honda`);
    expect(await notifierCalls(reader, 'requestPermission')).toHaveLength(0);
    await saveSearch(reader, 'Hondas');
    expect(await notifierCalls(reader, 'requestPermission')).toHaveLength(1);

    site.controls.addAd({ title: 'Honda Magna' });
    site.controls.addAd({ title: 'Honda Rebel', price: 3200 });
    await wakeUp(reader);
    await wakeUp(reader);
    expect(await titlesSent(reader)).toEqual(['Hondas: 2 new']);
    await expect(reader.tab('Searches, 2 new')).toBeVisible();

    await banner(reader, 'Hondas: 2 new Honda Rebel · $3,200').tap();
    await expect(reader.ads(/Honda Rebel/)).toBeVisible();
    await expect(reader.tab('Searches')).toHaveAccessibleName('Searches');

    await test.step('a tap reprints the search if it is still open', async () => {
      site.controls.addAd({ title: 'Honda Grom' });
      await reader.page.keyboard.press('Alt+W');
      await expect(reader.button('Show 1 new')).toBeVisible();
      await banner(reader, 'Hondas: 1 new').tap();
      await expect(reader.ads(/Honda Grom/)).toBeVisible();
      await expect(reader.tab('Searches')).toHaveAccessibleName('Searches');
    });

    await test.step('its link opens the search from a cold start', async () => {
      const [{ detail }] = await notifierCalls(reader);
      await reader.launch(detail.link.replace('redpencil://', '/'));
      await expect(reader.ads()).toHaveCount(4);
      await reader.button('Back').tap();
      await expect(searchRow(reader, 'Hondas')).toContainText(
        'Checked just now',
      );
    });
  },
);

test(
  'acceptance 11: a saved search reaches another device, and so does reading it',
  alerts,
  async ({ reader: phone, newReader, site }) => {
    const tablet = await newReader({ viewport: VIEWPORTS.tablet });
    const login = {
      email: `${randomUUID()}@example.com`,
      password: 'blue pencil',
    };
    await phone.launch(`${MOTORCYCLES}&q=honda`);
    await tablet.launch('/searches');
    await phone.page.evaluate(
      as => globalThis.redPencil.cloud.account.register(as),
      login,
    );
    await phone.button('I have kept it').tap();
    await tablet.page.evaluate(
      as => globalThis.redPencil.cloud.account.signIn(as),
      login,
    );
    const refreshTablet = async () => {
      await phone.page.waitForFunction(
        () =>
          globalThis.redPencil.library.replica.store.getState().waiting === 0,
      );
      await tablet.button('Refresh').tap();
    };

    await saveSearch(phone, 'Hondas');
    site.controls.addAd({ title: 'Honda Rebel' });
    await refreshTablet();
    await expect(searchRow(tablet, 'Hondas')).toContainText('1 new');
    await tablet.button('Allow').tap();
    await expect(tablet.button('Allow')).toBeHidden();

    await phone.tab('Searches').tap();
    await searchRow(phone, 'Hondas').tap();
    await expect(phone.ads(/Honda Rebel/)).toBeVisible();
    await refreshTablet();
    await expect(searchRow(tablet, 'Hondas')).not.toContainText('new');
  },
);

test(
  'a region that is down shows on the row, and its ads are announced when it returns',
  alerts,
  async ({ reader, site }) => {
    await reader.launch('/searches');
    await seedSearches(reader, { regionIds: FIVE_REGIONS });
    site.controls.setRegionDown('seattle', true);
    site.controls.addAds(2, () => ({
      title: 'Honda Cub',
      regionId: 'seattle',
    }));
    site.controls.addAd({ title: 'Honda Rebel' });

    const row = searchRow(reader, 'Hondas');
    await row.tap();
    await expect(reader.ads()).toHaveCount(5);
    await reader.button('Back').tap();
    await expect(row).toContainText(/Seattle\S* could not be reached/);

    site.controls.setRegionDown('seattle', false);
    await wakeUp(reader);
    expect(await titlesSent(reader)).toEqual(['Hondas: 2 new']);
    await expect(row).not.toContainText('could not be reached');
  },
);

test(
  'a saved copy does not clear the badge of ads that it lacks',
  alerts,
  async ({ reader, site }) => {
    await reader.launch('/searches');
    await seedSearches(reader, {});
    await searchRow(reader, 'Hondas').tap();
    await expect
      .poll(() =>
        reader.page.evaluate(() =>
          globalThis.redPencil.device.openStorage('pages').getAllKeys(),
        ),
      )
      .toContain('pages');
    await reader.button('Back').tap();
    site.controls.addAd({ title: 'Honda Rebel' });
    await reader.button('Refresh').tap();
    await expect(reader.tab('Searches, 1 new')).toBeVisible();

    await reader.goOffline();
    await searchRow(reader, 'Hondas').tap();
    await expect(reader.ads()).toHaveCount(1);
    await expect(reader.tab('Searches, 1 new')).toBeVisible();
    await reader.goOnline();
    await expect(reader.ads()).toHaveCount(2);
    await expect(reader.tab('Searches')).toHaveAccessibleName('Searches');
  },
);

test(
  'with permission refused there are badges only, and Settings says why',
  alerts,
  async ({ reader, site }) => {
    await reader.launch();
    await reader.page.evaluate(() => {
      globalThis.redPencil.device.notifier.answer = 'notifications-denied';
    });
    await seedSearches(reader, {});
    site.controls.addAd({ title: 'Honda Rebel' });
    await wakeUp(reader);
    await expect(reader.tab('Searches, 1 new')).toBeVisible();
    expect(await titlesSent(reader)).toEqual([]);

    await reader.button(/^Settings/).tap();
    await expect(reader.button(/^Notifications are off/)).toBeVisible();
    await reader.page.evaluate(() => {
      globalThis.redPencil.device.notifier.permission = 'background-denied';
      globalThis.redPencil.setForeground(true);
    });
    await reader.button(/^Background refresh is off/).tap();
    await expect(
      reader.page.getByRole('dialog', { name: 'System settings' }),
    ).toBeVisible();
  },
);

test(
  'checks are six hours apart or more, until the unlock makes them hourly',
  alerts,
  async ({ reader }) => {
    const every = name => reader.page.getByRole('radio', { name, exact: true });
    await reader.launch('/settings');
    await seedSearches(reader, {});
    await expect(every('6 hr')).toBeChecked();
    await every('12 hr').tap();
    await every('1 hr').tap();
    await reader.page
      .getByRole('dialog')
      .getByRole('button', { name: 'Buy the unlock' })
      .tap();
    await reader.button('Buy').tap();
    await expect(every('1 hr')).toBeChecked();
    const asked = await notifierCalls(reader, 'schedule');
    expect(asked.map(call => call.intervalHours)).toEqual([0, 6, 12, 1]);
  },
);

test(
  'quiet hours keep to the time zone that the device is in',
  alerts,
  async ({ reader, site }) => {
    const travelTo = timezoneId =>
      reader.devtools.send('Emulation.setTimezoneOverride', { timezoneId });
    await travelTo('America/Los_Angeles');
    await reader.launch('/settings');
    await seedSearches(reader, {});
    await reader.page.getByRole('switch', { name: 'Quiet hours' }).tap();
    await reader.button('From 10:00 PM, later').tap();
    await reader.button('Until 7:00 AM, earlier').tap();
    await expect(reader.text(/^(10:30 PM|6:30 AM)$/)).toHaveCount(2);

    await reader.page.clock.setFixedTime('2040-01-10T01:00:00-08:00');
    site.controls.addAd({ title: 'Honda Rebel' });
    await wakeUp(reader);
    expect(await titlesSent(reader)).toEqual([]);
    await travelTo('Europe/London');
    await wakeUp(reader);
    expect(await titlesSent(reader)).toEqual(['Hondas: 1 new']);
  },
);

test(
  'a “posted today” alert for an ad from before midnight opens on that ad',
  alerts,
  async ({ newReader, site }) => {
    site.controls.clearAds('sfbay');
    const reader = await newReader({ timezoneId: 'UTC' });
    await reader.page.clock.setSystemTime('2026-03-09T22:00:00Z');
    await reader.launch(MOTORCYCLES);
    await seedSearches(reader, { filters: { postedToday: true } });
    site.controls.addAd({
      title: 'Honda Rebel',
      postedAt: '2026-03-09T23:50:00Z',
    });
    await reader.page.clock.setSystemTime('2026-03-10T00:30:00Z');
    await wakeUp(reader);

    await banner(reader, 'Hondas: 1 new').tap();
    await expect(reader.ads(/Honda Rebel/)).toBeVisible();
  },
);
