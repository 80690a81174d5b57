/** Ads in ruled newspaper columns. Only those near the window are mounted. */

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import React, { type ReactElement, useCallback, useRef, useState } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import type { Listing } from '../../../contract';
import { space } from '../../config/theme';
import type { WantedAds } from '../../hooks/hunting/useWantedAds';
import { usePencil } from '../../hooks/pencil/usePencil';
import { usePencilHint } from '../../hooks/pencil/usePencilHint';
import { useAdColumnCount } from '../../hooks/useColumnCount';
import { useKeptPlace } from '../../hooks/useKeptPlace';
import { useMarking } from '../../hooks/useMarking';
import { useNow } from '../../hooks/useNow';
import { useOpenAd } from '../../hooks/useOpenAd';
import type { Refresh } from '../../hooks/useRefresh';
import { useSetting } from '../../hooks/useSettings';
import { useUnits } from '../../hooks/useWhereabouts';
import { useWindowShape } from '../../hooks/useWindowShape';
import { type Coordinates, printedDistance } from '../../rules/distance';
import { LoadingLines } from '../common';
import { AdMenu } from '../pencil/AdMenu';
import { Ink } from '../pencil/Ink';
import { PencilHint } from '../pencil/PencilHint';
import { PencilScrollView } from '../pencil/PencilScrollView';
import { AdBlock, COLUMN_INSET } from './AdBlock';
import { ColumnRules } from './ColumnRules';

const MARGIN = space.md - COLUMN_INSET;

/** Ads a column in the first pass. Each further pass costs a layout of the whole page. */
const FIRST_DRAW = { initialDrawBatchSize: 8 };

const idOf = (listing: Listing): string => listing.id;

interface AdColumnsProps extends Refresh {
  ads: WantedAds;
  /** Where the search measures distance from, if it does. */
  origin: Coordinates | undefined;
  footer: ReactElement;
}

export const AdColumns = ({
  ads,
  origin,
  footer,
  ...refresh
}: AdColumnsProps): ReactElement => {
  const { listings } = ads;
  const units = useUnits();
  const list = useRef<FlashListRef<Listing>>(null);
  const columns = useAdColumnCount();
  const setting = `${columns} across ${useWindowShape().width}`;
  const place = useKeptPlace(list, listings, setting);
  const smart = useSetting('smartDisplay');
  const now = useNow();
  const openAd = useOpenAd(ads);
  const { toggle } = useMarking();
  const pencil = usePencil(list, MARGIN);
  const hinted = usePencilHint();
  const [held, setHeld] = useState<Listing | null>(null);

  const renderScrollView = useCallback(
    (props: ScrollViewProps) => <PencilScrollView {...props} pencil={pencil} />,
    [pencil],
  );

  const renderAd = useCallback(
    ({ item }: { item: Listing }) => (
      <AdBlock
        listing={item}
        smart={smart}
        now={now}
        distance={printedDistance(item, origin, units)}
        regionCount={ads.groupOf?.(item.id).length}
        onOpen={openAd}
        onHold={setHeld}
        onToggle={toggle}
      />
    ),
    [ads, now, openAd, origin, smart, toggle, units],
  );

  return (
    <View style={styles.page}>
      <ColumnRules columns={columns} />
      <FlashList
        key={setting}
        ref={list}
        testID="ad-columns"
        masonry
        overrideProps={FIRST_DRAW}
        numColumns={columns}
        data={listings}
        renderItem={renderAd}
        renderScrollComponent={renderScrollView}
        keyExtractor={idOf}
        initialScrollIndex={place.initialScrollIndex}
        onScroll={place.onScroll}
        onEndReached={ads.loadMore}
        onEndReachedThreshold={2}
        ListHeaderComponent={hinted ? PencilHint : null}
        ListHeaderComponentStyle={styles.hint}
        ListEmptyComponent={<LoadingLines columns={columns} />}
        ListFooterComponent={listings.length > 0 ? footer : null}
        ListFooterComponentStyle={styles.rest}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.margins}
        {...refresh}
      />
      <Ink pencil={pencil} />
      <AdMenu listing={held} onClose={() => setHeld(null)} />
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
  rest: { flexGrow: 1 },
  margins: { flexGrow: 1, paddingHorizontal: MARGIN },
  hint: { paddingHorizontal: COLUMN_INSET },
});
