/** Keeps the ad at the top of the page there when the columns are set again at another width. */

import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useMemo, useRef } from 'react';

/** The list's own jump to its place reports scrolling for about this long. */
const SETTLING_MS = 500;

interface KeptPlace {
  initialScrollIndex: number | undefined;
  onScroll(): void;
}

/** The list takes `setting` as its key, so it mounts afresh at the kept ad whenever that changes. */
export const useKeptPlace = <T>(
  list: RefObject<FlashListRef<T> | null>,
  setting: string,
): KeptPlace => {
  const topAd = useRef(0);

  return useMemo(() => {
    const settledAt = Date.now() + SETTLING_MS;
    return {
      setting,
      initialScrollIndex: topAd.current || undefined,
      onScroll: () => {
        if (list.current && Date.now() > settledAt) {
          topAd.current = Math.max(0, list.current.getFirstVisibleIndex());
        }
      },
    };
  }, [list, setting]);
};
