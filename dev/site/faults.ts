/** Makes the site slow, down or forgetful on demand, and logs what it is asked. */

import type { IncomingHttpHeaders } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { findKey } from 'es-toolkit';
import type { Request, RequestHandler, Response } from 'express';
import { SITE_REFUSAL_STATUS } from '../../contract/site';
import type { Board } from './board';
import { Refusal } from './refusal';

export interface RequestPattern {
  method?: string;
  /** A string matches the end of the path, so '/search' covers every region. */
  path: string | RegExp;
  times?: number;
}

export interface Failure extends RequestPattern {
  status: number;
  /** Seconds. */
  retryAfter?: number;
}

export interface LoggedRequest {
  method: string;
  path: string;
  regionId: string | undefined;
  headers: IncomingHttpHeaders;
  body: unknown;
  /** Milliseconds since the epoch. */
  at: number;
}

export interface FaultControls {
  /** A region's own delay replaces the site's. */
  setDelay(ms: number, regionId?: string): void;
  setRegionDown(regionId: string, down: boolean): void;
  /** The region's requests hang until the returned function is called. */
  holdRegion(regionId: string): () => void;
  failNext(failure: Failure): void;
  /** The site does the work, and the caller sees a broken connection. */
  loseNextAnswer(pattern: RequestPattern): void;
  requests: LoggedRequest[];
}

export interface Faults {
  controls: FaultControls;
  inject: RequestHandler;
  current(): { delayMs: number; downRegionIds: string[] };
}

/** Uses up one of the times of the first pattern that matches. */
const takeMatch = <T extends RequestPattern>(
  patterns: T[],
  request: Request,
): T | undefined => {
  const match = patterns.find(
    ({ method = request.method, path, times = 1 }) =>
      times > 0 &&
      method.toUpperCase() === request.method &&
      (typeof path === 'string'
        ? request.path.endsWith(path)
        : path.test(request.path)),
  );
  if (match) {
    match.times = (match.times ?? 1) - 1;
  }
  return match;
};

const refusalFor = ({ status, retryAfter }: Failure, path: string): Refusal => {
  const unfitting = path === '/sessions' ? 'session_expired' : 'bad_login';
  const code =
    findKey(
      SITE_REFUSAL_STATUS,
      (each, name) => each === status && name !== unfitting,
    ) ?? 'unavailable';
  return new Refusal(code, 'We could not do that just now.', {
    status,
    retryAfter: retryAfter ?? (code === 'rate_limited' ? 1 : undefined),
  });
};

// Chromium resends a request whose connection closes in silence, but not one answered with noise.
const garbleAnswer = (response: Response): void => {
  response.end = () => {
    response.socket?.end('the answer was lost\r\n\r\n');
    return response;
  };
};

export const createFaults = (board: Board): Faults => {
  const requests: LoggedRequest[] = [];
  const failures: Failure[] = [];
  const losses: RequestPattern[] = [];
  const delays = new Map<string | undefined, number>();
  const holds = new Map<string | undefined, Promise<void>>();
  const downRegions = new Set<string>();

  const regionOf = (path: string): string | undefined => {
    const [, resource, id = ''] = path.split('/');
    if (resource === 'listings') {
      return board.find(id)?.regionId;
    }
    return resource === 'regions' && id ? id : undefined;
  };

  const delayOf = (regionId?: string): number =>
    delays.get(regionId) ?? delays.get(undefined) ?? 0;

  return {
    current: () => ({ delayMs: delayOf(), downRegionIds: [...downRegions] }),
    inject: async (request, response, next) => {
      const { method, path, headers, body } = request;
      const regionId = regionOf(path);
      requests.push({ method, path, regionId, headers, body, at: Date.now() });
      const failure = takeMatch(failures, request);
      if (delayOf(regionId) > 0) {
        await sleep(delayOf(regionId), undefined, { ref: false });
      }
      await holds.get(regionId);
      if (failure) {
        throw refusalFor(failure, path);
      }
      if (regionId && downRegions.has(regionId)) {
        throw new Refusal(
          'unavailable',
          'This region is down for maintenance.',
        );
      }
      if (takeMatch(losses, request)) {
        garbleAnswer(response);
      }
      next();
    },
    controls: {
      requests,
      setDelay: (ms, regionId) => {
        delays.set(regionId, ms);
      },
      setRegionDown: (regionId, down) => {
        downRegions[down ? 'add' : 'delete'](regionId);
      },
      holdRegion: regionId => {
        let release: () => void;
        holds.set(
          regionId,
          new Promise(resolve => {
            release = resolve;
          }),
        );
        return () => release();
      },
      failNext: failure => {
        failures.push({ ...failure });
      },
      loseNextAnswer: pattern => {
        losses.push({ ...pattern });
      },
    },
  };
};
