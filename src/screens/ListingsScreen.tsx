/** A section's or a search's page of ads. The route holds the search, so a link can name one. */

import {
  CommonActions,
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import Unlink from 'lucide-react-native/icons/unlink';
import React, { type ReactElement, useMemo } from 'react';
import { EmptyState, Page, PageHead } from '../components/common';
import { ClassifiedsPage } from '../components/listings/ClassifiedsPage';
import { SaveSearchChip } from '../components/searches/SaveSearchChip';
import { useNoteViewing } from '../hooks/searches/useNoteViewing';
import { useSavedAs } from '../hooks/searches/useSavedSearches';
import { useSetting } from '../hooks/useSettings';
import {
  paramsOfTerms,
  type SearchParams,
  termsOfParams,
} from '../rules/links';

export const ListingsScreen = ({
  route,
}: StaticScreenProps<SearchParams | undefined>): ReactElement => {
  const navigation = useNavigation();
  const ownRegionId = useSetting('currentRegionId');
  const { regions, category, q, filters } = route.params ?? {};
  const terms = useMemo(
    () => termsOfParams({ regions, category, q, filters }, ownRegionId),
    [category, filters, ownRegionId, q, regions],
  );
  // Ads read here under a saved search's terms are not announced later.
  const noteViewing = useNoteViewing(useSavedAs(terms));

  return terms ? (
    <ClassifiedsPage
      terms={terms}
      onChangeTerms={changed =>
        navigation.dispatch(CommonActions.setParams(paramsOfTerms(changed)))
      }
      onPrinted={noteViewing}
      saveChip={<SaveSearchChip terms={terms} />}
    />
  ) : (
    <Page>
      <PageHead />
      <EmptyState
        icon={Unlink}
        title="This link is damaged"
        message="Ask for it again, or search from the Front Page."
      />
    </Page>
  );
};
