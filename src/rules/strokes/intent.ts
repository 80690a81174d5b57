/** Tells a drawing from a scroll while the finger is still moving. */

import { sum } from 'es-toolkit';
import { resample } from './clean';
import {
  boundsOf,
  gapBetween,
  headingOf,
  lengthOf,
  mapSteps,
  turnBetween,
  type Box,
  type Stroke,
} from './geometry';

// Lengths are in points and angles in degrees.
const SIDEWAYS_WIDTH = 22;
const SIDEWAYS_ASPECT = 1.5;

/** Within these lengths a ring of any ad's size curls, and the arc of a thumb does not. */
const CURL_LENGTHS = [40, 60, 85];
const MIN_CURL = 28;
/** A curl bends all along. A hook or a reversal bends in one place. */
const MIN_BEND = 5;
const MAX_BEND = 50;
/** Taking back a longer scroll for a curl at its end would throw the page. */
const MAX_CURL_HEIGHT = 95;

const LOOP_WIDTH = 70;
const LOOP_ASPECT = 0.6;

const RUN_LENGTH = 90;
const MAX_RUN_CURL = 12;
const MAX_RUN_ASPECT = 0.45;

/** The turns between the four quarters of the stroke's last stretch. None if the stroke is shorter. */
const bendsOfLast = (stroke: Stroke, length: number): number[] => {
  let covered = 0;
  for (let from = stroke.length - 2; from >= 0; from -= 1) {
    covered += gapBetween(stroke[from]!, stroke[from + 1]!);
    if (covered >= length) {
      const quarters = resample(stroke.slice(from), 5);
      return mapSteps(mapSteps(quarters, headingOf), turnBetween);
    }
  }
  return [];
};

const isCurl = (bends: number[]): boolean => {
  const way = Math.sign(sum(bends));
  return (
    way * sum(bends) >= MIN_CURL &&
    bends.every(bend => way * bend >= MIN_BEND && way * bend <= MAX_BEND)
  );
};

const goesSideways = ({ width, height }: Box): boolean =>
  width >= SIDEWAYS_WIDTH && width >= SIDEWAYS_ASPECT * height;

const curls = (stroke: Stroke, { height }: Box): boolean =>
  height <= MAX_CURL_HEIGHT &&
  CURL_LENGTHS.some(length => isCurl(bendsOfLast(stroke, length)));

/** A thumb that scrubs comes back along its own track. A loop comes back far to one side of it. */
const loopsBack = (stroke: Stroke, { width, height }: Box): boolean => {
  const tip = stroke[stroke.length - 1]!;
  const outward = stroke.findIndex(
    (point, index) =>
      index > 0 && (point.y - tip.y) * (stroke[index - 1]!.y - tip.y) <= 0,
  );
  return (
    width >= LOOP_ASPECT * height &&
    Math.abs((stroke[outward] ?? tip).x - tip.x) >= LOOP_WIDTH
  );
};

export const looksLikeDrawing = (stroke: Stroke): boolean => {
  const box = boundsOf(stroke);
  return goesSideways(box) || curls(stroke, box) || loopsBack(stroke, box);
};

/** Whether a stroke that began like a drawing has straightened into a scroll. */
export const looksLikeScrolling = (stroke: Stroke): boolean => {
  const { width, height } = boundsOf(stroke);
  return (
    height >= RUN_LENGTH &&
    width <= MAX_RUN_ASPECT * height &&
    Math.abs(sum(bendsOfLast(stroke, RUN_LENGTH))) <= MAX_RUN_CURL
  );
};

/** Whether a finished stroke spent most of its length going one way, up or down. */
export const isVerticalSwipe = (stroke: Stroke): boolean =>
  Math.abs(stroke[stroke.length - 1]!.y - stroke[0]!.y) >
  0.75 * lengthOf(stroke);
