import {
  markAds,
  MOTORCYCLES,
  stockOnly,
  titlesInOrder,
} from '../support/browsing';
import { expect, test } from './fixtures';

const rebel = {
  title: 'Honda Rebel 300',
  price: 4800,
  body: 'Garage kept since new, with a fresh chain, heated grips and every service record.',
  posterKey: 'rider',
};
const expectTitles = (reader, titles) =>
  expect.poll(() => titlesInOrder(reader)).toEqual(titles);
const choose = (reader, name) =>
  reader.page.getByRole('radio', { name, exact: true }).tap();

test.describe('reposts', { tag: '@hunting' }, () => {
  test('a repost arrives crossed off and stamped, and that can be undone', async ({
    reader,
    site,
  }) => {
    const [first] = stockOnly(site, [rebel]);
    await reader.launch(MOTORCYCLES);
    await markAds(reader, [first], 'crossed');
    site.controls.removeAd(first.id);
    site.controls.addAd({ ...rebel, price: 4500 });
    await reader.button('Refresh').tap();

    const repost = reader.ads('$4,500');
    await expect(repost).toHaveAccessibleName(/Repost\. Crossed off/);
    await expect(repost.getByText('Repost')).toBeVisible();
    await reader.finger.longPress(repost, reader.button('Undo cross-off'));
    await reader.button('Undo cross-off').tap();
    await expect(repost).not.toHaveAccessibleName(/Crossed off|Repost/);
  });

  test('one bike in three regions is one block, which opens to show all three', async ({
    reader,
    site,
  }) => {
    stockOnly(site, [
      rebel,
      { ...rebel, regionId: 'sacramento' },
      { ...rebel, regionId: 'portland', price: 4600 },
    ]);
    await reader.launch(
      '/search?regions=sfbay,sacramento,portland&category=motorcycles',
    );
    await expect(reader.ads()).toHaveText([/also in 2 regions/]);

    await reader.ads().tap();
    await expect(reader.page.getByRole('radio')).toHaveCount(3);
    await choose(reader, 'Portland · $4,600');
    await expect(reader.text(/^\$4,600$/)).toBeVisible();
  });

  test('a favorite that vanished links to its cheaper twin', async ({
    reader,
    site,
  }) => {
    const [first] = stockOnly(site, [rebel]);
    await reader.launch('/favorites');
    await markAds(reader, [first]);
    site.controls.removeAd(first.id);
    site.controls.addAd({ ...rebel, price: 4300 });
    await reader.button('Refresh').tap();

    await reader.button('Posted again at $4,300, $500 less').tap();
    await expect(reader.text(/^\$4,300$/)).toBeVisible();
    await expect(reader.button('Reply')).toBeEnabled();
  });
});

test.describe('weeding a page', { tag: '@hunting' }, () => {
  test('unwanted words are left out and counted, however many pages they fill', async ({
    reader,
    site,
  }) => {
    const parts = Array.from({ length: 130 }, () => ({
      title: 'Engine',
      body: 'Sold FOR PARTS.',
    }));
    stockOnly(site, [
      ...parts,
      { title: 'Vespa' },
      ...parts,
      { title: 'Salvage Ducati' },
      { title: 'Salvaged oak crate' },
    ]);
    await reader.launch(
      `${MOTORCYCLES}&q=${encodeURIComponent('-"for parts"')}`,
    );
    await expectTitles(reader, [
      'Vespa',
      'Salvage Ducati',
      'Salvaged oak crate',
    ]);

    await reader.button('Filters · 1').tap();
    await expect(reader.field('Unwanted words')).toHaveValue('for parts');
    await reader.field('Unwanted words').fill('for parts, salvage');
    await reader.button('Apply').tap();
    await expect(
      reader.text('Left out: 261 ads with unwanted words'),
    ).toBeVisible();
    await expectTitles(reader, ['Vespa', 'Salvaged oak crate']);
  });

  test('an ad that was opened is set in lighter ink', async ({
    reader,
    site,
  }) => {
    stockOnly(site, [{ title: 'Vespa' }, { title: 'Ducati' }]);
    await reader.launch(MOTORCYCLES);
    await reader.ads('Vespa').tap();
    await expect(reader.button('Reply')).toBeVisible();

    await reader.launch(MOTORCYCLES);
    await expect(reader.text('Vespa')).toHaveCSS('color', 'rgb(100, 91, 103)');
    await expect(reader.text('Ducati')).toHaveCSS('color', 'rgb(27, 27, 27)');
  });

  test('a blocked poster’s ads are left out until Settings unblocks them', async ({
    reader,
    site,
  }) => {
    stockOnly(site, [
      { title: 'Vespa', posterKey: 'dealer' },
      { title: 'Ducati', posterKey: 'dealer' },
      rebel,
    ]);
    await reader.launch(MOTORCYCLES);
    await reader.ads('Vespa').tap();
    await reader.button('Block this poster').tap();
    await reader.button('Back').tap();
    await expectTitles(reader, [rebel.title]);
    await expect(reader.text('2 ads from blocked posters')).toBeVisible();

    await reader.launch('/settings');
    await reader.button('Blocked posters').tap();
    await reader.button(/^Poster of “Vespa”.*Unblock$/).tap();
    await expect(reader.text('Nobody is blocked')).toBeVisible();
    await reader.launch(MOTORCYCLES);
    await expect(reader.ads()).toHaveCount(3);
  });
});

test.describe('sort and distance', { tag: '@hunting' }, () => {
  const ads = [
    { title: 'Nowhere', price: 200, lat: null, lon: null },
    {
      title: 'Sacramento',
      price: 100,
      regionId: 'sacramento',
      lat: 38.58,
      lon: -121.49,
    },
    { title: 'Berkeley', price: null, lat: 37.8716, lon: -122.2727 },
    { title: 'Mission', price: 300, lat: 37.76, lon: -122.42 },
  ];
  const BOTH = '/search?regions=sfbay,sacramento&category=motorcycles';

  test('price, nearest and radius hold across regions, with ads that lack the value last', async ({
    reader,
    site,
  }) => {
    stockOnly(site, ads);
    await reader.launch(BOTH);
    const arrange = async (chip, choice) => {
      await reader.button(chip).tap();
      await choose(reader, choice);
      await reader.button('Done').tap();
    };

    await arrange('Sort', 'Lowest price');
    await expectTitles(reader, [
      'Sacramento',
      'Nowhere',
      'Mission',
      'Berkeley',
    ]);
    await arrange('Lowest price', 'Nearest');
    await expectTitles(reader, [
      'Mission',
      'Berkeley',
      'Sacramento',
      'Nowhere',
    ]);
    await arrange('Nearest', '25 mi');
    await expectTitles(reader, ['Mission', 'Berkeley']);
    await expect(reader.ads(/^Berkeley/)).toContainText('10.4 mi');
  });

  test('with location denied, distances are from the middle of the region and the sheet says so', async ({
    newReader,
    site,
  }) => {
    stockOnly(site, ads);
    const reader = await newReader({ location: null });
    await reader.launch();
    await reader.field('Find a city or region').fill('sacramento');
    await reader.button(/^Sacramento,/).tap();
    await reader.button(/^Motorcycles,/).tap();
    await reader.button('Sort').tap();
    await choose(reader, 'Nearest');

    await expect(
      reader.text(
        'Location is off. Distances are from the middle of Sacramento.',
      ),
    ).toBeVisible();
  });
});
