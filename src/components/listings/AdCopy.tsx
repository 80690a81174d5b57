/** The type of one classified: headline, opening words, price, place and age. */

import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { type PrintedAd, withDots } from '../../rules/printedAd';
import { Type } from '../common';
import { FormerPrice } from './FormerPrice';

const keepUnitWithNumber = (text: string): string =>
  text.replace(/(\d) /g, '$1\u00a0');

interface AdCopyProps {
  ad: PrintedAd;
  age: string;
  struck?: boolean;
  faded?: boolean;
  /** Printed struck through, after the price. */
  formerPrice?: string | null;
}

export const AdCopy = ({
  ad,
  age,
  struck = false,
  faded = struck,
  formerPrice,
}: AdCopyProps): ReactElement => {
  const tone = faded ? 'faded' : 'ink';
  return (
    <>
      <Type as="adTitle" tone={tone} style={struck && styles.struck}>
        {ad.title}
      </Type>
      {ad.teaser !== '' && (
        <Type as="smallText" tone={tone}>
          {ad.teaser}
        </Type>
      )}
      <View style={styles.foot}>
        {ad.price !== null && (
          <Type
            as="adTitle"
            tone={tone}
            style={[styles.price, struck && styles.struck]}
          >
            {ad.price}
          </Type>
        )}
        {formerPrice && <FormerPrice as="smallText" price={formerPrice} />}
        <Type as="smallAside" tone="faded" style={styles.whereAndWhen}>
          {withDots(ad.place, keepUnitWithNumber(age))}
        </Type>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.xs,
    marginTop: space.xs,
  },
  price: { maxWidth: '100%' },
  whereAndWhen: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
