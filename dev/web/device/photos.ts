/** Photos from the file picker, resized on a canvas and kept in IndexedDB. */

import { createStore, del, get, set } from 'idb-keyval';
import pLimit from 'p-limit';
import { MAX_PHOTO_EDGE, type PhotoFiles } from '../../../src/platform';

const JPEG_QUALITY = 0.85;

const files = createStore('photos', 'rows');
const addresses = new Map<string, string>();
// A decoded 12-megapixel photo takes 48 MB.
const twoAtATime = pLimit(2);

const store = async (picture: Blob): Promise<string> => {
  const uri = `${crypto.randomUUID()}.jpg`;
  await set(uri, picture, files);
  return uri;
};

const read = async (uri: string): Promise<Blob> => {
  const picture = await get<Blob>(uri, files);
  if (!picture) {
    throw new Error('The photo is no longer on this device.');
  }
  return picture;
};

const fetchPicture = async (url: string): Promise<Blob> => {
  const reply = await fetch(url);
  if (!reply.ok) {
    throw new Error(`The photo could not be fetched (${reply.status}).`);
  }
  return reply.blob();
};

/** Decoding applies the EXIF orientation, and a canvas carries no metadata. */
const redraw = async (original: Blob): Promise<OffscreenCanvas> => {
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
  return canvas;
};

export const browserPhotos: PhotoFiles = {
  pick: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
        multiple: true,
        hidden: true,
      });
      input.onchange = input.oncancel = () => {
        input.remove();
        resolve(
          [...(input.files ?? [])].map(file => ({
            uri: URL.createObjectURL(file),
          })),
        );
      };
      document.body.append(input);
      input.click();
    }),

  keep: photo =>
    twoAtATime(async () => {
      const original = await fetchPicture(photo.uri);
      URL.revokeObjectURL(photo.uri);
      const canvas = await redraw(original);
      const jpeg = await canvas.convertToBlob({
        type: 'image/jpeg',
        quality: JPEG_QUALITY,
      });
      return {
        uri: await store(jpeg),
        width: canvas.width,
        height: canvas.height,
      };
    }),

  download: async url => store(await fetchPicture(url)),

  resolve: async uri => {
    const address = addresses.get(uri) ?? URL.createObjectURL(await read(uri));
    addresses.set(uri, address);
    return address;
  },

  attach: async (form, field, uri) =>
    form.append(field, await read(uri), 'photo.jpg'),

  discard: async uri => {
    addresses.delete(uri);
    await del(uri, files);
  },
};
