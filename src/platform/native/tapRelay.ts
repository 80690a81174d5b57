/** Passes on taps on notifications, and holds one that comes before the app is listening. */

import type { Unsubscribe } from '../surroundings';

export interface TapRelay {
  tap(link: string): void;
  /** For a link that a listening app hears by itself. */
  holdIfUnheard(link: string): void;
  listen(listener: (link: string) => void): Unsubscribe;
  /** Removes and returns the tap being held. */
  take(): string | null;
}

export const createTapRelay = (): TapRelay => {
  const listeners = new Set<(link: string) => void>();
  let held: string | null = null;

  const take = (): string | null => {
    const link = held;
    held = null;
    return link;
  };

  const holdIfUnheard = (link: string): void => {
    held = listeners.size === 0 ? link : null;
  };

  return {
    take,
    holdIfUnheard,
    tap: link => {
      holdIfUnheard(link);
      listeners.forEach(listener => listener(link));
    },
    listen: listener => {
      listeners.add(listener);
      const early = take();
      if (early !== null) {
        listener(early);
      }
      return () => listeners.delete(listener);
    },
  };
};
