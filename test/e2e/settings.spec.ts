import { stockOnly } from '../support/browsing';
import { expect, test } from './fixtures';

const answerStore = async (reader, choice) => {
  await reader.button('Buy the unlock').tap();
  await reader.button(choice).tap();
};

test.describe('settings and the unlock', { tag: '@pen' }, () => {
  test('cancel and refusal leave the free tier; a purchase lifts the limits for good', async ({
    reader,
  }) => {
    await reader.launch('/upgrade');
    await answerStore(reader, 'Cancel');
    await answerStore(reader, 'Decline the card');
    await expect(reader.text('The store declined the purchase.')).toBeVisible();
    await expect(reader.text('0 of 10')).toBeVisible();

    await answerStore(reader, 'Buy');
    await expect(reader.text('Every limit is lifted')).toBeVisible();
    await reader.launch('/settings');
    await expect(reader.text('0, no limit')).toHaveCount(2);
  });

  test('an offer that is answered before its sheet appears does not hold up the next sheet', async ({
    reader,
  }) => {
    await reader.launch('/upgrade');
    await answerStore(reader, 'Buy');
    await expect(reader.text('Every limit is lifted')).toBeVisible();
    await reader.page.evaluate("redPencil.prompts.offerUpgrade('alerts')");

    await reader.button('Back').tap();
    await reader.button('Add a region').tap();
    await expect(reader.page.getByRole('dialog')).toBeVisible();
  });

  test('restore finds a purchase only where the store account has one', async ({
    reader,
  }) => {
    await reader.launch('/upgrade');
    await reader.button('Restore purchase').tap();
    await expect(reader.text('has not bought the unlock')).toBeVisible();

    await reader.page.evaluate(() =>
      globalThis.redPencil.device
        .openStorage('app-store')
        .setMany({ owned: 'yes' }),
    );
    await reader.button('Restore purchase').tap();
    await expect(reader.text('Every limit is lifted')).toBeVisible();
  });

  test('with no Purchases handed in, Upgrade says so and the free tier stays', async ({
    reader,
  }) => {
    await reader.launch('/settings');
    await reader.page.evaluate('redPencil.unlock = null');
    await reader.button(/^Upgrade/).tap();

    await expect(reader.text('Purchases are not available')).toBeVisible();
    await expect(reader.button('Buy the unlock')).toBeHidden();
  });

  test('the crash report switch reaches the reporter', async ({ reader }) => {
    await reader.launch('/settings');
    const reports = reader.page.getByRole('switch', {
      name: 'Send crash reports',
    });
    await reports.tap();

    await expect(reports).not.toBeChecked();
    expect(
      await reader.page.evaluate('redPencil.device.crashReporter.enabled'),
    ).toBe(false);
  });

  test('units and the smart display default are kept', async ({
    reader,
    site,
  }) => {
    const [{ id }] = stockOnly(site, [
      {
        title: 'OAK DESK',
        neighborhood: 'Berkeley',
        lat: 37.8716,
        lon: -122.2727,
      },
    ]);
    await reader.launch();
    await reader.button('Settings').tap();
    await reader.page.getByRole('radio', { name: 'Kilometers' }).tap();
    await reader.page.getByRole('switch', { name: 'Smart display' }).tap();

    await reader.launch(`/ad/${id}`);
    await expect(reader.text(/^OAK DESK$/)).toBeVisible();
    await expect(reader.text('Berkeley · 16.8 km').first()).toBeVisible();
  });
});
