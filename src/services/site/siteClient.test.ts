import { listen } from '../../../dev/listen';
import { startSite } from '../../../dev/site';
import { createSiteClient, isNotFound, isRateLimited } from '.';

let server;
const clientOf = async starting => {
  server = await starting;
  return createSiteClient(server.url);
};
const failureOf = request => request.catch(error => error);
afterEach(() => server.close());

test('a malformed ad is dropped and its page is kept', async () => {
  const site = await clientOf(startSite());
  server.controls.clearAds('sacramento');
  const sound = server.controls.addAd({ regionId: 'sacramento' });
  server.controls.addMalformedAd({ regionId: 'sacramento' });

  expect((await site.search('sacramento', {})).listings).toEqual([sound]);
});

test('a refusal keeps the site’s code, words and Retry-After', async () => {
  const site = await clientOf(startSite());
  expect(isNotFound(await failureOf(site.listing('gone')))).toBe(true);

  server.controls.failNext({ path: '/regions', status: 429, retryAfter: 30 });
  const failure = await failureOf(site.regions());
  expect(isRateLimited(failure)).toBe(true);
  expect(failure.refusal.retryAfterMs).toBe(30_000);
  expect(failure.message).toBe(failure.refusal.body.error.message);
});

test.each([
  [404, 'refused'],
  [200, 'malformed'],
])(
  'a login page that answers %i says nothing about an ad',
  async (status, kind) => {
    const site = await clientOf(
      listen((_, response) =>
        response.writeHead(status).end('<h1>Hotel Wi-Fi</h1>'),
      ),
    );
    const failure = await failureOf(site.listing('1'));

    expect(failure.kind).toBe(kind);
    expect(isNotFound(failure)).toBe(false);
  },
);

test('an id cannot reach another route', async () => {
  const paths = [];
  const site = await clientOf(
    listen((request, response) =>
      response.end(String(paths.push(request.url))),
    ),
  );
  await failureOf(site.listing('../my/ads?x=1'));

  expect(paths).toEqual(['/listings/..%2Fmy%2Fads%3Fx%3D1']);
});
