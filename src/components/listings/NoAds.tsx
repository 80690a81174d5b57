/** Says why a page has no ads, and offers the way to some. */

import SearchX from 'lucide-react-native/icons/search-x';
import React, { type ComponentProps, type ReactElement } from 'react';
import { ALL_CATEGORIES, type SearchTerms } from '../../../contract';
import { useChangeSettings } from '../../hooks/useSettings';
import { arrangementOf, withArrangement } from '../../rules/arrangement';
import { countRefinements, unrefined } from '../../rules/refinement';
import { type Action, CrossOffIcon, EmptyState } from '../common';

interface NoAdsProps {
  terms: SearchTerms;
  allCrossedOff: boolean;
  onChangeTerms(terms: SearchTerms): void;
}

type Reason = Partial<ComponentProps<typeof EmptyState>> & { title: string };

export const NoAds = ({
  terms,
  allCrossedOff,
  onChangeTerms,
}: NoAdsProps): ReactElement => {
  const changeSettings = useChangeSettings();
  const widen = (label: string, change: Partial<SearchTerms>): Action => ({
    label,
    run: () => onChangeTerms({ ...terms, ...change }),
  });

  const reason = (): Reason => {
    const { radiusKm, ...anyDistance } = arrangementOf(terms.filters);
    if (allCrossedOff) {
      return {
        icon: CrossOffIcon,
        title: 'You have crossed off every ad here',
        action: {
          label: 'Show crossed-off ads',
          run: () => changeSettings({ hideCrossed: false }),
        },
      };
    }
    if (radiusKm) {
      return {
        title: 'No ads this close',
        action: widen('Search any distance', {
          filters: withArrangement(terms.filters, anyDistance),
        }),
      };
    }
    if (countRefinements(terms) > 0) {
      return {
        title: 'No ads match these filters',
        action: widen('Clear filters', unrefined(terms)),
      };
    }
    if (!terms.query) {
      return { title: 'No ads here today' };
    }
    return {
      title: `No ads for “${terms.query}”`,
      action:
        terms.categoryCode === ALL_CATEGORIES
          ? undefined
          : widen('Search every section', { categoryCode: ALL_CATEGORIES }),
    };
  };

  return (
    <EmptyState
      icon={SearchX}
      message="Add a region, or save the search to hear when one is posted."
      {...reason()}
    />
  );
};
