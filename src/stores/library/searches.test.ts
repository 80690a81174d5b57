import { memoryStorage } from '../../../test/support/memoryStorage';
import { launchLibrary } from '../../../test/sync/client';
import { sampleSearch } from '../../../test/sync/samples';

const NINE = '2027-01-05T09:00:00.000Z';
const EIGHT_IN_PARIS_TIME = '2027-01-05T09:00:00+01:00';

const open = async (...names) => {
  const parts = await launchLibrary({
    storage: memoryStorage(),
    now: () => 1_800_000_000_000,
  });
  const state = parts.searches.store.getState;
  return {
    ...parts,
    state,
    saved: names.map(name => parts.searches.add(sampleSearch(name))),
    listed: () => state().inUse.map(search => search.name),
  };
};

test('the fourth search needs the unlock, and is held, not lost, without it', async () => {
  const { saved, searches, entitlement, listed, state } = await open(...'abcd');
  expect(saved[3]).toBe('over-limit');

  entitlement.update({ unlocked: true });
  searches.add(sampleSearch('d'));
  entitlement.update({ unlocked: false });
  expect([listed(), state().heldCount]).toEqual([['d', 'c', 'b'], 1]);

  searches.remove(saved[2].id);
  expect([listed(), state().heldCount]).toEqual([['d', 'b', 'a'], 0]);
});

test('neither an edit nor an undone deletion moves a search', async () => {
  const { saved, searches, listed } = await open(...'abc');

  searches.edit(saved[0].id, { name: 'renamed' });
  searches.remove(saved[1].id);
  searches.restore(saved[1]);

  expect(listed()).toEqual(['c', 'b', 'renamed']);
});

test('opening a search clears its badge, is no edit and never unsees an ad', async () => {
  const { saved, searches, state } = await open('a');
  const [{ id, updatedAt }] = saved;

  for (const postedAt of [NINE, EIGHT_IN_PARIS_TIME, null]) {
    searches.noteCheck(id, { newCount: 2, lastCheckedAt: NINE });
    expect(state().inUse[0].newCount).toBe(2);
    searches.markSeen(id, postedAt);
    expect(state().inUse).toMatchObject([
      { updatedAt, newCount: 0, lastSeenPostedAt: NINE, lastCheckedAt: NINE },
    ]);
  }
});

test('nothing but undo brings a deleted search back', async () => {
  const { saved, searches, listed } = await open('a');
  const [{ id }] = saved;
  searches.remove(id);

  searches.noteCheck(id, { newCount: 1 });
  searches.markSeen(id, NINE);
  searches.edit(id, { alertsOn: true });

  expect(listed()).toEqual([]);
});
