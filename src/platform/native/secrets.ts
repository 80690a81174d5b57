/** The iOS keychain and Android's encrypted preferences. */

import EncryptedStorage from 'react-native-encrypted-storage';
import type { SecretStorage } from '../storage';
import { forThisInstallation } from './installationSecrets';
import { createMarker } from './markers';

export const secrets: SecretStorage = forThisInstallation(
  EncryptedStorage,
  createMarker('secrets-claimed'),
);
