/** Photos from the file picker, resized on a canvas and kept in IndexedDB. */

import { createStore, del, get, set } from 'idb-keyval';
import pLimit from 'p-limit';
import type { PhotoFiles } from '../../../src/platform';
import type { Resized } from './resizeWorker';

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

const resize = (original: Blob): Promise<Resized> => {
  const worker = new Worker(new URL('./resizeWorker.ts', import.meta.url), {
    type: 'module',
  });
  return new Promise<Resized>((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<Resized | null>) =>
      data ? resolve(data) : reject(new Error('That file is not a picture.'));
    worker.onerror = reject;
    worker.postMessage(original);
  }).finally(() => worker.terminate());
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
      const { jpeg, ...size } = await resize(original);
      return { uri: await store(jpeg), ...size };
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
