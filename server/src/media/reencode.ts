/** Decodes an upload and writes it afresh, so that only whole JPEGs without metadata are served. */

import sharp from 'sharp';
import {
  MAX_PHOTO_PIXELS,
  PHOTO_FIELD,
  STORED_PHOTO_EDGE,
} from '../../../contract/cloud';
import { Refusal } from '../refusal';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

const refuseDamaged = (): never => {
  throw new Refusal(
    'bad_photo',
    'That photo is damaged or cut short',
    PHOTO_FIELD,
  );
};

export const reencode = async (upload: Buffer): Promise<Buffer> => {
  // Checked first, so that none of sharp's other decoders ever sees an upload.
  if (!upload.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new Refusal('bad_photo', 'A photo must be a JPEG', PHOTO_FIELD);
  }
  const image = sharp(upload, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuseDamaged);
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new Refusal(
      'too_large',
      `A photo holds at most ${MAX_PHOTO_PIXELS / 1e6} megapixels`,
      PHOTO_FIELD,
    );
  }
  return image
    .autoOrient()
    .resize(STORED_PHOTO_EDGE, STORED_PHOTO_EDGE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(refuseDamaged);
};
