import { markAds, MOTORCYCLES, stockOnly } from '../support/browsing';
import { expect, test } from './fixtures';

const STAMP = 'Offline – showing saved copy';

const copySaved = (reader, shelf) =>
  expect
    .poll(() =>
      reader.page.evaluate(() =>
        globalThis.redPencil.device.openStorage('pages').getAllKeys(),
      ),
    )
    .toContainEqual(expect.stringMatching(`^${shelf}/`));

test.describe('offline and storage', { tag: '@pen' }, () => {
  test('acceptance 12: in airplane mode a favorite opens from its snapshot, stamped', async ({
    reader,
    site,
  }) => {
    const ads = stockOnly(site, [
      {
        title: 'Honda Rebel',
        attributes: [{ label: 'odometer', value: '2400' }],
      },
    ]);
    await reader.launch();
    await expect(reader.tab('Favorites')).toBeVisible();
    await markAds(reader, ads);

    await reader.goOffline();
    await reader.launch();
    await reader.tab('Favorites').tap();
    await reader.button(/^Honda Rebel/).tap();

    await expect(reader.button(/^odometer: 2400/)).toBeVisible();
    await expect(reader.text(STAMP)).toBeVisible();
  });

  test('loaded pages and opened ads are readable after a restart with no network', async ({
    reader,
    site,
  }) => {
    const [{ id }] = stockOnly(site, [{ title: 'Honda Rebel' }]);
    await reader.launch(MOTORCYCLES);
    await reader.ads('Honda Rebel').tap();
    await copySaved(reader, 'ads');

    await reader.goOffline();
    await reader.launch(`/ad/${id}`);
    await expect(reader.text('Honda Rebel')).toBeVisible();
    await reader.launch();
    await reader.button(/^Furniture,/).tap();
    await expect(
      reader.text('There is no saved copy of this page.'),
    ).toBeVisible();
    await reader.button('Back').tap();
    await reader.button(/^Motorcycles,/).tap();
    await expect(reader.ads('Honda Rebel')).toBeVisible();
    await expect(reader.text(STAMP)).toBeVisible();
    await expect(reader.button('Refresh')).toBeDisabled();

    site.controls.addAd({ title: 'Posted meanwhile' });
    await reader.goOnline();
    await expect(reader.ads('Posted meanwhile')).toBeVisible();
    await expect(reader.text(STAMP)).toBeHidden();
  });

  test('a failed write is shown, and the mark is stored once there is room', async ({
    reader,
    site,
  }) => {
    const ads = stockOnly(site, [{ title: 'Honda Rebel' }]);
    await reader.launch('/favorites');
    await expect(reader.text('No favorites yet')).toBeVisible();
    // The device is full until the next touch.
    await reader.page.evaluate(() => {
      const { prototype } = globalThis.IDBObjectStore;
      const { put } = prototype;
      prototype.put = () => {
        throw new Error('QuotaExceededError');
      };
      globalThis.addEventListener('touchstart', () =>
        Object.assign(prototype, { put }),
      );
    });
    await markAds(reader, ads);
    await expect(
      reader.text('could not be saved on this device'),
    ).toBeVisible();

    await reader.button('Try again').tap();
    await expect(reader.text('could not be saved on this device')).toBeHidden();
    await reader.page.reload();
    await expect(reader.text('Honda Rebel')).toBeVisible();
  });

  test('one unreadable record costs that record alone', async ({
    reader,
    site,
  }) => {
    const ads = stockOnly(site, [{ title: 'Damaged' }, { title: 'Sound' }]);
    await reader.launch();
    await markAds(reader, ads);
    await reader.page.evaluate(async id => {
      await globalThis.redPencil.disk.flush();
      const storage = globalThis.redPencil.device.openStorage('records');
      const key = (await storage.getAllKeys()).find(each => each.endsWith(id));
      await storage.setMany({ [key]: '{"format":1,"val' });
    }, ads[0].id);

    await reader.launch('/favorites');
    await expect(reader.page.getByTestId('clipping')).toHaveText([/Sound/]);
    await expect(reader.text('1 saved item could not be read')).toBeVisible();
  });
});
