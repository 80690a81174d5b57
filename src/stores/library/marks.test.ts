import { range } from 'es-toolkit';
import { memoryStorage } from '../../../test/support/memoryStorage';
import { launchLibrary } from '../../../test/sync/client';
import { sampleAd } from '../../../test/sync/samples';

/** The clock stands still, so order never rests on time passing. */
const open = async (storage = memoryStorage()) => {
  const parts = await launchLibrary({ storage, now: () => 1_800_000_000_000 });
  const state = parts.marks.store.getState;
  return {
    ...parts,
    storage,
    state,
    circle: (...ids) =>
      ids.map(id => parts.marks.set(sampleAd(`${id}`), 'favorite')),
    listed: () => state().favorites.map(mark => mark.listingId),
  };
};

test('an ad holds one mark, and favorites are listed newest first after a restart', async () => {
  const { marks, circle, disk, storage } = await open();
  marks.set(sampleAd('a'), 'crossed');
  circle('b', 'c', 'a', 'd');
  marks.set(sampleAd('c'), 'crossed');
  await disk.flush();

  const { listed, state } = await open(storage);

  expect(listed()).toEqual(['d', 'a', 'b']);
  expect(state().byId.get('c').kind).toBe('crossed');
});

test('at the limit a circle changes nothing, and crossing off goes on', async () => {
  const { marks, circle, state } = await open();
  circle(...range(10));
  expect(marks.set(sampleAd('x'), 'crossed')).toBe('marked');
  const before = state();

  expect(circle('x', 'y', 3)).toEqual(['over-limit', 'over-limit', 'marked']);
  expect(state()).toBe(before);
});

test('favorites beyond the limit are held, and return with room or the unlock', async () => {
  const { marks, circle, state, listed, entitlement } = await open();
  entitlement.update({ unlocked: true });
  circle(...range(13));

  entitlement.update({ unlocked: false });
  expect([listed().at(-1), state().heldCount]).toEqual(['3', 3]);
  marks.clear('12');
  expect([listed().at(-1), state().heldCount]).toEqual(['2', 2]);
  entitlement.update({ unlocked: true });
  expect([listed().at(-1), state().heldCount]).toEqual(['0', 0]);
});

test.each([
  ['crossing off', marks => marks.set(sampleAd('b'), 'crossed')],
  ['unmarking', marks => marks.clear('b')],
])('undo after %s brings back the note and the place', async (_, slip) => {
  const { marks, circle, state, listed } = await open();
  circle('a', 'b', 'c');
  marks.setNote('b', ' Ask about the key ');
  const previous = state().byId.get('b');

  slip(marks);
  marks.restore('b', previous);

  expect(listed()).toEqual(['c', 'b', 'a']);
  expect(state().byId.get('b').note).toBe('Ask about the key');
  expect(state().byId.get('b').updatedAt > previous.updatedAt).toBe(true);
});

test('a tombstone keeps neither the ad nor the note', async () => {
  const { marks, circle, library } = await open();
  circle('a');
  marks.setNote('a', 'Private');
  marks.restore('a', undefined);

  const [tombstone] = library.replica.outbox().marks;
  expect(tombstone).toMatchObject({ deleted: true, snapshot: null });
  expect(tombstone).not.toHaveProperty('note');
});

test('seeing an ad go and return is no edit, and marks nothing', async () => {
  const { marks, circle, state } = await open();
  circle('a');
  const { updatedAt } = state().byId.get('a');

  for (const removed of [true, false]) {
    marks.observe('a', removed);
    marks.observe('unmarked', removed);
    expect([...state().byId.values()]).toMatchObject([
      { updatedAt, snapshot: { removed } },
    ]);
  }
});

test('a mark writes one row and leaves the other marks the same objects', async () => {
  const { marks, circle, state, disk, storage } = await open();
  circle('a', 'b');
  await disk.flush();
  const before = state();
  const setMany = jest.spyOn(storage, 'setMany');

  marks.set(sampleAd('c'), 'crossed');
  await disk.flush();

  expect(setMany.mock.calls.flatMap(([rows]) => Object.keys(rows))).toEqual([
    'library/device/marks/c',
  ]);
  expect(state().byId.get('a')).toBe(before.byId.get('a'));
  expect(state().favorites).toBe(before.favorites);
});

test('a note too long to read back is refused, and the favorite stays', async () => {
  const { marks, circle, disk, storage } = await open();
  circle('a');

  expect(() => marks.setNote('a', 'x'.repeat(2001))).toThrow();
  await disk.flush();
  expect((await open(storage)).listed()).toEqual(['a']);
});

test.each([1, 2, 3])(
  'a large library joins an account in slices, and a kill after slice %i loses none of it',
  async slices => {
    const owner = { id: 'reader', email: 'reader@example.com' };
    const serverTime = new Date(1_800_000_000_000).toISOString();
    const { marks, library, disk, storage } = await open();
    range(600).forEach(id => marks.set(sampleAd(`${id}`), 'crossed'));
    await disk.flush();
    const { setMany } = storage;
    const afterEachSlice = [];
    storage.setMany = rows =>
      setMany(rows).then(() => afterEachSlice.push(new Map(storage.rows)));
    await library.replica.open(owner, serverTime);
    await disk.flush();
    expect(afterEachSlice).toHaveLength(3);

    const again = await open(memoryStorage(afterEachSlice[slices - 1]));
    expect(again.state().byId.size).toBe(600);
    await again.library.replica.open(owner, serverTime);
    expect(again.library.replica.outbox().marks).toHaveLength(600);
  },
);
