/** What would keep someone from using the screen in front. */

import axe from 'axe-core';
import type { Reader } from './reader';

/** Waits until nothing is loading and the screen has stopped moving. */
export const untilStill = ({ page }: Reader) =>
  page.waitForFunction(
    seen => {
      const { document } = globalThis;
      const busy = [
        ...document.querySelectorAll('[aria-label=Loading], [aria-busy=true]'),
      ].some(node => node.checkVisibility());
      const moving = document
        .getAnimations()
        .some(
          each =>
            each.playState === 'running' &&
            each.effect.getTiming().iterations === 1,
        );
      const html = document.body.innerHTML;
      seen.times = html === seen.html && !busy && !moving ? seen.times + 1 : 0;
      seen.html = html;
      return seen.times >= 2;
    },
    { html: '', times: 0 },
    { polling: 150 },
  );

export const seriousViolations = async ({ page }: Reader) => {
  await page.evaluate(`globalThis.axe ? 0 : (() => { ${axe.source} })()`);
  const { violations } = await page.evaluate(() =>
    globalThis.axe.run({
      resultTypes: ['violations'],
      iframes: false,
      preload: false,
    }),
  );
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 120)}`),
    );
};

export const smallTargets = ({ page }: Reader) =>
  page
    .locator(
      'button, input, textarea, [role=tab], [role=checkbox], [role=radio], [role=switch], [role=link]',
    )
    .filter({ visible: true })
    .evaluateAll(controls =>
      controls
        .filter(
          control => Math.min(control.offsetWidth, control.offsetHeight) < 44,
        )
        .map(control => control.ariaLabel ?? control.innerText),
    );

/** Text that runs past the side of the window or is cut off by a box that does not scroll. */
export const clippedText = ({ page }: Reader) =>
  page
    .locator('[dir=auto]:not(input, textarea, [aria-hidden=true] *)')
    .filter({ visible: true })
    .evaluateAll(texts => {
      const isClipped = text => {
        const range = globalThis.document.createRange();
        range.selectNodeContents(text);
        const [ink, line] = [
          range.getBoundingClientRect(),
          text.getBoundingClientRect(),
        ];
        const scrolls = { x: false, y: false };
        for (let box = text; box; box = box.parentElement) {
          const { overflowX, overflowY } = globalThis.getComputedStyle(box);
          const edge = box.getBoundingClientRect();
          scrolls.x ||= overflowX === 'auto';
          scrolls.y ||= overflowY === 'auto';
          const pastSide =
            Math.min(ink.right, line.left + text.scrollWidth) >
              edge.right + 2 || ink.left < edge.left - 2;
          // A face's own box is a little taller than a tight line.
          const pastEnd =
            ink.bottom > edge.bottom + 6 || ink.top < edge.top - 6;
          if (
            (pastSide && !scrolls.x && overflowX !== 'visible') ||
            (pastEnd && !scrolls.y && overflowY !== 'visible')
          ) {
            return true;
          }
        }
        return false;
      };
      return texts
        .filter(text => text.innerText && isClipped(text))
        .map(text => text.innerText);
    });
