/** Where an Image finds a photo that is kept on the device. */

import { skipToken, useQuery } from '@tanstack/react-query';
import { useServices } from '../useServices';

/** Undefined while it is looked up, and null where there is none. */
export const useKeptPhotoAddress = (
  uri: string | undefined,
): string | null | undefined => {
  const { photos } = useServices().device;
  const { data, isError } = useQuery({
    queryKey: ['keptPhoto', uri],
    queryFn: uri ? () => photos.resolve(uri) : skipToken,
    staleTime: 'static',
  });
  return uri && !isError ? data : null;
};
