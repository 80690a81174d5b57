/** `npm run dev`: the real server, the stand-in site and the app, in one process on loopback. */

import { startRealServer } from './cloud/realServer';
import { openDevDatabase } from './database';
import type { Listening } from './listen';
import { DEV_PORTS } from './ports';
import { serveLiveApp } from './preview';
import { startSite } from './site';

const APPROVE_NEW_ADS_AFTER_MS = 15_000;

/** The usual port keeps stored photo addresses valid; a second copy of the app takes any other. */
const onUsualPort = (
  port: number,
  start: (port: number) => Promise<Listening>,
): Promise<Listening> =>
  start(port).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') {
      throw error;
    }
    return start(0);
  });

const run = async (): Promise<void> => {
  const databaseUrl = await openDevDatabase();
  const site = await onUsualPort(DEV_PORTS.site, port =>
    startSite({
      port,
      adsFile: process.env.ADS_FILE,
      approveAfterMs: APPROVE_NEW_ADS_AFTER_MS,
    }),
  );
  const cloud = await onUsualPort(DEV_PORTS.cloud, port =>
    startRealServer({ port, databaseUrl }),
  );
  const app = await serveLiveApp(
    { siteUrl: site.url, cloudUrl: cloud.url },
    DEV_PORTS.app,
  );

  const stop = async (): Promise<never> => {
    await Promise.allSettled([app, cloud, site].map(part => part.close()));
    process.exit(0);
  };
  process.once('SIGINT', stop).once('SIGTERM', stop);

  console.log(
    `The stand-in site, its controls and its test logins: ${site.url}`,
  );
  console.log(`The server: ${cloud.url}`);
  console.log(`Red Pencil is at ${app.url}`);
};

run().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
