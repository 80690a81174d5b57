/** A fresh stand-in site for each Jest test, and plain HTTP calls to it. */

import { startSite, type SiteOptions, type StandInSite } from '../../dev/site';

export const siteForEachTest = (options?: SiteOptions) => {
  const site = {} as StandInSite;
  beforeEach(async () => {
    Object.assign(site, await startSite(options));
  });
  afterEach(() => site.close());

  /** `route` is a method and a path, such as 'GET /regions'. */
  const call = async (route: string, body?: unknown, token = '') => {
    const [method, path] = route.split(' ');
    const response = await fetch(site.url + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        Authorization: `Bearer ${token}`,
      },
      body: JSON.stringify(body),
    });
    const { status, headers } = response;
    return { status, headers, ...(status !== 204 && (await response.json())) };
  };

  const search = (request: object = {}, regionId = 'sfbay') =>
    call(`POST /regions/${regionId}/search`, request);

  return { site, call, search };
};
