/** Runs a suite against the real server and against the stand-in. */

import { startRealServer } from '../../../dev/cloud/realServer';
import type { CloudOverrides } from '../../../dev/cloud/serve';
import { startStandInCloud } from '../../../dev/cloud/standIn';
import { createThrowawayDatabase } from '../../../dev/database';
import type { Listening } from '../../../dev/listen';
import { cloudAt } from './client';

/** A database for the enclosing suite, and a way to start servers on it that end with the suite. */
export const withDatabase = () => {
  const servers: Listening[] = [];
  let database: Awaited<ReturnType<typeof createThrowawayDatabase>>;
  beforeAll(async () => {
    database = await createThrowawayDatabase();
  });
  afterAll(async () => {
    await Promise.all(servers.map(server => server.close()));
    await database?.drop();
  });
  return {
    url: () => database.url,
    startServer: async (overrides: CloudOverrides = {}) => {
      const server = await startRealServer({
        databaseUrl: database.url,
        databasePoolSize: 4,
        ...overrides,
      });
      servers.push(server);
      return server.url;
    },
  };
};

export const describeBothClouds = (
  topic: string,
  overrides: CloudOverrides,
  suite: (cloud: ReturnType<typeof cloudAt> & { url: string }) => void,
) => {
  const describeCloud = (start: () => Promise<string>) => {
    const cloud = { ...cloudAt(''), url: '' };
    beforeAll(async () => {
      const url = await start();
      Object.assign(cloud, cloudAt(url), { url });
    });
    suite(cloud);
  };

  describe(`${topic} on the real server`, () => {
    const database = withDatabase();
    describeCloud(() => database.startServer(overrides));
  });

  describe(`${topic} on the stand-in`, () => {
    let standIn: Listening;
    afterAll(() => standIn.close());
    describeCloud(async () => {
      standIn = await startStandInCloud(overrides);
      return standIn.url;
    });
  });
};
