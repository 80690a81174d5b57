/** Resizes one photo off the main thread, as a phone's resizer does. It answers null for what is not a picture. */

import { MAX_PHOTO_EDGE } from '../../../src/platform/photos';

const JPEG_QUALITY = 0.85;

export interface Resized {
  jpeg: Blob;
  width: number;
  height: number;
}

/** Decoding applies the EXIF orientation, and a canvas carries no metadata. */
const redraw = async (original: Blob): Promise<Resized> => {
  const bitmap = await createImageBitmap(original);
  const scale = Math.min(
    1,
    MAX_PHOTO_EDGE / Math.max(bitmap.width, bitmap.height),
  );
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  // JPEG has no transparency, which would otherwise turn black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'medium';
  pen.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const jpeg = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: JPEG_QUALITY,
  });
  return { jpeg, width, height };
};

globalThis.onmessage = async ({ data }: MessageEvent<Blob>) =>
  globalThis.postMessage(await redraw(data).catch(() => null));
