/** Saying no in the contract's terms. */

import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';
import {
  SITE_REFUSAL_STATUS,
  type Rejection,
  type SiteRefusalCode,
} from '../../contract/site';

interface Particulars {
  rejections?: Rejection[];
  /** In place of the code's own status. */
  status?: number;
  retryAfter?: number;
}

export class Refusal extends Error {
  constructor(
    readonly code: SiteRefusalCode,
    message: string,
    readonly particulars: Particulars = {},
  ) {
    super(message);
  }
}

const toRefusal = (error: Error & { status?: number }): Refusal => {
  if (error instanceof Refusal) {
    return error;
  }
  if (error instanceof z.ZodError) {
    return new Refusal('bad_request', z.prettifyError(error));
  }
  // Express marks an unreadable address or body with a 4xx status.
  if (error.status !== undefined && error.status < 500) {
    return new Refusal('bad_request', error.message);
  }
  console.error(error);
  return new Refusal('unavailable', 'Something went wrong at our end.');
};

export const sendRefusal: ErrorRequestHandler = (
  error,
  _request,
  response,
  _next,
) => {
  const { code, message, particulars } = toRefusal(error);
  const {
    status = SITE_REFUSAL_STATUS[code],
    rejections,
    retryAfter,
  } = particulars;
  if (retryAfter !== undefined) {
    response.set('Retry-After', String(retryAfter));
  }
  response.status(status).json({ error: { code, message, rejections } });
};
