/** A bare client of the cloud that holds every reply to the contract. */

import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import {
  CLOUD_REFUSAL_STATUS,
  cloudRefusalSchema,
  cloudTokensSchema,
  PHOTO_FIELD,
  pullReplySchema,
  pushReplySchema,
  sessionWithCodeSchema,
} from '../../../contract/cloud';

export const PASSWORD = 'ink on newsprint';

export const newEmail = () => `${randomUUID()}@example.com`;

export const plainPicture = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

/** Strings and forms are sent as they are; any other body as JSON. */
export const cloudAt = (url: string, headers: Record<string, string> = {}) => {
  const send = async (method: string, path: string, sent?: unknown) => {
    const isForm = sent instanceof FormData;
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(!isForm && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isForm || typeof sent === 'string' ? sent : JSON.stringify(sent),
    });
    const text = await response.text();
    const body = text ? JSON.parse(text) : undefined;
    const error = response.ok
      ? undefined
      : cloudRefusalSchema.parse(body).error;
    if (error && CLOUD_REFUSAL_STATUS[error.code] !== response.status) {
      throw new Error(`${error.code} came with status ${response.status}`);
    }
    return { status: response.status, headers: response.headers, body, error };
  };

  const post = (path: string, body?: unknown) => send('POST', path, body);

  const signedIn = <T extends { accessToken: string }>(tokens: T) => ({
    ...tokens,
    ...cloudAt(url, {
      ...headers,
      Authorization: `Bearer ${tokens.accessToken}`,
    }),
  });

  return {
    send,
    post,
    signedIn,
    register: async (email = newEmail(), password = PASSWORD) => {
      const { body } = await post('/auth/register', { email, password });
      return signedIn(sessionWithCodeSchema.parse(body));
    },
    login: async (email: string, password = PASSWORD) => {
      const { body } = await post('/auth/login', { email, password });
      return signedIn(cloudTokensSchema.parse(body));
    },
    guest: async () =>
      signedIn(cloudTokensSchema.parse((await post('/auth/guest')).body)),
    push: async (batch: { marks?: unknown[]; searches?: unknown[] }) =>
      pushReplySchema.parse((await send('PUT', '/sync', batch)).body),
    pull: async (since?: string) => {
      const query = since ? `?${new URLSearchParams({ since })}` : '';
      return pullReplySchema.parse((await send('GET', `/sync${query}`)).body);
    },
    upload: (bytes: Uint8Array) => {
      const form = new FormData();
      form.set(PHOTO_FIELD, new Blob([bytes], { type: 'image/jpeg' }), 'a.jpg');
      return post('/media', form);
    },
  };
};
