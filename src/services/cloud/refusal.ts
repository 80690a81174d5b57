/** Reading the cloud's refusals out of failed requests. */

import { cloudRefusalSchema, type CloudRefusal } from '../../../contract/cloud';
import { isPassing, RequestFailure } from '../http';

export const cloudRefusalOf = (error: unknown): CloudRefusal | undefined =>
  error instanceof RequestFailure
    ? cloudRefusalSchema.safeParse(error.refusal?.body).data?.error
    : undefined;

export const hasStatus = (error: unknown, status: number): boolean =>
  error instanceof RequestFailure && error.refusal?.status === status;

/** Gives a refusal the server's own message, which names the cause. */
export const inServersWords = (error: unknown): unknown =>
  error instanceof RequestFailure && !isPassing(error)
    ? new RequestFailure(
        error.kind,
        error.refusal,
        cloudRefusalOf(error)?.message,
      )
    : error;
