/** Puts the routes, on PostgreSQL, behind a port, and takes them down without cutting a request. */

import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import type { ServerConfig } from './config';
import { openPostgresBackend } from './db/backend';
import { createApp } from './http/app';

/** Longer than a proxy's usual 60 s, so that the proxy is the one to close an idle connection. */
const KEEP_ALIVE_MS = 75_000;
const DRAIN_MS = 10_000;

export interface RunningServer {
  port: number;
  close(): Promise<void>;
}

const drain = async (server: Server): Promise<void> => {
  // close() alone would wait for each busy connection's keep-alive to run out.
  const closeIdle = setInterval(() => server.closeIdleConnections(), 50);
  const giveUp = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  await once(server.close(), 'close');
  clearInterval(closeIdle);
  clearTimeout(giveUp);
};

export const startServer = async (
  config: ServerConfig,
  logger: Logger,
): Promise<RunningServer> => {
  const backend = await openPostgresBackend(config, logger);
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS },
    createApp(backend, config, logger),
  ).listen(config.port, config.host);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    close: async () => {
      await drain(server);
      await backend.close();
    },
  };
};
