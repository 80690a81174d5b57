/** Says why a page has no ads, and offers the way to some. */

import SearchX from 'lucide-react-native/icons/search-x';
import React, { type ReactElement } from 'react';
import { ALL_CATEGORIES, type SearchTerms } from '../../../contract';
import { useChangeSettings } from '../../hooks/useSettings';
import { countFilters } from '../../rules/filters';
import { CrossOffIcon, EmptyState } from '../common';

interface NoAdsProps {
  terms: SearchTerms;
  allCrossedOff: boolean;
  onChangeTerms(terms: SearchTerms): void;
}

export const NoAds = ({
  terms,
  allCrossedOff,
  onChangeTerms,
}: NoAdsProps): ReactElement => {
  const change = useChangeSettings();
  if (allCrossedOff) {
    return (
      <EmptyState
        icon={CrossOffIcon}
        title="You have crossed off every ad here"
        message="Save the search to hear when something new is posted."
        action={{
          label: 'Show crossed-off ads',
          run: () => change({ hideCrossed: false }),
        }}
      />
    );
  }
  if (countFilters(terms.filters) > 0) {
    return (
      <EmptyState
        icon={SearchX}
        title="No ads match these filters"
        message="Loosen them, or save the search to hear when one is posted."
        action={{
          label: 'Clear filters',
          run: () => onChangeTerms({ ...terms, filters: {} }),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title={terms.query ? `No ads for “${terms.query}”` : 'No ads here today'}
      message="Add a region, or save the search to hear when one is posted."
      action={
        terms.query && terms.categoryCode !== ALL_CATEGORIES
          ? {
              label: 'Search every section',
              run: () =>
                onChangeTerms({ ...terms, categoryCode: ALL_CATEGORIES }),
            }
          : undefined
      }
    />
  );
};
