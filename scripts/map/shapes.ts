/** Cuts water and boundaries into tiles. */

import type { Geometry } from 'geojson';
import geojsonvt from 'geojson-vt';
import {
  EXTENT,
  LEVELS,
  type ShapeKind,
  type Steps,
  type Tile,
  type TileAddress,
} from '../../src/mapPage/tileFormat';
import { traceRivers } from './rivers';
import type { Line, Rings, Sources } from './sources';

interface Layer {
  kind: ShapeKind;
  geometries: Geometry[];
  fromLevel: number;
  /** In tile units. Smaller shapes would print as specks. */
  smallestSpan: number;
}

type Point = [number, number];

/** The source inflates ponds into triangles and diamonds, which are better left out. */
const POND = { corners: 7, degrees: 0.04 };

const spanOf = (points: Line): number => {
  const along = (axis: number): number => {
    const values = points.map(point => point[axis] ?? 0);
    return Math.max(...values) - Math.min(...values);
  };
  return Math.max(along(0), along(1));
};

const areas = (all: Rings[]): Geometry[] =>
  all.map(coordinates => ({ type: 'Polygon', coordinates }));
const lines = (all: Line[]): Geometry[] =>
  all.map(coordinates => ({ type: 'LineString', coordinates }));

const layersOf = (sources: Sources): Layer[] => {
  const lakes = sources.lakes.filter(
    ([shore = []]) =>
      shore.length > POND.corners || spanOf(shore) > POND.degrees,
  );
  const layer = (
    kind: ShapeKind,
    geometries: Geometry[],
    { fromLevel = 0, smallestSpan = 1 },
  ): Layer => ({ kind, geometries, fromLevel, smallestSpan });
  return [
    layer('sea', areas(sources.seas), { smallestSpan: 8 }),
    layer('lake', areas(lakes), { smallestSpan: 24 }),
    layer('river', lines(traceRivers(sources.riverbanks)), { fromLevel: 8 }),
    layer('country', lines(sources.countries), {}),
    layer('state', lines(sources.states), {}),
    layer('county', lines(sources.counties), { fromLevel: 8 }),
  ];
};

const toSteps = (points: Point[]): Steps =>
  points.flatMap(([x, y], index) => {
    const [lastX, lastY] = points[index - 1] ?? [0, 0];
    return index > 0 && x === lastX && y === lastY
      ? []
      : [x - lastX, y - lastY];
  });

export const createShapeCutter = (
  sources: Sources,
): ((address: TileAddress) => Tile) => {
  const layers = layersOf(sources).map(({ geometries, ...layer }) => ({
    ...layer,
    index: geojsonvt(
      {
        type: 'FeatureCollection',
        features: geometries.map(geometry => ({
          type: 'Feature',
          properties: null,
          geometry,
        })),
      },
      { extent: EXTENT, maxZoom: LEVELS[0], buffer: 48, tolerance: 3 },
    ),
  }));

  return ({ z, x, y }) => {
    const tile: Tile = {};
    for (const { kind, index, fromLevel, smallestSpan } of layers) {
      const features = z < fromLevel ? [] : index.getTile(z, x, y)?.features;
      const shapes = (features ?? [])
        // The library's types describe only point features.
        .flatMap(feature => feature.geometry as unknown as Point[][])
        .filter(points => spanOf(points) >= smallestSpan);
      if (shapes.length > 0) {
        tile[kind] = shapes.map(toSteps);
      }
    }
    return tile;
  };
};
