/** One favorite, cut from the paper, with what the reader wrote beside it. */

import Eraser from 'lucide-react-native/icons/eraser';
import React, { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Listing } from '../../../contract';
import { space } from '../../config/theme';
import { useMarginalia } from '../../hooks/reading/useMarginalia';
import { makeStyles } from '../../hooks/useEdition';
import { useMarking } from '../../hooks/useMarking';
import { useSetting } from '../../hooks/useSettings';
import { printAd, spokenAd } from '../../rules/printedAd';
import { formatAge } from '../../rules/times';
import { AdStamps } from '../ad/AdStamps';
import { IconButton, SwipeRow, Touchable, Type } from '../common';
import { AdCopy } from '../listings/AdCopy';
import { AdPhoto } from '../pictures/AdPhoto';
import { SuccessorLink } from './SuccessorLink';

interface ClippingProps {
  listing: Listing;
  now: number;
  onOpen(listing: Listing): void;
}

export const Clipping = memo(
  ({ listing, now, onOpen }: ClippingProps): ReactElement => {
    const styles = useStyles();
    const { unmark } = useMarking();
    const { note, replied, formerPrice } = useMarginalia(listing);
    const ad = printAd(listing, useSetting('smartDisplay'));
    const [photo] = listing.imageUrls;
    const age = formatAge(listing.postedAt, now);
    const inTheMargin = [listing.removed && 'Removed', replied, note];

    return (
      <View style={styles.cutting}>
        <SwipeRow
          key={listing.id}
          label="Unfavorite"
          onSwipe={() => unmark(listing)}
        >
          <View style={styles.row}>
            <Touchable
              testID="clipping"
              aria-label={spokenAd(ad, age, inTheMargin, formerPrice)}
              onPress={() => onOpen(listing)}
              style={styles.ad}
            >
              {photo && (
                <View style={styles.photo}>
                  <AdPhoto url={photo} shownIn="thumbnail" />
                </View>
              )}
              <View style={styles.copy}>
                <AdCopy
                  ad={ad}
                  age={age}
                  faded={listing.removed}
                  formerPrice={formerPrice}
                />
                <AdStamps removed={listing.removed} replied={replied} />
                {note && (
                  <Type as="aside" tone="pencil" numberOfLines={3}>
                    {note}
                  </Type>
                )}
              </View>
            </Touchable>
            <IconButton
              icon={Eraser}
              label={`Unfavorite ${ad.title}`}
              onPress={() => unmark(listing)}
            />
          </View>
        </SwipeRow>
        {listing.removed && <SuccessorLink gone={listing} />}
      </View>
    );
  },
);

const useStyles = makeStyles(colors => ({
  cutting: {
    flexGrow: 1,
    marginHorizontal: space.md,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  ad: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 12,
    paddingVertical: 12,
  },
  photo: { width: 76, height: 76, backgroundColor: colors.wash },
  copy: { flex: 1, minWidth: 140 },
}));
