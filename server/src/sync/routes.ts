/** GET and PUT /sync. */

import { promisify } from 'node:util';
import { json, Router, type Request, type Response } from 'express';
import {
  MAX_PUSH_BYTES,
  MAX_PUSH_RECORDS,
  pullQuerySchema,
  pushEnvelopeSchema,
} from '../../../contract/cloud';
import type { Caller, Tokens } from '../auth/tokens';
import type { Rates } from '../rates/rates';
import { checked, Refusal } from '../refusal';
import type { SyncStore } from './syncStore';

const readBody = promisify(json({ limit: MAX_PUSH_BYTES }));

const sendJson = (response: Response, text: string): void => {
  response
    .setHeader('Content-Type', 'application/json; charset=utf-8')
    .setHeader('Cache-Control', 'no-store')
    .end(text);
};

export const syncRoutes = (
  store: SyncStore,
  tokens: Tokens,
  rates: Rates,
): Router => {
  const admit = async (request: Request): Promise<Caller> => {
    const caller = tokens.callerOf(request);
    if (caller.isGuest) {
      throw new Refusal('account_needed', 'Sign in to sync');
    }
    await rates.syncByAccount.spend(caller.accountId);
    return caller;
  };

  return Router()
    .get('/sync', async (request, response) => {
      const caller = await admit(request);
      const { since } = checked(pullQuerySchema, request.query);
      sendJson(response, await store.pull(caller, since));
    })
    .put('/sync', async (request, response) => {
      const caller = await admit(request);
      await readBody(request, response);
      const envelope = checked(pushEnvelopeSchema, request.body);
      const { marks, searches } = envelope;
      if (marks.length + searches.length > MAX_PUSH_RECORDS) {
        throw new Refusal(
          'too_large',
          `Send at most ${MAX_PUSH_RECORDS} records at a time`,
          marks.length < searches.length ? 'searches' : 'marks',
        );
      }
      sendJson(response, JSON.stringify(await store.push(caller, envelope)));
    });
};
