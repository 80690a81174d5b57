/** Ads in ruled newspaper columns. Only those near the window are mounted. */

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import React, { type ReactElement, useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Listing } from '../../../contract';
import { space } from '../../config/theme';
import { useColumnCount } from '../../hooks/useColumnCount';
import { useKeptPlace } from '../../hooks/useKeptPlace';
import { useNow } from '../../hooks/useNow';
import { useOpenAd } from '../../hooks/useOpenAd';
import type { Refresh } from '../../hooks/useRefresh';
import { useSetting } from '../../hooks/useSettings';
import { useWindowShape } from '../../hooks/useWindowShape';
import { AdBlock, COLUMN_INSET } from './AdBlock';
import { ColumnRules } from './ColumnRules';

const idOf = (listing: Listing): string => listing.id;

interface AdColumnsProps extends Refresh {
  listings: readonly Listing[];
  footer: ReactElement;
  onEndReached(): void;
}

export const AdColumns = ({
  listings,
  footer,
  onEndReached,
  ...refresh
}: AdColumnsProps): ReactElement => {
  const list = useRef<FlashListRef<Listing>>(null);
  const columns = useColumnCount();
  const setting = `${columns} across ${useWindowShape().width}`;
  const place = useKeptPlace(list, setting);
  const smart = useSetting('smartDisplay');
  const now = useNow();
  const openAd = useOpenAd(listings);

  const renderAd = useCallback(
    ({ item }: { item: Listing }) => (
      <AdBlock listing={item} smart={smart} now={now} onOpen={openAd} />
    ),
    [now, openAd, smart],
  );

  return (
    <View style={styles.page}>
      <ColumnRules columns={columns} />
      <FlashList
        key={setting}
        ref={list}
        testID="ad-columns"
        masonry
        numColumns={columns}
        data={listings}
        renderItem={renderAd}
        keyExtractor={idOf}
        initialScrollIndex={place.initialScrollIndex}
        onScroll={place.onScroll}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.rest}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.margins}
        {...refresh}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
  rest: { flexGrow: 1 },
  margins: { flexGrow: 1, paddingHorizontal: space.md - COLUMN_INSET },
});
