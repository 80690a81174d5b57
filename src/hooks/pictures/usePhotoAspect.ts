/** A photo's width over its height, once it is known. */

import { skipToken, useQuery } from '@tanstack/react-query';
import { Image } from 'react-native';
import { usePhotoSource } from '../favorites/usePhotoSource';

const measure = (uri: string): Promise<number> =>
  new Promise((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve(width / height), reject),
  );

export const usePhotoAspect = (url: string): number | undefined => {
  const uri = usePhotoSource(url);
  return useQuery({
    queryKey: ['photo aspect', uri],
    queryFn: uri ? () => measure(uri) : skipToken,
    staleTime: Infinity,
  }).data;
};
