/** Plane geometry for strokes. As on a screen, y grows downward. */

import { meanBy, sum } from 'es-toolkit';

export interface Point {
  x: number;
  y: number;
}

export type Stroke = readonly Point[];

export interface Size {
  width: number;
  height: number;
}

export type Box = Point & Size;

export const gapBetween = (from: Point, to: Point): number =>
  Math.hypot(to.x - from.x, to.y - from.y);

/** In degrees: 0 is right and 90 is down. */
export const headingOf = (from: Point, to: Point): number =>
  (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;

/** The shorter way from one heading to another. Clockwise is positive. */
export const turnBetween = (from: number, to: number): number =>
  ((to - from + 540) % 360) - 180;

/** Of a triangle. Clockwise is positive. */
export const areaOf = (a: Point, b: Point, c: Point): number =>
  ((b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x)) / 2;

/** Measures each item against the one after it. */
export const mapSteps = <Item, Result>(
  items: readonly Item[],
  measure: (from: Item, to: Item) => Result,
): Result[] => items.slice(1).map((to, index) => measure(items[index]!, to));

export const lengthOf = (stroke: Stroke): number =>
  sum(mapSteps(stroke, gapBetween));

export const boundsOf = (stroke: Stroke): Box => {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of stroke) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
};

export const middleOf = ({ x, y, width, height }: Box): Point => ({
  x: x + width / 2,
  y: y + height / 2,
});

export const centroidOf = (stroke: Stroke): Point => ({
  x: meanBy(stroke, point => point.x),
  y: meanBy(stroke, point => point.y),
});

export const partWay = (from: Point, to: Point, share: number): Point => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});
