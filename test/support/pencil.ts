/** Drawing on a page of classifieds. */

import type { Locator } from '@playwright/test';
import type { Reader } from './reader';
import { ovalIn, zedIn } from './strokes';

export const circle = async (reader: Reader, ad: Locator) =>
  reader.finger.draw(ovalIn(await ad.boundingBox(), { steps: 28 }));

export const crossOff = async (reader: Reader, ad: Locator) => {
  const box = await ad.boundingBox();
  await reader.finger.draw(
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
