import { range } from 'es-toolkit';
import { line, middleOf } from '../support/finger';
import {
  adsInView,
  atRest,
  columnsOf,
  lot,
  marksOf,
  offsetOf,
  openNumberedAds,
  scrollTo,
} from '../support/pencil';
import { ovalIn, scrubFrom, swipeFrom } from '../support/strokes';
import { expect, test } from './fixtures';

const tag = { tag: '@pen' };

test.beforeEach(({ reader, site }) => openNumberedAds(reader, site));

test(
  'swipes and scrubbing scroll the page and leave no trace',
  tag,
  async ({ reader }) => {
    const { finger, page } = reader;
    const thumb = { x: 250, y: 650 };
    for (const [start, ...path] of [
      swipeFrom(thumb, { down: -300, steps: 10 }),
      swipeFrom(thumb, { down: -350, right: 110, bow: -30, steps: 14 }),
      scrubFrom(thumb, { down: -250, lean: -0.2, spread: 12, passes: 3 }),
    ]) {
      const before = await atRest(reader);
      await finger.down(start);
      for (const point of path) {
        await finger.move(point);
      }
      await expect(columnsOf(reader)).toHaveCSS('overflow-y', 'auto');
      await finger.up();
      expect(await atRest(reader)).toBeGreaterThan(before + 200);
    }
    expect(await marksOf(reader)).toEqual([]);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(page).toHaveURL(/\/search/);
  },
);

test(
  'a scroll that sets off sideways still scrolls',
  tag,
  async ({ reader }) => {
    const bend = { x: 240, y: 650 };
    await reader.finger.draw([
      ...line({ x: 200, y: 650 }, bend, 4),
      ...line(bend, { x: 250, y: 300 }),
    ]);
    await expect.poll(() => offsetOf(reader)).toBeGreaterThanOrEqual(350);
    expect(await marksOf(reader)).toEqual([]);
  },
);

test('a mouse draws too, without opening the ad', tag, async ({ reader }) => {
  const { mouse } = reader.page;
  const { x, y } = await middleOf(lot(reader, 3));
  const ring = ovalIn(
    { x: x - 50, y: y - 22, width: 100, height: 44 },
    { steps: 20 },
  );
  await mouse.move(ring[0].x, ring[0].y);
  await mouse.down();
  for (const point of ring) {
    await mouse.move(point.x, point.y);
  }
  await mouse.up();
  await expect(lot(reader, 3).getByTestId('ring')).toBeVisible();
  await expect(reader.page).toHaveURL(/\/search/);
});

for (const [width, height] of [
  [170, 120],
  [90, 70],
]) {
  for (const [way, sweep] of [
    ['clockwise', 360],
    ['anticlockwise', -360],
  ] as const) {
    test(
      `the 48 circles: ${width} by ${height}, ${way}, from each hour of the clock`,
      tag,
      async ({ reader }) => {
        const offset = await scrollTo(reader, 600);
        const ads = await adsInView(reader);
        for (const hour of range(12)) {
          const ad = ads[4 + (hour % 4)];
          const box = {
            x: ad.x + (ad.width - width) / 2,
            y: ad.y + (ad.height - height) / 2,
            width,
            height,
          };
          await reader.finger.draw(
            ovalIn(box, { from: 30 * hour, sweep, steps: 20 }),
          );
          await expect
            .poll(() => marksOf(reader))
            .toEqual([`favorite ${ad.title}`]);
          expect(await atRest(reader)).toBe(offset);
          await reader.page.evaluate(() => {
            const { marks } = globalThis.redPencil.library;
            marks.clear(...marks.store.getState().byId.keys());
          });
        }
      },
    );
  }
}
