/** Puts the routes, on PostgreSQL, behind a port, and takes them down without cutting a request. */

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import type { ServerConfig } from './config';
import { openPostgresBackend } from './db/backend';
import { createApp } from './http/app';
import { createHttpServer, drain } from './http/httpServer';

export interface RunningServer {
  port: number;
  close(): Promise<void>;
}

export const startServer = async (
  config: ServerConfig,
  logger: Logger,
): Promise<RunningServer> => {
  const backend = await openPostgresBackend(config, logger);
  const server = createHttpServer(createApp(backend, config, logger));
  await once(server.listen(config.port, config.host), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    close: async () => {
      await drain(server);
      await backend.close();
    },
  };
};
