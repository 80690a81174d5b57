/** When checks are due, and when notifications must wait. */

import {
  millisecondsInHour,
  minutesInDay,
  minutesInHour,
} from 'date-fns/constants';
import { z } from 'zod';
import { tierOf } from '../limits';

export const INTERVAL_CHOICES = [1, 3, 6, 12, 24];

const QUIET_STEP_MINUTES = 30;

export const intervalFor = (wishedHours: number, unlocked: boolean): number =>
  Math.max(wishedHours, tierOf(unlocked).alertIntervalHours);

/** A start in the future means that the clock was set back, and is not waited for. */
export const hasElapsed = (
  waitMs: number,
  since: string | null,
  now: number,
): boolean => {
  const elapsed = since ? now - Date.parse(since) : Infinity;
  return elapsed < 0 || elapsed >= waitMs;
};

export const isDue = (
  intervalHours: number,
  lastCheckedAt: string | null,
  now: number,
): boolean =>
  hasElapsed(intervalHours * millisecondsInHour, lastCheckedAt, now);

/** The ends are minutes after midnight, wherever the device is at the time. */
export const quietHoursSchema = z.object({
  on: z.boolean().default(false),
  from: z.int().default(22 * minutesInHour),
  until: z.int().default(7 * minutesInHour),
});
export type QuietHours = z.infer<typeof quietHoursSchema>;
export type QuietEnd = 'from' | 'until';

const onTheDial = (minutes: number): number =>
  (minutes + minutesInDay) % minutesInDay;

export const isQuiet = (
  { on, from, until }: QuietHours,
  now: number,
): boolean => {
  const time = new Date(now);
  const minutes = time.getHours() * minutesInHour + time.getMinutes();
  return on && onTheDial(minutes - from) < onTheDial(until - from);
};

/** Moves one end by a step. It skips over the other end, where the span would mean all day or never. */
export const stepQuietHours = (
  hours: QuietHours,
  end: QuietEnd,
  direction: 1 | -1,
): QuietHours => {
  const moved = {
    ...hours,
    [end]: onTheDial(hours[end] + direction * QUIET_STEP_MINUTES),
  };
  return moved.from === moved.until
    ? stepQuietHours(moved, end, direction)
    : moved;
};
