/** Stands in for React Native's networking. Only the site can be reached, and the stand-in site answers for it. */

import { RELEASE_SETTINGS } from '../releaseSettings';

export const networking = (platform: string, siteUrl: string, emit) => {
  const ask = async (id, { method, url, headers, data }) => {
    const { origin, pathname, search } = new URL(url);
    if (origin !== RELEASE_SETTINGS.SITE_URL) {
      throw new Error('No such host');
    }
    const reply = await fetch(siteUrl + pathname + search, {
      method,
      headers,
      body: data?.string,
    });
    const body = await reply.text();
    emit('didReceiveNetworkResponse', [
      id,
      reply.status,
      Object.fromEntries(reply.headers),
      url,
    ]);
    emit('didReceiveNetworkData', [id, body]);
    emit('didCompleteNetworkResponse', [id, '']);
  };
  const send = (id, request) =>
    ask(id, request).catch(({ message }) =>
      setImmediate(emit, 'didCompleteNetworkResponse', [id, message]),
    );

  let lastId = 0;
  return {
    sendRequest:
      platform === 'android'
        ? (method, url, id, headers, data) =>
            send(id, { method, url, headers, data })
        : (request, numbered) => {
            numbered(++lastId);
            send(lastId, request);
          },
  };
};
