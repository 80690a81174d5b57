/** A Z is three segments: right, then down-left, then right. */

import { maxBy, range } from 'es-toolkit';
import {
  areaOf,
  boundsOf,
  gapBetween,
  headingOf,
  mapSteps,
  type Point,
  type Stroke,
} from './geometry';

/** Width over height. Anything narrower is a scroll that wandered. */
const MIN_ASPECT = 0.35;
/** In degrees from level. */
const MAX_BAR_TILT = 40;

// The rest is measured with the stroke fitted to a unit square.
const MIN_TOP_WIDTH = 0.2;
/** A question mark makes a Z's turns, but ends in a shorter foot. */
const MIN_BASE_WIDTH = 0.37;
/** From each end of the top down to the base. A looped l makes a Z's turns without it. */
const MIN_DROP = 0.2;
/** How far a segment may bow from the line between its ends. */
const MAX_BOW = 0.3;
/** The share of the stroke that a finger landing or lifting may add at one end. */
const MAX_HOOK = 0.2;

const toUnitSquare = (stroke: Stroke): Point[] => {
  const box = boundsOf(stroke);
  return stroke.map(({ x, y }) => ({
    x: (x - box.x) / box.width,
    y: (y - box.y) / box.height,
  }));
};

/** The indexes at which a Z would start, turn, turn again and finish. */
const cornersOf = (stroke: Stroke): [number, number, number, number] => {
  const furthest = (
    from: number,
    to: number,
    reach: (point: Point) => number,
  ): number => maxBy(range(from, to + 1), index => reach(stroke[index]!))!;
  const last = stroke.length - 1;
  const topRight = furthest(0, Math.floor(last / 2), ({ x, y }) => x - y);
  const bottomLeft = furthest(topRight, last, ({ x, y }) => y - x);
  return [
    furthest(0, topRight, ({ x }) => -x),
    topRight,
    bottomLeft,
    furthest(bottomLeft, last, ({ x }) => x),
  ];
};

const isStraight = (segment: Stroke): boolean => {
  const [from, to] = [segment[0]!, segment[segment.length - 1]!];
  const widestArea = (MAX_BOW * gapBetween(from, to)) / 2;
  return segment.every(
    point => Math.abs(areaOf(from, to, point)) <= widestArea,
  );
};

/** Takes a cleaned stroke. */
export const isZed = (stroke: Stroke): boolean => {
  const { width, height } = boundsOf(stroke);
  if (width < MIN_ASPECT * height) {
    return false;
  }
  const square = toUnitSquare(stroke);
  const corners = cornersOf(square);
  const [topLeft, topRight, bottomLeft, bottomRight] = corners;
  // The tilt is taken as drawn, since squaring a wide Z would steepen its bars.
  const isBar = (from: number, to: number, minWidth: number): boolean =>
    square[to]!.x - square[from]!.x >= minWidth &&
    Math.abs(headingOf(stroke[from]!, stroke[to]!)) <= MAX_BAR_TILT;
  const liesOver = (upper: number, lower: number): boolean =>
    square[lower]!.y - square[upper]!.y >= MIN_DROP;
  const goesDownLeft = headingOf(stroke[topRight]!, stroke[bottomLeft]!) > 90;
  const longerHook = Math.max(topLeft, square.length - 1 - bottomRight);
  return (
    longerHook <= MAX_HOOK * square.length &&
    isBar(topLeft, topRight, MIN_TOP_WIDTH) &&
    goesDownLeft &&
    isBar(bottomLeft, bottomRight, MIN_BASE_WIDTH) &&
    liesOver(topLeft, bottomLeft) &&
    liesOver(topRight, bottomRight) &&
    mapSteps(corners, (from, to) => square.slice(from, to + 1)).every(
      isStraight,
    )
  );
};
