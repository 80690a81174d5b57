/** Saving, changing and deleting searches. */

import { notifierCalls, searchRow, seedSearches } from '../support/alerts';
import { MOTORCYCLES, stockOnly } from '../support/browsing';
import { VIEWPORTS } from '../support/reader';
import { expect, test } from './fixtures';

const alerts = { tag: '@alerts' };

test.beforeEach(({ site }) => {
  stockOnly(site, [
    { title: 'Honda Shadow', price: 2500 },
    { title: 'Honda Gold Wing', price: 9000 },
    { title: 'Oak desk', categoryCode: 'furniture', regionId: 'sacramento' },
  ]);
});

test(
  'a fourth search is saved only by buying the unlock',
  alerts,
  async ({ reader }) => {
    const upgrade = reader.page.getByRole('dialog', {
      name: 'Unlock Red Pencil',
    });
    await reader.launch(`${MOTORCYCLES}&q=gold wing`);
    await seedSearches(reader, { name: 'A' }, { name: 'B' }, { name: 'C' });
    await reader.button('Save search').tap();
    await expect(reader.field('Name')).toHaveValue('Gold wing');
    await reader.button('Save').tap();
    await upgrade.getByRole('button', { name: 'Close' }).tap();

    await reader.button('Save search').tap();
    await reader.button('Save').tap();
    await reader.button('Buy the unlock').tap();
    await reader.button('Buy').tap();
    await expect(reader.button('Saved as Gold wing')).toBeVisible();
    await reader.tab('Searches').tap();
    await expect(reader.text('4 saved')).toBeVisible();

    await reader.page.evaluate(() =>
      globalThis.redPencil.entitlement.update({ unlocked: false }),
    );
    await expect(reader.text(/^1 more search is held/)).toBeVisible();
  },
);

test(
  'a search is switched off, renamed, swiped away, brought back and deleted',
  alerts,
  async ({ reader }) => {
    await reader.launch('/searches');
    await seedSearches(reader, {});
    await reader.page.getByRole('switch', { name: 'Alerts for Hondas' }).tap();
    expect((await notifierCalls(reader, 'schedule')).at(-1).intervalHours).toBe(
      0,
    );

    await reader.button('Options for Hondas').tap();
    await reader.button('Rename').tap();
    await reader.field('Name').fill('  ');
    await reader.button('Save').tap();
    await expect(reader.text('Give the search a name')).toBeVisible();
    await reader.field('Name').fill(' Cruisers ');
    await reader.button('Save').tap();
    await expect(searchRow(reader, 'Cruisers')).toBeVisible();

    await reader.launch('/searches');
    await reader.finger.swipeLeft(searchRow(reader, 'Cruisers'));
    await expect(reader.text('No saved searches yet')).toBeVisible();
    await reader.button('Undo').tap();
    await expect(
      reader.page.getByRole('switch', { name: 'Alerts for Cruisers' }),
    ).not.toBeChecked();
    await reader.button('Options for Cruisers').tap();
    await reader.button('Delete').tap();
    await expect(reader.text('No saved searches yet')).toBeVisible();
  },
);

test(
  'every part of a search can be edited, and nothing typed is lost on the way',
  alerts,
  async ({ reader }) => {
    const { page } = reader;
    await reader.launch('/searches');
    await seedSearches(reader, { filters: { make: 'Honda' } });
    await reader.button('Options for Hondas').tap();
    await reader.button('Edit search').tap();
    await reader.field('Words').fill('desk');
    await reader.field('Name').fill('Desks');
    await reader.button(/^Category/).tap();
    await page.getByRole('radio', { name: 'All categories' }).tap();
    await reader.button(/^Regions/).tap();
    await page.getByRole('checkbox', { name: /^Sacramento/ }).tap();
    await reader.button('Done').tap();
    await reader.button('Filters None').tap();
    await reader.field('Price to').fill('$1,200');
    await reader.button('Apply').tap();

    await page.setViewportSize(VIEWPORTS.phoneOnItsSide);
    await page
      .getByRole('dialog', { name: 'Edit search' })
      .getByRole('button', { name: 'Close' })
      .tap();
    await reader.button('Keep editing').tap();
    await reader.button('Save changes').tap();

    const row = searchRow(reader, 'Desks');
    await expect(row).toContainText('All categories · “desk” · up to $1,200');
    await row.tap();
    await expect(reader.ads(/Oak desk/)).toBeVisible();
    expect(await notifierCalls(reader)).toEqual([]);
  },
);

test(
  'filters tried on a saved search change it only when asked to',
  alerts,
  async ({ reader }) => {
    const tryFilter = async () => {
      await searchRow(reader, 'Hondas').tap();
      await expect(reader.ads()).toHaveCount(2);
      await reader.button('Filters').tap();
      await reader.field('Price to').fill('5000');
      await reader.button('Apply').tap();
      await expect(reader.ads()).toHaveCount(1);
    };
    await reader.launch('/searches');
    await seedSearches(reader, {});
    await tryFilter();
    await reader.button('Back').tap();
    await tryFilter();
    await reader.button('Update search').tap();
    await expect(reader.button('Saved as Hondas')).toBeVisible();
    await reader.button('Back').tap();
    await expect(searchRow(reader, 'Hondas')).toContainText('up to $5,000');
  },
);
