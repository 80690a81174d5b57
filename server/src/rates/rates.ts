/** Request rates, counted where every server process sees them. */

import { createHmac } from 'node:crypto';
import {
  RateLimiterMemory,
  RateLimiterRes,
  type IRateLimiterOptions,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type { ServerConfig } from '../config';
import { Refusal } from '../refusal';

const MINUTE = 60;
const HOUR = 60 * MINUTE;

interface Rate {
  points: number;
  duration: number;
  /** Counted in the process and shared only at every nth request, to spare a busy route a write. */
  shareEvery?: number;
  /** Guards passwords, so RATE_LIMIT_FACTOR leaves it alone. */
  fixed?: true;
}

/** Limits by address are generous, because a carrier puts many phones behind one. */
export const RATES = {
  syncByAccount: { points: 6000, duration: MINUTE, shareEvery: 100 },
  photoViewsByAddress: { points: 12_000, duration: MINUTE, shareEvery: 100 },
  photoChangesByAccount: { points: 600, duration: HOUR },
  photoChangesByAddress: { points: 2400, duration: HOUR },
  authByAddress: { points: 3000, duration: MINUTE, shareEvery: 100 },
  passwordsByAddress: { points: 300, duration: MINUTE },
  newAccountsByAddress: { points: 300, duration: HOUR },
  guestsByAddress: { points: 120, duration: HOUR },
  guessesByEmailAndAddress: { points: 20, duration: 15 * MINUTE, fixed: true },
  guessesByEmail: { points: 200, duration: HOUR, fixed: true },
} satisfies Record<string, Rate>;
type RateName = keyof typeof RATES;

export interface Allowance {
  /** Counts one request, or throws a `rate_limited` refusal. */
  spend(key: string): Promise<void>;
  refund(key: string): Promise<void>;
}
export type Rates = Record<RateName, Allowance>;

export type CounterFactory = (
  options: IRateLimiterOptions & { points: number },
) => RateLimiterAbstract;

const secondsLeft = (spent: RateLimiterRes): number =>
  Math.max(1, Math.ceil(spent.msBeforeNext / 1000));

const tooMany = (seconds: number): Refusal => {
  const minutes = Math.ceil(seconds / MINUTE);
  const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
  return new Refusal(
    'rate_limited',
    `Too many attempts. Try again in ${wait}.`,
    null,
    seconds,
  );
};

export const createRates = (
  createCounter: CounterFactory,
  { tokenSecret, rateLimitFactor }: ServerConfig,
): Rates => {
  // Keeps e-mail and network addresses out of the table.
  const disguise = (key: string): string =>
    createHmac('sha256', tokenSecret).update(`rate ${key}`).digest('base64url');

  const createAllowance = (keyPrefix: string, rate: Rate): Allowance => {
    const { duration, shareEvery, fixed } = rate;
    const points = Math.ceil(rate.points * (fixed ? 1 : rateLimitFactor));
    const shared = createCounter({ keyPrefix, points, duration });
    const local = new RateLimiterMemory({ points, duration });

    const count = async (key: string): Promise<void> => {
      if (!shareEvery) {
        await shared.consume(disguise(key));
      } else if ((await local.consume(key)).consumedPoints % shareEvery === 0) {
        await shared.consume(disguise(key), shareEvery).catch(async spent => {
          if (spent instanceof RateLimiterRes) {
            await local.block(key, secondsLeft(spent));
          }
          throw spent;
        });
      }
    };

    return {
      spend: key =>
        count(key).catch(spent => {
          throw spent instanceof RateLimiterRes
            ? tooMany(secondsLeft(spent))
            : spent;
        }),
      refund: async key => {
        await shared.reward(disguise(key));
      },
    };
  };

  return Object.fromEntries(
    Object.entries(RATES).map(([name, rate]) => [
      name,
      createAllowance(name, rate),
    ]),
  ) as Rates;
};
