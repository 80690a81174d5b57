/** Copies of favorites' photos on the device, for reading offline and after an ad is taken down. */

import { noop, union } from 'es-toolkit';
import pLimit from 'p-limit';
import { z } from 'zod';
import { type Collection, createCollection } from '../../stores/collection';
import type { LiveMark } from '../../stores/library';
import type { Core } from '../core';

/** Those of the newest favorites. */
const MAX_KEPT_PHOTOS = 1000;

export interface KeptPhotos {
  /** The kept file, by the photo's web address. */
  files: Collection<string>;
  /** A photo that fails is tried next time. */
  fetchMissing(): Promise<void>;
  /** Deletes what no favorite shows, whether in use or held. */
  discardUnused(): Promise<void>;
}

const photosOf = (favorites: LiveMark[]): Set<string> =>
  new Set(
    favorites
      .flatMap(mark => mark.snapshot.imageUrls)
      .slice(0, MAX_KEPT_PHOTOS),
  );

export const createKeptPhotos = ({
  disk,
  library,
  device,
  connectivity,
}: Pick<Core, 'disk' | 'library' | 'device' | 'connectivity'>): KeptPhotos => {
  const files = createCollection(disk, 'kept-photos', z.string());
  const { store } = library.marks;
  const inTurn = pLimit(1);

  const fetchMissing = async (): Promise<void> => {
    for (const url of photosOf(store.getState().favorites)) {
      if (!files.get(url) && connectivity.getState().online) {
        await device.photos
          .download(url)
          .then(uri => files.put(url, uri), noop);
      }
    }
  };

  const discardUnused = async (): Promise<void> => {
    const { favorites, byId } = store.getState();
    const circled = [...byId.values()].filter(
      ({ kind }) => kind === 'favorite',
    );
    const wanted = photosOf(union(favorites, circled));
    for (const [url, uri] of files.store.getState().records) {
      if (!wanted.has(url)) {
        await device.photos.discard(uri).then(() => files.remove(url), noop);
      }
    }
  };

  return {
    files,
    fetchMissing: () => inTurn(fetchMissing),
    discardUnused: () => inTurn(discardUnused),
  };
};
