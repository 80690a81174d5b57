/** What the reader has added to an ad, and what has happened to it since they circled it. */

import { useStore } from 'zustand';
import type { Listing } from '../../../contract';
import { printedPrice } from '../../rules/printedAd';
import { formatDay } from '../../rules/times';
import { priceOf } from '../../services/watch';
import { useMark } from '../useMarks';
import { useServices } from '../useServices';

export interface Marginalia {
  note: string | undefined;
  replied: string | undefined;
  formerPrice: string | null;
}

/** "Replied Jan 8". */
export const useRepliedStamp = (listingId: string): string | undefined =>
  useStore(useServices().replies.sentAt.store, ({ records }) => {
    const sentAt = records.get(listingId);
    return sentAt && `Replied ${formatDay(sentAt, Date.now())}`;
  });

export const useMarginalia = ({ id, currency }: Listing): Marginalia => {
  const { watch } = useServices();
  const mark = useMark(id);
  const favorite = mark?.kind === 'favorite' ? mark : undefined;
  const watched = useStore(watch.prices.store, ({ records }) =>
    records.get(id),
  );

  return {
    note: favorite?.note,
    replied: useRepliedStamp(id),
    formerPrice: favorite
      ? printedPrice({
          price: priceOf(favorite, watched).formerPrice,
          currency,
        })
      : null,
  };
};
