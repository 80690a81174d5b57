/** A request that the server declines, in the contract's terms. */

import type { z } from 'zod';
import type { CloudRefusalCode } from '../../contract/cloud';

export class Refusal extends Error {
  constructor(
    readonly code: CloudRefusalCode,
    message: string,
    readonly field: string | null = null,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export const sessionEnded = (): Refusal =>
  new Refusal('unauthorized', 'Your session has ended. Sign in again.');

export const cloudUnavailable = (): Refusal =>
  new Refusal('unavailable', 'The cloud is unavailable. Try again shortly.');

export const firstFault = (
  error: z.ZodError,
): { field: string | null; message: string } => ({
  field: error.issues[0]?.path.join('.') || null,
  message: error.issues[0]?.message ?? 'Invalid input',
});

/** The input as the schema reads it, or a refusal that names the first field at fault. */
export const checked = <T>(schema: z.ZodType<T>, input: unknown): T => {
  const parsed = schema.safeParse(input);
  if (parsed.success) {
    return parsed.data;
  }
  const { field, message } = firstFault(parsed.error);
  throw new Refusal(
    'bad_request',
    field ? message : 'Send a JSON object, as application/json',
    field,
  );
};
