/** Stands for the map of an ad that has no coordinates. */

import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import React, { type ReactElement } from 'react';
import type { Listing } from '../../../contract';
import { useLocationLine } from '../../hooks/map/useAddress';
import { EmptyState } from '../common';

export const NoPin = ({ listing }: { listing: Listing }): ReactElement => (
  <EmptyState
    icon={MapPinOff}
    title={useLocationLine(listing)}
    message="The advertiser did not mark a spot on the map. Reply to the ad to ask where it is."
  />
);
