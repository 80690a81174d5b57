/** Photo files on the device. */

/** A photo fresh from the camera or library: any size, rotation and format, and temporary. */
export interface RawPhoto {
  uri: string;
}

/** A JPEG that the app owns. Its `uri` is opaque and outlives restarts and app updates. */
export interface KeptPhoto {
  uri: string;
  width: number;
  height: number;
}

export const MAX_PHOTO_EDGE = 1600;

export interface PhotoFiles {
  /** Opens the library. Empty when cancelled. A picker may return more than `limit`. */
  pick(limit: number): Promise<RawPhoto[]>;
  /** Keeps an upright JPEG copy within MAX_PHOTO_EDGE, never enlarged, without metadata. */
  keep(photo: RawPhoto): Promise<KeptPhoto>;
  /** Keeps a copy of a picture on the web and returns its kept `uri`. */
  download(url: string): Promise<string>;
  /** An address that an Image can show, for a kept `uri`. */
  resolve(uri: string): Promise<string>;
  /** Adds a kept photo to a multipart form as a JPEG file. */
  attach(form: FormData, field: string, uri: string): Promise<void>;
  /** Deletes a kept photo. Does nothing if it is gone. */
  discard(uri: string): Promise<void>;
}
