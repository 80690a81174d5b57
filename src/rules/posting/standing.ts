/** Where one of the seller's ads stands, and what can be done with it. */

import { millisecondsInDay } from 'date-fns/constants';
import type { SiteAd } from '../../../contract/site';
import { countOf } from '../money';
import { formatDay } from '../times';

export type AdState = SiteAd['state'];
export type MyAd = SiteAd & { accountId: string };

/** Where the site names none. */
export const USUAL_CURRENCY = 'USD';

/** In the order in which My Ads lists them. */
export const AD_STATES: AdState[] = [
  'draft',
  'pending',
  'flagged',
  'active',
  'expired',
  'deleted',
];

export const hasEnded = ({ state }: SiteAd): boolean =>
  state === 'expired' || state === 'deleted';

/** Where the site gives no date, any live ad is worth asking about. */
export const isDue = ({ state, renewableAt }: SiteAd, now: number): boolean =>
  renewableAt
    ? (state === 'active' || state === 'expired') &&
      Date.parse(renewableAt) <= now
    : state === 'active';

const timeLeft = (expiresAt: string, now: number): string => {
  const days = (Date.parse(expiresAt) - now) / millisecondsInDay;
  return days < 1
    ? 'Less than a day left'
    : `${countOf(Math.round(days), 'day')} left`;
};

export const describeStanding = (
  { state, expiresAt }: SiteAd,
  now: number,
): string => {
  switch (state) {
    case 'active':
      return expiresAt ? timeLeft(expiresAt, now) : 'In print';
    case 'expired':
      return expiresAt ? `Ended ${formatDay(expiresAt, now)}` : 'Ended';
    case 'pending':
      return 'Awaiting review';
    case 'flagged':
      return 'Held by the site';
    case 'deleted':
      return 'Taken down';
    case 'draft':
      return 'Saved on the site';
  }
};
