/** Which ads the reader has already opened. */

import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../useServices';

export const useWasOpened = (listingId: string): boolean =>
  useStore(useServices().hunting.opened.store, ({ records }) =>
    records.has(listingId),
  );

export const useNoteOpened = (listingId: string | undefined): void => {
  const { opened } = useServices().hunting;
  useEffect(() => {
    if (listingId) {
      opened.put(listingId, Date.now());
    }
  }, [listingId, opened]);
};
