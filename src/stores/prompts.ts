/** What the app is telling or asking the reader, over whichever screen is open. */

import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  message: string;
  tone?: 'info' | 'success' | 'error';
  action?: { label: string; run(): void };
}

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export type UpgradeReason = 'favorites' | 'searches' | 'alerts';

type Answerable<T> = T & { answer(yes: boolean): void };

export interface OpenPrompts {
  toast: Toast | null;
  question: Answerable<Question> | null;
  upgrade: Answerable<{ reason: UpgradeReason }> | null;
}

export interface Prompts {
  store: StoreApi<OpenPrompts>;
  toast(toast: Toast | null): void;
  ask(question: Question): Promise<boolean>;
  /** Resolves to whether the reader came out of the sheet unlocked. */
  offerUpgrade(reason: UpgradeReason): Promise<boolean>;
}

export const createPrompts = (): Prompts => {
  const store = createStore<OpenPrompts>(() => ({
    toast: null,
    question: null,
    upgrade: null,
  }));

  const pose = (
    slot: 'question' | 'upgrade',
    prompt: object,
  ): Promise<boolean> =>
    new Promise(resolve => {
      store.getState()[slot]?.answer(false);
      const answer = (yes: boolean): void => {
        store.setState({ [slot]: null });
        resolve(yes);
      };
      store.setState({ [slot]: { ...prompt, answer } });
    });

  return {
    store,
    toast: toast => store.setState({ toast }),
    ask: question => pose('question', question),
    offerUpgrade: reason => pose('upgrade', { reason }),
  };
};
