/** The cloud's routes, over whichever storage is handed in. */

import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { createAccounts } from '../auth/accounts';
import type { AccountStore } from '../auth/accountStore';
import { deletionPage } from '../auth/deletionPage';
import { authRoutes } from '../auth/routes';
import { createTokens } from '../auth/tokens';
import type { ServerConfig } from '../config';
import { logRequests } from '../logging';
import type { PhotoStore } from '../media/photoStore';
import { mediaRoutes } from '../media/routes';
import { createRates, type CounterFactory } from '../rates/rates';
import { Refusal } from '../refusal';
import { syncRoutes } from '../sync/routes';
import type { SyncStore } from '../sync/syncStore';
import { answerErrors } from './errors';

export interface Backend {
  accounts: AccountStore;
  sync: SyncStore;
  photos: PhotoStore;
  createCounter: CounterFactory;
  /** Rejects when storage does not answer. */
  ping(): Promise<void>;
}

export const createApp = (
  backend: Backend,
  config: ServerConfig,
  logger: Logger,
): Express => {
  const tokens = createTokens(config);
  const rates = createRates(backend.createCounter, config);
  const accounts = createAccounts(backend.accounts, tokens, rates);

  const app = express()
    .set('trust proxy', config.trustProxy)
    .disable('x-powered-by')
    .disable('etag')
    .use(logRequests(logger));
  if (config.corsOrigins.length > 0) {
    app.use(
      cors({
        origin: config.corsOrigins,
        exposedHeaders: 'Retry-After',
        maxAge: 7200,
      }),
    );
  }
  return (
    app
      // Ahead of helmet, whose headers guard what a browser can be led to open.
      .use(syncRoutes(backend.sync, tokens, rates))
      .use(
        helmet({
          contentSecurityPolicy: {
            directives: { upgradeInsecureRequests: null },
          },
        }),
      )
      .use('/auth', authRoutes(accounts, tokens, rates))
      .use('/media', mediaRoutes({ ...backend, tokens, rates, config }))
      .use('/delete-account', deletionPage(accounts))
      .get('/health', async (_request, response) => {
        await backend.ping();
        response.json({ status: 'ok' });
      })
      .use(() => {
        throw new Refusal('not_found', 'There is nothing at this address');
      })
      .use(answerErrors)
  );
};
