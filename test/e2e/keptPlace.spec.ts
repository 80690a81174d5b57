import { markAds } from '../support/browsing';
import {
  adsInView,
  atRest,
  columnsOf,
  crossOff,
  openNumberedAds,
  scrollTo,
} from '../support/pencil';
import { type Reader, VIEWPORTS } from '../support/reader';
import { expect, test } from './fixtures';

const tag = { tag: '@browse' };
const lotOf = ({ title }) => Number(/\d+/.exec(title));
const topLot = async (reader: Reader) =>
  Math.min(...(await adsInView(reader)).map(lotOf));
const expectInTopRow = async (reader: Reader, lot: number) => {
  await atRest(reader);
  await expect
    .poll(async () => {
      const ad = await reader.ads(`Lot ${lot},`).boundingBox();
      return (
        Math.abs(ad.y - (await columnsOf(reader).boundingBox()).y) / ad.height
      );
    })
    .toBeLessThanOrEqual(1);
};

test.beforeEach(async ({ reader, site }) => {
  await openNumberedAds(reader, site);
  for (const offset of [600, 1200, 1800]) {
    await scrollTo(reader, offset);
  }
});

test('turning the device keeps the place', tag, async ({ reader }) => {
  const lot = await topLot(reader);
  expect(lot).toBeGreaterThan(20);
  for (const [viewport, columns] of [
    [VIEWPORTS.phoneOnItsSide, 4],
    [VIEWPORTS.phone, 2],
  ] as const) {
    await reader.page.setViewportSize(viewport);
    await expect
      .poll(async () => new Set((await adsInView(reader)).map(ad => ad.x)).size)
      .toBe(columns);
    await expectInTopRow(reader, lot);
  }
});

test(
  'coming back from an ad or another tab finds the page as it was left',
  tag,
  async ({ reader }) => {
    const before = await adsInView(reader);
    await reader.ads(before[4].title).tap();
    await reader.button('Back').tap();
    await expect.poll(() => adsInView(reader)).toEqual(before);
    await reader.tab('Favorites').tap();
    await reader.tab('Front Page').tap();
    await atRest(reader);
    expect(await adsInView(reader)).toEqual(before);
  },
);

test(
  'the columns close up over hidden ads without losing the place',
  tag,
  async ({ reader, site }) => {
    const lot = await topLot(reader);
    await markAds(
      reader,
      site.controls.listings('sfbay').slice(lot - 15, lot + 2),
      'crossed',
    );
    await reader.page.getByRole('checkbox', { name: 'Hide crossed-off' }).tap();
    await expectInTopRow(reader, lot + 2);

    const before = await adsInView(reader);
    await crossOff(reader, reader.ads(before[5].title));
    await expect(reader.ads(before[5].title)).toHaveCount(0);
    await atRest(reader);
    expect((await adsInView(reader)).slice(0, 5)).toEqual(before.slice(0, 5));

    await reader.button('Undo').tap();
    await expect.poll(() => adsInView(reader)).toEqual(before);
  },
);
