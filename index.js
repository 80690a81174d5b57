/** The release entry. A publisher adds `purchases` and `geocoder` to the device here. */

import {
  CLOUD_URL,
  CONTACT_EMAIL,
  PRIVACY_URL,
  PUBLISHER_NAME,
  SITE_URL,
  TERMS_URL,
} from '@env';
import { createNativeDevice } from './src/platform/native/device';
import { registerApp } from './src/platform/native/registerApp';
import { releaseEnvironment } from './src/platform/native/releaseEnvironment';

registerApp(
  createNativeDevice(),
  releaseEnvironment({
    SITE_URL,
    CLOUD_URL,
    PUBLISHER_NAME,
    CONTACT_EMAIL,
    TERMS_URL,
    PRIVACY_URL,
  }),
);
