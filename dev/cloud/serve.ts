/** Serves the cloud's routes on loopback, with settings fit for development and tests. */

import express, { type RequestHandler } from 'express';
import type { Logger } from 'pino';
import { readConfig, type ServerConfig } from '../../server/src/config';
import { createApp, type Backend } from '../../server/src/http/app';
import { listen, type Listening } from '../listen';

export type CloudOverrides = Partial<Omit<ServerConfig, 'host' | 'publicUrl'>>;

export const devConfig = (overrides: CloudOverrides): ServerConfig => ({
  ...readConfig({
    DATABASE_URL: 'postgres://',
    PUBLIC_URL: 'http://127.0.0.1',
    TOKEN_SECRET: 'a secret for development and tests alone',
    PORT: '0',
    LOG_LEVEL: 'warn',
    // Every test registers from one address.
    RATE_LIMIT_FACTOR: '1000',
  }),
  corsOrigins: [/^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/],
  ...overrides,
});

export const serveCloud = async (
  backend: Backend,
  config: ServerConfig,
  logger: Logger,
  inFront: RequestHandler[] = [],
): Promise<Listening> => {
  // The routes need the address, which is known only once the port is taken.
  const front = express().disable('x-powered-by');
  const listening = await listen(front, config.port);
  const publicUrl = listening.url;
  front.use(...inFront, createApp(backend, { ...config, publicUrl }, logger));
  return listening;
};
