/** Yes-or-no facts about this installation, kept as empty files so that native code can read them before JavaScript runs. */

import {
  DocumentDirectoryPath,
  exists,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

export interface Marker {
  isSet(): Promise<boolean>;
  set(): Promise<void>;
  clear(): Promise<void>;
}

export const deleteIfPresent = async (path: string): Promise<void> => {
  if (await exists(path)) {
    await unlink(path);
  }
};

export const createMarker = (name: string): Marker => {
  const path = `${DocumentDirectoryPath}/${name}`;
  return {
    isSet: () => exists(path),
    set: () => writeFile(path, ''),
    clear: () => deleteIfPresent(path),
  };
};
