/** Follows one photo's loading, and tries it again when the connection returns. */

import { useEffect, useMemo, useState } from 'react';
import type { ImageProps } from 'react-native';
import { usePhotoSource } from '../favorites/usePhotoSource';
import { useOnline } from '../useOnline';

export interface PhotoLoad {
  image: Pick<ImageProps, 'source' | 'onLoad' | 'onError'> | null;
  loading: boolean;
  failure: string | null;
  retry(): void;
}

export const usePhotoLoad = (url: string): PhotoLoad => {
  const uri = usePhotoSource(url);
  const online = useOnline();
  const [loaded, setLoaded] = useState<string | null>(null);
  const [failed, setFailed] = useState<string | null>(null);
  const retry = (): void => setFailed(null);
  useEffect(retry, [online]);

  const image = useMemo(
    () =>
      uri
        ? {
            source: { uri },
            onLoad: () => setLoaded(uri),
            onError: () => setFailed(uri),
          }
        : null,
    [uri],
  );
  const excuse = online
    ? 'This photo did not arrive.'
    : 'This photo will load when you are back online.';
  return {
    image,
    loading: loaded !== uri,
    failure: failed === uri ? excuse : null,
    retry,
  };
};
