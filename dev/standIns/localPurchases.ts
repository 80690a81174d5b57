/** An app store that charges nothing. Its dialog lets whoever is trying the app choose the outcome. */

import type { KeyValueStorage, Purchases } from '../../src/platform';

/** Resolves to the label of the button pressed. */
export type StoreDialog = (
  title: string,
  text: string,
  buttons: string[],
) => Promise<string>;

export const createLocalPurchases = (
  storage: KeyValueStorage,
  showDialog: StoreDialog,
): Purchases => {
  // The store account may own the unlock while this install has no receipt for it yet.
  const has = async (key: 'owned' | 'receipt'): Promise<boolean> =>
    (await storage.getMany([key]))[key] === 'yes';
  const grant = (): Promise<void> =>
    storage.setMany({ owned: 'yes', receipt: 'yes' });

  return {
    buyUnlock: async () => {
      const choice = await showDialog(
        'Test store',
        'Buy the unlock? Nothing is charged.',
        ['Buy', 'Decline the card', 'Cancel'],
      );
      if (choice !== 'Buy') {
        return choice === 'Decline the card' ? 'refused' : 'cancelled';
      }
      await grant();
      return 'purchased';
    },
    restore: async () => {
      const owned = await has('owned');
      if (owned) {
        await grant();
      }
      return owned;
    },
    isUnlocked: () => has('receipt'),
  };
};
