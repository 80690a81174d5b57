/** A circle turns through 300° and comes back to within 25% of its diagonal. */

import { meanBy, sum } from 'es-toolkit';
import {
  boundsOf,
  gapBetween,
  headingOf,
  mapSteps,
  turnBetween,
  type Stroke,
} from './geometry';
import { fitOval, makeRound, type Oval } from './oval';

const MIN_TURN = 300;
const MAX_GAP = 0.25;

/** Short radius over long. A thumb that scrubs up and down leaves a thinner loop. */
const MIN_GIRTH = 0.36;
/** A loop that lies level is no scroll, and one around a line of type is very thin. */
const MIN_LEVEL_GIRTH = 0.1;
const MAX_LEVEL_TILT = Math.PI / 8;

/** In radii. A tail such as a p's reaches further out. */
const MAX_REACH = 1.5;
/** In radii, from the innermost point to the outermost. The bar of an e needs more. */
const MAX_BAND = 1.3;
/** The share of the stroke that may go nowhere or backward, as hooks do. */
const MAX_HOOKS = 0.18;
/** In degrees around the centre, for each step of a cleaned stroke. */
const MIN_PROGRESS = 1.5;

const CENTRE = { x: 0, y: 0 };

const hasGirth = ({ shortRadius, longRadius, tilt }: Oval): boolean =>
  shortRadius / longRadius >=
  (Math.abs(tilt) <= MAX_LEVEL_TILT ? MIN_LEVEL_GIRTH : MIN_GIRTH);

const keepsToTheRing = (rounded: Stroke): boolean => {
  const radii = rounded.map(point => gapBetween(CENTRE, point));
  const reach = Math.max(...radii);
  return reach <= MAX_REACH && reach - Math.min(...radii) <= MAX_BAND;
};

const goesOneWay = (turns: number[]): boolean => {
  const way = Math.sign(sum(turns));
  return meanBy(turns, turn => Number(turn * way < MIN_PROGRESS)) <= MAX_HOOKS;
};

/** Any stretch may close the loop, so a lead-in or an overshoot does no harm. */
const closes = (stroke: Stroke, turns: number[]): boolean => {
  const { width, height } = boundsOf(stroke);
  const widestGap = MAX_GAP * Math.hypot(width, height);
  return stroke.some((start, first) => {
    let turned = 0;
    return stroke.slice(first + 1).some((end, step) => {
      turned += turns[first + step]!;
      return (
        Math.abs(turned) >= MIN_TURN && gapBetween(start, end) <= widestGap
      );
    });
  });
};

/**
 * Takes a cleaned stroke. It is judged made round, with the turn measured about
 * its centre, so that an oval counts whatever its slant, width or starting point.
 */
export const isCircle = (stroke: Stroke): boolean => {
  if (!hasGirth(fitOval(stroke))) {
    return false;
  }
  const rounded = makeRound(stroke);
  const bearings = rounded.map(point => headingOf(CENTRE, point));
  const turns = mapSteps(bearings, turnBetween);
  return keepsToTheRing(rounded) && goesOneWay(turns) && closes(rounded, turns);
};
