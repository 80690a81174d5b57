import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';
import { readJsonLines } from './readJsonLines';

const folder = mkdtempSync(join(tmpdir(), 'json-lines-'));
afterAll(() => rmSync(folder, { recursive: true }));

const read = (text: string) => {
  const file = join(folder, 'ads.jsonl');
  writeFileSync(file, text);
  return readJsonLines(file, z.object({ price: z.number() }));
};

test('takes a byte order mark, CRLF and blank lines', () => {
  expect(read('\ufeff{"price":1}\r\n\r\n{"price":2}\r\n')).toEqual([
    { price: 1 },
    { price: 2 },
  ]);
});

test('names the line and the cause of a bad one', () => {
  expect(() => read('{"price":1}\n\n{"price":"2"}')).toThrow(
    /line 3: price: .*expected number/,
  );
  expect(() => read('{"price":')).toThrow('line 1: not JSON');
});
