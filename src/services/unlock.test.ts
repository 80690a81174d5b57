import { memoryStorage } from '../../test/support/memoryStorage';
import { createDisk } from '../stores/disk';
import { createEntitlement } from '../stores/entitlement';
import { createUnlock } from './unlock';

const offline = () => Promise.reject(new Error('offline'));
const withStore = purchases => {
  const entitlement = createEntitlement(createDisk(memoryStorage()));
  return {
    entitlement,
    unlock: createUnlock(
      { buyUnlock: async () => 'purchased', ...purchases },
      entitlement,
    ),
  };
};

test.each([
  ['cancelled', async () => 'cancelled'],
  ['refused', async () => 'refused'],
  ['store-unreachable', offline],
])(
  'a purchase that ends %s leaves the free tier',
  async (outcome, buyUnlock) => {
    const { unlock, entitlement } = withStore({ buyUnlock });
    expect(await unlock.buy()).toBe(outcome);
    expect(entitlement.get().unlocked).toBe(false);
  },
);

test('the unlock holds while the store is out of reach, and ends with a refund', async () => {
  const answers = [offline, async () => false];
  const { unlock, entitlement } = withStore({
    isUnlocked: () => answers.shift()(),
  });
  await unlock.buy();

  await unlock.verify();
  expect(entitlement.get()).toMatchObject({
    unlocked: true,
    source: 'purchase',
  });
  await unlock.verify();
  expect(entitlement.get().unlocked).toBe(false);
});

test('a check begun before a purchase does not undo it', async () => {
  let answer;
  const { unlock, entitlement } = withStore({
    isUnlocked: () => new Promise(resolve => (answer = resolve)),
  });
  const checking = unlock.verify();
  await unlock.buy();
  answer(false);
  await checking;

  expect(entitlement.get().unlocked).toBe(true);
});
