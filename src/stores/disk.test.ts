import { z } from 'zod';
import { memoryStorage } from '../../test/support/memoryStorage';
import { createCollection } from './collection';
import { createDisk } from './disk';
import { createSettings } from './settings';

const noteSchema = z.object({ text: z.string() });
const open = async storage => {
  const disk = createDisk(storage);
  const notes = createCollection(disk, 'notes', noteSchema);
  await notes.load();
  return { disk, notes };
};
const withNotes = async (...ids) => {
  const storage = memoryStorage();
  const { disk, notes } = await open(storage);
  ids.forEach(id => notes.put(id, { text: id }));
  await disk.flush();
  return { storage, disk, notes };
};

test('records survive a restart, each in a row with its format version', async () => {
  const { storage, disk, notes } = await withNotes('a', 'b');
  notes.remove('b');
  await disk.flush();

  expect([...storage.rows]).toEqual([
    ['notes/a', '{"format":1,"value":{"text":"a"}}'],
  ]);
  expect((await open(storage)).notes.all()).toEqual([{ text: 'a' }]);
});

test.each([
  ['cut short', '{"format":1,"val'],
  ['of the wrong shape', '{"format":1,"value":{"text":7}}'],
  ['from a later version', '{"format":2,"value":{"text":"b"}}'],
])(
  'a row that is %s costs that record alone and is left in place',
  async (_, row) => {
    const { storage } = await withNotes('a', 'b', 'c');
    storage.rows.set('notes/b', row);

    const { disk, notes } = await open(storage);

    expect(notes.all()).toEqual([{ text: 'a' }, { text: 'c' }]);
    expect(disk.health.getState().unreadable).toBe(1);
    expect(storage.rows.get('notes/b')).toBe(row);
  },
);

test('a row that the database cannot return costs that record alone', async () => {
  const { storage } = await withNotes('a', 'b', 'c');
  const getMany = keys =>
    keys.includes('notes/b')
      ? Promise.reject(new Error('Row too big to fit into CursorWindow'))
      : storage.getMany(keys);

  const { notes } = await open({ ...storage, getMany });

  expect(notes.all()).toEqual([{ text: 'a' }, { text: 'c' }]);
});

test('a failed write is reported, kept, and stored by the next one that works', async () => {
  const { storage, disk, notes } = await withNotes();
  storage.full = true;
  notes.put('a', { text: 'a' });
  await expect(disk.flush()).rejects.toThrow('full');
  expect(disk.health.getState().writeFailed).toBe(true);

  storage.full = false;
  notes.put('b', { text: 'b' });
  await disk.flush();

  expect(disk.health.getState().writeFailed).toBe(false);
  expect((await open(storage)).notes.all()).toHaveLength(2);
});

test('a read sees a write that has not been stored yet', async () => {
  const { storage, disk } = await withNotes('a', 'b');
  storage.full = true;
  disk.write('notes/c', { text: 'c' });
  disk.erase('notes/a');

  expect([...(await disk.readAll('notes/', noteSchema)).keys()].sort()).toEqual(
    ['b', 'c'],
  );
});

test('settings stored before a field existed take its default', async () => {
  const storage = memoryStorage(
    new Map([['settings', '{"format":1,"value":{"units":"km"}}']]),
  );
  const settings = createSettings(createDisk(storage));
  await settings.load();

  expect(settings.get()).toMatchObject({ units: 'km', smartDisplay: true });
});
