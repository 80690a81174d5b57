import {
  clippedText,
  seriousViolations,
  smallTargets,
  untilStill,
} from '../support/audit';
import { MOTORCYCLES, stockOnly } from '../support/browsing';
import { tours } from '../support/tours';
import { expect, test } from './fixtures';

const auditBothEditions = async (reader, screen) => {
  for (const colorScheme of ['dark', 'light']) {
    await reader.page.emulateMedia({ colorScheme });
    await untilStill(reader);
    expect
      .soft(await seriousViolations(reader), `${screen}, ${colorScheme}`)
      .toEqual([]);
  }
  expect.soft(await smallTargets(reader), screen).toEqual([]);
};

test.describe('access', { tag: '@a11y' }, () => {
  for (const [name, tour] of Object.entries(tours)) {
    test(`${name}: axe finds nothing serious by day or night, and targets are 44 points`, async ({
      reader,
      site,
    }) => {
      test.slow();
      await tour({
        reader,
        site,
        stop: screen => auditBothEditions(reader, screen),
      });
    });

    test(`${name}: text at 200% is not clipped`, async ({
      newReader,
      site,
    }) => {
      const reader = await newReader({ textScale: 2 });
      const stop = async screen => {
        await untilStill(reader);
        expect.soft(await clippedText(reader), screen).toEqual([]);
      };
      await tour({ reader, site, stop });
    });
  }

  test('the first run passes the same audit', async ({ newReader }) => {
    const reader = await newReader({ location: null, textScale: 2 });
    await reader.launch();
    await auditBothEditions(reader, 'First run');
    expect(await clippedText(reader)).toEqual([]);
  });

  test('the night edition follows the system', async ({ reader }) => {
    await reader.launch('/about');
    await reader.page.emulateMedia({ colorScheme: 'dark' });
    await expect(reader.text(/^About$/)).toHaveCSS(
      'color',
      'rgb(236, 229, 211)',
    );
  });

  test('a sheet holds the keyboard’s focus, and gives it back', async ({
    reader,
    site,
  }) => {
    const { page } = reader;
    stockOnly(site, [{ title: 'Vespa' }]);
    await reader.launch(MOTORCYCLES);
    await reader.button('Sort').press('Enter');
    const sheet = page.getByRole('dialog', { name: 'Sort and distance' });
    await expect(sheet).toBeVisible();
    for (let presses = 0; presses < 16; presses += 1) {
      await page.keyboard.press('Tab');
      await expect(sheet.locator(':focus')).toHaveCount(1);
    }

    await page.keyboard.press('Escape');
    await expect(reader.button('Sort')).toBeFocused();
  });

  test('with reduced motion, loading lines are still and a toast is announced without sliding in', async ({
    reader,
    site,
  }) => {
    const { page } = reader;
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.addInitScript(
      "animations = 0; addEventListener('animationstart', () => (animations += 1))",
    );
    const [{ id }] = stockOnly(site, [
      { title: 'Vespa', lat: null, lon: null },
    ]);
    const release = site.controls.holdRegion('sfbay');
    await reader.launch(`/ad/${id}`);
    await expect(page.getByRole('progressbar')).toBeVisible();
    release();
    await page.getByRole('checkbox', { name: 'Favorite' }).tap();

    await expect(page.getByRole('alert')).toContainText('Added to Favorites');
    await untilStill(reader);
    expect(await page.evaluate('animations')).toBe(0);
  });

  test('a screen that throws is reported, and the reader is led back to the Front Page', async ({
    reader,
  }) => {
    await reader.launch();
    await reader.page.evaluate(
      () => delete globalThis.redPencil.environment.publisher,
    );
    await reader.button('Settings').tap();
    await reader.button('About Red Pencil').tap();
    await auditBothEditions(reader, 'Misprint');
    await reader.button('Back to the Front Page').tap();

    await expect(reader.button(/Change edition$/)).toBeVisible();
    expect(
      await reader.page.evaluate(
        'redPencil.device.crashReporter.reports.length',
      ),
    ).toBe(1);
    expect(reader.complaints.splice(0)).toEqual([
      expect.stringContaining('TypeError'),
    ]);
  });
});
