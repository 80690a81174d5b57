/** A Z is three segments: right, then down-left, then right. */

import { maxBy, range } from 'es-toolkit';
import {
  boundsOf,
  gapBetween,
  headingOf,
  type Point,
  type Stroke,
} from './geometry';

/** Width over height. Anything narrower is a scroll that wandered. */
const MIN_ASPECT = 0.35;

// The rest is measured with the stroke fitted to a unit square.
const MIN_BAR_WIDTH = 0.22;
const MIN_BASE_WIDTH = 0.35;
const MAX_BAR_RISE = 55;
const MAX_BAR_FALL = 35;
const MIN_DROP = 0.25;
const MIN_DIAGONAL_RETURN = 0.05;
/** How far a segment may bow from the line between its ends. */
const MAX_BOW = 0.26;
/** The share of the stroke that a finger landing or lifting may add at one end. */
const MAX_HOOK = 0.16;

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

const endsOf = (segment: Stroke): [Point, Point] => [
  segment[0]!,
  segment[segment.length - 1]!,
];

const isStraight = (segment: Stroke): boolean => {
  const [from, to] = endsOf(segment);
  const bowAt = ({ x, y }: Point): number =>
    Math.abs((to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x)) /
    gapBetween(from, to);
  return segment.every(point => bowAt(point) <= MAX_BOW);
};

/** Tells a Z from a question mark or a looped l, which make the same turns. */
const liesOver = (top: Stroke, bottom: Stroke): boolean => {
  const [topLeft, topRight] = endsOf(top);
  const [bottomLeft, bottomRight] = endsOf(bottom);
  return (
    bottomLeft.y - topLeft.y >= MIN_DROP &&
    bottomRight.y - topRight.y >= MIN_DROP &&
    bottomRight.x - bottomLeft.x >= MIN_BASE_WIDTH
  );
};

const goesRight = (segment: Stroke): boolean => {
  const [from, to] = endsOf(segment);
  const heading = headingOf(from, to);
  return (
    to.x - from.x >= MIN_BAR_WIDTH &&
    heading >= -MAX_BAR_RISE &&
    heading <= MAX_BAR_FALL
  );
};

const goesDownLeft = (segment: Stroke): boolean => {
  const [from, to] = endsOf(segment);
  return to.y - from.y >= MIN_DROP && from.x - to.x >= MIN_DIAGONAL_RETURN;
};

/** Takes a cleaned stroke. */
export const isZed = (stroke: Stroke): boolean => {
  const { width, height } = boundsOf(stroke);
  if (width < MIN_ASPECT * height) {
    return false;
  }
  const square = toUnitSquare(stroke);
  const [start, topRight, bottomLeft, finish] = cornersOf(square);
  const top = square.slice(start, topRight + 1);
  const diagonal = square.slice(topRight, bottomLeft + 1);
  const bottom = square.slice(bottomLeft, finish + 1);
  const longerHook = Math.max(start, square.length - 1 - finish);
  return (
    longerHook <= MAX_HOOK * square.length &&
    goesRight(top) &&
    goesDownLeft(diagonal) &&
    goesRight(bottom) &&
    liesOver(top, bottom) &&
    [top, diagonal, bottom].every(isStraight)
  );
};
