import { ovalIn, swipeFrom, zedIn } from '../../../test/support/strokes';
import type { Point } from '../../rules/strokes/geometry';
import { createPencil, SETTLE_MS } from './createPencil';

const ad = { x: 20, y: 300, width: 160, height: 100 };
const START = 1000;

/** A page that follows the finger for as long as it is not locked. */
const onPage = () => {
  const page = {
    at: START,
    onShape: jest.fn(),
    scrollTo: jest.fn(offset => (page.at = offset)),
  };
  const pencil = createPencil({ ...page, offset: () => page.at });
  const drag = ([first, ...rest]: Point[]) => {
    const from = page.at;
    pencil.begin({ ...first, time: 0 });
    rest.forEach((point, index) => {
      if (!pencil.store.getState().locked) {
        page.at = from - (point.y - first.y);
      }
      pencil.move({ ...point, time: 16 * (index + 1) });
    });
  };
  return { page, pencil, drag, state: pencil.store.getState };
};

const sidewaysThenUp = [
  ...swipeFrom(ad, { right: 30, steps: 3 }),
  ...swipeFrom({ x: 50, y: 300 }, { down: -200 }),
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a swipe is left entirely to the scroll view', () => {
  const { page, pencil, drag } = onPage();
  const onChange = jest.fn();
  pencil.store.subscribe(onChange);
  drag(swipeFrom(ad, { down: -280, right: 40, bow: 15 }));
  pencil.end();
  expect(page.at).toBe(START + 280);
  expect(page.scrollTo).not.toHaveBeenCalled();
  expect(onChange).not.toHaveBeenCalled();
});

test.each([
  ['circle', ovalIn(ad, { from: 180 })],
  ['z', zedIn(ad)],
])('a %s lands where the page lay at touch-down', (shape, stroke) => {
  const { page, pencil, drag, state } = onPage();
  drag(stroke);
  expect(state().ink).toHaveLength(stroke.length);
  pencil.end();
  expect(page.at).toBe(START);
  expect(page.onShape.mock.calls).toEqual([
    [shape, { x: expect.closeTo(100), y: expect.closeTo(START + 350) }],
  ]);
});

test('the page is held against a fling for a moment after a mark', () => {
  const { page, pencil, drag, state } = onPage();
  drag(ovalIn(ad));
  pencil.end();
  pencil.onScrolled((page.at += 40));
  expect(page.at).toBe(START);

  jest.advanceTimersByTime(SETTLE_MS);
  expect(state()).toMatchObject({ locked: false, ink: null });
  pencil.onScrolled((page.at += 40));
  expect(page.at).toBe(START + 40);
});

test('a drawing that follows at once is not cut short by the last one', () => {
  const { page, pencil, drag } = onPage();
  drag(ovalIn(ad));
  pencil.end();
  drag(zedIn(ad));
  jest.advanceTimersByTime(SETTLE_MS);
  pencil.end();
  expect(page.onShape).toHaveBeenCalledTimes(2);
});

test('a cancelled drawing marks nothing and frees the page', () => {
  const { page, pencil, drag, state } = onPage();
  drag(ovalIn(ad));
  pencil.cancel();
  pencil.move({ x: 0, y: 0, time: 900 });
  pencil.end();
  expect(page.onShape).not.toHaveBeenCalled();
  expect(state().locked).toBe(false);
});

test('a scroll that was taken for a drawing catches up with the finger, and glides on', () => {
  const { page, pencil, drag, state } = onPage();
  drag(sidewaysThenUp);
  expect(state()).toMatchObject({ locked: true, ink: null });
  expect(page.at).toBe(START + 200);
  pencil.end();
  expect(page.at).toBeGreaterThan(START + 350);
});

test('it does not glide if the finger rested before lifting', () => {
  const { page, pencil, drag } = onPage();
  drag(sidewaysThenUp);
  pencil.move({ x: 50, y: 100, time: 2000 });
  pencil.end();
  expect(page.at).toBe(START + 200);
});
