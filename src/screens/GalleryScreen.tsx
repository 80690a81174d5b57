/** An ad's photos, one to a screen. */

import type { StaticScreenProps } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import React, { type ReactElement } from 'react';
import { AdAbsent } from '../components/ad/AdAbsent';
import { EmptyState, Page, PageHead } from '../components/common';
import { Gallery } from '../components/pictures/Gallery';
import { useAd } from '../hooks/useAd';

/** `photo` counts from 1, and is text when it comes from a link. */
type GalleryParams = { listingId: string; photo?: number | string };

export const GalleryScreen = ({
  route: { params },
}: StaticScreenProps<GalleryParams>): ReactElement => {
  const ad = useAd(params.listingId, false);
  const firstIndex = Math.trunc(Number(params.photo)) - 1 || 0;
  return ad.listing?.imageUrls.length ? (
    <Page>
      <Gallery
        key={ad.listing.id}
        listing={ad.listing}
        firstIndex={firstIndex}
      />
    </Page>
  ) : (
    <Page>
      <PageHead title="Photos" />
      {ad.listing ? (
        <EmptyState
          icon={ImageOff}
          title="This ad has no photos"
          message="Reply to the ad to ask for some."
        />
      ) : (
        <AdAbsent ad={ad} />
      )}
    </Page>
  );
};
