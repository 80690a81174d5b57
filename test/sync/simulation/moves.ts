/** Everything that can happen next, each with its weight. */

import assert from 'node:assert/strict';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { SimpleFaker } from '@faker-js/faker';
import { noop, range } from 'es-toolkit';
import type { MarkKind } from '../../../contract';
import { sampleAd, sampleSearch } from '../samples';
import type { Device } from './device';
import { shownOn, type History } from './history';
import type { Network } from './network';
import { EMAILS } from './server';

export const DAY_MS = 86_400_000;
export const AD_IDS = range(14).map(index => `ad-${index}`);

export interface World {
  dice: SimpleFaker;
  time: number;
  devices: Device[];
  network: Network;
  history: History;
  /** Makes each edit recognizable. */
  nextTag(): string;
}

type Move = (world: World, device: Device) => unknown;

const oneOf = <T>({ dice }: World, choices: T[]) =>
  choices.length > 0 ? dice.helpers.arrayElement(choices) : undefined;

/** Mostly the same few, so that devices collide. */
const someAd = (world: World) =>
  oneOf(world, world.dice.datatype.boolean(0.7) ? AD_IDS.slice(0, 3) : AD_IDS);

export const markAd = (
  world: World,
  device: Device,
  id: string,
  kind: MarkKind,
) => {
  const { marks } = device.app;
  const removed = marks.store.getState().byId.get(id)?.snapshot.removed;
  world.history.edit(device, id, () => {
    marks.set(
      sampleAd(id, { body: world.nextTag(), removed: !!removed }),
      kind,
    );
  });
};

const withSearch =
  (act: (world: World, device: Device, search) => void): Move =>
  (world, device) => {
    const search = oneOf(world, device.app.searches.store.getState().inUse);
    return search && act(world, device, search);
  };

const PEOPLE: Record<string, [number, Move]> = {
  circle: [6, (w, device) => markAd(w, device, someAd(w), 'favorite')],
  crossOff: [4, (w, device) => markAd(w, device, someAd(w), 'crossed')],
  crossOffAndUndo: [
    2,
    (world, device) => {
      const { marks } = device.app;
      const id = someAd(world);
      const previous = marks.store.getState().byId.get(id);
      markAd(world, device, id, 'crossed');
      world.history.edit(device, id, () => marks.restore(id, previous));
    },
  ],
  unmark: [
    2,
    (world, device) => {
      const id = someAd(world);
      world.history.edit(device, id, () => device.app.marks.clear(id));
    },
  ],
  writeNote: [
    3,
    (world, device) => {
      const id = someAd(world);
      const note = world.dice.datatype.boolean(0.8) ? world.nextTag() : '';
      world.history.edit(device, id, () => device.app.marks.setNote(id, note));
    },
  ],
  seeAdComeOrGo: [
    3,
    (world, device) => {
      const mark = device.app.marks.store.getState().byId.get(someAd(world));
      if (mark) {
        device.app.marks.observe(mark.listingId, !mark.snapshot.removed);
        world.history.sawRemoved(
          device,
          mark.listingId,
          !mark.snapshot.removed,
        );
      }
    },
  ],
  saveSearch: [
    2,
    (world, device) =>
      world.history.edit(
        device,
        null,
        () => device.app.searches.add(sampleSearch(world.nextTag())).id,
      ),
  ],
  renameSearch: [
    2,
    withSearch((world, device, { id }) =>
      world.history.edit(device, id, () =>
        device.app.searches.edit(id, { name: world.nextTag() }),
      ),
    ),
  ],
  deleteSearch: [
    1,
    withSearch((world, device, { id }) =>
      world.history.edit(device, id, () => device.app.searches.remove(id)),
    ),
  ],
  openSearch: [
    3,
    withSearch((world, device, { id }) => {
      const postedAt = new Date(
        world.time - world.dice.number.int(DAY_MS),
      ).toISOString();
      device.app.searches.markSeen(id, postedAt);
      world.history.readUpTo(device, id, postedAt);
    }),
  ],
  checkSearch: [
    2,
    withSearch((world, device, { id }) => {
      const before = shownOn(device);
      const lastCheckedAt = new Date(world.time).toISOString();
      device.app.searches.noteCheck(id, { newCount: 2, lastCheckedAt });
      assert.deepEqual(shownOn(device), before, 'A check changed a search');
    }),
  ],
  signIn: [
    2,
    (world, device) => {
      const email = EMAILS[Number(world.dice.datatype.boolean(0.25))];
      device.app.cloud.account.signIn({ email, password: '' }).catch(noop);
    },
  ],
  signOut: [0.7, (_, device) => device.app.cloud.account.signOut()],
};

const SURROUNDINGS: Record<string, [number, Move]> = {
  sync: [
    10,
    (_, device) => {
      device.app.cloud.sync.now();
    },
  ],
  deliver: [30, world => oneOf(world, world.network.flights)?.advance()],
  deliverAll: [6, world => world.network.drain()],
  lose: [3, world => oneOf(world, world.network.flights)?.drop()],
  changeConnection: [
    3,
    ({ dice }, device) =>
      device.app.connectivity.setState({ online: dice.datatype.boolean(0.6) }),
  ],
  wait: [
    12,
    world => {
      world.time += oneOf(world, [1, 300, 4000, 60_000, 3_600_000]);
      world.network.dropOverdue();
    },
  ],
  restart: [2, (_, device) => device.restart()],
  crashOnReply: [
    2,
    async (world, device) => {
      device.killAfterWrites(world.dice.number.int(2));
      world.network.flights
        .findLast(({ from }) => from === device.url)
        ?.advance();
      await nextTurn();
      await device.restart();
    },
  ],
  resetClock: [
    0.15,
    (world, device) => {
      device.skewMs = world.dice.number.int({ min: -DAY_MS, max: DAY_MS });
      world.history.clockWasReset();
    },
  ],
};

export const MOVES = Object.values({ ...PEOPLE, ...SURROUNDINGS }).map(
  ([weight, value]) => ({ weight, value }),
);
