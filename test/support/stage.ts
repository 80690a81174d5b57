/** Everything a benchmark or script needs to drive the built app: site, server, app and browser. */

import { chromium } from '@playwright/test';
import { startRealServer } from '../../dev/cloud/realServer';
import { createThrowawayDatabase } from '../../dev/database';
import { buildApp, serveBuiltApp } from '../../dev/preview';
import { type SiteOptions, startSite } from '../../dev/site';
import { launchOptions } from './chromium';
import { openReader, type ReaderOptions } from './reader';

export const startThrowawayServer = async () => {
  const database = await createThrowawayDatabase();
  const server = await startRealServer({ databaseUrl: database.url });
  return {
    url: server.url,
    close: async () => {
      await server.close();
      await database.drop();
    },
  };
};

export const onStage = async <T>(
  play: (stage) => Promise<T>,
  siteOptions?: SiteOptions,
) => {
  await buildApp();
  const site = await startSite(siteOptions);
  const cloud = await startThrowawayServer();
  const app = await serveBuiltApp({ siteUrl: site.url, cloudUrl: cloud.url });
  const browser = await chromium.launch(launchOptions());
  const newReader = async (options?: ReaderOptions, appUrl = app.url) => {
    const reader = await openReader(browser, appUrl, options);
    // tsx wraps named functions in this helper, including those sent to the page.
    await reader.context.addInitScript('globalThis.__name = named => named');
    return reader;
  };
  try {
    return await play({ site, cloud, newReader });
  } finally {
    await browser.close();
    await Promise.all([app.close(), cloud.close(), site.close()]);
  }
};
