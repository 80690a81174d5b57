/** Takes the finger's speed and the screen's jitter out of a stroke. */

import {
  centroidOf,
  gapBetween,
  lengthOf,
  mapSteps,
  partWay,
  type Point,
  type Stroke,
} from './geometry';

const CLEAN_POINTS = 64;

/** The same path as `count` evenly spaced points. It takes two points or more. */
export const resample = (stroke: Stroke, count: number): Point[] => {
  const steps = mapSteps(stroke, gapBetween);
  const spacing = lengthOf(stroke) / (count - 1);
  let step = 0;
  let passed = 0;
  return Array.from({ length: count }, (_, index) => {
    const along = index * spacing;
    while (step < steps.length - 1 && passed + steps[step]! < along) {
      passed += steps[step]!;
      step += 1;
    }
    const share = Math.min(1, (along - passed) / (steps[step] || 1));
    return partWay(stroke[step]!, stroke[step + 1]!, share);
  });
};

/** A moving average whose window narrows towards the ends, so that they stay put. */
const smooth = (stroke: Stroke): Point[] =>
  stroke.map((_, index) => {
    const reach = Math.min(2, index, stroke.length - 1 - index);
    return centroidOf(stroke.slice(index - reach, index + reach + 1));
  });

/** A finger is already moving as it lands and still moving as it lifts, so each end is carried on a step. */
const followThrough = (stroke: Stroke): Point[] => {
  const last = stroke.length - 1;
  return [
    partWay(stroke[1]!, stroke[0]!, 2),
    ...stroke,
    partWay(stroke[last - 1]!, stroke[last]!, 2),
  ];
};

/** Jitter adds length, so the points are spaced again once it is smoothed away. */
export const cleanStroke = (stroke: Stroke): Point[] =>
  resample(
    followThrough(smooth(resample(stroke, 2 * CLEAN_POINTS))),
    CLEAN_POINTS,
  );
