/** What is printed with the large map: the ad, its address and its distance. */

import React, { type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Listing } from '../../../contract';
import { useLocateMe } from '../../hooks/useLocateMe';
import { useSetting } from '../../hooks/useSettings';
import { useDistanceTo, useWhereabouts } from '../../hooks/useWhereabouts';
import { printAd, withDots } from '../../rules/printedAd';
import { Button, LeaderRow, Type } from '../common';

interface MapCaptionProps {
  listing: Listing;
  address: string;
}

export const MapCaption = ({
  listing,
  address,
}: MapCaptionProps): ReactElement => {
  const { title, price } = printAd(listing, useSetting('smartDisplay'));
  const distance = useDistanceTo(listing);
  const { status } = useWhereabouts();
  const locateMe = useLocateMe();
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.caption}>
      <Type as="title" role="heading" selectable>
        {address}
      </Type>
      <Type as="aside" tone="faded" numberOfLines={2}>
        {withDots(title, price)}
      </Type>
      {distance ? (
        <LeaderRow label="As the crow flies">
          <Type as="title">{distance}</Type>
        </LeaderRow>
      ) : (
        <Button
          look="plain"
          label="How far is it from me?"
          busy={status === 'locating'}
          onPress={locateMe}
          style={styles.ask}
        />
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  caption: { flexGrow: 0 },
  ask: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: 0 },
});
