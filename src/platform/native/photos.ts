/** Photos in the app's documents folder. A kept `uri` is a bare file name, because iOS moves that folder on each update. */

import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  DocumentDirectoryPath,
  downloadFile,
  mkdir,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import pLimit from 'p-limit';
import { launchImageLibrary } from 'react-native-image-picker';
import { v4 as uuid } from 'uuid';
import { MAX_PHOTO_EDGE, type PhotoFiles } from '../photos';
import { deleteIfPresent } from './markers';

const FOLDER = `${DocumentDirectoryPath}/photos`;
const JPEG_QUALITY = 85;
/** The resizer applies all eight EXIF orientations by itself. */
const FURTHER_ROTATION = 0;
/** Metadata would include the GPS position. */
const KEEP_METADATA = false;

// Android holds about 100 MB while it turns one 12-megapixel photo.
const twoAtATime = pLimit(2);

const pathOf = (name: string): string => `${FOLDER}/${name}`;
const addressOf = (name: string): string => `file://${pathOf(name)}`;

const fetchFile = (fromUrl: string, toFile: string): Promise<DownloadResultT> =>
  new Promise((resolve, reject) => {
    // On iOS a download that could be resumed waits for that, and never settles by itself.
    const resumable = (): void => reject(new Error('The download broke off.'));
    downloadFile({ fromUrl, toFile, resumable }).promise.then(resolve, reject);
  });

export const photos: PhotoFiles = {
  pick: async limit => {
    const { assets, errorCode, errorMessage } = await launchImageLibrary({
      mediaType: 'photo',
      // Zero would mean any number.
      selectionLimit: Math.max(1, limit),
    });
    if (errorCode) {
      throw new Error(errorMessage ?? 'The photo library did not open.');
    }
    return (assets ?? []).flatMap(({ uri }) => (uri ? [{ uri }] : []));
  },

  keep: photo =>
    twoAtATime(async () => {
      await mkdir(FOLDER);
      const { name, width, height } = await ImageResizer.createResizedImage(
        photo.uri,
        MAX_PHOTO_EDGE,
        MAX_PHOTO_EDGE,
        'JPEG',
        JPEG_QUALITY,
        FURTHER_ROTATION,
        FOLDER,
        KEEP_METADATA,
        { mode: 'contain', onlyScaleDown: true },
      );
      return { uri: name, width, height };
    }),

  download: async fromUrl => {
    const name = `${uuid()}.jpg`;
    const toFile = pathOf(name);
    await mkdir(FOLDER);
    try {
      const { statusCode } = await fetchFile(fromUrl, toFile);
      if (statusCode !== 200) {
        throw new Error(`The photo could not be fetched (${statusCode}).`);
      }
      return name;
    } catch (error) {
      await deleteIfPresent(toFile);
      throw error;
    }
  },

  resolve: async name => addressOf(name),

  attach: async (form, field, name) =>
    form.append(field, {
      uri: addressOf(name),
      name: 'photo.jpg',
      type: 'image/jpeg',
    }),

  discard: name => deleteIfPresent(pathOf(name)),
};
