/** Buying, restoring and rechecking the paid unlock. */

import type { Purchases } from '../platform';
import type { Entitlement, EntitlementStore } from '../stores/entitlement';

export type UnlockOutcome =
  | 'unlocked'
  | 'cancelled'
  | 'refused'
  | 'nothing-to-restore'
  | 'store-unreachable';

export interface Unlock {
  buy(): Promise<UnlockOutcome>;
  restore(): Promise<UnlockOutcome>;
  /** Follows the store after a refund or a purchase made elsewhere. If it does not answer, its last word stands. */
  verify(): Promise<void>;
}

export const createUnlock = (
  purchases: Purchases,
  entitlement: EntitlementStore,
): Unlock => {
  const record = (source: Entitlement['source']): void =>
    entitlement.update({
      unlocked: source !== null,
      source,
      verifiedAt: new Date().toISOString(),
    });
  const grant = (source: 'purchase' | 'restore'): UnlockOutcome => {
    record(source);
    return 'unlocked';
  };
  const unreachable = (): UnlockOutcome => 'store-unreachable';

  return {
    buy: () =>
      purchases
        .buyUnlock()
        .then(
          result => (result === 'purchased' ? grant('purchase') : result),
          unreachable,
        ),
    restore: () =>
      purchases
        .restore()
        .then(
          owned => (owned ? grant('restore') : 'nothing-to-restore'),
          unreachable,
        ),
    verify: async () => {
      const before = entitlement.get();
      const owned = await purchases.isUnlocked().catch(() => null);
      // A purchase made while the store was answering is newer than its answer.
      if (owned !== null && entitlement.get() === before) {
        record(owned ? before.source ?? 'restore' : null);
      }
    },
  };
};
