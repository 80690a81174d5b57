/** Requests for a site login, which the seller answers one at a time. */

import { createStore, type StoreApi } from 'zustand/vanilla';
import { joining } from '../joining';
import type { SiteAccount } from './accounts';

export interface LoginPrompt {
  /** The account whose session ended. Null asks for any account. */
  account: SiteAccount | null;
  answer(signedIn: SiteAccount | null): void;
}

export interface LoginPrompts {
  store: StoreApi<{ waiting: LoginPrompt[] }>;
  /** Resolves to who signed in, or to null. Callers that ask for the same account share one prompt. */
  ask(account: SiteAccount | null): Promise<SiteAccount | null>;
}

export const createLoginPrompts = (): LoginPrompts => {
  const store = createStore<{ waiting: LoginPrompt[] }>(() => ({
    waiting: [],
  }));

  const pose: LoginPrompts['ask'] = account =>
    new Promise(resolve => {
      const prompt: LoginPrompt = {
        account,
        answer: signedIn => {
          store.setState(({ waiting }) => ({
            waiting: waiting.filter(other => other !== prompt),
          }));
          resolve(signedIn);
        },
      };
      store.setState(({ waiting }) => ({ waiting: [...waiting, prompt] }));
    });

  return { store, ask: joining(pose, account => account?.id) };
};
