/** Where an Image finds a photo that is kept on the device. */

import { useQuery } from '@tanstack/react-query';
import { useServices } from '../useServices';

export const useKeptPhotoAddress = (uri: string): string | undefined => {
  const { photos } = useServices().device;
  return useQuery({
    queryKey: ['draftPhoto', uri],
    queryFn: () => photos.resolve(uri),
    staleTime: 'static',
  }).data;
};
