/** Draws one square of ground: halftone for built-up land, ruled water, dashed boundaries. */

import type { MapInks } from '../services/map/messages';
import { halftoneOf } from './halftone';
import type { ShapeKind } from './tileFormat';
import { SQUARE, type Square } from './tileStore';

type Point = [x: number, y: number];

const BOUNDARIES = [
  { kind: 'county', width: 0.7, alpha: 0.5, dash: [4, 3] },
  { kind: 'state', width: 1, alpha: 0.7, dash: [7, 2, 1.5, 2] },
  { kind: 'country', width: 1.3, alpha: 0.8, dash: [8, 2, 2, 2] },
] as const;

/** How far from a corner its rounding starts, in tile units. The sources are coarse and angular. */
const ROUNDING: Partial<Record<ShapeKind, number>> = {
  sea: 4,
  lake: 12,
  river: 16,
};
const RULE_PITCH = 4;
const WATER_TINT = 0.17;

const towards = ([x, y]: Point, [toX, toY]: Point, limit: number): Point => {
  const part = Math.min(0.5, limit / (Math.hypot(toX - x, toY - y) || 1));
  return [x + (toX - x) * part, y + (toY - y) * part];
};

const touchesSquare = (points: Point[]): boolean =>
  ([0, 1] as const).every(
    axis =>
      points.some(point => point[axis] > -RULE_PITCH) &&
      points.some(point => point[axis] < SQUARE + RULE_PITCH),
  );

const shapesIn = (square: Square, kind: ShapeKind): Point[][] =>
  (square.tile[kind] ?? [])
    .map(steps => {
      const points: Point[] = [];
      let [x, y] = [-square.left, -square.top];
      for (let index = 0; index < steps.length; index += 2) {
        x += (steps[index] ?? 0) * square.scale;
        y += (steps[index + 1] ?? 0) * square.scale;
        points.push([x, y]);
      }
      return points;
    })
    .filter(touchesSquare);

const pathOf = (square: Square, kind: ShapeKind): Path2D => {
  const path = new Path2D();
  const rounding = (ROUNDING[kind] ?? 0) * square.scale;
  const closed = kind === 'sea' || kind === 'lake';
  for (const points of shapesIn(square, kind)) {
    points.forEach((corner, index) => {
      const before = points[index - 1];
      const after = points[index + 1] ?? (closed ? points[1] : null) ?? corner;
      const exit = towards(corner, after, rounding);
      if (before) {
        path.lineTo(...towards(corner, before, rounding));
        path.quadraticCurveTo(...corner, ...exit);
      } else {
        path.moveTo(...(closed ? exit : corner));
      }
    });
  }
  return path;
};

export const engrave = (
  context: CanvasRenderingContext2D,
  square: Square,
  zoom: number,
  inks: MapInks,
): void => {
  const stroke = (path: Path2D, color: string, width: number): void => {
    context.strokeStyle = color;
    context.lineWidth = width;
    context.stroke(path);
  };
  const river = pathOf(square, 'river');
  const riverWidth = Math.max(1, 1.5 * (zoom - 8.5));
  const waters = [pathOf(square, 'sea'), pathOf(square, 'lake')];
  context.lineJoin = 'round';
  context.lineCap = 'round';

  context.fillStyle = inks.water;
  waters.forEach(water => context.fill(water));
  stroke(river, inks.water, riverWidth);

  context.globalCompositeOperation = 'source-atop';
  context.globalAlpha = 1 - WATER_TINT;
  context.fillStyle = inks.paper;
  context.fillRect(0, 0, SQUARE, SQUARE);
  context.globalAlpha = 0.45;
  context.fillStyle = inks.water;
  for (let y = 0; y < SQUARE; y += RULE_PITCH) {
    context.fillRect(0, y, SQUARE, 0.5);
  }

  // The rest goes beneath the water, so no shore is drawn where two waters meet.
  context.globalCompositeOperation = 'destination-over';
  context.globalAlpha = 0.85;
  waters.forEach(water => stroke(water, inks.ink, zoom < 9 ? 1.2 : 1.8));
  context.globalAlpha = 0.55;
  stroke(river, inks.ink, riverWidth + 1.2);

  context.lineCap = 'butt';
  for (const { kind, width, alpha, dash } of BOUNDARIES) {
    context.globalAlpha = alpha;
    context.setLineDash(dash);
    stroke(pathOf(square, kind), inks.ink, width);
  }

  context.globalAlpha = 0.26;
  context.fillStyle = inks.ink;
  context.fill(halftoneOf(square.towns, zoom));
};
