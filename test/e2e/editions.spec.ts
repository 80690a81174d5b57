import { VIEWPORTS } from '../support/reader';
import { expect, test } from './fixtures';

test.describe('choosing an edition', { tag: '@browse' }, () => {
  test('acceptance 1: a fresh install opens on the nearest region, with nothing saved', async ({
    newReader,
  }) => {
    const reader = await newReader({
      location: { latitude: 38.55, longitude: -121.47 },
    });
    await reader.launch();

    await expect(reader.button('Sacramento. Change edition')).toBeVisible();
    await expect(reader.button(/^Motorcycles, [\d,]+ ads$/)).toBeVisible();
    await reader.button('Settings').tap();
    await expect(reader.text('0 of 10')).toBeVisible();
    await expect(reader.text('0 of 3')).toBeVisible();
  });

  test('acceptance 2: with location denied, a region is chosen from the list and remembered', async ({
    newReader,
  }) => {
    const reader = await newReader({ location: null });
    await reader.launch();
    await expect(reader.text('Choose your edition')).toBeVisible();
    await expect(reader.text('Nearest to you')).toBeHidden();

    await reader.field('Find a city or region').fill(' sao paulo ');
    await reader.button(/^São Paulo,/).tap();
    await reader.launch();

    await expect(reader.button('São Paulo. Change edition')).toBeVisible();
    await reader.button(/^Furniture,/).tap();
    await expect(reader.ads('R$').first()).toBeVisible();
  });

  test('the picker shows the nearest region, and a starred one becomes a chip', async ({
    reader,
  }) => {
    const { page } = reader;
    await reader.launch();
    await reader.button('San Francisco Bay. Change edition').tap();
    await expect(reader.text('Nearest to you')).toBeVisible();
    await reader.field('Find a city or region').fill('london');
    await page.getByRole('checkbox', { name: 'Save London' }).tap();
    await reader.button('Back').tap();

    const london = page.getByRole('checkbox', { name: 'London', exact: true });
    await expect(london).not.toBeChecked();
    await london.tap();
    await reader.button(/^Bicycles,/).tap();
    await expect(reader.text('San Francisco Bay · London')).toBeVisible();
  });

  test('a long section unfolds on a phone', async ({ reader }) => {
    await reader.launch();
    await reader
      .button(/^\d+ more categories/)
      .first()
      .tap();
    await reader.button(/^Boats,/).tap();
    await expect(reader.ads().first()).toBeVisible();
  });

  test('a sixth region is refused with a reason', async ({ reader }) => {
    await reader.launch();
    await reader.button('Add a region').tap();
    const sheet = reader.page.getByRole('dialog');
    for (const row of [1, 2, 3, 4, 5]) {
      await sheet.getByRole('checkbox').nth(row).tap();
    }

    await expect(sheet.getByRole('checkbox', { checked: true })).toHaveCount(5);
    await expect(sheet.getByText('at most 5 regions')).toBeVisible();
  });

  test('the Front Page runs in one, two or three columns', async ({
    reader,
  }) => {
    await reader.launch();
    const heads = reader.page.getByRole('heading', {
      name: /^(For sale|Housing|Jobs)$/i,
    });
    const columns = () =>
      heads.evaluateAll(
        all => new Set(all.map(head => head.getBoundingClientRect().x)).size,
      );

    for (const [screen, count] of [
      [VIEWPORTS.phone, 1],
      [VIEWPORTS.tablet, 2],
      [VIEWPORTS.tabletOnItsSide, 3],
    ]) {
      await reader.page.setViewportSize(screen);
      await expect.poll(columns).toBe(count);
    }
  });

  test('a site that is down on first run says so and can be tried again', async ({
    reader,
    site,
  }) => {
    await reader.page.route(`${site.url}/**`, route => route.abort());
    await reader.launch();
    await expect(reader.text('Could not connect.')).toBeVisible();
    await reader.page.waitForLoadState('networkidle');

    await reader.page.unrouteAll();
    await reader.button('Try again').tap();

    await expect(
      reader.button('San Francisco Bay. Change edition'),
    ).toBeVisible();
  });
});
