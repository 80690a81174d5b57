/** The device's clock, corrected by the server's, for stamping changes. */

import { z } from 'zod';
import type { Disk } from '../disk';
import { createStoredValue } from '../storedValue';
import type { Retime } from './recordKinds';

/** A smaller difference is the network's delay, and not worth a write. */
const TOLERANCE_MS = 1000;

const correctionSchema = z.object({ offsetMs: z.number().default(0) });

export interface Clock {
  load(): Promise<void>;
  /** The present, or just after `previous`: a change must outrank what it changed. */
  stamp(previous?: string): string;
  /** How many milliseconds the corrected clock is behind. */
  errorAgainst(serverTime: string): number;
  correct(errorMs: number): Retime;
}

export const createClock = (disk: Disk, deviceTime: () => number): Clock => {
  const correction = createStoredValue(disk, 'library/clock', correctionSchema);
  const now = (): number => deviceTime() + correction.get().offsetMs;

  return {
    load: correction.load,
    stamp: previous =>
      new Date(
        Math.max(now(), previous ? Date.parse(previous) + 1 : 0),
      ).toISOString(),
    errorAgainst: serverTime => Date.parse(serverTime) - now(),
    correct: errorMs => {
      if (Math.abs(errorMs) <= TOLERANCE_MS) {
        return stamp => stamp;
      }
      correction.update({ offsetMs: correction.get().offsetMs + errorMs });
      return stamp =>
        new Date(Math.min(Date.parse(stamp) + errorMs, now())).toISOString();
    },
  };
};
