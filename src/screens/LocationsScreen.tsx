/** The location picker. */

import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import React, { type ReactElement } from 'react';
import { IconButton, Page, PageHead } from '../components/common';
import { RegionIndex } from '../components/regions/RegionIndex';
import { useGoBack } from '../hooks/useGoBack';
import { useLocateMe } from '../hooks/useLocateMe';

export const LocationsScreen = (): ReactElement => (
  <Page>
    <PageHead title="Editions">
      <IconButton
        icon={LocateFixed}
        label="Use my location"
        onPress={useLocateMe()}
      />
    </PageHead>
    <RegionIndex onChosen={useGoBack()} />
  </Page>
);
