import fc from 'fast-check';
import {
  jagged,
  linesIn,
  ovalIn,
  scrubFrom,
  slanted,
  swipeFrom,
  zedIn,
} from '../../../test/support/strokes';
import { recognizeStroke } from './recognizeStroke';

const square = { x: 40, y: 300, width: 120, height: 120 };
const seeded = { seed: 3, numRuns: 300 };
const between = (min: number, max: number) => fc.integer({ min, max });
const tenths = (min: number, max: number) =>
  between(min * 10, max * 10).map(value => value / 10);
const anyAd = fc.record({
  x: between(0, 900),
  y: between(0, 900),
  width: between(90, 380),
  height: between(50, 160),
});

describe('a circle', () => {
  test('is found at any size, slant, starting point, direction and sampling', () => {
    const drawing = fc.record({
      box: anyAd,
      from: between(0, 359),
      sweep: between(335, 760),
      way: fc.constantFrom(1, -1),
      steps: between(18, 150),
      lean: tenths(-0.5, 0.5),
      grid: between(1, 4),
    });
    fc.assert(
      fc.property(drawing, ({ box, from, sweep, way, steps, lean, grid }) => {
        const oval = ovalIn(box, { from, sweep: way * sweep, steps });
        expect(recognizeStroke(jagged(slanted(oval, lean), grid))).toBe(
          'circle',
        );
      }),
      seeded,
    );
  });

  test('may be a thin oval around one line of type, begun at its tip', () => {
    const line = { x: 0, y: 0, width: 300, height: 30 };
    expect(recognizeStroke(ovalIn(line, { from: 180, sweep: 345 }))).toBe(
      'circle',
    );
  });

  test('may begin with a hook', () => {
    expect(recognizeStroke([{ x: 115, y: 325 }, ...ovalIn(square)])).toBe(
      'circle',
    );
  });

  test.each([
    ['a flick outward', { x: 190, y: 440 }],
    ['a curl through its middle', { x: 80, y: 360 }],
  ])('may end with %s', (_, end) => {
    expect(recognizeStroke([...ovalIn(square, { from: 0 }), end])).toBe(
      'circle',
    );
  });

  test.each([
    [180, 'none'],
    [270, 'none'],
    [300, 'none'],
    [320, 'circle'],
  ])('an arc of %i° is %s', (sweep, shape) => {
    expect(recognizeStroke(ovalIn(square, { sweep }))).toBe(shape);
  });
});

describe('a Z', () => {
  test('is found at any size, slant and sampling', () => {
    fc.assert(
      fc.property(
        anyAd,
        between(12, 150),
        tenths(-0.2, 0.5),
        between(1, 4),
        (box, steps, lean, grid) => {
          expect(
            recognizeStroke(jagged(slanted(zedIn(box, steps), lean), grid)),
          ).toBe('z');
        },
      ),
      seeded,
    );
  });

  // prettier-ignore
  test.each([
    ['hooks at both ends', [[0.2, 0.1], [0, 0], [1, 0], [0, 1], [1, 1], [0.85, 0.8]]],
    ['rising bars', [[0, 0.3], [1, 0], [0, 1], [1, 0.7]]],
    ['falling bars', [[0, 0], [1, 0.25], [0, 0.75], [1, 1]]],
    ['a short top', [[0.4, 0], [0.8, 0], [0, 1], [1, 1]]],
  ])('may have %s', (_, corners) => {
    expect(recognizeStroke(linesIn(square, corners))).toBe('z');
  });

  test('may be wide, with bars that run downhill', () => {
    const wide = { ...square, width: 300, height: 70 };
    // prettier-ignore
    const corners = [[0, 0], [0.55, 0.45], [0.1, 0.55], [1, 1]];
    expect(recognizeStroke(linesIn(wide, corners))).toBe('z');
  });
});

describe('no mark is made by', () => {
  test('a swipe in any direction', () => {
    const swipe = fc.record({
      right: between(-400, 400),
      down: between(-600, 600),
      bow: between(-60, 60),
      steps: between(1, 60),
    });
    fc.assert(
      fc.property(swipe, shape => {
        expect(recognizeStroke(jagged(swipeFrom(square, shape), 1))).toBe(
          'none',
        );
      }),
      seeded,
    );
  });

  test('a thumb that scrubs up and down', () => {
    const scrub = fc.record({
      down: between(110, 500),
      lean: tenths(-0.6, 0.6),
      spread: between(-22, 22),
      passes: between(2, 6),
    });
    fc.assert(
      fc.property(scrub, shape => {
        expect(recognizeStroke(scrubFrom(square, shape))).toBe('none');
      }),
      seeded,
    );
  });

  // prettier-ignore
  test.each([
    ['a mirrored Z', [[1, 0], [0, 0], [1, 1], [0, 1]]],
    ['a Z drawn backward', [[1, 1], [0, 1], [1, 0], [0, 0]]],
    ['a 7', [[0, 0], [1, 0], [0, 1]]],
    ['an N', [[0, 1], [0, 0], [1, 1], [1, 0]]],
    ['a stair', [[0, 0], [0.5, 0], [0.5, 1], [1, 1]]],
    ['a 3', [[0, 0], [1, 0.2], [0.2, 0.5], [1, 0.8], [0, 1]]],
    ['a V', [[0, 0], [0.5, 1], [1, 0]]],
    ['a figure of eight', [[0, 0], [1, 1], [0, 1], [1, 0], [0, 0]]],
    ['an x in one stroke', [[0, 0], [1, 1], [1, 0], [0, 1]]],
    ['a question mark', [[0.2, 0.1], [0.7, 0.1], [0.4, 0.6], [0.65, 1]]],
    ['a looped l', [[0, 1], [0.7, 0.3], [0.5, 0], [0.3, 0.3], [1, 1]]],
  ])('%s', (_, corners) => {
    expect(recognizeStroke(linesIn(square, corners))).toBe('none');
  });

  test.each([
    ['no points', []],
    ['a tap', [square]],
    ['a finger at rest', [square, square, square]],
    [
      'a finger rolling on the spot',
      ovalIn({ ...square, width: 12, height: 12 }),
    ],
  ])('%s', (_, points) => {
    expect(recognizeStroke(points)).toBe('none');
  });
});
