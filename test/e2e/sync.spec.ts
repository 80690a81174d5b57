import { type StandInCloud, startStandInCloud } from '../../dev/cloud/standIn';
import { cloudAt, PASSWORD } from '../cloud/support/client';
import { aListing, aMark } from '../cloud/support/records';
import { markAds, MOTORCYCLES, stockOnly } from '../support/browsing';
import { fillIn, signInToCloud, untilSynced } from '../support/cloud';
import { atRest, circle, crossOff } from '../support/pencil';
import { type Reader, VIEWPORTS } from '../support/reader';
import { expect, test } from './fixtures';

const favorite = (reader: Reader, title: string, more = {}) =>
  markAds(reader, [aListing({ id: title, title, ...more })]);

const titlesIn = async account =>
  (await account.pull()).marks.map(mark => mark.snapshot.title);

test.describe('through the real server', { tag: '@sync' }, () => {
  test('marks pass between two devices, and so does taking one off', async ({
    reader: phone,
    newReader,
    site,
    cloudUrl,
  }) => {
    const account = await cloudAt(cloudUrl).register();
    await signInToCloud(phone, account);
    stockOnly(site, [{ title: 'Green scooter' }, { title: 'Rusty moped' }]);
    await phone.launch(MOTORCYCLES);
    await phone.ads('Rusty moped').waitFor();
    await atRest(phone);
    await circle(phone, phone.ads('Green scooter'));
    await crossOff(phone, phone.ads('Rusty moped'));
    await expect.poll(() => titlesIn(account)).toHaveLength(2);

    const tablet = await newReader({ viewport: VIEWPORTS.tablet });
    await signInToCloud(tablet, account);
    await expect(tablet.text('just now')).toBeVisible();
    await tablet.launch(MOTORCYCLES);
    await expect(tablet.ads('Rusty moped')).toHaveAccessibleName(
      /crossed off/i,
    );
    await tablet.tab('Favorites').tap();
    await tablet.finger.swipeLeft(tablet.button(/Green scooter/).first());
    await expect
      .poll(async () => (await account.pull()).marks.some(mark => mark.deleted))
      .toBe(true);

    await phone.tab('Favorites').tap();
    await phone.button('Refresh').tap();
    await expect(phone.text('No favorites yet')).toBeVisible();
  });

  test('returning to the app fetches what changed', async ({
    reader,
    cloudUrl,
  }) => {
    const account = await cloudAt(cloudUrl).register();
    await signInToCloud(reader, account);
    await reader.launch('/favorites');
    await reader.page.evaluate(() => globalThis.redPencil.cloud.sync.now());
    await account.push({ marks: [aMark()] });

    await reader.page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange')),
    );

    await expect(reader.text('Steel touring bike')).toBeVisible();
  });

  test('a change that could not be sent waits through a restart, and goes on reconnecting', async ({
    reader,
    cloudUrl,
  }) => {
    const account = await cloudAt(cloudUrl).register();
    await signInToCloud(reader, account);
    await reader.page.route(`${cloudUrl}/**`, route => route.abort());
    await favorite(reader, 'Canoe');

    await reader.launch('/settings');
    await expect(reader.text('1 change')).toBeVisible();
    await expect(reader.text('could not be reached')).toBeVisible();
    await reader.goOffline();
    await expect(reader.button(/^Sync now/)).toBeDisabled();
    await reader.page.unrouteAll();
    await reader.goOnline();

    await expect(reader.text('1 change')).toBeHidden();
    expect(await titlesIn(account)).toEqual(['Canoe']);
  });

  test('an unsent change outlasts signing out, and the next account never gets it', async ({
    reader,
    cloudUrl,
  }) => {
    const first = await cloudAt(cloudUrl).register();
    const second = await cloudAt(cloudUrl).register();
    const signOut = async (warning: string) => {
      await reader.button(/^Cloud account/).tap();
      await reader.button('Sign out').tap();
      const question = reader.page.getByRole('dialog', { name: 'Sign out?' });
      await expect(question).toContainText(warning);
      await question.getByRole('button', { name: 'Sign out' }).tap();
      await reader.button(/^Sign in to sync/).waitFor();
    };
    await signInToCloud(reader, first);
    await reader.page.route(`${cloudUrl}/**`, route => route.abort());
    await favorite(reader, 'Canoe');

    await signOut('1 change has not been sent');
    await reader.page.unrouteAll();
    await signInToCloud(reader, second);
    await signOut('until you sign in again');
    await signInToCloud(reader, first);

    expect(await titlesIn(second)).toEqual([]);
    expect(await titlesIn(first)).toEqual(['Canoe']);
  });
});

