/** Databases for development and tests, on the PostgreSQL that DATABASE_URL names or the local one. */

import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

const DEV_DATABASE = 'red_pencil_dev';
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

/** As psql would connect: through the Unix socket, where being the user is proof enough. */
const localUrl = (): string => {
  const { PGHOST, PGPORT, PGUSER } = process.env;
  const port = PGPORT || '5432';
  const host =
    PGHOST ||
    SOCKET_FOLDERS.find(folder => existsSync(`${folder}/.s.PGSQL.${port}`)) ||
    'localhost';
  const user = encodeURIComponent(PGUSER || userInfo().username);
  const query = new URLSearchParams({ host });
  return `postgres://${user}@localhost:${port}/postgres?${query}`;
};

const clusterUrl = (): string => process.env.DATABASE_URL || localUrl();

const urlOf = (database: string): string =>
  clusterUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${database}`);

const onCluster = async (
  work: (client: Client) => Promise<unknown>,
): Promise<void> => {
  const client = new Client({
    connectionString: clusterUrl(),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await work(client);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `PostgreSQL did not answer as needed (${message || code}): start it, ` +
        'or set DATABASE_URL to an address like postgres://user:password@localhost/database.',
    );
  } finally {
    await client.end();
  }
};

const createDatabase = (client: Client, name: string): Promise<unknown> =>
  client.query(`CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0`);

/** The address of a database that lasts between runs: DATABASE_URL itself, where it is set. */
export const openDevDatabase = async (): Promise<string> => {
  if (process.env.DATABASE_URL) {
    await onCluster(client => client.query('SELECT'));
    return process.env.DATABASE_URL;
  }
  await onCluster(async client => {
    const found = await client.query(
      'SELECT FROM pg_database WHERE datname = $1',
      [DEV_DATABASE],
    );
    if (found.rowCount === 0) {
      await createDatabase(client, DEV_DATABASE);
    }
  });
  return urlOf(DEV_DATABASE);
};

/** A new, empty database beside the one that DATABASE_URL names, which is left untouched. */
export const createThrowawayDatabase = async (): Promise<ThrowawayDatabase> => {
  const name = `red_pencil_test_${randomBytes(6).toString('hex')}`;
  await onCluster(client => createDatabase(client, name));
  return {
    url: urlOf(name),
    drop: () =>
      onCluster(client =>
        client.query(
          `DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`,
        ),
      ),
  };
};
