/** A circle turns through 300° and comes back to within 25% of its diagonal. */

import { sum } from 'es-toolkit';
import {
  areaOf,
  boundsOf,
  gapBetween,
  headingOf,
  mapSteps,
  turnBetween,
  type Stroke,
} from './geometry';
import { fitOval, makeRound } from './oval';

const MIN_TURN = 300;
const FULL_TURN = 360;
const MAX_GAP = 0.25;

/** Short radius over long. A thumb that scrubs up and down leaves a thinner loop. */
const MIN_GIRTH = 0.36;
/** A loop that lies level is no scroll, and one around a line of type is very thin. */
const MIN_LEVEL_GIRTH = 0.1;
const MAX_LEVEL_TILT = Math.PI / 8;

/** The share of its oval that a loop encloses: a ring all, and an x, an e or a looped l up to 0.75. */
const MIN_FILL = 0.82;

const CENTRE = { x: 0, y: 0 };

/** Any lap may close the loop, so a lead-in or an overshoot does no harm. Zero if none does. */
const largestLoopArea = (rounded: Stroke, sweeps: number[]): number => {
  const { width, height } = boundsOf(rounded);
  const widestGap = MAX_GAP * Math.hypot(width, height);
  const bearings = rounded.map(point => headingOf(CENTRE, point));
  const turns = mapSteps(bearings, turnBetween);
  let largest = 0;
  rounded.forEach((start, first) => {
    let [turned, swept] = [0, 0];
    for (
      let step = first;
      step < turns.length && Math.abs(turned) < FULL_TURN;
      step += 1
    ) {
      const end = rounded[step + 1]!;
      turned += turns[step]!;
      swept += sweeps[step]!;
      if (Math.abs(turned) >= MIN_TURN && gapBetween(start, end) <= widestGap) {
        const area = swept + areaOf(CENTRE, end, start);
        largest = Math.max(largest, Math.abs(area));
      }
    }
  });
  return largest;
};

/** The area swept the wrong way round, as by the stem of an a. */
const backtrackOf = (sweeps: number[]): number =>
  (sum(sweeps.map(Math.abs)) - Math.abs(sum(sweeps))) / 2;

/**
 * Takes a cleaned stroke. It is judged made round, with the turn measured about
 * its centre, so that an oval counts whatever its slant, width or starting point.
 */
export const isCircle = (stroke: Stroke): boolean => {
  const { shortRadius, longRadius, tilt } = fitOval(stroke);
  const girth = shortRadius / longRadius;
  const minGirth =
    Math.abs(tilt) <= MAX_LEVEL_TILT ? MIN_LEVEL_GIRTH : MIN_GIRTH;
  if (girth < minGirth) {
    return false;
  }
  const rounded = makeRound(stroke);
  const sweeps = mapSteps(rounded, (from, to) => areaOf(CENTRE, from, to));
  const fill =
    (largestLoopArea(rounded, sweeps) - backtrackOf(sweeps)) / Math.PI;
  // A scrub that drifts sideways has a stout oval, but each of its loops is thin.
  return fill >= MIN_FILL && fill * girth >= minGirth;
};
