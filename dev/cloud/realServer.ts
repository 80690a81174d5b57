/** The real server, on PostgreSQL, inside this process. */

import { openPostgresBackend } from '../../server/src/db/backend';
import { createLogger } from '../../server/src/logging';
import type { Listening } from '../listen';
import { devConfig, serveCloud, type CloudOverrides } from './serve';

export const startRealServer = async (
  overrides: CloudOverrides & { databaseUrl: string },
): Promise<Listening> => {
  const config = devConfig(overrides);
  const logger = createLogger(config.logLevel);
  const backend = await openPostgresBackend(config, logger);
  const listening = await serveCloud(backend, config, logger).catch(
    async error => {
      await backend.close();
      throw error;
    },
  );
  return {
    url: listening.url,
    close: async () => {
      await listening.close();
      await backend.close();
    },
  };
};
