/** Real touch events, sent through Chromium's input pipeline so that they scroll as a finger would. */

import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

export const line = (from: Point, to: Point, steps = 12) =>
  Array.from({ length: steps + 1 }, (_, step) => ({
    x: from.x + ((to.x - from.x) * step) / steps,
    y: from.y + ((to.y - from.y) * step) / steps,
  }));

export const middleOf = async (target: Locator) => {
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

export const fingerOn = async (page: Page) => {
  const session = await page.context().newCDPSession(page);
  const send = (type, points: Point[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });

  const finger = {
    down: (...points: Point[]) => send('touchStart', points),
    move: (...points: Point[]) => send('touchMove', points),
    up: () => send('touchEnd', []),

    /** One path for each finger, all of one length. */
    draw: async (...paths: Point[][]) => {
      await finger.down(...paths.map(path => path[0]));
      for (let step = 1; step < paths[0].length; step += 1) {
        await finger.move(...paths.map(path => path[step]));
      }
      await finger.up();
    },

    swipeLeft: async (target: Locator) => {
      const { x, y, width, height } = await target.boundingBox();
      const level = y + Math.min(height / 2, 40);
      await finger.draw(
        line({ x: x + width * 0.85, y: level }, { x: x + 4, y: level }),
      );
    },

    /** Keeps the finger down until `shown` appears. */
    longPress: async (target: Locator, shown: Locator) => {
      await finger.down(await middleOf(target));
      await shown.waitFor();
      await finger.up();
    },

    pinch: ({ x, y }: Point, fromGap: number, toGap: number) =>
      finger.draw(
        ...[-0.5, 0.5].map(side =>
          line({ x: x + side * fromGap, y }, { x: x + side * toGap, y }),
        ),
      ),
  };
  return finger;
};
