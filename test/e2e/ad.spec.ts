import { markAds, MOTORCYCLES, stockOnly } from '../support/browsing';
import { middleOf } from '../support/finger';
import { expect, test } from './fixtures';

const BODY =
  'One owner, full luggage and dealer serviced. The tires were replaced in the autumn.';
const openAd = async (reader, site, ad = {}) => {
  const [listing] = stockOnly(site, [
    { title: 'Honda Rebel', price: 3600, body: BODY, ...ad },
  ]);
  await reader.launch(`/ad/${listing.id}`);
  return listing;
};

test(
  'acceptance 10: tapping an attribute copies its value',
  { tag: '@browse' },
  async ({ reader, site }) => {
    stockOnly(site, [
      {
        title: 'Honda Rebel',
        attributes: [{ label: 'odometer', value: '12000' }],
      },
    ]);
    await reader.launch(MOTORCYCLES);
    await reader.ads('Honda Rebel').tap();
    await reader.button(/^odometer: 12000/).tap();

    await expect(reader.text('Copied “12000”')).toBeVisible();
    expect(
      await reader.page.evaluate(() => navigator.clipboard.readText()),
    ).toBe('12000');
  },
);

test.describe('reading an ad', { tag: '@reading' }, () => {
  test('smart display tidies the page and the ad, and the original is a switch away', async ({
    reader,
    site,
  }) => {
    stockOnly(site, [
      { title: '🔥🔥 OAK DESK 🔥🔥', body: 'MUST SELL THIS WEEK!!!' },
    ]);
    await reader.launch(MOTORCYCLES);
    await reader.ads(/^Oak desk/).tap();
    await expect(reader.text(/^Must sell this week!$/)).toBeVisible();

    await reader.page.getByRole('switch', { name: 'Show original' }).tap();
    await expect(reader.text(/^MUST SELL THIS WEEK!!!$/)).toBeVisible();

    await reader.button('Back').tap();
    await reader.page.getByRole('checkbox', { name: 'Smart display' }).tap();
    await expect(reader.ads(/^🔥🔥 OAK DESK/)).toBeVisible();
  });

  test('a pinch zooms the text between 1× and 3×, and it reflows', async ({
    reader,
    site,
  }) => {
    await openAd(reader, site);
    const body = reader.text(BODY);
    const before = await body.boundingBox();
    const grip = await middleOf(body);

    await reader.finger.pinch(grip, 30, 340);
    await expect(body).toHaveCSS('font-size', '48px');
    const after = await body.boundingBox();
    expect(after.width).toBe(before.width);
    expect(after.height).toBeGreaterThan(before.height * 5);

    await reader.finger.pinch(grip, 340, 30);
    await expect(body).toHaveCSS('font-size', '16px');
    await reader.button('Larger text').tap();
    await expect(body).toHaveCSS('font-size', '24px');
  });

  test('Forward shares the title, price and link', async ({ reader, site }) => {
    const { url } = await openAd(reader, site);
    await reader.button('Forward').tap();
    await expect(
      reader.page.getByRole('dialog', { name: 'Share sheet' }),
    ).toContainText(`Honda Rebel · $3,600 ${url}`);
  });

  test('a link to an ad that is gone says so, and leads back to the paper', async ({
    reader,
  }) => {
    await reader.launch('/ad/nothing-here');
    await expect(reader.text('This ad has been removed')).toBeVisible();
    await reader.button('Back').tap();
    await expect(
      reader.button('San Francisco Bay. Change edition'),
    ).toBeVisible();
  });
});

test.describe('working through ads', { tag: '@hunting' }, () => {
  test('previous and next follow the page’s order', async ({
    reader,
    site,
  }) => {
    stockOnly(site, [{ title: 'First bike' }, { title: 'Second bike' }]);
    await reader.launch(MOTORCYCLES);
    await reader.ads('First bike').tap();
    await expect(reader.button('Previous ad')).toBeDisabled();

    await reader.button('Next ad').tap();
    await expect(reader.text('Second bike')).toBeVisible();
    await expect(reader.button('Next ad')).toBeDisabled();
    await reader.button('Previous ad').tap();
    await expect(reader.text('First bike')).toBeVisible();
  });

  test('a note on a favorite is kept, in the pencil’s red', async ({
    reader,
    site,
  }) => {
    await markAds(reader, [await openAd(reader, site)]);
    await reader.button('Add a note').tap();
    await reader.field('Note').fill('Ask about the <b>title</b>');
    await reader.button('Close').tap();
    await expect(reader.button(/^Your note: Ask/)).toBeVisible();

    await reader.launch('/favorites');
    await expect(reader.text('Ask about the <b>title</b>')).toHaveCSS(
      'color',
      'rgb(193, 39, 45)',
    );
  });

  test('an ad is reported with a reason', async ({ reader, site }) => {
    const { id } = await openAd(reader, site);
    await reader.button('Report this ad').tap();
    await reader.page.getByRole('radio', { name: 'Scam' }).tap();
    await reader.button('Send report').tap();

    await expect(reader.text('Reported to the site')).toBeVisible();
    expect(site.controls.reports).toMatchObject([
      { listingId: id, reason: 'scam' },
    ]);
  });
});
