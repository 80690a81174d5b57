import { z } from 'zod';
import { memoryStorage } from '../../test/support/memoryStorage';
import { createSavedCopies } from './savedCopies';

const page = 'x'.repeat(300);

test('the shelf stays within its bound across restarts, dropping the oldest', async () => {
  const storage = memoryStorage();
  const reopen = () => createSavedCopies(storage, 'pages', 1000);
  for (const key of ['a', 'b', 'c', 'a', 'd']) {
    await reopen().keep(key, page);
  }

  expect([...storage.rows.keys()].sort()).toEqual([
    'pages',
    'pages/a',
    'pages/c',
    'pages/d',
  ]);
  expect(await reopen().recall('a', z.string())).toBe(page);
  expect(await reopen().recall('b', z.string())).toBeUndefined();
});

test('a full device costs the copy and nothing else', async () => {
  const storage = memoryStorage();
  const shelf = createSavedCopies(storage, 'pages', 1000);
  await shelf.keep('a', page);
  storage.full = true;
  await shelf.keep('b', page);

  expect(await shelf.recall('a', z.string())).toBe(page);
  await shelf.clear();
  expect(storage.rows.size).toBe(0);
});
