/** Keeps the reader at the same ad when the columns are set again or ads drop out of them. */

import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useMemo, useRef } from 'react';
import type { Listing } from '../../contract';

interface KeptPlace {
  initialScrollIndex: number | undefined;
  onScroll(): void;
}

interface Place {
  listings: readonly Listing[];
  index: number;
}

const isAtTop = (list: FlashListRef<Listing>, index: number): boolean => {
  const cell = list.getLayout(index);
  const top = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  return top > 0 && cell !== undefined && Math.abs(cell.y - top) < cell.height;
};

/** Where the ad at a place is now or, if it is gone, the next one that is left. */
const findAgain = (place: Place, listings: readonly Listing[]): number => {
  const indexes = new Map(listings.map(({ id }, index) => [id, index]));
  const left = place.listings
    .slice(place.index)
    .find(({ id }) => indexes.has(id));
  return left ? indexes.get(left.id)! : listings.length - 1;
};

/** The list takes `setting` as its key, so it mounts afresh at the kept ad whenever that changes. */
export const useKeptPlace = (
  list: RefObject<FlashListRef<Listing> | null>,
  listings: readonly Listing[],
  setting: string,
): KeptPlace => {
  const place = useRef<Place>({ listings, index: 0 });

  useEffect(() => {
    const before = place.current;
    const topId = before.listings[before.index]?.id;
    const unmoved = before.index === 0 || listings[before.index]?.id === topId;
    const index = unmoved ? before.index : findAgain(before, listings);
    place.current = { listings, index };
    // The list follows its top ad by itself, but not when that ad is among those dropped.
    if (index !== before.index && listings[index]?.id !== topId) {
      list.current?.scrollToIndex({ index, animated: false });
    }
  }, [list, listings]);

  return useMemo(
    () => ({
      setting,
      initialScrollIndex: place.current.index || undefined,
      onScroll: () => {
        // Always taking the first ad in view would slip back a row at each turn of the device.
        if (list.current && !isAtTop(list.current, place.current.index)) {
          place.current.index = Math.max(
            0,
            list.current.getFirstVisibleIndex(),
          );
        }
      },
    }),
    [list, setting],
  );
};
