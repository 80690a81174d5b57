/**
 * The source keeps a narrow river only as a trail of slivers. This joins slivers that lie close
 * into courses, and drops those that lead nowhere.
 */

import { meanBy, sortBy, windowed } from 'es-toolkit';
import { haversineKm, type Coordinates } from '../../src/rules/distance';
import type { Line, Rings } from './sources';

const CELL_DEGREES = 0.01;
const WIDEST_GAP_KM = 3.2;
const SEARCH_CELLS = 4;
const SHORTEST_RIVER_KM = 20;
const SHORTEST_BRANCH_KM = 10;

/** The middle of the riverbank in one grid cell. */
interface Station extends Coordinates {
  links: Station[];
  /** Leads to the station that stands for everything joined to this one. */
  joinedTo?: Station;
}

const ROW = 100_000;
const cellOf = ({ lat, lon }: Coordinates): number =>
  Math.floor(lat / CELL_DEGREES) * ROW + Math.floor(lon / CELL_DEGREES);

const middleOf = (points: Coordinates[]): Coordinates => ({
  lat: meanBy(points, point => point.lat),
  lon: meanBy(points, point => point.lon),
});

const pointsAlong = (line: Line): Coordinates[] =>
  windowed(line, 2).flatMap(([from = [], to = []]) => {
    const [lon = 0, lat = 0] = from;
    const [east, north] = [(to[0] ?? 0) - lon, (to[1] ?? 0) - lat];
    const length = Math.ceil((2 * Math.hypot(east, north)) / CELL_DEGREES);
    return Array.from({ length }, (_, step) => ({
      lat: lat + (north * step) / length,
      lon: lon + (east * step) / length,
    }));
  });

const stationsOn = (banks: Rings[]): Map<number, Station> => {
  const cells = new Map<number, Coordinates[]>();
  for (const point of banks.flat().flatMap(pointsAlong)) {
    cells.set(cellOf(point), [...(cells.get(cellOf(point)) ?? []), point]);
  }
  return new Map(
    Array.from(cells, ([cell, points]) => [
      cell,
      { ...middleOf(points), links: [] },
    ]),
  );
};

const headOf = (station: Station): Station => {
  let head = station;
  while (head.joinedTo) {
    head.joinedTo = head.joinedTo.joinedTo ?? head.joinedTo;
    head = head.joinedTo;
  }
  return head;
};

/** Kruskal's spanning forest: the shortest gaps close first, and no loop forms. */
const linkNeighbours = (stations: Map<number, Station>): void => {
  const gaps = [];
  for (const [cell, from] of stations) {
    for (let row = 0; row <= SEARCH_CELLS; row += 1) {
      const first = row === 0 ? 1 : -SEARCH_CELLS;
      for (let column = first; column <= SEARCH_CELLS; column += 1) {
        const to = stations.get(cell + row * ROW + column);
        const km = to ? haversineKm(from, to) : Infinity;
        if (to && km <= WIDEST_GAP_KM) {
          gaps.push({ from, to, km });
        }
      }
    }
  }
  for (const { from, to } of gaps.sort((a, b) => a.km - b.km)) {
    if (headOf(from) !== headOf(to)) {
      headOf(from).joinedTo = headOf(to);
      from.links.push(to);
      to.links.push(from);
    }
  }
};

interface Visit {
  station: Station;
  km: number;
  previous?: Visit;
}

/** Every station linked to `start`, the farthest first. */
const walkFrom = (start: Station): Visit[] => {
  const visits: Visit[] = [{ station: start, km: 0 }];
  for (const visit of visits) {
    for (const station of visit.station.links) {
      if (station !== visit.previous?.station) {
        const km = visit.km + haversineKm(visit.station, station);
        visits.push({ station, km, previous: visit });
      }
    }
  }
  return sortBy(visits, [visit => -visit.km]);
};

/** The longest way through a tree of stations, then each branch that runs far enough. */
const coursesThrough = (head: Station): Station[][] => {
  const traced = new Set<Visit>();
  return walkFrom(walkFrom(head)[0]?.station ?? head).flatMap((tip, order) => {
    const course = [tip.station];
    let visit = tip;
    while (visit.previous && !traced.has(visit)) {
      traced.add(visit);
      visit = visit.previous;
      course.push(visit.station);
    }
    const shortest = order === 0 ? SHORTEST_RIVER_KM : SHORTEST_BRANCH_KM;
    return haversineKm(tip.station, visit.station) >= shortest ? [course] : [];
  });
};

const smoothed = (course: Station[]): Line =>
  course.map((station, index) => {
    const [before, after] = [course[index - 1], course[index + 1]];
    const { lat, lon } =
      before && after ? middleOf([before, station, station, after]) : station;
    return [lon, lat];
  });

export const traceRivers = (banks: Rings[]): Line[] => {
  const stations = stationsOn(banks);
  linkNeighbours(stations);
  return [...stations.values()]
    .filter(station => !station.joinedTo)
    .flatMap(coursesThrough)
    .map(smoothed);
};
