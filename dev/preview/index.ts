/** Serves the browser entry, live for development or built for tests and benchmarks. */

import express, { type Express } from 'express';
import { join } from 'node:path';
import { version } from '../../package.json';
import type { Environment } from '../../src/config/environment';
import { listen, type Listening } from '../listen';

type Addresses = Pick<Environment, 'siteUrl' | 'cloudUrl'>;

const viteConfigFile = join(__dirname, 'vite.config.mts');
const builtApp = join(__dirname, '../../.cache/web');

const withEnvironment = (addresses: Addresses): Express => {
  const environment: Environment = {
    ...addresses,
    appVersion: version,
    publisher: {
      name: 'Test Publisher',
      contactEmail: 'publisher@example.com',
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
    },
  };
  return express().get('/environment.json', (_, response) => {
    response.json(environment);
  });
};

/** A benchmark may name another entry's folder, and where to put it. */
export const buildApp = async (
  root?: string,
  outDir: string = builtApp,
): Promise<void> => {
  const { build } = await import('vite');
  await build({ configFile: viteConfigFile, root, build: { outDir } });
};

export const serveBuiltApp = (
  addresses: Addresses,
  folder: string = builtApp,
): Promise<Listening> =>
  listen(
    withEnvironment(addresses)
      .use(express.static(folder))
      .use((_, response) => response.sendFile('index.html', { root: folder })),
  );

/** Takes the next free port if this one is busy. */
export const serveLiveApp = async (
  addresses: Addresses,
  port: number,
): Promise<Listening> => {
  const { createServer } = await import('vite');
  const vite = await createServer({
    configFile: viteConfigFile,
    server: { host: '127.0.0.1', port },
    plugins: [
      {
        name: 'environment',
        configureServer: server => {
          server.middlewares.use(withEnvironment(addresses));
        },
      },
    ],
  });
  await vite.listen();
  await vite.warmupRequest('/main.tsx');
  await vite.waitForRequestsIdle();
  return { url: vite.resolvedUrls?.local[0] ?? '', close: () => vite.close() };
};
