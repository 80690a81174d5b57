/** The device's clock, corrected by the server's, for stamping changes. */

import { z } from 'zod';
import type { Disk } from '../disk';
import { createStoredValue } from '../storedValue';

/** A smaller difference is the network's delay, and not worth a write. */
const TOLERANCE_MS = 1000;

const correctionSchema = z.object({ offsetMs: z.number().default(0) });

export interface Clock {
  load(): Promise<void>;
  now(): number;
  /** The present, or just after `previous`: a change must outrank what it changed. */
  stamp(previous?: string): string;
  correct(serverTime: string): void;
}

export const createClock = (disk: Disk, deviceTime: () => number): Clock => {
  const correction = createStoredValue(disk, 'library/clock', correctionSchema);
  const now = (): number => deviceTime() + correction.get().offsetMs;

  return {
    load: correction.load,
    now,
    stamp: previous =>
      new Date(
        Math.max(now(), previous ? Date.parse(previous) + 1 : 0),
      ).toISOString(),
    correct: serverTime => {
      const trueTime = Date.parse(serverTime);
      if (Math.abs(trueTime - now()) > TOLERANCE_MS) {
        correction.update({ offsetMs: trueTime - deviceTime() });
      }
    },
  };
};
