/** The lines over the saved searches: offline, held searches, and alerts that were turned on elsewhere. */

import React, { type ReactElement } from 'react';
import { useAlertObstacle } from '../../hooks/searches/useAlertSettings';
import { useSavedSearches } from '../../hooks/searches/useSavedSearches';
import { Gutter, Notice, OfflineStamp } from '../common';
import { HeldNotice } from '../upgrade/HeldNotice';

export const SearchesNotices = (): ReactElement => {
  const { inUse, heldCount } = useSavedSearches();
  const obstacle = useAlertObstacle();
  const wantsAlerts = inUse.some(search => search.alertsOn);
  return (
    <Gutter>
      <OfflineStamp />
      {wantsAlerts && obstacle && !obstacle.refused && (
        <Notice
          tone="primary"
          message={`${obstacle.title} on this device.`}
          action={{ label: 'Allow', run: obstacle.lift }}
        />
      )}
      <HeldNotice of="searches" count={heldCount} />
    </Gutter>
  );
};
