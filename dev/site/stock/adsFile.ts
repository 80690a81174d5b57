/** Reads a JSON-lines file of ads. */

import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { listingSchema } from '../../../contract';

const { attributes, body, neighborhood, price } = listingSchema.shape;

const fileAdSchema = z.object({
  kind: z.string().trim().toLowerCase().default('general'),
  title: z.string().regex(/\S/, 'must not be blank'),
  price: price.default(null),
  neighborhood: neighborhood.default(null),
  body: body.nullish().transform(text => text ?? ''),
  attributes: attributes.default([]),
});
export type FileAd = z.infer<typeof fileAdSchema>;

const faultOf = (error: unknown): string =>
  error instanceof z.ZodError
    ? error.issues
        .map(({ path, message }) => [...path, message].join(': '))
        .join('; ')
    : 'it is not JSON';

/** Skips each line that is no ad, with a warning that names it. */
export const readAdsFile = async (path: string): Promise<FileAd[]> => {
  const text = await readFile(path, 'utf8').catch(
    (cause: NodeJS.ErrnoException) => {
      const reason =
        cause.code === 'ENOENT' ? 'there is no such file' : cause.message;
      throw new Error(`Cannot read the ads file ${path}: ${reason}.`, {
        cause,
      });
    },
  );
  return text.split('\n').flatMap((line, index) => {
    try {
      return line.trim() ? fileAdSchema.parse(JSON.parse(line.trim())) : [];
    } catch (error) {
      console.warn(`Skipped line ${index + 1} of ${path}: ${faultOf(error)}`);
      return [];
    }
  });
};
