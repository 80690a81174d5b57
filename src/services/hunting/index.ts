/** Decides which of a search's matches the reader wants. Lists and alerts both ask here. */

import type { Listing, SearchTerms } from '../../../contract';
import type { Core, Feature } from '../core';

export type Verdict = 'wanted' | 'crossed';

export interface Hunting extends Feature {
  judge(terms: SearchTerms): (listing: Listing) => Verdict;
}

export const createHunting = ({ library }: Core): Hunting => ({
  load: async () => undefined,
  judge: () => listing =>
    library.marks.store.getState().byId.get(listing.id)?.kind === 'crossed'
      ? 'crossed'
      : 'wanted',
});
