/** Ads being written, one to a row. */

import { z } from 'zod';
import { categorySchema } from '../../../contract';
import type { SiteAd } from '../../../contract/site';
import { hasEnded } from '../../rules/posting/standing';
import { isUnwritten, typedWordingSchema } from '../../rules/posting/wording';
import { type Collection, createCollection } from '../collection';
import type { Disk } from '../disk';

const draftPhotoSchema = z.object({
  id: z.string(),
  /** Null while it is being resized, and for a photo taken over from an ad. */
  file: z
    .object({ uri: z.string(), width: z.number(), height: z.number() })
    .nullable(),
  /** Null until it is uploaded. */
  url: z.string().nullable(),
  /** When this device uploaded it, and under which cloud account, if any. */
  upload: z.object({ at: z.number(), owner: z.string().nullable() }).optional(),
});
export type DraftPhoto = z.infer<typeof draftPhotoSchema>;

/** Stored before a post is sent, and kept until its outcome is known. */
const attemptSchema = z.object({
  requestId: z.string(),
  accountId: z.string(),
  /** The draft's revision that was sent. */
  revision: z.int(),
  title: z.string(),
  /** The account's earlier ads with that title, for a site that echoes no request id. */
  namesakeIds: z.array(z.string()),
  /** Until then the site may still be working on the request. */
  settlesAt: z.number(),
});
export type Attempt = z.infer<typeof attemptSchema>;

const draftSchema = z.object({
  id: z.string(),
  accountId: z.string().nullable(),
  /** The ad that it changes. Null for a new ad. */
  adId: z.string().nullable(),
  /** The ended ad that it would post again. */
  endedAdId: z.string().optional(),
  regionId: z.string(),
  /** Kept whole, so that the form opens offline. */
  category: categorySchema.nullable(),
  wording: typedWordingSchema,
  /** In the order in which they are printed. */
  photos: z.array(draftPhotoSchema),
  /** Counts the seller's changes. */
  revision: z.int(),
  revisedAt: z.number(),
  attempt: attemptSchema.nullable(),
});
export type DraftPost = z.infer<typeof draftSchema>;

type Change = Partial<DraftPost>;

/** Changing a draft that is gone does nothing. */
export interface DraftShelf extends Collection<DraftPost> {
  /** A change that the seller made. */
  revise(id: string, change: Change): void;
  /** Bookkeeping, which leaves the revision alone. */
  annotate(id: string, change: Change): void;
  annotatePhoto(id: string, photoId: string, change: Partial<DraftPhoto>): void;
  photo(id: string, photoId: string): DraftPhoto | undefined;
}

export const isWorthKeeping = (draft: DraftPost): boolean =>
  draft.attempt !== null ||
  (draft.revision > 0 &&
    (draft.photos.length > 0 || !isUnwritten(draft.wording)));

/** An ad that has ended cannot be edited, so its draft is a new ad for as long as that lasts. */
export const tieTo = (ad: SiteAd): Pick<DraftPost, 'adId' | 'endedAdId'> =>
  hasEnded(ad) ? { adId: null, endedAdId: ad.id } : { adId: ad.id };

/** The attempt went through after all, so what was changed since is an edit of its ad. */
export const asEditOf = (
  ad: SiteAd,
  { accountId }: Attempt,
): { accountId: string; adId: string; attempt: null } => ({
  accountId,
  adId: ad.id,
  attempt: null,
});

export const createDraftShelf = (disk: Disk): DraftShelf => {
  const drafts = createCollection(disk, 'drafts', draftSchema);

  const amend = (id: string, changeFor: (draft: DraftPost) => Change): void => {
    const draft = drafts.get(id);
    if (draft) {
      drafts.put(id, { ...draft, ...changeFor(draft) });
    }
  };

  return {
    ...drafts,
    annotate: (id, change) => amend(id, () => change),
    revise: (id, change) =>
      amend(id, ({ revision }) => ({
        ...change,
        revision: revision + 1,
        revisedAt: Date.now(),
      })),
    annotatePhoto: (id, photoId, change) =>
      amend(id, ({ photos }) => ({
        photos: photos.map(photo =>
          photo.id === photoId ? { ...photo, ...change } : photo,
        ),
      })),
    photo: (id, photoId) =>
      drafts.get(id)?.photos.find(photo => photo.id === photoId),
  };
};
