/** Times as the paper prints them. */

import { differenceInMinutes, format, isSameYear } from 'date-fns';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { countOf } from './money';

type Instant = string | number;

export const formatDay = (instant: Instant, now: number): string =>
  format(instant, isSameYear(instant, now) ? 'MMM d' : 'MMM d, yyyy');

/** "25 min", "3 hr", "2 days", and the date once a week has passed. */
export const formatAge = (
  instant: Instant,
  now: number,
  suffix: string = '',
): string => {
  const minutes = differenceInMinutes(now, instant);
  if (minutes < 1) {
    return 'just now';
  }
  if (minutes < minutesInHour) {
    return `${minutes} min${suffix}`;
  }
  if (minutes < minutesInDay) {
    return `${Math.floor(minutes / minutesInHour)} hr${suffix}`;
  }
  const days = Math.floor(minutes / minutesInDay);
  return days < 7 ? countOf(days, 'day') + suffix : formatDay(instant, now);
};

export const formatAgo = (instant: Instant, now: number): string =>
  formatAge(instant, now, ' ago');

export const formatEditionDate = (now: number): string =>
  format(now, 'EEEE, MMM d, yyyy');
