import { randomUUID } from 'node:crypto';
import { myAdSchema, myAdsReplySchema } from '../../../contract/site';
import { siteForEachTest } from '../../../test/support/standInSite';
import { siteLogins } from '../../testLogins';
import { createBoard } from '../board';
import { createDesk } from './desk';
import { createLedger } from './ledger';

const { site, call } = siteForEachTest();
const { seller, second, fresh } = siteLogins;

const posting = {
  regionId: 'sfbay',
  categoryCode: 'motorcycles',
  title: 'Honda Rebel',
  price: 3200,
  body: 'Runs well.',
  locationText: 'north berkeley',
  attributes: { make: 'Honda', engineCc: 286 },
  imageUrls: ['https://example.com/1.jpg', 'https://example.com/2.jpg'],
};
const requestFor = (changes = {}) => ({
  requestId: randomUUID(),
  posting: { ...posting, ...changes },
});

const logIn = async login => {
  const { token } = await call('POST /sessions', login);
  return (route, body?) => call(route, body, token);
};

test('takes an address as people type it, and refuses a wrong password', async () => {
  expect(
    (await call('POST /sessions', { ...seller, email: ' Seller@Example.com ' }))
      .email,
  ).toBe(seller.email);
  expect(
    (await call('POST /sessions', { ...seller, password: 'wrong' })).error.code,
  ).toBe('bad_login');
});

test('sessions expire for one account alone, and end on logging out', async () => {
  const [asSeller, asSecond] = [await logIn(seller), await logIn(second)];
  site.controls.expireSessions(seller.email);
  expect((await asSeller('GET /my/ads')).error.code).toBe('session_expired');
  expect((await asSecond('GET /my/ads')).status).toBe(200);
  await asSecond('DELETE /sessions/current');
  expect((await asSecond('GET /my/ads')).status).toBe(401);
});

test("the seller has ads in every state, which another account can't touch", async () => {
  const [asSeller, asFresh] = [await logIn(seller), await logIn(fresh)];
  const { ads } = myAdsReplySchema.parse(await asSeller('GET /my/ads'));
  expect(new Set(ads.map(ad => ad.state))).toEqual(
    new Set(myAdSchema.shape.state.options),
  );
  expect((await asFresh('GET /my/ads')).ads).toEqual([]);
  expect((await asFresh(`DELETE /my/ads/${ads[0].id}`)).status).toBe(404);
});

test('an ad is printed from its approval until its deletion', async () => {
  const asFresh = await logIn(fresh);
  const request = requestFor();
  const { ad } = await asFresh('POST /my/ads', request);
  const printed = async () => (await call(`GET /listings/${ad.id}`)).listing;
  expect(ad).toMatchObject({ state: 'pending', requestId: request.requestId });
  expect(await printed()).toBeUndefined();

  site.controls.setAdState(ad.id, 'active');
  expect(await printed()).toMatchObject({
    imageUrls: posting.imageUrls,
    lat: 37.872,
    attributes: [
      { label: 'make', value: 'Honda' },
      { label: 'engine', value: '286 cc' },
    ],
  });

  await asFresh(`PUT /my/ads/${ad.id}`, requestFor({ price: 2900 }));
  expect((await printed()).price).toBe(2900);

  await asFresh(`DELETE /my/ads/${ad.id}`);
  expect(await printed()).toBeUndefined();
  expect((await asFresh(`GET /my/ads/${ad.id}`)).posting).toEqual({
    ...posting,
    price: 2900,
  });
});

test('one requestId sent twice makes two ads', async () => {
  const asFresh = await logIn(fresh);
  const request = requestFor();
  await asFresh('POST /my/ads', request);
  await asFresh('POST /my/ads', request);
  expect(site.controls.myAds(fresh.email)).toHaveLength(2);
});

test.each([
  ['title', { title: ' ' }],
  ['title', { title: 'x'.repeat(71) }],
  ['title', { title: 'Call 415-555-0100' }],
  ['body', { body: 'Pay by wire transfer.' }],
  ['attributes.year', { attributes: { year: 1066 } }],
  ['attributes.make', { attributes: { make: 'Acme' } }],
  ['categoryCode', { categoryCode: 'for-sale' }],
  ['price', { categoryCode: 'office', attributes: {} }],
  [null, { title: 'Fireworks' }],
])('rejects %s in %j', async (field, changes) => {
  const asFresh = await logIn(fresh);
  const { status, error } = await asFresh('POST /my/ads', requestFor(changes));
  expect(status).toBe(422);
  expect(error.rejections).toEqual([{ field, message: expect.any(String) }]);
  expect(site.controls.myAds(fresh.email)).toEqual([]);
});

test('a planned rejection is used once, and 70 emoji fit in a title', async () => {
  const asFresh = await logIn(fresh);
  const rejections = [{ field: 'price', message: 'Too dear.' }];
  const request = requestFor({ title: '👍🏽'.repeat(70) });
  site.controls.rejectNextPost(rejections);
  expect((await asFresh('POST /my/ads', request)).error.rejections).toEqual(
    rejections,
  );
  expect((await asFresh('POST /my/ads', request)).ad.state).toBe('pending');
});

test('renews a live ad that is due, and no other', async () => {
  const asFresh = await logIn(fresh);
  const renew = ({ id }) => asFresh(`POST /my/ads/${id}/renewals`);
  const postedAt = new Date(Date.now() - 49 * 3_600_000).toISOString();
  const due = site.controls.addMyAd(fresh.email, { postedAt });
  const expired = site.controls.addMyAd(fresh.email, { state: 'expired' });
  const { ad } = await renew(due);
  expect(Date.parse(ad.expiresAt)).toBeGreaterThan(Date.parse(due.expiresAt));
  expect((await renew(due)).error.message).toMatch('every 48 hours');
  expect((await renew(expired)).error.message).toMatch('Only a live posting');
});

test('approveAfterMs approves what is still pending', () => {
  jest.useFakeTimers();
  const ledger = createLedger(createBoard(site.url, () => []));
  const desk = createDesk(ledger, 5000);
  desk.post(fresh.email, requestFor());
  ledger.setState(desk.post(fresh.email, requestFor()).id, 'deleted');
  jest.advanceTimersByTime(5000);
  jest.useRealTimers();
  expect(ledger.adsOf(fresh.email).map(ad => ad.state)).toEqual([
    'deleted',
    'active',
  ]);
});
