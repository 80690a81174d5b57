/** A saved search on the page, where the reader may try other terms without changing it. */

import { useEffect, useEffectEvent, useState } from 'react';
import type { SavedSearch, SearchTerms } from '../../../contract';
import { sameTerms, termsOf } from '../../rules/alerts/terms';
import { savedSearchLink } from '../../rules/links';
import { useServices } from '../useServices';

export interface SearchRun {
  terms: SearchTerms;
  setTerms(terms: SearchTerms): void;
  altered: boolean;
  /** Runs the search again as it is saved. */
  rerun(): void;
}

export const useSearchRun = (search: SavedSearch): SearchRun => {
  const { notifier } = useServices().device;
  const [saved, setSaved] = useState(termsOf(search));
  const [terms, setTerms] = useState(saved);
  const rerun = (): void => setTerms(termsOf(search));

  if (!sameTerms(saved, search)) {
    setSaved(termsOf(search));
    rerun();
  }

  // A link to the screen that is already open would leave the old ads on it.
  const onTap = useEffectEvent(
    (link: string) => link === savedSearchLink(search.id) && rerun(),
  );
  useEffect(() => notifier.onTap(link => onTap(link)), [notifier]);

  return { terms, setTerms, altered: !sameTerms(terms, search), rerun };
};
