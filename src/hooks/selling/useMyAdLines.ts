/** The lines of My Ads under a status filter: drafts first, then what needs attention. */

import { countBy, sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import {
  AD_STATES,
  type AdState,
  type MyAd,
} from '../../rules/posting/standing';
import type { DraftPost } from '../../stores/selling/drafts';
import type { OwnAds } from './useMyAds';

export type MyAdLine = { id: string; state: AdState } & (
  | { ad: MyAd }
  | { draft: DraftPost }
);

export const useMyAdLines = (
  { ads, drafts }: OwnAds,
  wanted: AdState | null,
): { lines: MyAdLine[]; counts: Partial<Record<AdState, number>> } =>
  useMemo(() => {
    const inOrder = sortBy(ads, [
      ({ state }) => AD_STATES.indexOf(state),
      ({ postedAt }) => (postedAt ? -Date.parse(postedAt) : -Infinity),
    ]);
    const all: MyAdLine[] = [
      ...drafts.map(draft => ({
        id: draft.id,
        state: 'draft' as const,
        draft,
      })),
      ...inOrder.map(ad => ({ id: ad.id, state: ad.state, ad })),
    ];
    return {
      lines: all.filter(({ state }) => state === (wanted ?? state)),
      counts: countBy(all, ({ state }) => state),
    };
  }, [ads, drafts, wanted]);
