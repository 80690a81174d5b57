/** The rarer things to do with an ad. */

import ExternalLink from 'lucide-react-native/icons/external-link';
import Flag from 'lucide-react-native/icons/flag';
import UserX from 'lucide-react-native/icons/user-x';
import React, { type ReactElement, useState } from 'react';
import type { Listing } from '../../../contract';
import { useBlockedPosters } from '../../hooks/hunting/useBlockedPosters';
import { useHandoff } from '../../hooks/useHandoff';
import { useOnline } from '../../hooks/useOnline';
import { MenuRow } from '../common';
import { ReportSheet } from './ReportSheet';

interface AdFootProps {
  listing: Listing;
  removed: boolean;
}

export const AdFoot = ({ listing, removed }: AdFootProps): ReactElement => {
  const { openLink } = useHandoff();
  const [reporting, setReporting] = useState(false);
  const outOfReach = !useOnline() || removed;
  const { posters, block, unblock } = useBlockedPosters();
  const { posterKey } = listing;

  return (
    <>
      <MenuRow
        icon={ExternalLink}
        label="Open on the site"
        disabled={outOfReach}
        onPress={() => openLink(listing.url)}
      />
      <MenuRow
        icon={Flag}
        label="Report this ad"
        disabled={outOfReach}
        onPress={() => setReporting(true)}
      />
      {posterKey && (
        <MenuRow
          icon={UserX}
          destructive
          label={
            posters.has(posterKey) ? 'Unblock this poster' : 'Block this poster'
          }
          onPress={() =>
            posters.has(posterKey)
              ? unblock(posterKey)
              : block(posterKey, listing.title)
          }
        />
      )}
      <ReportSheet
        visible={reporting}
        listingId={listing.id}
        onClose={() => setReporting(false)}
      />
    </>
  );
};
