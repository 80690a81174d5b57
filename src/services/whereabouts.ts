/** The device's position, for as long as the app runs. It is never stored. */

import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocationResult, Locator } from '../platform';
import type { Coordinates } from '../rules/distance';
import type { SettingsStore } from '../stores/settings';

export interface WhereaboutsState {
  status: 'not-asked' | 'locating' | LocationResult['status'];
  position: Coordinates | null;
}

export interface Whereabouts {
  store: StoreApi<WhereaboutsState>;
  /** May ask for permission, so call it when the reader asked for something that needs it. */
  locate(): Promise<Coordinates | null>;
  /** Updates the position only where permission was given before. */
  refresh(): void;
}

export const createWhereabouts = (
  locator: Locator,
  settings: SettingsStore,
): Whereabouts => {
  const store = createStore<WhereaboutsState>(() => ({
    status: 'not-asked',
    position: null,
  }));
  let locating: Promise<Coordinates | null> | null = null;

  const askDevice = async (): Promise<Coordinates | null> => {
    store.setState({ status: 'locating' });
    const result = await locator.locate();
    locating = null;
    // A failed fix keeps the last one; a refusal forgets it.
    store.setState(
      result.status === 'denied' ? { ...result, position: null } : result,
    );
    if (result.status !== 'unavailable') {
      settings.update({ locationAllowed: result.status === 'found' });
    }
    return store.getState().position;
  };
  const locate = (): Promise<Coordinates | null> => (locating ??= askDevice());

  return {
    store,
    locate,
    refresh: () => {
      if (settings.get().locationAllowed) {
        locate();
      }
    },
  };
};
