/** The regions in which this same item is posted. A tap turns to that region's ad. */

import React, { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../config/theme';
import { useCrossPosts, useTurnTo } from '../../hooks/reading/useNeighbors';
import { useRegions } from '../../hooks/useRegions';
import { printedPrice, withDots } from '../../rules/printedAd';
import { ChoiceChips } from '../common';

export const CrossPostList = ({
  listingId,
}: {
  listingId: string;
}): ReactElement | null => {
  const ads = useCrossPosts(listingId);
  const turnTo = useTurnTo();
  const { nameOf } = useRegions();
  return ads.length === 0 ? null : (
    <ChoiceChips
      label={`Posted in ${ads.length} regions`}
      choices={ads.map(ad => ({
        value: ad.id,
        label: withDots(nameOf(ad.regionId), printedPrice(ad)),
      }))}
      value={listingId}
      onChange={turnTo}
      style={styles.regions}
    />
  );
};

const styles = StyleSheet.create({ regions: { marginVertical: space.sm } });
