/** Reads a file that holds one JSON value a line. */

import { readFileSync } from 'node:fs';
import { z } from 'zod';

const causeOf = (error: unknown): string =>
  error instanceof z.ZodError
    ? error.issues
        .map(({ path, message }) =>
          path.length ? `${path.join('.')}: ${message}` : message,
        )
        .join('; ')
    : `not JSON (${(error as Error).message})`;

/** Skips blank lines, and throws at the first bad one with its number and cause. */
export const readJsonLines = <T>(file: string, schema: z.ZodType<T>): T[] =>
  // TextDecoder drops a byte order mark, which JSON.parse would refuse.
  new TextDecoder()
    .decode(readFileSync(file))
    .split('\n')
    .flatMap((line, index) => {
      try {
        return line.trim() ? [schema.parse(JSON.parse(line))] : [];
      } catch (error) {
        throw new Error(`${file}, line ${index + 1}: ${causeOf(error)}`);
      }
    });
