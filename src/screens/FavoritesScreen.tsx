/** The ads that the reader has circled. */

import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import React, { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Dateline,
  EmptyState,
  Gutter,
  Notice,
  OfflineStamp,
  Page,
  PageHead,
  RefreshButton,
  RingIcon,
  pullToRefresh,
} from '../components/common';
import { Clipping } from '../components/favorites/Clipping';
import { HeldNotice } from '../components/upgrade/HeldNotice';
import { space } from '../config/theme';
import { useFavorites } from '../hooks/favorites/useFavorites';
import { useColumnCount } from '../hooks/useColumnCount';
import { useNow } from '../hooks/useNow';
import { useOpenAd } from '../hooks/useOpenAd';
import { useUnlocked } from '../hooks/useUnlock';
import { FREE_TIER } from '../rules/limits';
import { countOf } from '../rules/money';

const CLIPPING_WIDTH = 360;

export const FavoritesScreen = (): ReactElement => {
  const navigation = useNavigation();
  const { listings, heldCount, removedCount, refresh, clearRemoved } =
    useFavorites();
  const openAd = useOpenAd({ listings });
  const now = useNow();
  const columns = useColumnCount(CLIPPING_WIDTH, space.md);
  const tally = useUnlocked()
    ? countOf(listings.length, 'favorite')
    : `${listings.length} of ${FREE_TIER.favorites} favorites`;

  const notices = (
    <Gutter>
      <OfflineStamp />
      <HeldNotice of="favorites" count={heldCount} />
      {removedCount > 0 && (
        <Notice
          tone="primary"
          message={`${countOf(
            removedCount,
            'ad is',
            'ads are',
          )} gone from the site.`}
          action={{ label: 'Clear removed', run: clearRemoved }}
        />
      )}
    </Gutter>
  );

  return (
    <Page>
      <PageHead title="Favorites" back={false}>
        <RefreshButton {...refresh} />
      </PageHead>
      <Gutter>
        <Dateline left="Your clippings" right={tally} />
      </Gutter>
      {listings.length > 0 ? (
        <FlashList
          data={listings}
          numColumns={columns}
          renderItem={({ item }) => (
            <Clipping listing={item} now={now} onOpen={openAd} />
          )}
          keyExtractor={listing => listing.id}
          ListHeaderComponent={notices}
          // A newly circled ad arrives at the top, and must not arrive out of sight above it.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          refreshControl={pullToRefresh(refresh)}
        />
      ) : (
        <EmptyState
          icon={RingIcon}
          title="No favorites yet"
          message="Circle an ad with your finger, or press and hold it, and it is kept here."
          action={{
            label: 'Read the classifieds',
            run: () => navigation.navigate('Tabs', { screen: 'Paper' }),
          }}
        />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({ list: { paddingBottom: space.xxl } });
