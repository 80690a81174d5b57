/** A draft's photos with the state of each, and what can be done to them. */

import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useStore } from 'zustand';
import { MAX_PHOTOS } from '../../../contract/site';
import type { RawPhoto } from '../../platform';
import { countOf } from '../../rules/money';
import type { UploadState } from '../../services/posting/uploads';
import type { DraftPhoto } from '../../stores/selling/drafts';
import { useServices } from '../useServices';

export type PhotoProgress =
  | { stage: 'resizing' | 'uploaded' }
  | { stage: 'uploading'; share: number }
  | { stage: 'notUploaded'; reason: string };

export type TrackedPhoto = DraftPhoto & { progress: PhotoProgress };

export interface DraftPhotoControls {
  photos: TrackedPhoto[];
  /** The reason for each photo that is not uploaded. */
  failures: string[];
  add(raws: RawPhoto[]): Promise<void>;
  openLibrary(): Promise<void>;
  openCamera(): void;
  move(photoId: string, place: number): void;
  remove(photoId: string): void;
  retry(photoId: string): void;
  retryAll(): void;
}

const LIMIT = `An ad holds at most ${MAX_PHOTOS} photos`;

const progressOf = (
  { url, file }: DraftPhoto,
  upload: UploadState | undefined,
): PhotoProgress => {
  if (url || !file) {
    return { stage: url ? 'uploaded' : 'resizing' };
  }
  return upload && 'share' in upload
    ? { stage: 'uploading', share: upload.share }
    : { stage: 'notUploaded', reason: upload?.failure ?? '' };
};

export const useDraftPhotos = (draftId: string): DraftPhotoControls => {
  const navigation = useNavigation();
  const { device, prompts, selling } = useServices();
  const { drafts, photos, uploads } = selling;
  const kept = useStore(
    drafts.store,
    ({ records }) => records.get(draftId)?.photos,
  );
  const states = useStore(uploads.store);

  const refuse = (message: string): void =>
    prompts.toast({ tone: 'error', message });

  const hasRoom = (): boolean => {
    const full = photos.roomIn(draftId) <= 0;
    if (full) {
      refuse(`${LIMIT}. Remove one to add another.`);
    }
    return !full;
  };

  const add: DraftPhotoControls['add'] = async raws => {
    const { overLimit, unreadable } = await photos.add(draftId, raws);
    const problems = compact([
      overLimit &&
        `${LIMIT}, so we left out the last ${
          overLimit === 1 ? 'one' : overLimit
        }.`,
      unreadable &&
        `${countOf(unreadable, 'file')} could not be opened as a photo.`,
    ]);
    if (problems.length > 0) {
      refuse(problems.join(' '));
    }
  };

  const tracked = (kept ?? []).map(photo => ({
    ...photo,
    progress: progressOf(photo, states[photo.id]),
  }));

  return {
    photos: tracked,
    failures: tracked.flatMap(({ progress }) =>
      progress.stage === 'notUploaded' ? progress.reason : [],
    ),
    add,
    openLibrary: async () => {
      if (hasRoom()) {
        await device.photos
          .pick(photos.roomIn(draftId))
          .then(add, () =>
            refuse('The photo library did not open. Try again.'),
          );
      }
    },
    openCamera: () => hasRoom() && navigation.navigate('Camera', { draftId }),
    move: (photoId, place) => photos.move(draftId, photoId, place),
    remove: photoId => photos.remove(draftId, photoId),
    retry: photoId => uploads.send(draftId, photoId),
    retryAll: () => uploads.sendAll(draftId),
  };
};
