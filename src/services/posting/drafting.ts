/** A draft's life: begun blank or from an ad, opened in the editor, and thrown away. */

import { v4 as uuid } from 'uuid';
import type { Unsubscribe } from '../../platform';
import type { MyAd } from '../../rules/posting/standing';
import { NO_WORDING, typedWordingOf } from '../../rules/posting/wording';
import {
  type DraftPost,
  type DraftShelf,
  isWorthKeeping,
  tieTo,
} from '../../stores/selling/drafts';
import type { Core } from '../core';
import { categoriesQuery } from '../queries';
import type { SiteAccounts } from './accounts';
import type { DraftPhotos } from './draftPhotos';
import type { Uploads } from './uploads';

export interface Drafting
  extends Pick<DraftShelf, 'store' | 'load' | 'get' | 'revise'> {
  /** Begins a blank draft if there is none with this id. Closing an untouched draft discards it. */
  open(id: string): Unsubscribe;
  openIds: ReadonlySet<string>;
  /** Resolves to a draft that edits the ad or, once it has ended, posts it again. */
  fromAd(ad: MyAd): Promise<string>;
  discard(id: string): Promise<void>;
}

interface Needs {
  accounts: SiteAccounts;
  drafts: DraftShelf;
  photos: DraftPhotos;
  uploads: Uploads;
}

export const createDrafting = (
  { catalog, queries, settings, site }: Core,
  { accounts, drafts, photos, uploads }: Needs,
): Drafting => {
  const openIds = new Set<string>();

  const begin = (id: string, content?: Partial<DraftPost>): string => {
    drafts.put(id, {
      id,
      accountId: accounts.store.getState().accounts[0]?.id ?? null,
      adId: null,
      regionId: settings.get().currentRegionId ?? '',
      category: null,
      wording: NO_WORDING,
      photos: [],
      revision: 0,
      revisedAt: Date.now(),
      attempt: null,
      ...content,
    });
    return id;
  };

  const discard: Drafting['discard'] = id => {
    const left = drafts.get(id)?.photos ?? [];
    drafts.remove(id);
    return photos.release(left);
  };

  const beginFrom = async ({ accountId, id }: MyAd): Promise<string> => {
    const { ad, posting } = await accounts.asking(accountId, session =>
      site.wholeAd(session, id),
    );
    const { value: categories } = await queries.fetchQuery(
      categoriesQuery(catalog, posting.regionId),
    );
    return begin(uuid(), {
      accountId,
      ...tieTo(ad),
      regionId: posting.regionId,
      category:
        categories.find(({ code }) => code === posting.categoryCode) ?? null,
      wording: typedWordingOf(posting),
      photos: posting.imageUrls.map(url => ({ id: uuid(), file: null, url })),
    });
  };

  return {
    store: drafts.store,
    get: drafts.get,
    revise: drafts.revise,
    openIds,
    discard,

    load: async () => {
      await drafts.load();
      // A kill leaves behind untouched drafts, and the places of photos that were being resized.
      for (const draft of drafts.all()) {
        const whole = draft.photos.filter(({ file, url }) => file ?? url);
        if (!isWorthKeeping({ ...draft, photos: whole })) {
          drafts.remove(draft.id);
        } else if (whole.length < draft.photos.length) {
          drafts.annotate(draft.id, { photos: whole });
        }
      }
    },

    open: id => {
      if (!drafts.get(id)) {
        begin(id);
      }
      openIds.add(id);
      uploads.sendAll(id);
      return () => {
        openIds.delete(id);
        const draft = drafts.get(id);
        if (draft && !isWorthKeeping(draft)) {
          discard(id);
        }
      };
    },

    fromAd: async ad =>
      drafts.all().find(draft => draft.adId === ad.id && isWorthKeeping(draft))
        ?.id ?? beginFrom(ad),
  };
};
