/** GET and PUT /sync. */

import { Router, type Request, type Response } from 'express';
import { pullQuerySchema } from '../../../contract/cloud';
import type { Caller, Tokens } from '../auth/tokens';
import type { Rates } from '../rates/rates';
import { checked, Refusal } from '../refusal';
import { readPush } from './pushBody';
import type { SyncStore } from './syncStore';

const sendJson = (response: Response, text: string): void => {
  response
    .setHeader('Content-Type', 'application/json; charset=utf-8')
    .setHeader('Cache-Control', 'no-store')
    .end(text);
};

/** An offset's plus sign that was not escaped arrives as a space. */
const sinceIn = ({ query: { since = '' } }: Request): string | undefined =>
  checked(pullQuerySchema, {
    since: String(since).replace(' ', '+') || undefined,
  }).since;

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
      sendJson(response, await store.pull(caller, sinceIn(request)));
    })
    .put('/sync', async (request, response) => {
      const caller = await admit(request);
      const envelope = await readPush(request, response);
      sendJson(response, JSON.stringify(await store.push(caller, envelope)));
    });
};
