/** A failure of the app's own making: it chose not to send, and the message says why. */

import { RequestFailure } from '../http';

export const halt = (message: string): RequestFailure =>
  new RequestFailure('cancelled', null, message);

export const isHalt = (error: unknown): boolean =>
  error instanceof RequestFailure && error.kind === 'cancelled';
