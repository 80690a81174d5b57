/** Map files from the app's own package: Android's assets or the iOS bundle. */

import {
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { MapTiles } from '../mapTiles';

export const mapTiles: MapTiles = {
  read: fileName =>
    Platform.OS === 'android'
      ? readFileAssets(`map/${fileName}`, 'base64')
      : readFile(`${MainBundlePath}/map/${fileName}`, 'base64'),
};
