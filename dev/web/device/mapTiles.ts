/** The tile set, served with the preview's other files as a phone reads it from the app's own. */

import type { MapTiles } from '../../../src/platform';

const addresses = import.meta.glob<string>('./*', {
  base: '../../../src/assets/map',
  query: '?url',
  import: 'default',
  eager: true,
});

const base64Of = (file: Blob): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^.*?,/, ''));
    reader.onerror = reject;
    reader.readAsDataURL(file);
  });

export const browserMapTiles: MapTiles = {
  read: async fileName => {
    const address = addresses[`./${fileName}`];
    const response = address ? await fetch(address) : null;
    if (!response?.ok) {
      throw new Error(`The tile set has no file named ${fileName}`);
    }
    return base64Of(await response.blob());
  },
};
