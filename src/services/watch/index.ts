/** Keeps an eye on favorites: whether each is still up, what it costs, and its photos. */

import { debounce, noop } from 'es-toolkit';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { Listing } from '../../../contract';
import { adLink } from '../../rules/links';
import { formatPrice } from '../../rules/money';
import { printAd } from '../../rules/printedAd';
import { type Collection, createCollection } from '../../stores/collection';
import type { LiveMark, MarksState } from '../../stores/library';
import { createStoredValue } from '../../stores/storedValue';
import type { Copy } from '../catalog';
import type { Core, Feature } from '../core';
import { isNotFound, isRateLimited } from '../site';
import { createKeptPhotos } from './keptPhotos';
import {
  afterChange,
  priceOf,
  type WatchedPrice,
  watchedPriceSchema,
} from './prices';
import { createSuccessors, type Successors } from './successors';

export { priceOf } from './prices';

const REQUESTS_AT_ONCE = 4;
/** Photos wait, so that circling an ad costs nothing but its ring. */
const PHOTO_DELAY_MS = 1000;

const roundSchema = z.object({ resumeAt: z.int().nonnegative().default(0) });

const notificationIdOf = (listingId: string): string => `price/${listingId}`;

const isFavorite = ({ byId }: MarksState, listingId: string): boolean =>
  byId.get(listingId)?.kind === 'favorite';

export interface Watch extends Feature {
  prices: Collection<WatchedPrice>;
  photoFiles: Collection<string>;
  successors: Successors;
  /** Reads any ad, and notes what it learns on the ad's mark. Null when the ad is gone. */
  lookUp(listingId: string): Promise<Copy<Listing> | null>;
  /** Asks the site about every favorite, and resolves to how many it could not check. */
  recheck(deadline?: AbortSignal): Promise<number>;
  /** Sends one notification for each price drop that has not had one. */
  announceDrops(): Promise<void>;
}

export const createWatch = (core: Core): Watch => {
  const { catalog, device, disk, site } = core;
  const { marks } = core.library;
  const prices = createCollection(disk, 'watched-prices', watchedPriceSchema);
  const round = createStoredValue(disk, 'watch-round', roundSchema);
  const photos = createKeptPhotos(core);
  const successors = createSuccessors(core);

  const noteAnswer = (listing: Listing): void => {
    marks.observe(listing.id, listing.removed);
    const mark = marks.store.getState().byId.get(listing.id);
    const last =
      mark?.kind === 'favorite' && priceOf(mark, prices.get(listing.id));
    if (last && last.price !== listing.price) {
      prices.put(listing.id, afterChange(last, listing.price));
    }
  };

  /** Only not-found says that an ad is gone, never a timeout or a 5xx. */
  const noteFailure = (listingId: string, error: unknown): null => {
    if (!isNotFound(error)) {
      throw error;
    }
    marks.observe(listingId, true);
    successors.forget(listingId);
    return null;
  };

  const lookUp: Watch['lookUp'] = async listingId => {
    const copy = await catalog
      .listing(listingId)
      .catch(error => noteFailure(listingId, error));
    if (copy && !copy.saved) {
      noteAnswer(copy.value);
    }
    return copy;
  };

  const recheck: Watch['recheck'] = async deadline => {
    const all = marks.store.getState().favorites.map(mark => mark.snapshot);
    // A round that was cut short resumes where it stopped, so the oldest favorites get their turn.
    const start = round.get().resumeAt % (all.length || 1);
    const inTurn = pLimit(REQUESTS_AT_ONCE);
    let [asked, answered, toldToWait] = [0, 0, false];

    const ask = async (ad: Listing): Promise<void> => {
      if (toldToWait || deadline?.aborted) {
        return;
      }
      asked += 1;
      try {
        const listing = await site
          .listing(ad.id, deadline)
          .catch(error => noteFailure(ad.id, error));
        answered += 1;
        await (listing ? noteAnswer(listing) : successors.seek(ad, deadline));
      } catch (error) {
        toldToWait ||= isRateLimited(error);
      }
    };
    await Promise.all(
      [...all.slice(start), ...all.slice(0, start)].map(ad => inTurn(ask, ad)),
    );
    round.update({ resumeAt: asked < all.length ? start + answered : 0 });
    return all.length - answered;
  };

  const announceDrop = async (mark: LiveMark): Promise<void> => {
    const { listingId, snapshot } = mark;
    const watched = priceOf(mark, prices.get(listingId));
    if (
      watched.announced ||
      snapshot.removed ||
      watched.price === null ||
      watched.formerPrice === null
    ) {
      return;
    }
    prices.put(listingId, { ...watched, announced: true });
    const { title } = printAd(snapshot, core.settings.get().smartDisplay);
    const [now, was] = [watched.price, watched.formerPrice].map(price =>
      formatPrice(price, snapshot.currency),
    );
    await device.notifier
      .announce(`Price drop: ${title}`, {
        id: notificationIdOf(listingId),
        body: `Now ${now}, was ${was}`,
        link: adLink(listingId),
      })
      .catch(() => prices.put(listingId, watched));
  };

  /** A drop's notification goes with its favorite, so the next account to sign in does not see it. */
  const withdrawDrops = (now: MarksState, before: MarksState): void => {
    for (const id of prices.store.getState().records.keys()) {
      if (isFavorite(before, id) && !isFavorite(now, id)) {
        device.notifier.withdraw(notificationIdOf(id)).catch(noop);
      }
    }
  };
  marks.store.subscribe(withdrawDrops);

  return {
    prices,
    photoFiles: photos.files,
    successors,
    lookUp,
    recheck,
    announceDrops: async () => {
      if ((await device.notifier.permissionState()) === 'granted') {
        await Promise.all(marks.store.getState().favorites.map(announceDrop));
      }
    },
    load: async () => {
      await Promise.all([
        prices.load(),
        round.load(),
        photos.files.load(),
        successors.found.load(),
      ]);
      // What was kept for a favorite outlives it until the next launch, so that Undo brings all of it back.
      for (const rows of [prices, successors.found]) {
        rows.removeUnless(id => isFavorite(marks.store.getState(), id));
      }
      photos.discardUnused();
    },
    start: () => {
      const keepPhotos = debounce(photos.fetchMissing, PHOTO_DELAY_MS);
      const stops = [
        marks.store.subscribe(
          (now, before) => now.favorites !== before.favorites && keepPhotos(),
        ),
        core.connectivity.subscribe(() => keepPhotos()),
        keepPhotos.cancel,
      ];
      keepPhotos();
      return () => stops.forEach(stop => stop());
    },
  };
};
