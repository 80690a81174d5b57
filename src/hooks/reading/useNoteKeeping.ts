/** Stores a favorite's note shortly after each keystroke, so that no way of leaving loses it. */

import { debounce } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { useServices } from '../useServices';

const PAUSE_MS = 400;

export const useNoteKeeping = (listingId: string): ((note: string) => void) => {
  const { marks } = useServices().library;
  const keep = useMemo(
    () => debounce((note: string) => marks.setNote(listingId, note), PAUSE_MS),
    [listingId, marks],
  );
  useEffect(() => keep.flush, [keep]);
  return keep;
};
