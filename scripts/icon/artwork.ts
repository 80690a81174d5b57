/** The icon's shapes as filled paths on a 108-unit square: a small ad in a column of newsprint, ringed in red pencil. */

import { readFileSync } from 'node:fs';
import { create as readFont, type Font } from 'fontkit';
import { range, round } from 'es-toolkit';

export const CANVAS = 108;
const MIDDLE = CANVAS / 2;

const point = (x: number, y: number): string => `${round(x, 2)},${round(y, 2)}`;

const bar = (x: number, y: number, width: number, height: number): string =>
  `M${point(x, y)}h${width}v${height}h${-width}z`;

const centredBar = (y: number, width: number, height: number): string =>
  bar(MIDDLE - width / 2, y, width, height);

const headline = (text: string, baseline: number, width: number): string => {
  const font = readFont(
    readFileSync('src/assets/fonts/Newsreader-Bold.ttf'),
  ) as Font;
  const { glyphs, positions, advanceWidth } = font.layout(text);
  const scale = width / advanceWidth;
  let x = MIDDLE - width / 2;
  return glyphs
    .map((glyph, index) => {
      const outline = glyph.path.scale(scale, -scale).translate(x, baseline);
      x += (positions[index]?.xAdvance ?? 0) * scale;
      return outline.toSVG();
    })
    .join('');
};

/** A little over one turn, widening as it goes and pressed hardest in the middle, as a hand draws it. */
export const pencilRing = (radius: number, thickness: number): string => {
  const steps = 200;
  const tilt = -0.3;
  const edge = (side: number): string[] =>
    range(steps + 1).map(step => {
      const along = step / steps;
      const angle = -0.75 - along * 2 * Math.PI * 1.16;
      const pressure = 0.12 + 0.88 * Math.sin(Math.PI * along) ** 0.4;
      const reach = radius * (0.9 + 0.1 * along + 0.13 * along ** 6);
      const offset = (side * thickness * pressure) / 2;
      const x = Math.cos(angle) * (reach + offset);
      const y = Math.sin(angle) * (reach * 0.8 + offset);
      return point(
        MIDDLE + x * Math.cos(tilt) - y * Math.sin(tilt),
        MIDDLE + 1 + x * Math.sin(tilt) + y * Math.cos(tilt),
      );
    });
  return `M${[...edge(1), ...edge(-1).reverse()].join('L')}z`;
};

export const ring = pencilRing(29.5, 4.4);

export const chosenAd =
  headline('For Sale', 54.5, 38) +
  centredBar(59, 36, 2) +
  centredBar(64, 24, 2);

export const neighbouringAds = [
  ...[2, 7, 12, 17, 22, 27, 81, 86, 91, 96, 101, 106].map((y, line) =>
    bar(32, y, line % 3 === 2 ? 30 : 44, 2),
  ),
  ...range(2, CANVAS, 5).flatMap((y, line) => [
    bar(0, y, line % 4 === 1 ? 20 : 24, 2),
    line % 5 === 3 ? '' : bar(84, y, 24, 2),
  ]),
  bar(27.7, 0, 0.6, CANVAS),
  bar(79.7, 0, 0.6, CANVAS),
].join('');
