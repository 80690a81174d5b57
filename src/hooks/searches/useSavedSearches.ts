/** The reader's saved searches, and how each is described. */

import { useStore } from 'zustand';
import type { Category, SavedSearch, SearchTerms } from '../../../contract';
import { regionsWhere } from '../../rules/alerts/searchTally';
import {
  describeCategory,
  describeFilters,
} from '../../rules/alerts/searchWords';
import { sameTerms } from '../../rules/alerts/terms';
import { arrangementOf, describeArrangement } from '../../rules/arrangement';
import { withDots } from '../../rules/printedAd';
import type { SearchesState } from '../../stores/library';
import { useCategoryOf } from '../useCategories';
import { useRegions } from '../useRegions';
import { useServices } from '../useServices';
import { useUnits } from '../useWhereabouts';

export const useSavedSearches = (): SearchesState =>
  useStore(useServices().library.searches.store);

const useSearchWhere = (
  test: (search: SavedSearch) => boolean,
): SavedSearch | undefined =>
  useStore(useServices().library.searches.store, ({ inUse }) =>
    inUse.find(test),
  );

export const useSavedSearch = (searchId?: string): SavedSearch | undefined =>
  useSearchWhere(search => search.id === searchId);

export const useSavedAs = (
  terms: SearchTerms | null,
): SavedSearch | undefined =>
  useSearchWhere(search => terms !== null && sameTerms(search, terms));

export const useFailedRegionIds = (searchId: string): string[] => {
  const tally = useStore(useServices().alerts.tallies.store, ({ records }) =>
    records.get(searchId),
  );
  return tally ? regionsWhere(tally, region => region.failed) : [];
};

interface TermsInWords {
  category: Category | undefined;
  categoryName: string;
  filters: string;
  regionNames: string[];
}

export const useTermsInWords = (terms: SearchTerms): TermsInWords => {
  const { nameOf, regionOf } = useRegions();
  const category = useCategoryOf(terms);
  const currencies = new Set(terms.regionIds.map(id => regionOf(id)?.currency));
  const [currency] = currencies.size === 1 ? currencies : [];
  return {
    category,
    categoryName: describeCategory(terms.categoryCode, category),
    filters: withDots(
      describeFilters(terms.filters, category, currency),
      describeArrangement(arrangementOf(terms.filters), useUnits()),
    ),
    regionNames: terms.regionIds.map(nameOf),
  };
};
