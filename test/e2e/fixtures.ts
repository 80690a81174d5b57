/** Each test gets a stand-in site of its own, the real server, and as many devices as it asks for. */

import { test as base, expect } from '@playwright/test';
import type { Listening } from '../../dev/listen';
import { serveBuiltApp } from '../../dev/preview';
import { type StandInSite, startSite } from '../../dev/site';
import { openReader, type Reader, type ReaderOptions } from '../support/reader';
import { startThrowawayServer } from '../support/stage';

interface Fixtures {
  site: StandInSite;
  cloudUrl: string;
  newReader(options?: ReaderOptions): Promise<Reader>;
  /** A phone in San Francisco, with the app installed but not yet launched. */
  reader: Reader;
}

export const test = base.extend<Fixtures, { server: Listening }>({
  server: [
    async ({}, provide) => {
      const server = await startThrowawayServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  cloudUrl: ({ server }, provide) => provide(server.url),

  site: async ({}, provide) => {
    const site = await startSite();
    await provide(site);
    await site.close();
  },

  newReader: async ({ browser, site, cloudUrl }, provide) => {
    const app = await serveBuiltApp({ siteUrl: site.url, cloudUrl });
    const readers: Reader[] = [];
    await provide(async options => {
      const reader = await openReader(browser, app.url, options);
      readers.push(reader);
      return reader;
    });
    await Promise.all(readers.map(reader => reader.close()));
    await app.close();
    expect(readers.flatMap(reader => reader.complaints)).toEqual([]);
  },

  reader: async ({ newReader }, provide) => provide(await newReader()),
});

export { expect };
