/** Shades built-up land as a printer would: dots that swell where more people live. */

import { townReach } from './tileFormat';
import { SQUARE, type Town } from './tileStore';

const PITCH = 4;
const DOTS = SQUARE / PITCH;
const FAINTEST = 0.06;
const LARGEST_DOT = 1.55;

const dotX = (column: number, row: number): number =>
  (column + (row % 2 ? 0.75 : 0.25)) * PITCH;
const dotY = (row: number): number => (row + 0.5) * PITCH;

export const halftoneOf = (towns: Town[], zoom: number): Path2D => {
  const tones = new Float32Array(DOTS * DOTS);
  for (const { x, y, size } of towns) {
    const reach = townReach(size) * SQUARE * 2 ** zoom;
    const [left, right] = [(x - reach) / PITCH, (x + reach) / PITCH];
    const [top, bottom] = [(y - reach) / PITCH, (y + reach) / PITCH];
    const firstColumn = Math.max(0, Math.floor(left));
    const firstRow = Math.max(0, Math.floor(top));
    for (let row = firstRow; row < Math.min(DOTS, bottom); row += 1) {
      for (let at = firstColumn; at < Math.min(DOTS, right); at += 1) {
        const squared = (dotX(at, row) - x) ** 2 + (dotY(row) - y) ** 2;
        if (squared < reach ** 2) {
          const tone = (1 - squared / reach ** 2) ** 2 * (size / 19) ** 2;
          tones[row * DOTS + at] = (tones[row * DOTS + at] ?? 0) + tone;
        }
      }
    }
  }

  const path = new Path2D();
  tones.forEach((tone, index) => {
    if (tone > FAINTEST) {
      const row = Math.floor(index / DOTS);
      const side = LARGEST_DOT * Math.sqrt(Math.min(1, tone));
      const [x, y] = [dotX(index % DOTS, row), dotY(row)];
      path.rect(x - side / 2, y - side / 2, side, side);
    }
  });
  return path;
};
