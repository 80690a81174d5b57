import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import {
  categoriesReplySchema,
  regionsReplySchema,
} from '../../../contract/site';
import { siteForEachTest } from '../../../test/support/standInSite';

const { site, call, search } = siteForEachTest();
const categoriesOf = async regionId =>
  categoriesReplySchema.parse(await call(`GET /regions/${regionId}/categories`))
    .categories;
const textAt = async (url, init?) => (await fetch(url, init)).text();

test('lists over 100 regions, some with their own currency', async () => {
  const { regions } = regionsReplySchema.parse(await call('GET /regions'));
  expect(new Set(regions.map(region => region.id)).size).toBeGreaterThan(100);
  expect(regions).toContainEqual(
    expect.objectContaining({
      id: 'saopaulo',
      name: 'São Paulo',
      currency: 'BRL',
    }),
  );
  expect((await search({}, 'atlantis')).status).toBe(404);
});

test('categories differ by region, and their counts are what a search finds', async () => {
  const small = await categoriesOf('bend');
  expect(small.length).toBeLessThan((await categoriesOf('seattle')).length);
  for (const { code, count } of small) {
    expect((await search({ category: code, limit: 1 }, 'bend')).total).toBe(
      count,
    );
  }
});

test('finds an ad of a region not yet read, until it is removed', async () => {
  const id = 'bend-7100003';
  expect((await call(`GET /listings/${id}`)).listing.regionId).toBe('bend');
  const { url } = site.controls.removeAd(id);
  expect((await call(`GET /listings/${id}`)).error.code).toBe('not_found');
  expect((await fetch(url)).status).toBe(404);
  site.controls.restoreAd(id);
  expect((await call(`GET /listings/${id}`)).status).toBe(200);
});

test('relays one requestId once, and nothing where there is no relay', async () => {
  const { id } = site.controls.addAd();
  const reply = {
    requestId: randomUUID(),
    fromName: '',
    fromEmail: 'buyer@example.com',
    message: 'Still there?',
  };
  const send = () => call(`POST /listings/${id}/replies`, reply);
  await send();
  expect((await send()).status).toBe(204);
  expect(site.controls.replies).toEqual([{ ...reply, listingId: id }]);
  site.controls.setRelay(id, false);
  expect((await call(`GET /listings/${id}/contact`)).relay).toBe(false);
  expect((await send()).error.code).toBe('unsupported');
});

test("serves an ad's pictures as JPEG", async () => {
  const response = await fetch(site.controls.addAd().imageUrls.at(-1));
  expect(
    await sharp(Buffer.from(await response.arrayBuffer())).metadata(),
  ).toMatchObject({ format: 'jpeg', width: 960 });
});

test('an ad added on the control page stays text on every page', async () => {
  const title = '"><b>Desk</b> & chair';
  const body = new URLSearchParams({
    action: 'add',
    categoryCode: 'furniture',
    title,
    price: '40',
  });
  const controlPage = await textAt(`${site.url}/?regionId=bend`, {
    method: 'POST',
    body,
  });
  const [ad] = site.controls.listings('bend');
  expect(ad).toMatchObject({ title, price: 40 });
  for (const page of [controlPage, await textAt(ad.url)]) {
    expect(page).toContain('&quot;&gt;&lt;b&gt;Desk&lt;/b&gt; &amp; chair');
    expect(page).not.toContain('<b>');
  }
});
