/** Saving, changing and deleting saved searches. */

import type { SavedSearch } from '../../../contract';
import type { NamedTerms } from '../../rules/alerts/searchWords';
import { useServices } from '../useServices';

type SearchDetails = NamedTerms & Pick<SavedSearch, 'alertsOn'>;

export interface SearchActions {
  /** At the limit it offers the unlock, and a purchase completes the save. */
  save(details: SearchDetails): Promise<void>;
  change(searchId: string, details: Partial<SearchDetails>): void;
  remove(search: SavedSearch): void;
}

export const useSearchActions = (): SearchActions => {
  const { alerts, library, prompts } = useServices();
  const { searches } = library;

  const save: SearchActions['save'] = async details => {
    if (searches.add({ ...details, lastSeenPostedAt: null }) === 'over-limit') {
      return (await prompts.offerUpgrade('searches'))
        ? save(details)
        : undefined;
    }
    prompts.toast({ message: `Saved “${details.name}”`, tone: 'success' });
    if (details.alertsOn) {
      await alerts.askPermission();
    }
  };

  return {
    save,
    change: (searchId, details) => {
      searches.edit(searchId, details);
      if (details.alertsOn) {
        alerts.askPermission();
      }
    },
    remove: search => {
      searches.remove(search.id);
      prompts.toast({
        message: `Deleted “${search.name}”`,
        action: { label: 'Undo', run: () => searches.restore(search) },
      });
    },
  };
};
