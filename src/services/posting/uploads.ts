/** Sends a draft's photos to the cloud, each on its own. */

import { millisecondsInDay } from 'date-fns/constants';
import { omit } from 'es-toolkit';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { PHOTO_FIELD } from '../../../contract/cloud';
import type { DraftPhoto, DraftShelf } from '../../stores/selling/drafts';
import type { Core } from '../core';
import { describeFailure, RequestFailure } from '../http';
import type { Hosting } from './hosting';

const AT_ONCE = 3;
/** Well inside the 180 days for which the server keeps a photo that nobody fetches. */
const TRUSTED_FOR_MS = 90 * millisecondsInDay;

export type UploadState = { share: number } | { failure: string };

export interface Uploads {
  /** By photo id. An uploaded photo has no entry. */
  store: StoreApi<Record<string, UploadState>>;
  /** Joins an upload that is under way, and skips a photo that is up. Never rejects. */
  send(draftId: string, photoId: string): Promise<void>;
  sendAll(draftId: string): Promise<void>;
  cancel(photoId: string): void;
}

export const createUploads = (
  { cloud, connectivity, device }: Core,
  drafts: DraftShelf,
  hosting: Hosting,
): Uploads => {
  const store = createStore<Record<string, UploadState>>(() => ({}));
  const running = new Map<
    string,
    { done: Promise<void>; request: AbortController }
  >();
  const inTurn = pLimit(AT_ONCE);

  const clear = (photoId: string): void =>
    store.setState(states => omit(states, [photoId]), true);

  /** A cloud account whose session is over may have been deleted, with its photos. */
  const mayBeGone = ({ upload }: DraftPhoto): boolean =>
    upload !== undefined &&
    (Date.now() - upload.at > TRUSTED_FOR_MS ||
      (upload.owner !== null && upload.owner !== cloud.signedInId()));

  const upload = async (
    draftId: string,
    photoId: string,
    uri: string,
    signal: AbortSignal,
  ): Promise<void> => {
    if (!connectivity.getState().online) {
      throw new RequestFailure('unreachable');
    }
    const owner = cloud.signedInId();
    const form = new FormData();
    await device.photos.attach(form, PHOTO_FIELD, uri);
    const hosted = await cloud.media.upload(form, {
      signal,
      onProgress: share =>
        running.has(photoId) && store.setState({ [photoId]: { share } }),
    });
    hosting.enter(hosted);
    drafts.annotatePhoto(draftId, photoId, {
      url: hosted.url,
      upload: { at: Date.now(), owner },
    });
  };

  const send: Uploads['send'] = async (draftId, photoId) => {
    const photo = drafts.photo(draftId, photoId);
    if (
      photo?.file &&
      !running.has(photoId) &&
      (!photo.url || mayBeGone(photo))
    ) {
      const { uri } = photo.file;
      const request = new AbortController();
      store.setState({ [photoId]: { share: 0 } });
      drafts.annotatePhoto(draftId, photoId, { url: null });
      const done = inTurn(() => upload(draftId, photoId, uri, request.signal))
        .finally(() => running.delete(photoId))
        .then(
          () => clear(photoId),
          error =>
            request.signal.aborted
              ? clear(photoId)
              : store.setState({
                  [photoId]: { failure: describeFailure(error) },
                }),
        );
      running.set(photoId, { done, request });
    }
    await running.get(photoId)?.done;
  };

  return {
    store,
    send,
    sendAll: async draftId => {
      const photos = drafts.get(draftId)?.photos ?? [];
      await Promise.all(photos.map(({ id }) => send(draftId, id)));
    },
    cancel: photoId => {
      running.get(photoId)?.request.abort();
      clear(photoId);
    },
  };
};
