import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startSite } from '..';
import { siteForEachTest } from '../../../test/support/standInSite';

const folder = mkdtempSync(join(tmpdir(), 'red-pencil-ads-'));
const adsFile = join(folder, 'ads.jsonl');
const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
const { search } = siteForEachTest({ adsFile });

beforeAll(() => {
  const lines = [
    JSON.stringify({
      kind: 'motorcycle',
      title: '1999 HARLEY with sidecar',
      price: 5000,
      neighborhood: 'oakland hills',
      attributes: [{ label: 'engine displacement (CC)', value: '1450' }],
    }),
    '{"title": "cut off',
    '',
    JSON.stringify({ title: 'Lamp', price: 'cheap' }),
    JSON.stringify({ kind: 'curio', title: 'Model sidecar' }),
  ];
  writeFileSync(adsFile, `\uFEFF${lines.join('\r\n')}`);
});
afterAll(() => rmSync(folder, { recursive: true }));

test('files each ad where its filters find it, with a place and pictures', async () => {
  const fields = { make: 'Harley-Davidson', yearMax: 1999, engineCcMin: 1400 };
  const { listings } = await search({
    category: 'motorcycles',
    fields,
    hasImage: true,
  });
  expect(listings).toMatchObject([
    { title: '1999 HARLEY with sidecar', lat: expect.closeTo(37.8, 1) },
  ]);
  expect((await search({ category: 'general' })).listings).toMatchObject([
    { title: 'Model sidecar', price: null },
  ]);
  expect((await search()).total).toBe(2);
});

test('names each line that it skips', () => {
  expect(warn.mock.calls.slice(-2).flat()).toEqual([
    `Skipped line 2 of ${adsFile}: it is not JSON`,
    expect.stringContaining(`Skipped line 4 of ${adsFile}: price`),
  ]);
});

test('says that a file is missing', async () => {
  await expect(
    startSite({ adsFile: join(folder, 'none.jsonl') }),
  ).rejects.toThrow('none.jsonl: there is no such file');
});
