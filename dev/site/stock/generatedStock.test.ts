import { groupBy, uniq } from 'es-toolkit';
import { listingSchema } from '../../../contract';
import { siteForEachTest } from '../../../test/support/standInSite';
import { categories } from '../categories';
import { renderPicture } from '../pictures/render';
import { requireRegion } from '../regions';
import { review } from '../selling/review';
import { copyFor } from './copyBook';
import { createDice } from './dice';
import { generatedStock } from './generatedStock';
import { writeAd } from './writeAd';

const { site } = siteForEachTest();

test.each(categories)(
  "$code ads are finished, and pass the site's own review",
  ({ code }) => {
    const dice = createDice(code);
    for (let count = 0; count < 100; count++) {
      const ad = writeAd(code, requireRegion('london'), dice);
      expect(`${ad.title} ${ad.body}`).not.toMatch(/[<>|$]|\.\.| {2}/);
      expect(review({ ...ad, locationText: '' })).toEqual([]);
    }
  },
);

test('every picture that the copy names can be drawn', async () => {
  const items = categories.flatMap(({ code }) => copyFor(code).items);
  for (const subject of uniq(
    items.flatMap(item => item.picture?.split(' ') ?? []),
  )) {
    const jpeg = await renderPicture({
      subject,
      color: 'blue',
      backdrop: 0,
      shot: 0,
    });
    expect(jpeg.length).toBeGreaterThan(5000);
  }
});

test('a region is written the same way every time', () => {
  const region = requireRegion('bend');
  expect(generatedStock({ ...region })).toEqual(generatedStock({ ...region }));
});

test('the stock keeps to the contract, and has the gaps of real ads', () => {
  const ads = listingSchema.array().parse(site.controls.listings('tokyo'));
  for (const gap of [
    { price: null, categoryCode: 'cars' },
    { price: 0 },
    { lat: null },
    { neighborhood: null },
    { imageUrls: [], categoryCode: 'cars' },
  ]) {
    expect(ads).toContainEqual(expect.objectContaining(gap));
  }
});

test('the few ads that share their text share their poster', () => {
  const ads = ['sfbay', 'sacramento'].flatMap(site.controls.listings);
  const twins = Object.values(groupBy(ads, ad => ad.title + ad.body)).filter(
    group => group.length > 1,
  );
  expect(twins.length).toBeLessThan(ads.length / 100);
  expect(twins.filter(([a, b]) => a.posterKey !== b.posterKey)).toEqual([]);
  expect(twins.some(([a, b]) => a.regionId === b.regionId)).toBe(true);
  expect(twins.some(([a, b]) => a.regionId !== b.regionId)).toBe(true);
});
