/** How long sync waits after a failure. */

import { RequestFailure } from '../http';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 5 * 60_000;

/** Doubles each time, with jitter so that devices do not all return at once. Retry-After is a floor. */
export const retryDelayMs = (failures: number, error: unknown): number => {
  const ceiling = Math.min(FIRST_WAIT_MS * 2 ** failures, LONGEST_WAIT_MS);
  const asked = error instanceof RequestFailure && error.refusal?.retryAfterMs;
  return Math.max((ceiling * (1 + Math.random())) / 2, asked || 0);
};
