/** The mark that an ad shows, whether its own or inherited as a repost. */

import { useStore } from 'zustand';
import type { Listing, MarkKind } from '../../../contract';
import { useServices } from '../useServices';

export const useStanding = (
  listing: Listing | null,
): { kind: MarkKind | undefined; repost: boolean } => {
  const { hunting } = useServices();
  const standing = useStore(hunting.revision, () => {
    const kind = listing && hunting.markOn(listing);
    return listing && kind === 'crossed' && hunting.isRepost(listing)
      ? 'repost'
      : kind;
  });
  return standing === 'repost'
    ? { kind: 'crossed', repost: true }
    : { kind: standing ?? undefined, repost: false };
};
