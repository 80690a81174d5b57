import fc from 'fast-check';
import {
  jagged,
  ovalIn,
  scrubFrom,
  swipeFrom,
  zedIn,
} from '../../../test/support/strokes';
import { boundsOf, type Point } from './geometry';
import {
  isVerticalSwipe,
  looksLikeDrawing,
  looksLikeScrolling,
} from './intent';

const ad = { x: 20, y: 300, width: 170, height: 110 };
const seeded = { seed: 3, numRuns: 200 };
const between = (min: number, max: number) => fc.integer({ min, max });
const asItGrows = (stroke: Point[]) =>
  stroke.map((_, index) => stroke.slice(0, index + 1));

test('a ring around an ad is known for a drawing before it is 65 points tall', () => {
  fc.assert(
    fc.property(between(0, 359), fc.constantFrom(360, -360), (from, sweep) => {
      const stages = asItGrows(jagged(ovalIn(ad, { from, sweep }), 0.5));
      expect(boundsOf(stages.find(looksLikeDrawing)!).height).toBeLessThan(65);
      expect(stages.some(looksLikeScrolling)).toBe(false);
    }),
    seeded,
  );
});

test('a Z is known by its top bar', () => {
  const stages = asItGrows(zedIn(ad));
  expect(boundsOf(stages.find(looksLikeDrawing)!).height).toBe(0);
  expect(stages.some(looksLikeScrolling)).toBe(false);
});

test('a ring too large to curl is known once it loops back', () => {
  const ring = ovalIn(
    { ...ad, width: 340, height: 420 },
    { from: -40, sweep: 200 },
  );
  expect(looksLikeDrawing(ring.slice(0, 12))).toBe(false);
  expect(looksLikeDrawing(ring)).toBe(true);
});

test('the arc of a scrolling thumb is never taken for a drawing', () => {
  fc.assert(
    fc.property(
      between(-600, 600),
      between(-50, 50),
      between(-8, 8),
      between(4, 90),
      (down, lean, bow, steps) => {
        const swipe = swipeFrom(ad, {
          down,
          right: (down * lean) / 100,
          bow: (down * bow) / 100,
          steps,
        });
        expect(asItGrows(jagged(swipe, 0.5)).some(looksLikeDrawing)).toBe(
          false,
        );
      },
    ),
    seeded,
  );
});

test('nor is a thumb that scrubs', () => {
  const scrub = fc.record({
    down: between(100, 400),
    lean: fc.constantFrom(-0.5, 0, 0.5),
    spread: between(-15, 15),
    passes: between(2, 5),
  });
  fc.assert(
    fc.property(scrub, shape => {
      expect(asItGrows(scrubFrom(ad, shape)).some(looksLikeDrawing)).toBe(
        false,
      );
    }),
    seeded,
  );
});

test('a scroll that sets off sideways is known once it straightens', () => {
  const sideways = swipeFrom(ad, { right: 30, steps: 4 });
  const whole = [...sideways, ...swipeFrom(sideways[4], { down: -130 })];
  expect(looksLikeDrawing(sideways)).toBe(true);
  expect(looksLikeScrolling(whole)).toBe(true);
  expect(isVerticalSwipe(whole)).toBe(true);
  expect(isVerticalSwipe(ovalIn(ad, { sweep: 180 }))).toBe(false);
});
