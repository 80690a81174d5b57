/** What photos need from storage. */

/** The server cannot see ads end, so it erases a photo that nobody has fetched for this long. */
export const PHOTO_IDLE_DAYS = 180;

export interface Photo {
  id: string;
  accountId: string;
  jpeg: Buffer;
}

export interface PhotoStore {
  /** False when the photo would take its owner past the quota. */
  add(photo: Photo, quotaBytes: number): Promise<boolean>;
  read(id: string): Promise<Buffer | null>;
  /** False when the account has no such photo. */
  remove(id: string, accountId: string): Promise<boolean>;
}
