/** Leads from a favorite that is gone to its repost, and says how the price moved. */

import { StackActions, useNavigation } from '@react-navigation/native';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import React, { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Listing } from '../../../contract';
import { useSuccessor } from '../../hooks/favorites/useSuccessor';
import { formatPrice } from '../../rules/money';
import { Button } from '../common';

const priceNews = (gone: Listing, { price, currency }: Listing): string => {
  if (price === null) {
    return '';
  }
  const change =
    gone.price === null || gone.currency !== currency ? 0 : price - gone.price;
  const difference =
    change === 0
      ? ''
      : `, ${formatPrice(Math.abs(change), currency)} ${
          change < 0 ? 'less' : 'more'
        }`;
  return ` at ${formatPrice(price, currency)}${difference}`;
};

export const SuccessorLink = ({
  gone,
}: {
  gone: Listing;
}): ReactElement | null => {
  const navigation = useNavigation();
  const successor = useSuccessor(gone.id);
  return successor ? (
    <Button
      look="plain"
      icon={CornerDownRight}
      label={`Posted again${priceNews(gone, successor)}`}
      onPress={() =>
        navigation.dispatch(
          StackActions.push('Ad', { listingId: successor.id }),
        )
      }
      style={styles.link}
    />
  ) : null;
};

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', maxWidth: '100%' },
});
