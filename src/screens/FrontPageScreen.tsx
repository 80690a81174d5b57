/** The Front Page: masthead, search and the index of sections. */

import { useNavigation } from '@react-navigation/native';
import React, { type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import {
  FailureState,
  Gutter,
  LoadingLines,
  OfflineStamp,
  Page,
  pullToRefresh,
} from '../components/common';
import { EditionLine } from '../components/frontPage/EditionLine';
import { FrontPageSearch } from '../components/frontPage/FrontPageSearch';
import { Masthead } from '../components/frontPage/Masthead';
import { SectionColumns } from '../components/frontPage/SectionColumns';
import { RegionChips } from '../components/regions/RegionChips';
import { space } from '../config/theme';
import { useCategories } from '../hooks/useCategories';
import { useRefresh } from '../hooks/useRefresh';
import { useRegionChoice } from '../hooks/useRegionChoice';
import type { SearchParams } from '../rules/links';

export const FrontPageScreen = (): ReactElement => {
  const navigation = useNavigation();
  const { searchedIds, setSearched } = useRegionChoice();
  const { categories, savedCopy, failure, refresh } =
    useCategories(searchedIds);
  const pull = useRefresh(refresh);

  const openListings = (search: SearchParams): void =>
    navigation.navigate('Tabs', {
      screen: 'Paper',
      params: {
        screen: 'Listings',
        params: { regions: searchedIds.join(','), ...search },
      },
    });

  return (
    <Page>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={pullToRefresh(pull)}
        contentContainerStyle={styles.page}
      >
        <Gutter>
          <Masthead onSettings={() => navigation.navigate('Settings')} />
          <EditionLine
            onChangeEdition={() => navigation.navigate('Locations')}
          />
        </Gutter>
        <OfflineStamp savedCopy={savedCopy} />
        <FrontPageSearch onSearch={q => openListings({ q })} />
        <RegionChips regionIds={searchedIds} onChange={setSearched} />
        {categories && (
          <SectionColumns
            categories={categories}
            onOpen={category => openListings({ category })}
          />
        )}
        {!categories &&
          (failure ? (
            <FailureState message={failure} onRetry={refresh} />
          ) : (
            <LoadingLines />
          ))}
      </ScrollView>
    </Page>
  );
};

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingBottom: space.xxl },
});
