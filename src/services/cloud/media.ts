/** Photo storage. Posting needs no cloud account, so without one the device is a guest. */

import pLimit from 'p-limit';
import type { HostedPhoto } from '../../../contract/cloud';
import type { CloudApi } from './api';
import { hasStatus } from './refusal';
import type { Authorized, Session } from './session';
import type { Transfer } from './transfer';

/** Each method rejects with a RequestFailure. */
export interface CloudMedia {
  /** `form` holds one JPEG under PHOTO_FIELD. */
  upload(form: FormData, transfer?: Transfer): Promise<HostedPhoto>;
  /** Does nothing if the photo is gone or is not this device's to delete. */
  remove(id: string): Promise<void>;
}

/** Handles a refusal with one of these statuses by trying the next thing. */
const onStatus =
  <T>(statuses: number[], next: () => T | Promise<T>) =>
  (error: unknown): T | Promise<T> => {
    if (!statuses.some(status => hasStatus(error, status))) {
      throw error;
    }
    return next();
  };

export const createCloudMedia = (
  api: CloudApi,
  asOwner: Authorized,
  guest: Session,
): CloudMedia => {
  // Photos sent together must not each become a guest of their own.
  const oneAtATime = pLimit(1);

  const asGuest: Authorized = async request =>
    guest.as((await guest.read())?.accountId)(request);

  const asNewGuest: Authorized = async request => {
    await oneAtATime(async () => {
      if (!(await guest.read())) {
        await guest.begin(await api.admitGuest());
      }
    });
    return asGuest(request);
  };

  return {
    upload: (form, transfer = {}) => {
      const send = (token: string): Promise<HostedPhoto> =>
        api.addPhoto(token, form, transfer);
      return asOwner(send)
        .catch(onStatus([401], () => asGuest(send)))
        .catch(onStatus([401], () => asNewGuest(send)));
    },
    remove: id => {
      const send = (token: string): Promise<void> => api.removePhoto(token, id);
      return asOwner(send)
        .catch(onStatus([401, 404], () => asGuest(send)))
        .catch(onStatus([401, 404], () => undefined));
    },
  };
};
