/** SVG paths that look drawn by hand. */

import { sumBy } from 'es-toolkit';
import type { MarkKind } from '../../../contract';
import { resample } from './clean';
import {
  gapBetween,
  mapSteps,
  partWay,
  type Point,
  type Stroke,
} from './geometry';

/** Marks are drawn at the size of a usual ad, and stretched to each one. */
export const MARK_SIZE = { width: 200, height: 120 };

const HANDS = 8;
/** Two would be an ellipse, which cuts through the corners of the type. */
const RING_SQUARENESS = 3.7;
/** The width that pressure adds to each side of a line. */
const SWELL = 0.85;

const written = ({ x, y }: Point): string => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** A smooth line that follows one point or more. */
export const curveThrough = (stroke: Stroke): string =>
  [
    `M${written(stroke[0]!)}`,
    ...mapSteps(
      stroke,
      (from, to) => `Q${written(from)} ${written(partWay(from, to, 0.5))}`,
    ),
    `L${written(stroke[stroke.length - 1]!)}`,
  ].join('');

/** The outline of a line that lands lightly, bears down unevenly and trails off. */
const withPressure = (stroke: Stroke, hand: number): string => {
  const edge = (side: number): Point[] =>
    stroke.map((point, index) => {
      const share = index / (stroke.length - 1);
      const pressure =
        Math.sqrt(4 * share * (1 - share)) *
        (0.8 + 0.3 * Math.sin(11 * share + hand));
      const before = stroke[index - 1] ?? point;
      const after = stroke[index + 1] ?? point;
      const reach = (side * SWELL * pressure) / gapBetween(before, after);
      return {
        x: point.x - (after.y - before.y) * reach,
        y: point.y + (after.x - before.x) * reach,
      };
    });
  return `${curveThrough([...edge(1), ...edge(-1).reverse()])}Z`;
};

/** Between -1 and 1, and always the same for one trait of one hand. */
const quirk = (hand: number, trait: number): number =>
  Math.sin(2.4 * (hand + 1) * trait + trait);

/** From a square that runs from -1 to 1. */
const toMarkSize = ({ x, y }: Point): Point => ({
  x: ((x + 1) * MARK_SIZE.width) / 2,
  y: ((y + 1) * MARK_SIZE.height) / 2,
});

/** Starts inside itself at the top, and runs on past where it began. */
const ringBy = (hand: number): Point[] => {
  const steps = 44;
  const start = -1.75 + 0.25 * quirk(hand, 1);
  const sweep = 2 * Math.PI + 0.6 + 0.15 * quirk(hand, 2);
  return Array.from({ length: steps + 1 }, (_, step) => {
    const share = step / steps;
    const angle = start + sweep * share;
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    const edge =
      (Math.abs(cos) ** RING_SQUARENESS + Math.abs(sin) ** RING_SQUARENESS) **
      (-1 / RING_SQUARENESS);
    const leadIn = 0.11 * Math.max(0, 1 - (7 * share) ** 2);
    const wobble = 0.014 * Math.sin(3 * angle + 2 * hand);
    const reach = edge * (0.95 - leadIn + wobble);
    return {
      x: reach * (cos - 0.02 * sin),
      y: reach * (sin + 0.035 * quirk(hand, 3) * cos),
    };
  });
};

const zedBy = (hand: number): Point[] => {
  const corners = [
    { x: -0.76, y: -0.56 },
    { x: 0.76, y: -0.64 },
    { x: -0.74, y: 0.62 },
    { x: 0.78, y: 0.54 },
  ].map(({ x, y }, corner) => ({
    x: x + 0.04 * quirk(hand, corner + 1),
    y: y + 0.05 * quirk(hand, corner + 5),
  }));
  const steps = 12;
  const segments = mapSteps(corners, (from, to) =>
    resample([from, to], steps + 1)
      .map(({ x, y }, step) => ({
        x,
        y: y - 0.045 * Math.sin((Math.PI * step) / steps),
      }))
      .slice(1),
  );
  return [corners[0]!, ...segments.flat()];
};

const DRAWN_BY = { favorite: ringBy, crossed: zedBy };
const paths: Record<MarkKind, string[]> = { favorite: [], crossed: [] };

/** Neighbouring ads get different hands, and an ad keeps its own. */
export const markPath = (kind: MarkKind, listingId: string): string => {
  const hand = sumBy([...listingId], letter => letter.charCodeAt(0)) % HANDS;
  return (paths[kind][hand] ??= withPressure(
    DRAWN_BY[kind](hand).map(toMarkSize),
    hand,
  ));
};
