/**
 * What people did and when, by true time, and what must therefore survive.
 * It knows nothing of stamps, queues or the merge rule.
 */

import assert from 'node:assert/strict';
import { groupBy } from 'es-toolkit';
import { REQUEST_TIMEOUT_MS } from '../../../src/services/http';
import type { Device } from './device';

/** A corrected clock can be as late as the slowest reply, so closer acts count as simultaneous. */
const SIMULTANEOUS_MS = REQUEST_TIMEOUT_MS + 3000;
const GONE = 'gone';
const NO_NOTE = 'no note';

interface Act {
  /** An e-mail address, or the device's name while it is signed out. */
  owner: string;
  device: string;
  /** A listing's id or a search's. */
  id: string;
  time: number;
  value: string;
  version?: string;
  /** Someone changed it knowingly. */
  replaced?: boolean;
}

interface Shown {
  edit: string;
  version: string;
  sighting: string;
  note?: string;
}

/** All that a device shows and must share, by id. */
export const shownOn = ({ app }: Device) =>
  new Map<string, Shown>([
    ...[...app.marks.store.getState().byId.values()].map(mark => [
      mark.listingId,
      {
        edit: `${mark.kind} ${mark.snapshot.body}`,
        note: mark.note ?? NO_NOTE,
        version: mark.updatedAt,
        sighting: String(mark.snapshot.removed),
      },
    ]),
    ...app.searches.store.getState().inUse.map(search => [
      search.id,
      {
        edit: search.name,
        version: search.updatedAt,
        sighting: search.lastSeenPostedAt,
      },
    ]),
  ]);

export const createHistory = (now: () => number) => {
  const acts = {
    edits: [] as Act[],
    removals: [] as Act[],
    reads: [] as Act[],
    notes: [] as Act[],
  };
  let clocksHeld = true;

  const act = (device: Device, id: string, value: string): Act => ({
    owner: device.email() ?? device.name,
    device: device.name,
    id,
    time: now(),
    value,
  });
  const about = (list: Act[], { owner, id }: Pick<Act, 'owner' | 'id'>) =>
    list.filter(each => each.owner === owner && each.id === id);

  const enter = (list: Act[], next: Act, wasSeen: (act: Act) => boolean) => {
    for (const earlier of about(list, next)) {
      earlier.replaced ||= wasSeen(earlier) || earlier.device === next.device;
    }
    list.push(next);
  };

  /** The values of the acts that nothing came clearly after. */
  const lastOf = (list: Act[]) =>
    list
      .filter(({ replaced }) => !replaced)
      .filter(
        ({ time }) => !clocksHeld || time >= list.at(-1).time - SIMULTANEOUS_MS,
      )
      .map(({ value }) => value);

  return {
    /** Runs a change to one record. It returns the id where the record is new. */
    edit: (device: Device, id: string | null, change: () => string | void) => {
      const before = shownOn(device).get(id);
      const changedId = change() || id;
      const after = shownOn(device).get(changedId);
      if (before?.edit === after?.edit && before?.version === after?.version) {
        return;
      }
      const edit = act(device, changedId, after?.edit ?? GONE);
      enter(
        acts.edits,
        { ...edit, version: after?.version },
        ({ value, version }) =>
          value === before?.edit && version === before.version,
      );
      if (before && after && before.note !== after.note) {
        enter(
          acts.notes,
          { ...edit, value: after.note },
          ({ value }) => value === before.note && value !== NO_NOTE,
        );
      }
    },
    sawRemoved: (device: Device, id: string, removed: boolean) =>
      acts.removals.push(act(device, id, String(removed))),
    readUpTo: (device: Device, id: string, postedAt: string) =>
      acts.reads.push(act(device, id, postedAt)),
    /** After this, true time no longer decides between edits made unaware of each other. */
    clockWasReset: () => {
      clocksHeld = false;
    },

    /** What a signed-out device still had joins the account that it has signed in to. */
    noteOwner: (device: Device) => {
      const isLoose = ({ owner }: Act) => owner === device.name;
      if (!device.email() || !acts.edits.some(isLoose)) {
        return;
      }
      const loose = groupBy(acts.edits.filter(isLoose), ({ id }) => id);
      for (const name of Object.keys(acts)) {
        acts[name] = acts[name]
          .filter(
            each => !isLoose(each) || loose[each.id].at(-1).value !== GONE,
          )
          .map(each =>
            isLoose(each) ? { ...each, owner: device.email() } : each,
          );
      }
    },

    assertNothingLost: (device: Device) => {
      const owner = device.email();
      const shown = shownOn(device);
      const edited = acts.edits.filter(edit => edit.owner === owner);
      for (const id of new Set([...shown.keys(), ...edited.map(e => e.id)])) {
        const { edit = GONE, sighting, note } = shown.get(id) ?? {};
        const [edits, removals, reads, notes] = Object.values(acts).map(list =>
          about(list, { owner, id }),
        );
        const expectAmong = (value: string, allowed: string[]) =>
          assert(
            allowed.includes(value),
            `${id} of ${owner} is "${value}", not one of [${allowed}]`,
          );

        expectAmong(edit, lastOf(edits));
        if (edit !== GONE && reads.length > 0) {
          expectAmong(
            sighting,
            reads
              .map(read => read.value)
              .sort()
              .slice(-1),
          );
        }
        // A tombstone has no snapshot and no note, so it may take either with it.
        const wasUnmarked = edits.some(({ value }) => value === GONE);
        if (removals.length > 0 && !wasUnmarked) {
          expectAmong(sighting, lastOf(removals));
        }
        if (note && (note !== NO_NOTE || (notes.length > 0 && !wasUnmarked))) {
          expectAmong(note, lastOf(notes));
        }
      }
    },
  };
};

export type History = ReturnType<typeof createHistory>;
