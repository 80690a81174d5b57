/** Copies of favorites' photos on the device, for reading offline and after an ad is taken down. */

import { noop } from 'es-toolkit';
import pLimit from 'p-limit';
import { z } from 'zod';
import { type Collection, createCollection } from '../../stores/collection';
import type { Core } from '../core';

/** Those of the newest favorites. */
export const MAX_KEPT_PHOTOS = 1000;

export interface KeptPhotos {
  /** The kept file, by the photo's web address. */
  files: Collection<string>;
  /** Fetches what is missing and deletes what no favorite shows. A failed photo is tried next time. */
  reconcile(): Promise<void>;
}

export const createKeptPhotos = ({
  disk,
  library,
  device,
  connectivity,
}: Pick<Core, 'disk' | 'library' | 'device' | 'connectivity'>): KeptPhotos => {
  const files = createCollection(disk, 'kept-photos', z.string());

  const reconcile = async (): Promise<void> => {
    const { favorites } = library.marks.store.getState();
    const wanted = new Set(
      favorites
        .flatMap(mark => mark.snapshot.imageUrls)
        .slice(0, MAX_KEPT_PHOTOS),
    );

    for (const [url, uri] of files.store.getState().records) {
      if (!wanted.has(url)) {
        await device.photos.discard(uri).then(() => files.remove(url), noop);
      }
    }
    for (const url of wanted) {
      if (!files.get(url) && connectivity.getState().online) {
        await device.photos
          .download(url)
          .then(uri => files.put(url, uri), noop);
      }
    }
  };

  const inTurn = pLimit(1);
  return { files, reconcile: () => inTurn(reconcile) };
};
