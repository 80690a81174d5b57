/** Where an ad is: its pin, the reader's position, the distance and the address. */

import type { StaticScreenProps } from '@react-navigation/native';
import React, { type ReactElement } from 'react';
import { AdAbsent } from '../components/ad/AdAbsent';
import { Page, PageHead } from '../components/common';
import { MapSpread } from '../components/map/MapSpread';
import { NoPin } from '../components/map/NoPin';
import { useAd } from '../hooks/useAd';
import { coordinatesOf } from '../rules/distance';

export const MapScreen = ({
  route,
}: StaticScreenProps<{ listingId: string }>): ReactElement => {
  const ad = useAd(route.params.listingId, false);
  const { listing } = ad;
  const pin = listing && coordinatesOf(listing);
  return (
    <Page>
      <PageHead title="Map" />
      {!listing && <AdAbsent ad={ad} />}
      {listing && !pin && <NoPin listing={listing} />}
      {listing && pin && <MapSpread listing={listing} pin={pin} />}
    </Page>
  );
};
