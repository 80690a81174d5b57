/** The oval that best fits a stroke, and the view from which that oval is round. */

import { meanBy } from 'es-toolkit';
import { resample } from './clean';
import { centroidOf, type Point, type Stroke } from './geometry';

export interface Oval {
  centre: Point;
  longRadius: number;
  shortRadius: number;
  /** The direction of the long axis, in radians from level. */
  tilt: number;
}

/** The principal axes of evenly spaced points. */
export const fitOval = (stroke: Stroke): Oval => {
  const centre = centroidOf(stroke);
  const xx = meanBy(stroke, ({ x }) => (x - centre.x) ** 2);
  const yy = meanBy(stroke, ({ y }) => (y - centre.y) ** 2);
  const xy = meanBy(stroke, ({ x, y }) => (x - centre.x) * (y - centre.y));
  const unevenness = Math.hypot(xx - yy, 2 * xy);
  return {
    centre,
    longRadius: Math.sqrt(xx + yy + unevenness),
    shortRadius: Math.sqrt(Math.max(0, xx + yy - unevenness)),
    tilt: Math.atan2(2 * xy, xx - yy) / 2,
  };
};

const ontoUnitCircle = (stroke: Stroke): Point[] => {
  const { centre, longRadius, shortRadius, tilt } = fitOval(stroke);
  const [cos, sin] = [Math.cos(tilt), Math.sin(tilt)];
  return stroke.map(point => {
    const [x, y] = [point.x - centre.x, point.y - centre.y];
    return {
      x: (x * cos + y * sin) / longRadius,
      y: (y * cos - x * sin) / shortRadius,
    };
  });
};

/**
 * Unslants and squeezes a stroke until its oval is the unit circle. Points crowd
 * an oval's long sides and bias the first fit, so it is done twice.
 */
export const makeRound = (stroke: Stroke): Point[] =>
  ontoUnitCircle(resample(ontoUnitCircle(stroke), stroke.length));
