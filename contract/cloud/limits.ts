/** The cloud's stated limits. */

const MIB = 1024 * 1024;

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
export const MAX_AUTH_BYTES = 16 * 1024;

/** Marks and searches together, in one PUT. */
export const MAX_PUSH_RECORDS = 1000;
/** A character of JSON takes at most 3 bytes. */
export const MAX_PUSH_BYTES = 8 * MIB;
/** Strings, numbers, arrays and objects in one PUT. A usual mark has under 100. */
export const MAX_PUSH_VALUES = 400_000;
/** Of one record, as `JSON.stringify(record).length`. */
export const MAX_RECORD_LENGTH = 250_000;
/** Of one record: its strings, numbers, arrays and objects, and how deep they nest. */
export const MAX_RECORD_VALUES = 2000;
export const MAX_RECORD_DEPTH = 8;
/** Wide, so that a wrong clock loses no edit; bounded, so that a later stamp always exists. */
export const MAX_STAMP_LEAD_YEARS = 100;

/** A pull's page ends with the push in which it reaches either figure. */
export const PULL_PAGE_RECORDS = 1000;
export const PULL_PAGE_BYTES = 3 * MIB;

export const MAX_PHOTO_BYTES = 8 * MIB;
export const MAX_PHOTO_PIXELS = 25_000_000;
/** Larger photos are scaled down to this long edge. */
export const STORED_PHOTO_EDGE = 1600;

/** What one account may store, unless the server is configured otherwise. */
export const DEFAULT_QUOTAS = {
  recordBytes: 256 * MIB,
  photoBytes: 1024 * MIB,
  guestPhotoBytes: 256 * MIB,
};
export type Quotas = typeof DEFAULT_QUOTAS;
