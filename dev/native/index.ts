/** The phone's dev entry: the real adapters, with a test store, a local geocoder and the servers of `npm run dev`. */

import { Alert } from 'react-native';
import { createNativeDevice } from '../../src/platform/native/device';
import { registerApp } from '../../src/platform/native/registerApp';
import { openStorage } from '../../src/platform/native/storage';
import { DEV_PORTS } from '../ports';
import { localGeocoder } from '../standIns/localGeocoder';
import {
  createLocalPurchases,
  type StoreDialog,
} from '../standIns/localPurchases';

const showDialog: StoreDialog = (title, message, buttons) =>
  new Promise(resolve =>
    Alert.alert(
      title,
      message,
      buttons.map(text => ({ text, onPress: () => resolve(text) })),
    ),
  );

registerApp(
  {
    ...createNativeDevice(),
    purchases: createLocalPurchases(openStorage('test-store'), showDialog),
    geocoder: localGeocoder,
  },
  {
    siteUrl: `http://127.0.0.1:${DEV_PORTS.site}`,
    cloudUrl: `http://127.0.0.1:${DEV_PORTS.cloud}`,
    publisher: { name: 'Test Publisher' },
  },
);
