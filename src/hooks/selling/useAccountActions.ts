/** Adding and removing site accounts, and choosing the default. */

import { countOf } from '../../rules/money';
import { isWorthKeeping } from '../../stores/selling/drafts';
import { useServices } from '../useServices';
import type { SiteAccount } from './useSiteAccounts';

interface AccountActions {
  /** Resolves to null if the seller backs out. */
  add(): Promise<SiteAccount | null>;
  makeDefault(id: string): void;
  remove(account: SiteAccount): Promise<void>;
}

export const useAccountActions = (): AccountActions => {
  const { selling, prompts } = useServices();

  const fateOfDrafts = (id: string): string => {
    const count = [...selling.drafts.store.getState().records.values()].filter(
      draft => draft.accountId === id && isWorthKeeping(draft),
    ).length;
    return count === 0
      ? 'It has no drafts here.'
      : `Its ${countOf(
          count,
          'draft',
        )} will stay in My Ads, with no account until you choose one.`;
  };

  return {
    add: () => selling.logins.ask(null),
    makeDefault: selling.accounts.makeDefault,
    remove: async ({ id, email }) => {
      const sure = await prompts.ask({
        title: 'Remove this account?',
        message: `${email} will be signed out on this device. Its ads stay on the site. ${fateOfDrafts(
          id,
        )}`,
        confirmLabel: 'Remove',
        destructive: true,
      });
      if (sure) {
        await selling.accounts.remove(id).catch(() =>
          prompts.toast({
            tone: 'error',
            message:
              'The session could not be wiped, so the account stays. Try again.',
          }),
        );
      }
    },
  };
};
