/** A picture's address says all that is needed to draw it. */

import { range } from 'es-toolkit';
import type { Dice } from '../stock/dice';
import { isPaint } from './paints';

export const BACKDROP_COUNT = 60;
export const SHOT_COUNT = 4;
export const UNPAINTED = 'plain';

/** One subject is shot several ways; several subjects, such as a home's rooms, once each. */
export const picturePaths = (
  dice: Dice,
  subjects: string[],
  color: string = UNPAINTED,
): string[] => {
  const look = `${isPaint(color) ? color : UNPAINTED}/${dice.between(
    0,
    BACKDROP_COUNT - 1,
  )}`;
  const shots = range(subjects.length === 1 ? dice.between(2, SHOT_COUNT) : 1);
  return subjects.flatMap(subject =>
    shots.map(shot => `/pictures/${subject}/${look}/${shot}.jpg`),
  );
};
