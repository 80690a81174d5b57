/** What the device knows about where it is and what it can reach. */

import type { Listing } from '../../contract';
import type { Coordinates } from '../rules/distance';

export type Unsubscribe = () => void;

export interface Network {
  /** Calls the listener with the current state, then on each change. */
  watch(listener: (online: boolean) => void): Unsubscribe;
}

export type LocationResult =
  | { status: 'found'; position: Coordinates }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface Locator {
  /** Asks for permission if the system has not asked yet. Never rejects. */
  locate(): Promise<LocationResult>;
}

export interface ReverseGeocoder {
  addressOf(listing: Listing): Promise<string | null>;
}