const troubled = test.extend<{ standIn: StandInCloud; account }>({
  standIn: async ({}, provide) => {
    const standIn = await startStandInCloud();
    await provide(standIn);
    await standIn.close();
  },
  cloudUrl: ({ standIn }, provide) => provide(standIn.url),
  account: async ({ reader, standIn }, provide) => {
    const account = await cloudAt(standIn.url).register();
    await signInToCloud(reader, account);
    standIn.requests.length = 0;
    await provide(account);
  },
});

troubled.describe('when the cloud fails', { tag: '@sync' }, () => {
  troubled(
    'a silent one is given up on, and the app never waits',
    async ({ reader, standIn, account }) => {
      standIn.setDelay(600_000);
      await favorite(reader, 'Canoe');
      await expect.poll(() => standIn.requests).toContain('PUT /sync');
      await favorite(reader, 'Paddle');
      await expect(reader.text('2 of 10')).toBeVisible();

      await expect(reader.text('took too long')).toBeVisible({
        timeout: 40_000,
      });
      await expect(reader.text('2 changes')).toBeVisible();
      standIn.setDelay(0);

      await untilSynced(reader);
      expect(await titlesIn(account)).toEqual(['Canoe', 'Paddle']);
    },
  );

  troubled(
    'a 503 is shown, and retried unasked',
    async ({ reader, standIn, account }) => {
      standIn.forceStatus(503);
      await favorite(reader, 'Canoe');
      await expect(reader.text('The cloud is having trouble')).toBeVisible();

      standIn.forceStatus(null);

      await expect(reader.text('The cloud is having trouble')).toBeHidden();
      expect(await titlesIn(account)).toEqual(['Canoe']);
    },
  );

  troubled(
    'a 401 is met with one refresh, and only then with a prompt',
    async ({ reader, standIn, account }) => {
      const prompt = reader.page.getByRole('dialog', {
        name: 'Sign in to keep syncing',
      });
      standIn.forceStatus(401, 1);
      await favorite(reader, 'Canoe');
      await untilSynced(reader);
      await expect(prompt).toBeHidden();
      expect(standIn.requests.splice(0)).toContain('POST /auth/refresh');

      standIn.forceStatus(401);
      await favorite(reader, 'Paddle');
      await reader.button('Not now').tap();
      await expect(reader.text('Sync is paused')).toBeVisible();
      expect(standIn.requests).toEqual(['PUT /sync', 'POST /auth/refresh']);

      standIn.forceStatus(null);
      await reader.launch();
      await fillIn(reader, { Password: PASSWORD }, 'Sign in');
      await expect(prompt).toBeHidden();
      await untilSynced(reader);
      expect(await titlesIn(account)).toEqual(['Canoe', 'Paddle']);
    },
  );

  troubled(
    'a refused record is named, and the rest go through',
    async ({ reader, account }) => {
      const attributes = Array(1000).fill({ label: 'part', value: 'included' });
      await favorite(reader, 'Model railway', { attributes });
      await favorite(reader, 'Canoe');

      await expect(
        reader.text('“Model railway” is on this device only'),
      ).toBeVisible();
      expect(await titlesIn(account)).toEqual(['Canoe']);
    },
  );
});
