/** The tile set's format, shared by the script that cuts it and the page that draws it. */

/** Units along a tile's side. */
export const EXTENT = 2048;

/** The zooms that tiles are cut at, finest first. The finest covers only settled land. */
export const LEVELS = [8, 5, 2] as const;
export type Level = (typeof LEVELS)[number];

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** x and y in turn, each as a step from the point before. */
export type Steps = number[];

export type ShapeKind =
  | 'sea'
  | 'lake'
  | 'river'
  | 'country'
  | 'state'
  | 'county';

/** Columns, which compress better than rows. A size is log2 of a population, or 0 for a district. */
export interface TownColumns {
  name: string[];
  x: number[];
  y: number[];
  size: number[];
}

export type Tile = Partial<Record<ShapeKind, Steps[]>> & {
  towns?: TownColumns;
};

/** A file of the set, once inflated: neighbouring tiles by their `tileKey`. */
export type Pack = Record<string, Tile>;

/** Sorts by level and then along a Z curve, so that neighbours tend to share a pack. */
export const tileKey = ({ z, x, y }: TileAddress): string => {
  const spread = (index: number): number => parseInt(index.toString(2), 4);
  return `${z}/${(spread(x) + 2 * spread(y)).toString(4).padStart(z, '0')}`;
};

export const packName = (index: number): string => `tiles${index}.bin`;

/** How far a town's shading reaches, as a fraction of the world's width. */
export const townReach = (size: number): number =>
  size === 0 ? 0 : 2 ** (0.4 * size) * 1.9e-6;
