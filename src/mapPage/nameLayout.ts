/** Chooses which towns are named, and where, so that no name touches another. */

import { minBy, sortBy } from 'es-toolkit';
import type { Town } from './tileStore';

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export type Rank = 'city' | 'town' | 'village' | 'district';

export interface PlacedName {
  town: Town;
  box: Box;
  dotted: boolean;
}

export interface Sheet {
  zoom: number;
  frame: Box;
  pin: { x: number; y: number };
  /** What names must keep clear of. */
  obstacles: Box[];
  measure(town: Town): { width: number; height: number };
}

const CITY_SIZE = 19;
const TOWN_SIZE = 16;
const CLOSE_ZOOM = 10;
const DOT_GAP = 5;
const MARGIN = { x: 9, y: 7 };

export const rankOf = ({ size }: Town): Rank => {
  if (size >= TOWN_SIZE) {
    return size >= CITY_SIZE ? 'city' : 'town';
  }
  return size > 0 ? 'village' : 'district';
};

/** Seen close, cities and districts are areas, so their names lie across them without a dot. */
const hasDot = (town: Town, { zoom }: Sheet): boolean =>
  zoom < CLOSE_ZOOM || ['town', 'village'].includes(rankOf(town));

const overlap = (a: Box, b: Box): boolean =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

const within = (frame: Box, box: Box): boolean =>
  box.left >= frame.left &&
  box.right <= frame.right &&
  box.top >= frame.top &&
  box.bottom <= frame.bottom;

const candidatesFor = (town: Town, sheet: Sheet): Box[] => {
  const { width, height } = sheet.measure(town);
  const at = (across: number, down: number): Box => {
    const left = town.x + across * (width / 2 + DOT_GAP) - width / 2;
    const top = town.y + down * (height / 2 + DOT_GAP - 2) - height / 2;
    return { left, top, right: left + width, bottom: top + height };
  };
  if (hasDot(town, sheet)) {
    return [at(1, 0), at(-1, 0), at(0, -1), at(0, 1), at(0, 1.5)];
  }
  const lines = rankOf(town) === 'city' ? [0, 1, -1, 2, -2, -3] : [0, 1.3, -1];
  return [0, 0.7, -0.7].flatMap(across => lines.map(down => at(across, down)));
};

/** Cities, then the place nearest the pin, then the rest by size and nearness. */
const byImportance = (towns: Town[], { pin }: Sheet): Town[] => {
  const fromPin = ({ x, y }: Town): number => Math.hypot(x - pin.x, y - pin.y);
  const nearest = minBy(towns, fromPin);
  const weight = (town: Town): number =>
    town === nearest ? Math.max(town.size, CITY_SIZE - 1) : town.size;
  return sortBy(towns, [town => -weight(town), fromPin]);
};

export const layOutNames = (towns: Town[], sheet: Sheet): PlacedName[] => {
  const taken = [...sheet.obstacles];
  const placed: PlacedName[] = [];
  for (const town of byImportance(towns, sheet)) {
    const { x, y } = town;
    const dot = { left: x, top: y, right: x, bottom: y };
    const covered = taken
      .slice(sheet.obstacles.length)
      .some(other => overlap(other, dot));
    const box =
      !covered &&
      candidatesFor(town, sheet).find(
        candidate =>
          within(sheet.frame, candidate) &&
          !taken.some(other => overlap(other, candidate)),
      );
    if (box) {
      placed.push({ town, box, dotted: hasDot(town, sheet) });
      taken.push({
        left: Math.min(x, box.left) - MARGIN.x,
        top: Math.min(y, box.top) - MARGIN.y,
        right: Math.max(x, box.right) + MARGIN.x,
        bottom: Math.max(y, box.bottom) + MARGIN.y,
      });
    }
  }
  return placed;
};
