/** Drawing on a page of classifieds. */

import type { Locator } from '@playwright/test';
import type { StandInSite } from '../../dev/site';
import { MOTORCYCLES } from './browsing';
import type { Point } from './finger';
import type { Reader } from './reader';
import { ovalIn, zedIn } from './strokes';

/** Opens a page of ads of uneven heights, titled "Lot 0, ...", "Lot 1, ..." and so on. */
export const openNumberedAds = async (reader: Reader, site: StandInSite) => {
  site.controls.clearAds('sfbay');
  site.controls.addAds(150, index => ({
    title: `Lot ${index}, a motorcycle`,
    body: 'It starts and runs well. '.repeat(1 + (index % 3)),
  }));
  await reader.launch(MOTORCYCLES);
  await reader.ads('Lot 7,').waitFor();
  await atRest(reader);
};

/** Chromium swallows a tap that closely follows a stroke, as one that stops its fling. */
const drawAndSettle = async (reader: Reader, stroke: Point[]) => {
  await reader.finger.draw(stroke);
  await reader.page.getByTestId('ink').waitFor({ state: 'detached' });
  await atRest(reader);
};

export const circle = async (reader: Reader, ad: Locator) =>
  drawAndSettle(reader, ovalIn(await ad.boundingBox(), { steps: 28 }));

export const crossOff = async (reader: Reader, ad: Locator) => {
  const box = await ad.boundingBox();
  await drawAndSettle(
    reader,
    zedIn({ ...box, y: box.y + 12, height: box.height - 24 }, 18),
  );
};

export const columnsOf = (reader: Reader) =>
  reader.page.getByTestId('ad-columns').filter({ visible: true });

export const offsetOf = (reader: Reader) =>
  columnsOf(reader).evaluate(columns => columns.scrollTop);

/** Resolves, with the offset, once the page has lain still for ten frames. */
export const atRest = (reader: Reader) =>
  columnsOf(reader).evaluate(async columns => {
    for (let still = 0, last = -1; still < 10; last = columns.scrollTop) {
      await new Promise(requestAnimationFrame);
      still = columns.scrollTop === last ? still + 1 : 0;
    }
    return columns.scrollTop;
  });

export const scrollTo = async (reader: Reader, offset: number) => {
  await columnsOf(reader).evaluate((columns, top) => {
    columns.scrollTop = top;
  }, offset);
  return atRest(reader);
};

/** The ads that are at least partly in view, from the top down. */
export const adsInView = (reader: Reader) =>
  columnsOf(reader).evaluate(columns => {
    const frame = columns.getBoundingClientRect();
    return [...columns.querySelectorAll('[data-testid=ad]')]
      .map(ad => ({
        title: ad.firstElementChild.textContent,
        ...ad.getBoundingClientRect().toJSON(),
      }))
      .filter(ad => ad.bottom > frame.top + 1 && ad.top < frame.bottom)
      .sort((a, b) => a.top - b.top || a.left - b.left);
  });

export const lot = (reader: Reader, number: number) =>
  reader.ads(`Lot ${number},`);

/** Each mark as its kind and title. */
export const marksOf = (reader: Reader) =>
  reader.page.evaluate(() =>
    [...globalThis.redPencil.library.marks.store.getState().byId.values()].map(
      mark => `${mark.kind} ${mark.snapshot.title}`,
    ),
  );
