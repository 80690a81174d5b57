/** One seeded run: three devices and two accounts through a spell of trouble, then calm. */

import assert from 'node:assert/strict';
import { SimpleFaker } from '@faker-js/faker';
import axios from 'axios';
import { FREE_TIER } from '../../../src/rules/limits';
import { createDevice, type Device } from './device';
import { createHistory, shownOn } from './history';
import { AD_IDS, DAY_MS, markAd, MOVES, type World } from './moves';
import { createNetwork } from './network';
import { EMAILS } from './server';

const MOVES_PER_RUN = 200;

const createWorld = (seed: number) => {
  let tags = 0;
  const world: World = {
    dice: new SimpleFaker({ seed }),
    time: Date.UTC(2027, 0, 1),
    devices: [],
    network: createNetwork(
      () => world.time,
      () => world.devices.forEach(world.history.noteOwner),
    ),
    history: createHistory(() => world.time),
    nextTag: () => `#${(tags += 1)}`,
  };
  axios.defaults.adapter = world.network.adapter;
  return world;
};

const signIn = async (world: World, device: Device, email: string) => {
  const { account, status } = device.app.cloud;
  if (device.email() !== email || status.getState().needsSignIn) {
    await Promise.all([
      account.signIn({ email, password: '' }),
      world.network.drain(),
    ]);
  }
};

/** The tablet has not restored the purchase, so it holds back what the phone shows. */
const assertHeldNotLost = (phone: Device, tablet: Device) => {
  const all = phone.app.marks.store.getState().favorites;
  const { favorites, heldCount } = tablet.app.marks.store.getState();
  assert.deepEqual(favorites, all.slice(0, FREE_TIER.favorites));
  assert.equal(favorites.length + heldCount, all.length);
  const { inUse } = tablet.app.searches.store.getState();
  assert(inUse.length <= FREE_TIER.searches);
};

const assertAgreement = async ({ devices, network, history }: World) => {
  // The first pass sends, the second fetches, and the third spreads what a merge turned up.
  for (const device of [...devices, ...devices, ...devices]) {
    await Promise.all([device.app.cloud.sync.now(), network.drain()]);
  }
  const [phone, , tablet] = devices;
  history.assertNothingLost(phone);
  assertHeldNotLost(phone, tablet);

  tablet.app.entitlement.update({ unlocked: true });
  for (const device of devices) {
    assert.deepEqual(shownOn(device), shownOn(phone));
    assert.equal(device.app.cloud.status.getState().waiting, 0);
  }
  tablet.app.entitlement.update({ unlocked: false });
};

/** Rejects if anything was lost, leaked to the other account, or differs between devices. */
export const simulate = async (seed: number) => {
  const world = createWorld(seed);
  const { dice, devices, network } = world;
  for (const name of ['phone', 'spare', 'tablet']) {
    const skewMs = dice.datatype.boolean(0.7)
      ? dice.number.int({ min: -DAY_MS, max: DAY_MS })
      : 0;
    const device = await createDevice(name, () => world.time, skewMs);
    device.app.entitlement.update({ unlocked: name !== 'tablet' });
    for (const id of dice.helpers.arrayElements(AD_IDS, { min: 0, max: 12 })) {
      markAd(world, device, id, 'favorite');
    }
    if (dice.datatype.boolean(0.75)) {
      await signIn(world, device, EMAILS[0]);
    }
    devices.push(device);
  }

  for (let move = 0; move < MOVES_PER_RUN; move += 1) {
    await network.settle();
    const device = dice.helpers.arrayElement(devices);
    await dice.helpers.weightedArrayElement(MOVES)(world, device);
  }
  await network.drain();

  for (const email of EMAILS) {
    for (const device of devices) {
      device.app.connectivity.setState({ online: true });
      await signIn(world, device, email);
    }
    await assertAgreement(world);
  }
};

/** Why each failing run failed, by seed. */
export const failuresAmong = async (seeds: number[]) => {
  const failures = new Map<number, string>();
  for (const seed of seeds) {
    await simulate(seed).catch(error => failures.set(seed, error.message));
  }
  return failures;
};
