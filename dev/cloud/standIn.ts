/** The cloud's routes without a database, with a delay and failures to switch on. */

import { setTimeout as sleep } from 'node:timers/promises';
import cors from 'cors';
import type { RequestHandler } from 'express';
import { answerErrors } from '../../server/src/http/errors';
import { createLogger } from '../../server/src/logging';
import { cloudUnavailable, sessionEnded } from '../../server/src/refusal';
import type { Listening } from '../listen';
import { createMemoryBackend } from './memoryBackend';
import { createMemorySync, type MemorySync } from './memorySync';
import { devConfig, serveCloud, type CloudOverrides } from './serve';

export interface StandInCloud extends Listening {
  /** Holds every request this long before handling it. */
  setDelay(ms: number): void;
  /** Answers the next `times` requests, or all, with this status. Null switches it off. */
  forceStatus(status: 401 | 503 | null, times?: number): void;
  /** Each request so far, such as `PUT /sync`. */
  requests: string[];
  sync: MemorySync;
}

export const startStandInCloud = async (
  overrides: CloudOverrides = {},
): Promise<StandInCloud> => {
  const config = devConfig(overrides);
  const sync = createMemorySync({ quotaBytes: config.quotas.recordBytes });
  const requests: string[] = [];
  let delayMs = 0;
  let forced: { status: 401 | 503 | null; times: number } = {
    status: null,
    times: 0,
  };

  const misbehave: RequestHandler = async (request, response, next) => {
    requests.push(`${request.method} ${request.path}`);
    if (delayMs > 0) {
      await sleep(delayMs, undefined, { ref: false });
    }
    if (!forced.status || forced.times <= 0) {
      return next();
    }
    forced.times -= 1;
    const refusal = forced.status === 401 ? sessionEnded() : cloudUnavailable();
    return answerErrors(refusal, request, response, next);
  };

  const listening = await serveCloud(
    createMemoryBackend(sync),
    config,
    createLogger(config.logLevel),
    // A browser must be able to read the forced replies too.
    [cors({ origin: config.corsOrigins }), misbehave],
  );
  return {
    ...listening,
    requests,
    sync,
    setDelay: ms => {
      delayMs = ms;
    },
    forceStatus: (status, times = Infinity) => {
      forced = { status, times };
    },
  };
};
