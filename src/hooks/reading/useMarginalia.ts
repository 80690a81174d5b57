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
  /** "Replied Jan 8". */
  replied: string | undefined;
  formerPrice: string | null;
}

export const useMarginalia = ({ id, currency }: Listing): Marginalia => {
  const { replies, watch } = useServices();
  const mark = useMark(id);
  const favorite = mark?.kind === 'favorite' ? mark : undefined;
  const sentAt = useStore(replies.sentAt.store, ({ records }) =>
    records.get(id),
  );
  const watched = useStore(watch.prices.store, ({ records }) =>
    records.get(id),
  );

  return {
    note: favorite?.note,
    replied: sentAt && `Replied ${formatDay(sentAt, Date.now())}`,
    formerPrice: favorite
      ? printedPrice({
          price: priceOf(favorite, watched).formerPrice,
          currency,
        })
      : null,
  };
};
