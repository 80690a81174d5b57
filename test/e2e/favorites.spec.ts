import { markAds, stockOnly } from '../support/browsing';
import { expect, test } from './fixtures';

const clippings = reader => reader.page.getByTestId('clipping');
const withFavorites = async (reader, site, ads) => {
  const listings = stockOnly(site, ads);
  await reader.launch('/favorites');
  await markAds(reader, listings);
  return listings;
};

test.describe('favorites', { tag: '@pen' }, () => {
  test('the ad’s own buttons hold one mark at a time', async ({
    reader,
    site,
  }) => {
    const [{ id }] = stockOnly(site, [{ title: 'Honda Rebel' }]);
    await reader.launch(`/ad/${id}`);
    const [favorite, crossOff] = ['Favorite', 'Cross off'].map(name =>
      reader.page.getByRole('checkbox', { name }),
    );

    await favorite.tap();
    await crossOff.tap();
    await expect(crossOff).toBeChecked();
    await expect(favorite).not.toBeChecked();

    await reader.button('Undo').tap();
    await expect(favorite).toBeChecked();
    await expect(crossOff).not.toBeChecked();
  });

  test('a swipe or the eraser unfavorites, and Undo brings it back', async ({
    reader,
    site,
  }) => {
    await withFavorites(reader, site, [
      { title: 'Honda Rebel' },
      { title: 'Vespa' },
    ]);
    await reader.finger.swipeLeft(
      clippings(reader).filter({ hasText: 'Vespa' }),
    );
    await expect(clippings(reader)).toHaveText([/Honda Rebel/]);

    await reader.button('Undo').tap();
    await expect(reader.text('Vespa')).toBeInViewport();
    await reader.button('Unfavorite Vespa').tap();
    await reader.button('Unfavorite Honda Rebel').tap();
    await expect(reader.text('No favorites yet')).toBeVisible();
  });

  test('only not-found stamps a favorite removed, and the stamp clears when it answers again', async ({
    reader,
    site,
  }) => {
    const [{ id }] = await withFavorites(reader, site, [
      { title: 'Honda Rebel', body: 'A good first bike.' },
    ]);
    const stamp = reader.text(/^Removed$/);
    site.controls.setRegionDown('sfbay', true);
    await reader.button('Refresh').tap();
    await expect(reader.text('1 favorite could not be checked')).toBeVisible();
    await expect(stamp).toBeHidden();

    site.controls.setRegionDown('sfbay', false);
    site.controls.removeAd(id);
    await clippings(reader).tap();
    await expect(stamp).toBeVisible();
    await expect(reader.text('A good first bike.')).toBeVisible();
    await reader.button('Back').tap();
    await expect(stamp).toBeVisible();

    site.controls.restoreAd(id);
    await reader.button('Refresh').tap();
    await expect(stamp).toBeHidden();
  });
});

test.describe('watched favorites', { tag: '@hunting' }, () => {
  test('a price drop shows the old price struck through', async ({
    reader,
    site,
  }) => {
    const [{ id }] = await withFavorites(reader, site, [
      { title: 'Honda Rebel', price: 4800 },
    ]);
    site.controls.changeAd(id, { price: 4300 });
    await reader.button('Refresh').tap();

    await expect(reader.text('$4,300')).toBeVisible();
    await expect(reader.text('$4,800')).toHaveCSS(
      'text-decoration-line',
      'line-through',
    );
  });

  test('“Clear removed” frees places under the limit', async ({
    reader,
    site,
  }) => {
    const [sold] = await withFavorites(reader, site, [
      { title: 'Sold bike' },
      { title: 'Vespa' },
    ]);
    site.controls.removeAd(sold.id);
    await reader.button('Refresh').tap();
    await reader.button('Clear removed').tap();

    await expect(reader.text('1 of 10 favorites')).toBeVisible();
    await expect(clippings(reader)).toHaveText([/Vespa/]);
  });

  test('a favorite’s photos are readable offline', async ({ reader, site }) => {
    const { imageUrls } = site.controls
      .listings('sacramento')
      .find(ad => ad.imageUrls.length > 1);
    const [{ id }] = await withFavorites(reader, site, [
      { title: 'Vespa', imageUrls },
    ]);
    await reader.page.waitForFunction(
      count => globalThis.redPencil.watch.photoFiles.all().length === count,
      imageUrls.length,
    );

    await reader.goOffline();
    await reader.launch(`/ad/${id}`);
    const shown = () =>
      reader.page
        .locator('img[src^="blob:"]')
        .evaluateAll(
          images =>
            new Set(
              images
                .filter(image => image.naturalWidth > 0)
                .map(image => image.src),
            ).size,
        );
    await expect.poll(shown).toBe(imageUrls.length);
  });
});
