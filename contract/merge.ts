/**
 * The one rule by which two copies of a record become one, on the server and on devices.
 *
 * A record is an edit and a sighting. The later edit wins, and the server's wins a tie.
 * A sighting (`removed` on a mark, `lastSeenPostedAt` on a search) is what a device saw
 * on the site: the later one is kept, whichever edit wins. So is a mark's later note.
 *
 * Each merge returns the `server` object itself when the device's copy adds nothing, so
 * `merged !== server` means that the server has something to learn.
 */

import type { ListingMark, SavedSearch } from './records';

/** Earlier than any four-digit year, and small enough to double exactly. */
const NEVER = -1e14;

const timeOf = (instant: string | null | undefined): number =>
  instant ? Date.parse(instant) : NEVER;

interface Edit {
  updatedAt: string;
}

export const serverEditStands = (server: Edit, device: Edit): boolean =>
  timeOf(server.updatedAt) >= timeOf(device.updatedAt);

const winnerFirst = <T extends Edit>(
  server: T | undefined,
  device: T,
): [winner: T, loser: T | undefined] =>
  server && serverEditStands(server, device)
    ? [server, device]
    : [device, server];

/** Orders sightings by time, then `removed` over present. Null where the mark holds no ad. */
export const markSighting = (mark: ListingMark): number | null =>
  mark.snapshot && !mark.deleted
    ? timeOf(mark.observedAt) * 2 + Number(mark.snapshot.removed)
    : null;

export const searchSighting = (search: SavedSearch): number =>
  timeOf(search.lastSeenPostedAt);

export const noteTime = (mark: ListingMark): number => timeOf(mark.notedAt);

const without = (
  mark: ListingMark,
  ...fields: ('note' | 'observedAt')[]
): ListingMark => {
  const rest = { ...mark };
  fields.forEach(field => delete rest[field]);
  return rest;
};

const withLaterNote = (winner: ListingMark, loser: ListingMark): ListingMark =>
  noteTime(loser) > noteTime(winner)
    ? {
        ...without(winner, 'note'),
        ...(loser.note && !loser.deleted && { note: loser.note }),
        notedAt: loser.notedAt,
      }
    : winner;

const withLaterSighting = (
  winner: ListingMark,
  loser: ListingMark,
): ListingMark =>
  winner.snapshot &&
  loser.snapshot &&
  (markSighting(loser) ?? -Infinity) > (markSighting(winner) ?? Infinity)
    ? {
        ...winner,
        snapshot: { ...winner.snapshot, removed: loser.snapshot.removed },
        ...(loser.observedAt && { observedAt: loser.observedAt }),
      }
    : winner;

/** `notedAt` stays, so that an older copy cannot give the note back to a new mark. */
const emptiedIfDeleted = (mark: ListingMark): ListingMark =>
  mark.deleted && (mark.snapshot || mark.observedAt || mark.note)
    ? { ...without(mark, 'observedAt', 'note'), snapshot: null }
    : mark;

export const mergeMark = (
  server: ListingMark | undefined,
  device: ListingMark,
): ListingMark => {
  const [winner, loser] = winnerFirst(server, device);
  return emptiedIfDeleted(
    loser ? withLaterSighting(withLaterNote(winner, loser), loser) : winner,
  );
};

export const mergeSearch = (
  server: SavedSearch | undefined,
  device: SavedSearch,
): SavedSearch => {
  const [winner, loser] = winnerFirst(server, device);
  return loser && searchSighting(loser) > searchSighting(winner)
    ? { ...winner, lastSeenPostedAt: loser.lastSeenPostedAt }
    : winner;
};

/** What a device stores after a merge: the badge and the last check are its own. */
export const keepDeviceFields = (
  merged: SavedSearch,
  device: SavedSearch | undefined,
): SavedSearch => ({
  ...merged,
  newCount: device?.newCount ?? 0,
  lastCheckedAt: device?.lastCheckedAt ?? null,
});
