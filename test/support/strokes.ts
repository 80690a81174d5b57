/** Synthetic finger strokes. */

import { resample } from '../../src/rules/strokes/clean';
import {
  middleOf,
  type Box,
  type Point,
} from '../../src/rules/strokes/geometry';

const along = (steps: number, at: (share: number) => Point) =>
  Array.from({ length: steps + 1 }, (_, step) => at(step / steps));

/** Angles are in degrees from the right-hand tip, and a positive sweep is clockwise. */
export const ovalIn = (
  box: Box,
  { from = -90, sweep = 360, steps = 36 } = {},
) =>
  along(steps, share => {
    const angle = ((from + sweep * share) * Math.PI) / 180;
    return {
      x: middleOf(box).x + (box.width / 2) * Math.cos(angle),
      y: middleOf(box).y + (box.height / 2) * Math.sin(angle),
    };
  });

/** Straight lines through corners that are given as shares of the box. */
export const linesIn = (box: Box, corners: number[][], steps = 30) =>
  resample(
    corners.map(([across, down]) => ({
      x: box.x + across * box.width,
      y: box.y + down * box.height,
    })),
    steps + 1,
  );

export const zedIn = (box: Box, steps = 30) =>
  linesIn(
    box,
    [
      [0, 0],
      [1, 0],
      [0, 1],
      [1, 1],
    ],
    steps,
  );

/** A thumb's swipe: `bow` is how far its arc leaves the straight line. */
export const swipeFrom = (
  start: Point,
  { right = 0, down = 0, bow = 0, steps = 20 },
) =>
  along(steps, share => ({
    x: start.x + right * share + 4 * bow * share * (1 - share),
    y: start.y + down * share,
  }));

/** A thumb going up and down. It comes back `spread` to one side of the way it went. */
export const scrubFrom = (
  start: Point,
  { down = 200, lean = 0, spread = 0, passes = 2 },
) =>
  along(passes * 16, share => {
    const phase = share * passes * Math.PI;
    const reach = (down * (1 - Math.cos(phase))) / 2;
    return {
      x: start.x + lean * reach + (spread / 2) * Math.sin(phase),
      y: start.y + reach,
    };
  });

/** As a digitizer that reports only multiples of `grid` would see the stroke. */
export const jagged = (stroke: Point[], grid: number) =>
  stroke.map(({ x, y }) => ({
    x: Math.round(x / grid) * grid,
    y: Math.round(y / grid) * grid,
  }));

export const slanted = (stroke: Point[], lean: number) =>
  stroke.map(({ x, y }) => ({ x: x - lean * y, y }));
