/** Which towns a view holds, and how close the map can open and still show some. */

import { range } from 'es-toolkit';
import type { Box } from './nameLayout';
import { SQUARE, type TileStore, type Town } from './tileStore';

/** Each zoom is taken only if this many towns are in view to give bearings. */
const OPENINGS = [
  { zoom: 11, fewest: 7 },
  { zoom: 10, fewest: 4 },
  { zoom: 9, fewest: 3 },
  { zoom: 8, fewest: 2 },
];
const WILDERNESS_ZOOM = 5;

/** The frame and the towns are both in pixels from the world's corner at that zoom. */
export const townsIn = async (
  tiles: TileStore,
  frame: Box,
  z: number,
): Promise<Town[]> => {
  const between = (from: number, to: number): number[] =>
    range(Math.floor(from / SQUARE), Math.ceil(to / SQUARE));
  const rows = between(frame.top, frame.bottom).filter(
    y => y >= 0 && y < 2 ** z,
  );
  const squares = between(frame.left, frame.right).flatMap(x =>
    rows.map(async y =>
      (await tiles.squareAt({ z, x, y })).towns
        .filter(town => [town.x, town.y].every(at => at >= 0 && at < SQUARE))
        .map(town => ({
          ...town,
          x: town.x + x * SQUARE,
          y: town.y + y * SQUARE,
        })),
    ),
  );
  return (await Promise.all(squares))
    .flat()
    .filter(
      ({ x, y }) =>
        x > frame.left && x < frame.right && y > frame.top && y < frame.bottom,
    );
};

export const openingZoom = async (
  tiles: TileStore,
  frameAt: (zoom: number) => Box,
): Promise<number> => {
  for (const { zoom, fewest } of OPENINGS) {
    const towns = await townsIn(tiles, frameAt(zoom), zoom);
    if (towns.length >= fewest) {
      return zoom;
    }
  }
  return WILDERNESS_ZOOM;
};
