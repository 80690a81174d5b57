/** One person's device: a browser context with a touch screen and storage of its own. */

import type { Browser } from '@playwright/test';
import { fingerOn } from './finger';

export const VIEWPORTS = {
  smallPhone: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  phoneOnItsSide: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  tabletOnItsSide: { width: 1180, height: 820 },
};

export const SAN_FRANCISCO = { latitude: 37.7749, longitude: -122.4194 };

export interface ReaderOptions {
  viewport?: { width: number; height: number };
  /** Null refuses the location permission. */
  location?: { latitude: number; longitude: number } | null;
  timezoneId?: string;
  textScale?: number;
}

export const openReader = async (
  browser: Browser,
  appUrl: string,
  {
    viewport = VIEWPORTS.phone,
    location = SAN_FRANCISCO,
    timezoneId,
    textScale = 1,
  }: ReaderOptions = {},
) => {
  const context = await browser.newContext({
    baseURL: appUrl,
    viewport,
    timezoneId,
    hasTouch: true,
    geolocation: location ?? undefined,
    permissions: [
      'clipboard-read',
      'clipboard-write',
      'local-network-access',
      ...(location ? ['geolocation'] : []),
    ],
  });
  const page = await context.newPage();
  const devtools = await context.newCDPSession(page);
  await devtools.send('Page.enable');
  await devtools.send('Page.setFontSizes', {
    fontSizes: { standard: 16 * textScale },
  });

  const complaints: string[] = [];
  page.on('pageerror', error => complaints.push(String(error.stack)));
  page.on('console', message => {
    const failedRequest = message.text().startsWith('Failed to load resource');
    if (['error', 'warning'].includes(message.type()) && !failedRequest) {
      complaints.push(message.text());
    }
  });

  // Chromium forgets an emulated outage in navigator.onLine when the page is loaded again.
  await context.addInitScript(
    "Object.defineProperty(navigator, 'onLine', { get: () => localStorage.network !== 'offline' })",
  );
  const setNetwork = async (state: 'online' | 'offline') => {
    await context.setOffline(state === 'offline');
    await page.evaluate(
      `localStorage.network = '${state}'; dispatchEvent(new Event('${state}'))`,
    );
  };

  const reader = {
    page,
    context,
    devtools,
    /** Errors and warnings from the console. */
    complaints,
    finger: await fingerOn(page),

    /** Starts the app afresh, at the Front Page or at a link's path. What it stored stays. */
    launch: async (path = '/') => {
      await page.evaluate(() =>
        globalThis.redPencil?.disk.flush().catch(() => {}),
      );
      await page.goto(path);
      await page.waitForFunction(
        () => globalThis.redPencil?.loaded.getState().stage === 'everything',
      );
    },

    /** Airplane mode. The app's own files still load, as they would from a phone's storage. */
    goOffline: async () => {
      await context.route(`${appUrl}/**`, async route =>
        route.fulfill({ response: await route.fetch() }),
      );
      await setNetwork('offline');
    },
    goOnline: () => setNetwork('online'),

    close: async () => {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    },

    button: (name: string | RegExp) =>
      page.getByRole('button', { name, exact: true }),
    tab: (name: string) => page.getByRole('tab', { name }),
    field: (name: string) =>
      page.getByLabel(name, { exact: true }).filter({ visible: true }),
    /** Text on the screen in front, not on those behind it. */
    text: (words: string | RegExp) =>
      page
        .getByText(words)
        .filter({ visible: true })
        .and(page.locator(':not([aria-hidden="true"] *)')),
    /** The ads that are mounted on a page of classifieds, in no set order. */
    ads: (name?: string | RegExp) =>
      page.getByRole('button', { name }).and(page.getByTestId('ad')),
  };
  return reader;
};

export type Reader = Awaited<ReturnType<typeof openReader>>;
