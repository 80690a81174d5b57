import { siteForEachTest } from '../../test/support/standInSite';

const { site, call, search } = siteForEachTest();

test('a region that is down takes its ads with it, and no other region', async () => {
  const ad = site.controls.addAd({ regionId: 'reno' });
  site.controls.setRegionDown('reno', true);
  expect((await search({}, 'reno')).error.code).toBe('unavailable');
  expect((await call(`GET /listings/${ad.id}`)).status).toBe(503);
  expect((await search({}, 'bend')).status).toBe(200);
  site.controls.setRegionDown('reno', false);
  expect((await search({}, 'reno')).status).toBe(200);
});

test('a held region answers once it is released', async () => {
  const release = site.controls.holdRegion('reno');
  const answered = jest.fn();
  const held = search({}, 'reno').then(answered);
  await search({}, 'bend');
  expect(answered).not.toHaveBeenCalled();
  release();
  await held;
  expect(answered).toHaveBeenCalledWith(
    expect.objectContaining({ status: 200 }),
  );
});

test('fails as often as asked, with a Retry-After that a browser may read', async () => {
  site.controls.failNext({
    path: '/search',
    status: 429,
    times: 2,
    retryAfter: 7,
  });
  expect((await call('GET /regions')).status).toBe(200);
  const { headers, error } = await search({}, 'bend');
  expect(error.code).toBe('rate_limited');
  expect(headers.get('Retry-After')).toBe('7');
  expect(headers.get('Access-Control-Expose-Headers')).toBe('Retry-After');
  expect((await search({}, 'bend')).status).toBe(429);
  expect((await search({}, 'bend')).status).toBe(200);
  expect(site.controls.requests).toHaveLength(4);
});

test('a lost answer leaves the work done', async () => {
  const { id } = site.controls.addAd();
  site.controls.loseNextAnswer({ method: 'POST', path: '/reports' });
  await expect(
    call(`POST /listings/${id}/reports`, { reason: 'spam' }),
  ).rejects.toThrow('fetch failed');
  expect(site.controls.reports).toEqual([{ listingId: id, reason: 'spam' }]);
});
