import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';
import { createThrowawayDatabase, openDevDatabase } from './database';

const setDatabaseUrl = DATABASE_URL =>
  jest.replaceProperty(process, 'env', { ...process.env, DATABASE_URL });

afterEach(() => jest.restoreAllMocks());

it('develops in the database that DATABASE_URL names, and tests beside it', async () => {
  const named = await createThrowawayDatabase();
  setDatabaseUrl(named.url);
  try {
    const throwaway = await createThrowawayDatabase();
    await throwaway.drop();
    await expect(new Client(throwaway.url).connect()).rejects.toThrow(
      'does not exist',
    );
    expect(await openDevDatabase()).toBe(named.url);
  } finally {
    jest.restoreAllMocks();
    await named.drop();
  }
});

it('names the variable when PostgreSQL does not answer', async () => {
  const noSocketHere = mkdtempSync(join(tmpdir(), 'red-pencil-'));
  setDatabaseUrl(`postgres://localhost/none?host=${noSocketHere}`);
  await expect(openDevDatabase()).rejects.toThrow(
    /^PostgreSQL .*DATABASE_URL.*$/,
  );
  rmSync(noSocketHere, { recursive: true });
});
