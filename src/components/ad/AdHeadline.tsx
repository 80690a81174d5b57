/** An ad's title, price, place and distance. */

import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import type { Listing } from '../../../contract';
import { space } from '../../config/theme';
import { makeStyles } from '../../hooks/useEdition';
import { useDistanceTo } from '../../hooks/useWhereabouts';
import { withDots } from '../../rules/printedAd';
import { Type } from '../common';
import { FormerPrice } from '../listings/FormerPrice';

interface AdHeadlineProps {
  listing: Listing;
  title: string;
  price: string | null;
  formerPrice: string | null;
}

export const AdHeadline = ({
  listing,
  title,
  price,
  formerPrice,
}: AdHeadlineProps): ReactElement => {
  const styles = useStyles();
  return (
    <View>
      <Type as="headline" role="heading" selectable>
        {title}
      </Type>
      <View style={styles.line}>
        {price && (
          <Type as="headline" style={styles.price}>
            {price}
          </Type>
        )}
        {formerPrice && <FormerPrice as="text" price={formerPrice} />}
        <Type as="aside" tone="faded" style={styles.place}>
          {withDots(listing.neighborhood, useDistanceTo(listing))}
        </Type>
      </View>
    </View>
  );
};

const useStyles = makeStyles(() => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
    marginTop: space.xs,
  },
  price: { maxWidth: '100%', fontSize: 28, lineHeight: 32 },
  place: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
}));
