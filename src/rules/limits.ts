/** What the free tier allows, and what the unlock lifts. */

export interface Tier {
  favorites: number;
  searches: number;
  /** The shortest time between two alert checks. */
  alertIntervalHours: number;
}

export const FREE_TIER: Tier = {
  favorites: 10,
  searches: 3,
  alertIntervalHours: 6,
};

const UNLOCKED_TIER: Tier = {
  favorites: Infinity,
  searches: Infinity,
  alertIntervalHours: 1,
};

export const tierOf = (unlocked: boolean): Tier =>
  unlocked ? UNLOCKED_TIER : FREE_TIER;
