/** Brings drafts into line with what the site turns out to hold. */

import type { SiteAd } from '../../../contract/site';
import { hasEnded } from '../../rules/posting/standing';
import type { Attempt, DraftShelf } from '../../stores/selling/drafts';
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
  for (const { id, accountId, adId, attempt, revision } of drafts.all()) {
    if (openIds.has(id)) {
      continue;
    }
    const ads = lists.get(attempt?.accountId ?? accountId ?? '') ?? [];
    const posted = attempt && adMadeBy(attempt, ads);
    if (posted && attempt.revision === revision) {
      discard(id);
    } else if (posted) {
      drafts.annotate(id, {
        accountId: attempt.accountId,
        adId: posted.id,
        attempt: null,
      });
    } else if (ads.some(ad => ad.id === adId && hasEnded(ad))) {
      // Its ad can no longer be edited, so the work goes on as a new one.
      drafts.annotate(id, { adId: null });
    }
  }
};
