/** Brings the schema up to date, all or nothing, however many processes start together. */

import type { Logger } from 'pino';
import { QueryTypes, type Sequelize } from 'sequelize';
import { Umzug } from 'umzug';
import { MIGRATIONS } from './migrations';

export const migrate = (sequelize: Sequelize, logger: Logger): Promise<void> =>
  sequelize.transaction(async transaction => {
    const run = (sql: string, bind?: string[]): Promise<{ name: string }[]> =>
      sequelize.query(sql, { transaction, bind, type: QueryTypes.SELECT });

    await run(
      "SELECT pg_advisory_xact_lock(hashtext('red-pencil migrations'))",
    );
    await run('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)');

    const applied = await new Umzug({
      migrations: MIGRATIONS.map(({ name, sql }) => ({
        name,
        up: () => run(sql),
      })),
      // Umzug's SequelizeStorage cannot join a transaction.
      storage: {
        executed: async () =>
          (await run('SELECT name FROM migrations')).map(row => row.name),
        logMigration: async ({ name }) => {
          await run('INSERT INTO migrations VALUES ($1)', [name]);
        },
        unlogMigration: async ({ name }) => {
          await run('DELETE FROM migrations WHERE name = $1', [name]);
        },
      },
      logger: undefined,
    }).up();
    applied.forEach(({ name }) => logger.info({ migration: name }, 'migrated'));
  });
