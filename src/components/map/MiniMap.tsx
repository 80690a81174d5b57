/** The ad screen's Whereabouts: a small map that opens the large one, or the place in words. */

import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Listing } from '../../../contract';
import { size, space } from '../../config/theme';
import { useLocationLine } from '../../hooks/map/useAddress';
import { coordinatesOf } from '../../rules/distance';
import { Glyph, SectionHead, Touchable, Type } from '../common';
import { MapPreview } from './MapPreview';

export const MiniMap = ({ listing }: { listing: Listing }): ReactElement => {
  const navigation = useNavigation();
  const place = useLocationLine(listing);
  const pin = coordinatesOf(listing);
  return (
    <View>
      <SectionHead title="Whereabouts" />
      {pin ? (
        <Touchable
          aria-label={`${place}. Open map`}
          onPress={() => navigation.navigate('Map', { listingId: listing.id })}
        >
          <MapPreview pin={pin} />
          <View style={styles.caption}>
            <Type as="aside" style={styles.place}>
              {place}
            </Type>
            <View style={styles.opener}>
              <Type as="label" tone="primary">
                Open map
              </Type>
              <Glyph icon={ChevronRight} size={size.smallIcon} />
            </View>
          </View>
        </Touchable>
      ) : (
        <View style={styles.words}>
          <Type>{place}</Type>
          <Type as="aside" tone="faded">
            The advertiser did not mark a spot on the map.
          </Type>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingVertical: space.sm,
  },
  place: { flexShrink: 1 },
  opener: { flexDirection: 'row', alignItems: 'center' },
  words: { paddingVertical: space.sm },
});
