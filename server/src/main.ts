/** The server process: starts from the environment and stops on a signal. */

import pino from 'pino';
import { readConfig } from './config';
import { createLogger } from './logging';
import { startServer } from './server';

const logger = createLogger('info', pino.destination({ sync: false }));

const run = async (): Promise<void> => {
  const config = readConfig(process.env);
  logger.level = config.logLevel;
  const server = await startServer(config, logger);
  const signalled = new Promise(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  logger.info({ port: server.port }, 'listening');
  logger.info({ signal: await signalled }, 'stopping');
  await server.close();
};

run().catch((error: unknown) => {
  logger.fatal(error);
  process.exit(1);
});
