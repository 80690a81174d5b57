/** The browser's connection and position. */

import type { Locator, Network } from '../../../src/platform';

export const browserNetwork: Network = {
  watch: listener => {
    const watching = new AbortController();
    const tell = (): void => listener(navigator.onLine);
    window.addEventListener('online', tell, watching);
    window.addEventListener('offline', tell, watching);
    tell();
    return () => watching.abort();
  },
};

export const browserLocator: Locator = {
  locate: () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({
            status: 'found',
            position: { lat: coords.latitude, lon: coords.longitude },
          }),
        error =>
          resolve({
            status:
              error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable',
          }),
        { timeout: 10_000, maximumAge: 60_000 },
      ),
    ),
};
