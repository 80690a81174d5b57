/** Where to load a photo from: the copy kept for a favorite, or else the web. */

import { useKeptPhotoAddress } from '../selling/useKeptPhotoAddress';
import { useServices } from '../useServices';

/** Undefined for a moment while a kept copy is looked up. */
export const usePhotoSource = (url: string): string | undefined => {
  const kept = useKeptPhotoAddress(useServices().watch.photoFiles.get(url));
  return kept === null ? url : kept;
};
