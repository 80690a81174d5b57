/** The index of saved searches, with what is new in each. */

import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Bell from 'lucide-react-native/icons/bell';
import React, { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Dateline,
  EmptyState,
  Gutter,
  Page,
  PageHead,
  RefreshButton,
  pullToRefresh,
} from '../components/common';
import { SearchesNotices } from '../components/searches/SearchesNotices';
import { SearchMenu } from '../components/searches/SearchMenu';
import { SearchRow } from '../components/searches/SearchRow';
import { space } from '../config/theme';
import { useAlertInterval } from '../hooks/searches/useAlertSettings';
import { useCheckNow } from '../hooks/searches/useCheckNow';
import { useSavedSearches } from '../hooks/searches/useSavedSearches';
import { useNow } from '../hooks/useNow';
import { useUnlocked } from '../hooks/useUnlock';
import { useColumnCount } from '../hooks/useColumnCount';
import { describeInterval } from '../rules/alerts/searchWords';
import { FREE_TIER } from '../rules/limits';

const COLUMN_WIDTH = 380;

export const SearchesScreen = (): ReactElement => {
  const navigation = useNavigation();
  const { inUse } = useSavedSearches();
  const { hours } = useAlertInterval();
  const columns = useColumnCount(COLUMN_WIDTH);
  const limit = useUnlocked() ? '' : ` of ${FREE_TIER.searches}`;
  const refresh = useCheckNow();
  const now = useNow();
  const [menuId, setMenuId] = useState<string>();

  const run = (searchId: string): void =>
    navigation.navigate('Tabs', {
      screen: 'Searches',
      params: { screen: 'SavedSearch', params: { searchId } },
    });

  return (
    <Page>
      <PageHead title="Saved searches" back={false}>
        <RefreshButton {...refresh} />
      </PageHead>
      <Gutter>
        <Dateline
          left={`${inUse.length}${limit} saved`}
          right={`Alerts every ${describeInterval(hours)}`}
        />
      </Gutter>
      {inUse.length === 0 ? (
        <EmptyState
          icon={Bell}
          title="No saved searches yet"
          message="Tap “Save search” on any page of ads. It will be kept here, and you will hear when new ads match."
          action={{
            label: 'Browse the classifieds',
            run: () => navigation.navigate('Tabs', { screen: 'Paper' }),
          }}
        />
      ) : (
        <FlashList
          masonry
          data={inUse}
          keyExtractor={search => search.id}
          numColumns={columns}
          // A search that arrives by sync goes on top, and must not land out of sight.
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={SearchesNotices}
          contentContainerStyle={styles.index}
          refreshControl={pullToRefresh(refresh)}
          renderItem={({ item: search }) => (
            <SearchRow
              key={search.id}
              search={search}
              now={now}
              onMenu={() => setMenuId(search.id)}
              onRun={() => run(search.id)}
            />
          )}
        />
      )}
      <SearchMenu
        search={inUse.find(({ id }) => id === menuId)}
        onClose={() => setMenuId(undefined)}
      />
    </Page>
  );
};

const styles = StyleSheet.create({ index: { paddingBottom: space.xxl } });
