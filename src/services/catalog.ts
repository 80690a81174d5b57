/** Reads the site, and falls back on the saved copy when the site cannot be reached. */

import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import {
  type Category,
  categorySchema,
  type Listing,
  listingSchema,
  type Region,
  regionSchema,
} from '../../contract';
import {
  type ListingPage,
  pageReplySchema,
  type PageRequest,
} from '../../contract/site';
import type { KeyValueStorage } from '../platform';
import { createSavedCopies, type SavedCopies } from '../stores/savedCopies';
import { RequestFailure } from './http';
import { isNotFound, type Site } from './site';

/** In characters. Separate shelves, so that a long scroll does not push out the Front Page. */
const SHELF_LENGTH = { index: 1_000_000, pages: 6_000_000, ads: 2_000_000 };

/** Saving waits until the page has been painted. */
const SAVE_DELAY_MS = 200;

export interface Copy<T> {
  value: T;
  /** It came from storage. */
  saved: boolean;
}

export interface Catalog {
  regions(): Promise<Copy<Region[]>>;
  categories(regionId: string): Promise<Copy<Category[]>>;
  page(
    regionId: string,
    request: PageRequest,
    signal?: AbortSignal,
  ): Promise<Copy<ListingPage>>;
  listing(id: string): Promise<Copy<Listing>>;
  /** What the Front Page last showed, without asking the site. */
  lastFrontPage(
    regionId: string,
  ): Promise<[Region[] | undefined, Category[] | undefined]>;
  discardCopies(): Promise<void>;
}

const regionsSchema = z.array(regionSchema);
const categoriesSchema = z.array(categorySchema);
const categoriesKey = (regionId: string): string => `categories/${regionId}`;

export const createCatalog = (
  site: Site,
  storage: KeyValueStorage,
  connectivity: StoreApi<{ online: boolean }>,
): Catalog => {
  const index = createSavedCopies(storage, 'index', SHELF_LENGTH.index);
  const pages = createSavedCopies(storage, 'pages', SHELF_LENGTH.pages);
  const ads = createSavedCopies(storage, 'ads', SHELF_LENGTH.ads);

  const read = async <T>(
    shelf: SavedCopies,
    key: string,
    schema: z.ZodType<T>,
    ask: () => Promise<T>,
  ): Promise<Copy<T>> => {
    try {
      if (!connectivity.getState().online) {
        throw new RequestFailure('unreachable');
      }
      const value = await ask();
      setTimeout(() => shelf.keep(key, value), SAVE_DELAY_MS);
      return { value, saved: false };
    } catch (error) {
      if (isNotFound(error)) {
        await shelf.forget(key);
      }
      const value = await shelf.recall(key, schema);
      if (value === undefined) {
        throw error;
      }
      return { value, saved: true };
    }
  };

  return {
    regions: () => read(index, 'regions', regionsSchema, () => site.regions()),
    categories: regionId =>
      read(index, categoriesKey(regionId), categoriesSchema, () =>
        site.categories(regionId),
      ),
    page: (regionId, request, signal) =>
      read(pages, JSON.stringify([regionId, request]), pageReplySchema, () =>
        site.search(regionId, request, signal),
      ),
    listing: id => read(ads, id, listingSchema, () => site.listing(id)),
    lastFrontPage: regionId =>
      Promise.all([
        index.recall('regions', regionsSchema),
        index.recall(categoriesKey(regionId), categoriesSchema),
      ]),
    discardCopies: async () => {
      await Promise.all([pages.clear(), ads.clear()]);
    },
  };
};
