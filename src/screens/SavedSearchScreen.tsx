/** One saved search, run. A tap on its row or on its notification leads here. */

import type { StaticScreenProps } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import React, { type ReactElement } from 'react';
import { EmptyState, Page, PageHead } from '../components/common';
import { SavedSearchPage } from '../components/searches/SavedSearchPage';
import { useSavedSearch } from '../hooks/searches/useSavedSearches';
import { useGoBack } from '../hooks/useGoBack';

export const SavedSearchScreen = ({
  route,
}: StaticScreenProps<{ searchId: string }>): ReactElement => {
  const search = useSavedSearch(route.params.searchId);
  const goBack = useGoBack();
  return search ? (
    <SavedSearchPage key={search.id} search={search} />
  ) : (
    <Page>
      <PageHead />
      <EmptyState
        icon={SearchX}
        title="This search is no longer here"
        message="It was deleted, is held beyond the free limit, or belongs to an account that has signed out."
        action={{ label: 'See saved searches', run: goBack }}
      />
    </Page>
  );
};
