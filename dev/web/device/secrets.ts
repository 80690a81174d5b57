/** Secrets encrypted under a key that the page can use but not read. */

import { once } from 'es-toolkit';
import { createStore, del, get, set } from 'idb-keyval';
import type { SecretStorage } from '../../../src/platform';

interface Sealed {
  iv: Uint8Array<ArrayBuffer>;
  data: ArrayBuffer;
}

const CIPHER = 'AES-GCM';
const keychain = createStore('keychain', 'rows');
const secrets = createStore('secrets', 'rows');

const deviceKey = once(async (): Promise<CryptoKey> => {
  const key =
    (await get<CryptoKey>('key', keychain)) ??
    (await crypto.subtle.generateKey({ name: CIPHER, length: 256 }, false, [
      'encrypt',
      'decrypt',
    ]));
  await set('key', key, keychain);
  return key;
});

export const browserSecrets: SecretStorage = {
  get: async name => {
    const sealed = await get<Sealed>(name, secrets);
    return sealed
      ? new TextDecoder().decode(
          await crypto.subtle.decrypt(
            { name: CIPHER, iv: sealed.iv },
            await deviceKey(),
            sealed.data,
          ),
        )
      : null;
  },
  set: async (name, value) => {
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const data = await crypto.subtle.encrypt(
      { name: CIPHER, iv },
      await deviceKey(),
      new TextEncoder().encode(value),
    );
    await set(name, { iv, data }, secrets);
  },
  remove: name => del(name, secrets),
};
