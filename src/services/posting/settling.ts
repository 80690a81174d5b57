/** Brings drafts into line with what the site turns out to hold. */

import type { SiteAd } from '../../../contract/site';
import {
  asEditOf,
  type Attempt,
  type DraftShelf,
  tieTo,
} from '../../stores/selling/drafts';
import type { Drafting } from './drafting';

/** The ad that an attempt made, if it is among these. */
export const adMadeBy = (attempt: Attempt, ads: SiteAd[]): SiteAd | undefined =>
  ads.find(({ id, requestId, title }) =>
    requestId
      ? requestId.toLowerCase() === attempt.requestId
      : title === attempt.title && !attempt.namesakeIds.includes(id),
  );

/** Drafts that are open in the editor are left to it. */
export const settleDrafts = (
  lists: ReadonlyMap<string, SiteAd[]>,
  drafts: DraftShelf,
  { openIds, discard }: Drafting,
): void => {
  for (const draft of drafts.all()) {
    const { id, accountId, adId, endedAdId, attempt, revision } = draft;
    if (openIds.has(id)) {
      continue;
    }
    const ads = lists.get(attempt?.accountId ?? accountId ?? '') ?? [];
    const posted = attempt && adMadeBy(attempt, ads);
    const original = ads.find(ad => ad.id === (adId ?? endedAdId));
    if (posted && attempt.revision === revision) {
      discard(id);
    } else if (posted) {
      drafts.annotate(id, asEditOf(posted, attempt));
    } else if (original && tieTo(original).adId !== adId) {
      drafts.annotate(id, tieTo(original));
    }
  }
};
