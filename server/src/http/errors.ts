/** Turns whatever a route threw into the contract's error reply. */

import type { ErrorRequestHandler } from 'express';
import { CLOUD_REFUSAL_STATUS } from '../../../contract/cloud';
import { isOutage } from '../db/connection';
import { cloudUnavailable, Refusal } from '../refusal';

/** Express and its body parsers mark the client's faults with a status. */
interface ThrownError extends Error {
  status?: number;
  type?: string;
  limit?: number;
}

const asRefusal = (error: ThrownError): Refusal => {
  if (error instanceof Refusal) {
    return error;
  }
  if (error.type === 'entity.too.large') {
    return new Refusal(
      'too_large',
      `This request holds at most ${error.limit} bytes`,
    );
  }
  if (error.type === 'entity.parse.failed') {
    return new Refusal('bad_request', 'The body is not a valid JSON object');
  }
  if (error.status && error.status < 500) {
    return new Refusal('bad_request', `Unreadable request: ${error.message}`);
  }
  return isOutage(error)
    ? cloudUnavailable()
    : new Refusal('internal', 'Something went wrong on our side');
};

export const answerErrors: ErrorRequestHandler = (
  error,
  _request,
  response,
  _next,
) => {
  const { code, message, field, retryAfterSeconds } = asRefusal(error);
  const status = CLOUD_REFUSAL_STATUS[code];
  if (status >= 500) {
    // pino-http adds it to the request's log line.
    response.err = error;
  }
  if (status === 401) {
    response.set('WWW-Authenticate', 'Bearer');
  }
  if (retryAfterSeconds) {
    response.set('Retry-After', String(retryAfterSeconds));
  }
  response.status(status).json({ error: { code, message, field } });
};
