import {
  minutesAgo,
  MOTORCYCLES,
  stockOnly,
  titlesInOrder,
} from '../support/browsing';
import { VIEWPORTS } from '../support/reader';
import { expect, test } from './fixtures';

const TWO_REGIONS = '/search?regions=sfbay,sacramento&q=vespa';
const vespas = [
  { title: 'Red Vespa' },
  { title: 'Blue Vespa', regionId: 'sacramento' },
  { title: 'Green Vespa' },
];
const expectTitles = (reader, titles) =>
  expect.poll(() => titlesInOrder(reader)).toEqual(titles);

test.describe('a page of classifieds', { tag: '@browse' }, () => {
  test('a search from the Front Page merges its regions, newest first', async ({
    reader,
    site,
  }) => {
    stockOnly(site, [...vespas, { title: 'Honda Rebel' }]);
    await reader.launch();
    await reader.button('Add a region').tap();
    await reader.page.getByRole('checkbox', { name: 'Sacramento' }).tap();
    await reader.button('Done').tap();
    await expect(reader.page.getByRole('dialog')).toBeHidden();
    await reader.field('Search the classifieds').fill(' VESPA ');
    await reader.page.keyboard.press('Enter');

    await expectTitles(reader, ['Red Vespa', 'Blue Vespa', 'Green Vespa']);
    await expect(reader.text('3 ads')).toBeVisible();
  });

  test('acceptance 6: an unreachable region gets a banner and a retry while the other shows', async ({
    reader,
    site,
  }) => {
    stockOnly(site, vespas);
    site.controls.setRegionDown('sacramento', true);
    await reader.launch(TWO_REGIONS);

    await expect(reader.text('Sacramento could not be reached.')).toBeVisible();
    await expectTitles(reader, ['Red Vespa', 'Green Vespa']);

    site.controls.setRegionDown('sacramento', false);
    await reader.button('Retry').tap();
    await expectTitles(reader, ['Red Vespa', 'Blue Vespa', 'Green Vespa']);
  });

  test('a region that hangs does not hold up the other', async ({
    reader,
    site,
  }) => {
    stockOnly(site, vespas);
    const release = site.controls.holdRegion('sacramento');
    await reader.launch(TWO_REGIONS);
    await expect(reader.text('Sacramento is slow to answer.')).toBeVisible();
    await expectTitles(reader, ['Red Vespa', 'Green Vespa']);

    release();
    await reader.button('Show its ads').tap();
    await expectTitles(reader, ['Red Vespa', 'Blue Vespa', 'Green Vespa']);
  });

  test('filters take prices as people type them, and survive turning the phone', async ({
    reader,
    site,
  }) => {
    stockOnly(
      site,
      [1999, 2000, 3000, 3001, null].map(price => ({
        title: `Asking ${price}`,
        price,
      })),
    );
    await reader.launch(MOTORCYCLES);
    await reader.button('Filters').tap();
    await reader.field('Price from').fill('4,000');
    await reader.field('Price to').fill('$3000');
    await reader.button('Apply').tap();
    await expect(reader.text('The minimum is above the maximum')).toBeVisible();

    await reader.page.setViewportSize(VIEWPORTS.phoneOnItsSide);
    await reader.field('Price from').fill('2,000');
    await reader.button('Apply').tap();

    await expect(reader.button('Filters · 1')).toBeVisible();
    await expectTitles(reader, ['Asking 2000', 'Asking 3000']);
  });

  test('motorcycles have filters of their own', async ({ reader, site }) => {
    const bike = (make, year) => ({
      title: `${year} ${make}`,
      attributes: [
        { label: 'make', value: make },
        { label: 'year', value: year },
      ],
    });
    stockOnly(site, [
      bike('BMW', '2020'),
      bike('BMW', '2009'),
      bike('Honda', '2020'),
    ]);
    await reader.launch(MOTORCYCLES);
    await reader.button('Filters').tap();
    await reader.page.getByRole('radio', { name: 'BMW' }).tap();
    await reader.field('Year from').fill('2015');
    await reader.button('Apply').tap();
    await expectTitles(reader, ['2020 BMW']);

    await reader.button('Filters · 2').tap();
    await reader.field('Engine (cc) from').fill('9000');
    await reader.button('Apply').tap();
    await reader.button('Clear filters').tap();
    await expect(reader.ads()).toHaveCount(3);
  });

  test('“posted today” is the device’s day', async ({ newReader, site }) => {
    stockOnly(site, [
      { title: 'After midnight in Tokyo', postedAt: '2026-03-09T15:10:00Z' },
      { title: 'Before midnight in Tokyo', postedAt: '2026-03-09T14:50:00Z' },
    ]);
    const reader = await newReader({ timezoneId: 'Asia/Tokyo' });
    await reader.page.clock.setSystemTime('2026-03-09T20:00:00Z');
    await reader.launch(MOTORCYCLES);
    await reader.button('Filters').tap();
    await reader.page.getByRole('switch', { name: 'Posted today' }).tap();
    await reader.button('Apply').tap();

    await expectTitles(reader, ['After midnight in Tokyo']);
  });

  test('no price is not $0, and a malformed ad does not blank its page', async ({
    reader,
    site,
  }) => {
    stockOnly(site, [
      {
        title: 'Make an offer',
        price: null,
        neighborhood: 'Mission',
        postedAt: minutesAgo(130),
      },
    ]);
    site.controls.addMalformedAd();
    await reader.launch(MOTORCYCLES);

    await expect(reader.ads()).toHaveText(['Make an offerMission · 2 hr']);
  });

  test('refresh brings new ads, and scrolling brings every page', async ({
    reader,
    site,
  }) => {
    stockOnly(
      site,
      Array.from({ length: 200 }, (_, index) => ({
        title: `Bike ${index + 1}`,
      })),
    );
    await reader.launch(MOTORCYCLES);
    await expect(reader.ads('Bike 1.')).toBeVisible();
    site.controls.addAd({ title: 'Just posted' });
    await reader.button('Refresh').tap();
    await expect(reader.ads('Just posted')).toBeVisible();

    await expect(async () => {
      await reader.page.mouse.move(200, 500);
      await reader.page.mouse.wheel(0, 3000);
      await expect(reader.text('That is every ad.')).toBeInViewport({
        timeout: 200,
      });
    }).toPass({ intervals: [100] });
    await expect(reader.ads('Bike 200.')).toBeVisible();
    expect(await reader.ads().count()).toBeLessThan(80);
  });

  test('a damaged link says so', async ({ reader }) => {
    await reader.launch('/search?filters=%7B');
    await expect(reader.text('This link is damaged')).toBeVisible();
  });
});
