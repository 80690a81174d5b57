/** Which ads use each photo that this device uploaded, so that only unused ones are deleted. */

import { noop } from 'es-toolkit';
import pLimit from 'p-limit';
import { z } from 'zod';
import { type HostedPhoto, hostedPhotoSchema } from '../../../contract/cloud';
import { createCollection } from '../../stores/collection';
import type { DraftShelf } from '../../stores/selling/drafts';
import type { Core } from '../core';

const entrySchema = hostedPhotoSchema.extend({
  /** Ads, in any state, and requests whose outcome never became known. */
  holders: z.array(z.string()),
});

export interface Hosting {
  load(): Promise<void>;
  enter(photo: HostedPhoto): void;
  /** From now on the holder uses these photos and no others. */
  hold(holder: string, urls: string[]): void;
  /** Deletes the photos that no ad or draft uses. What fails waits for the next sweep. */
  sweep(): Promise<void>;
}

export const createHosting = (
  { cloud, disk }: Core,
  drafts: DraftShelf,
): Hosting => {
  const entries = createCollection(disk, 'hostedPhotos', entrySchema);
  const inTurn = pLimit(1);

  const deleteUnused = async (): Promise<void> => {
    // A row that could not be read may be a draft.
    if (disk.health.getState().unreadable > 0) {
      return;
    }
    const drafted = new Set(
      drafts.all().flatMap(({ photos }) => photos.map(({ url }) => url)),
    );
    const unused = entries
      .all()
      .filter(({ url, holders }) => holders.length === 0 && !drafted.has(url));
    for (const { id } of unused) {
      // A restart must not bring back a draft whose photo is gone.
      await disk.flush();
      await cloud.media.remove(id);
      entries.remove(id);
    }
  };

  return {
    load: entries.load,
    enter: photo => entries.put(photo.id, { ...photo, holders: [] }),
    hold: (holder, urls) => {
      for (const entry of entries.all()) {
        const others = entry.holders.filter(other => other !== holder);
        const holders = urls.includes(entry.url) ? [...others, holder] : others;
        if (holders.length !== entry.holders.length) {
          entries.put(entry.id, { ...entry, holders });
        }
      }
    },
    sweep: () => inTurn(deleteUnused).catch(noop),
  };
};
