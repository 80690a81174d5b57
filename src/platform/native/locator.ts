/** The device's position. An approximate one is enough. */

import Geolocation from '@react-native-community/geolocation';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import type { LocationResult, Locator } from '../surroundings';

const FIX = { enableHighAccuracy: false, timeout: 15_000, maximumAge: 300_000 };

const readPosition = (): Promise<LocationResult> =>
  new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'found',
          position: { lat: coords.latitude, lon: coords.longitude },
        }),
      ({ code, PERMISSION_DENIED, TIMEOUT }) => {
        if (code === PERMISSION_DENIED) {
          resolve({ status: 'denied' });
        } else if (code === TIMEOUT && AppState.currentState === 'inactive') {
          // On iOS the clock runs while the reader is still reading the permission dialog.
          resolve(readPosition());
        } else {
          resolve({ status: 'unavailable' });
        }
      },
      FIX,
    ),
  );

/** The library's own request would ask a reader who chose "approximate" for "precise" every time. */
const locateOnAndroid = async (): Promise<LocationResult> => {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  if (!(await PermissionsAndroid.check(ACCESS_COARSE_LOCATION))) {
    const answers = await PermissionsAndroid.requestMultiple([
      ACCESS_COARSE_LOCATION,
      ACCESS_FINE_LOCATION,
    ]);
    if (answers[ACCESS_COARSE_LOCATION] !== 'granted') {
      return { status: 'denied' };
    }
  }
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'android',
  });
  return readPosition();
};

export const locator: Locator = {
  locate: () =>
    (Platform.OS === 'android' ? locateOnAndroid() : readPosition()).catch(
      () => ({ status: 'unavailable' }),
    ),
};
