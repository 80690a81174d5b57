/** Names the shape that a finished stroke makes. */

import { isCircle } from './circle';
import { cleanStroke } from './clean';
import { boundsOf, type Stroke } from './geometry';
import { isZed } from './zed';

export type StrokeShape = 'circle' | 'z' | 'none';

/** In points. A finger rolls about this much while it taps or rests. */
const MIN_WIDTH = 24;
const MIN_HEIGHT = 14;

export const recognizeStroke = (points: Stroke): StrokeShape => {
  const { width, height } = boundsOf(points);
  if (width < MIN_WIDTH || height < MIN_HEIGHT) {
    return 'none';
  }
  const stroke = cleanStroke(points);
  if (isCircle(stroke)) {
    return 'circle';
  }
  return isZed(stroke) ? 'z' : 'none';
};
