/** One ad in full. */

import type { StaticScreenProps } from '@react-navigation/native';
import React, { type ReactElement, useState } from 'react';
import { AdAbsent } from '../components/ad/AdAbsent';
import { AdHead } from '../components/ad/AdHead';
import { AdPage } from '../components/ad/AdPage';
import { ContactBar } from '../components/ad/ContactBar';
import { Page } from '../components/common';
import { useNoteOpened } from '../hooks/hunting/useOpened';
import { useAd } from '../hooks/useAd';
import { useSetting } from '../hooks/useSettings';

export const AdScreen = ({
  route,
}: StaticScreenProps<{ listingId: string }>): ReactElement => {
  const { listingId } = route.params;
  const ad = useAd(listingId);
  const { listing, removed } = ad;
  useNoteOpened(listing?.id);
  const smartDisplay = useSetting('smartDisplay');
  const [original, setOriginal] = useState(false);

  return (
    <Page pinnedBar>
      <AdHead
        listingId={listingId}
        original={listing && smartDisplay ? original : null}
        onShowOriginal={setOriginal}
      />
      {listing ? (
        <AdPage
          listing={listing}
          smart={smartDisplay && !original}
          removed={removed}
          savedCopy={ad.savedCopy}
        />
      ) : (
        <AdAbsent ad={ad} />
      )}
      {listing && (
        <ContactBar key={listingId} listing={listing} removed={removed} />
      )}
    </Page>
  );
};
