/** The phrases that ads are written from, kept in data/copy/. */

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { load } from 'js-yaml';
import { z } from 'zod';
import { Refusal } from '../refusal';

const phrasesSchema = z.array(z.string()).min(1);
const factsSchema = z
  .record(z.string(), z.coerce.string())
  .default({})
  .transform(facts => Object.entries(facts));

const itemSchema = z.object({
  name: z.string(),
  /** In US dollars, before age and wear. */
  price: z.number().optional(),
  /** The subjects of its pictures, separated by spaces. */
  picture: z.string().optional(),
  facts: factsSchema,
  says: phrasesSchema,
});
export type Item = z.infer<typeof itemSchema>;

const categoryCopySchema = z.object({
  facts: factsSchema,
  titles: phrasesSchema,
  /** Each names the pools that a body's sentences come from; `/` starts a paragraph. */
  outlines: phrasesSchema,
  items: z.array(itemSchema).min(1),
});
export type CategoryCopy = z.infer<typeof categoryCopySchema>;

const fileSchema = z.object({
  categories: z.record(z.string(), categoryCopySchema).default({}),
  pools: z.record(z.string(), phrasesSchema).default({}),
});

const folder = join(__dirname, '..', 'data', 'copy');
const files = readdirSync(folder)
  .filter(filename => filename.endsWith('.yaml'))
  .map(filename =>
    fileSchema.parse(
      load(readFileSync(join(folder, filename), 'utf8'), { filename }),
    ),
  );
const categories = new Map(
  files.flatMap(file => Object.entries(file.categories)),
);
const pools = new Map(files.flatMap(file => Object.entries(file.pools)));

export const copyFor = (categoryCode: string): CategoryCopy => {
  const copy = categories.get(categoryCode);
  if (!copy) {
    throw new Refusal(
      'bad_request',
      `No category called "${categoryCode}" takes ads.`,
    );
  }
  return copy;
};

export const poolNamed = (name: string): string[] => {
  const pool = pools.get(name);
  if (!pool) {
    throw new Error(`The ad copy has no pool called "${name}".`);
  }
  return pool;
};
