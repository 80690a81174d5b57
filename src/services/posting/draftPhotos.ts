/** Adding, ordering and removing a draft's photos. */

import { compact, noop } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import { MAX_PHOTOS } from '../../../contract/site';
import type { RawPhoto } from '../../platform';
import { countOf } from '../../rules/money';
import type { DraftPhoto, DraftShelf } from '../../stores/selling/drafts';
import type { Core } from '../core';
import { halt } from './halt';
import type { Hosting } from './hosting';
import type { Uploads } from './uploads';

export interface DraftPhotos {
  roomIn(draftId: string): number;
  /** Resolves once the photos are on the device, to how many were not taken. Uploading goes on. */
  add(
    draftId: string,
    raws: RawPhoto[],
  ): Promise<{ overLimit: number; unreadable: number }>;
  move(draftId: string, photoId: string, place: number): void;
  remove(draftId: string, photoId: string): Promise<void>;
  /** Deletes what is kept of photos that have left their draft. Never rejects. */
  release(photos: DraftPhoto[]): Promise<void>;
  /** Waits for every photo, and resolves to their addresses in order. */
  urlsOf(draftId: string): Promise<string[]>;
}

interface Needs {
  drafts: DraftShelf;
  hosting: Hosting;
  uploads: Uploads;
}

export const createDraftPhotos = (
  { device, disk }: Core,
  { drafts, hosting, uploads }: Needs,
): DraftPhotos => {
  const resizing = new Set<Promise<unknown>>();
  /** Files whose release could not be stored, so a restart would need them. They go with the next. */
  const unstored: string[] = [];

  const photosOf = (draftId: string): DraftPhoto[] =>
    drafts.get(draftId)?.photos ?? [];
  const allBut = (draftId: string, photoId: string): DraftPhoto[] =>
    photosOf(draftId).filter(({ id }) => id !== photoId);
  const roomIn: DraftPhotos['roomIn'] = draftId =>
    MAX_PHOTOS - photosOf(draftId).length;

  const release: DraftPhotos['release'] = async photos => {
    photos.forEach(({ id }) => uploads.cancel(id));
    const uris = [
      ...unstored.splice(0),
      ...compact(photos.map(({ file }) => file?.uri)),
    ];
    await disk
      .flush()
      .then(
        () => Promise.all(uris.map(uri => device.photos.discard(uri))),
        () => unstored.push(...uris),
      )
      .catch(noop);
    await hosting.sweep();
  };

  /** The photo takes its place at once, so the order does not depend on which is resized first. */
  const addOne = async (draftId: string, raw: RawPhoto): Promise<boolean> => {
    const photo: DraftPhoto = { id: uuid(), file: null, url: null };
    drafts.revise(draftId, { photos: [...photosOf(draftId), photo] });
    const file = await device.photos.keep(raw).catch(() => null);
    if (!file) {
      drafts.annotate(draftId, { photos: allBut(draftId, photo.id) });
    } else if (drafts.photo(draftId, photo.id)) {
      drafts.annotatePhoto(draftId, photo.id, { file });
      uploads.send(draftId, photo.id);
    } else {
      release([{ ...photo, file }]);
    }
    return file !== null;
  };

  return {
    roomIn,
    release,

    add: async (draftId, raws) => {
      const taken = raws.slice(0, roomIn(draftId));
      const batch = Promise.all(taken.map(raw => addOne(draftId, raw)));
      resizing.add(batch);
      const kept = compact(await batch);
      resizing.delete(batch);
      return {
        overLimit: raws.length - taken.length,
        unreadable: taken.length - kept.length,
      };
    },

    move: (draftId, photoId, place) => {
      const photos = allBut(draftId, photoId);
      photos.splice(place, 0, ...compact([drafts.photo(draftId, photoId)]));
      drafts.revise(draftId, { photos });
    },

    remove: (draftId, photoId) => {
      const removed = compact([drafts.photo(draftId, photoId)]);
      drafts.revise(draftId, { photos: allBut(draftId, photoId) });
      return release(removed);
    },

    urlsOf: async draftId => {
      await Promise.all(resizing);
      await uploads.sendAll(draftId);
      const photos = photosOf(draftId);
      const urls = compact(photos.map(({ url }) => url));
      if (urls.length < photos.length) {
        throw halt(
          `${countOf(
            photos.length - urls.length,
            'photo',
          )} could not be uploaded, so the ad was not sent.`,
        );
      }
      return urls;
    },
  };
};
