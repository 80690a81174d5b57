/** A photo's caption, between the buttons that turn to its neighbours. */

import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Listing } from '../../../contract';
import { space } from '../../config/theme';
import { useLocationLine } from '../../hooks/map/useAddress';
import type { PhotoPaging } from '../../hooks/pictures/usePhotoPaging';
import { useNow } from '../../hooks/useNow';
import { formatAgo } from '../../rules/times';
import { type Icon, IconButton, Type } from '../common';

interface GalleryCaptionProps {
  listing: Listing;
  paging: PhotoPaging;
}

export const GalleryCaption = ({
  listing,
  paging: { urls, index, turnTo },
}: GalleryCaptionProps): ReactElement => {
  const turner = (icon: Icon, label: string, to: number): ReactElement | null =>
    urls.length > 1 ? (
      <IconButton
        icon={icon}
        label={label}
        disabled={!urls[to]}
        onPress={() => turnTo(to)}
      />
    ) : null;

  return (
    <View style={styles.line}>
      {turner(ArrowLeft, 'Previous photo', index - 1)}
      <View accessible style={styles.caption}>
        <Type as="adTitle" centered numberOfLines={3}>
          {useLocationLine(listing)}
        </Type>
        <Type as="aside" tone="faded" centered>
          Posted {formatAgo(listing.postedAt, useNow())}
        </Type>
      </View>
      {turner(ArrowRight, 'Next photo', index + 1)}
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', padding: space.sm },
  caption: { flex: 1 },
});
