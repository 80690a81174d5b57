/** Where to load a photo from: the copy kept for a favorite, or else the web. */

import { skipToken, useQuery } from '@tanstack/react-query';
import { useServices } from '../useServices';

/** Undefined for a moment while a kept copy is looked up. */
export const usePhotoSource = (url: string): string | undefined => {
  const { watch, device } = useServices();
  const kept = watch.photoFiles.get(url);
  const { data, isError } = useQuery({
    queryKey: ['kept photo', kept],
    queryFn: kept ? () => device.photos.resolve(kept) : skipToken,
    staleTime: 'static',
  });
  return kept && !isError ? data : url;
};
