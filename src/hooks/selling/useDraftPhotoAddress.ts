/** Where an Image finds a draft's photo: on the device if it is there, or else on the web. */

import { skipToken, useQuery } from '@tanstack/react-query';
import type { DraftPhoto } from '../../stores/selling/drafts';
import { useServices } from '../useServices';

export type PhotoSource = Pick<DraftPhoto, 'file' | 'url'>;

export const useDraftPhotoAddress = ({
  file,
  url,
}: PhotoSource): string | null => {
  const { photos } = useServices().device;
  const { data, isLoading } = useQuery({
    queryKey: ['draftPhoto', file?.uri],
    queryFn: file ? () => photos.resolve(file.uri) : skipToken,
    staleTime: 'static',
  });
  return isLoading ? null : data ?? url;
};
