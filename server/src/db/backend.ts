/** Everything that the routes store, in one PostgreSQL database. */

import type { Logger } from 'pino';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { ServerConfig } from '../config';
import type { Backend } from '../http/app';
import { connect } from './connection';
import { migrate } from './migrate';
import { defineModels } from './models';
import { createPostgresAccounts } from './postgresAccounts';
import { createPostgresPhotos } from './postgresPhotos';
import { createPostgresPull } from './postgresPull';
import { createPostgresPush } from './postgresPush';
import { sweep } from './sweep';

const SWEEP_EVERY_MS = 60 * 60 * 1000;

export const openPostgresBackend = async (
  config: ServerConfig,
  logger: Logger,
): Promise<Backend & { close(): Promise<void> }> => {
  const sequelize = connect(config.databaseUrl, config.databasePoolSize);
  await sequelize.authenticate().catch((cause: Error) => {
    throw new Error(
      `PostgreSQL does not answer at DATABASE_URL: ${cause.message}`,
    );
  });
  await migrate(sequelize, logger);

  const models = defineModels(sequelize);
  const sweeper = setInterval(() => {
    sweep(models).catch(error => logger.error(error, 'sweep failed'));
  }, SWEEP_EVERY_MS).unref();

  return {
    accounts: createPostgresAccounts(sequelize, models),
    photos: createPostgresPhotos(sequelize, models),
    sync: {
      pull: createPostgresPull(sequelize),
      push: createPostgresPush(sequelize, config.quotas.recordBytes),
    },
    createCounter: options =>
      new RateLimiterPostgres({
        ...options,
        storeClient: sequelize,
        storeType: 'sequelize',
        tableName: 'rates',
        tableCreated: true,
        // Once a key is far over its limit, this process refuses it without asking again.
        inMemoryBlockOnConsumed: options.points * 2,
      }),
    ping: () => sequelize.authenticate(),
    close: () => {
      clearInterval(sweeper);
      return sequelize.close();
    },
  };
};
