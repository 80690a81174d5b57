/** The places where sellers photograph things, drawn as SVG. */

import { range } from 'es-toolkit';
import type { Dice } from '../stock/dice';

export const WIDTH = 960;
export const HEIGHT = 720;
const HORIZON = 500;

const SKIES = ['#BFDDF0', '#D5E4EA', '#F3DFC4', '#A9CFEA', '#DDE1E4'];
const WALLS = [
  '#EFE7D8',
  '#DCE5DC',
  '#E6D6CC',
  '#D6DFE8',
  '#F1EEE8',
  '#E8DDB9',
];
const WOODS = ['#C79F6E', '#A97C50', '#DDBF94', '#8F6A4A'];
const LEAVES = ['#6F9A5C', '#5C8757', '#8AA862'];

const box = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;
const below = (y: number, fill: string): string =>
  box(0, y, WIDTH, HEIGHT - y, fill);
const oval = (
  x: number,
  y: number,
  rx: number,
  ry: number,
  fill: string,
): string =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;
const repeat = (count: number, draw: (index: number) => string): string =>
  range(count).map(draw).join('');

const sky = (dice: Dice): string =>
  below(0, dice.pick(SKIES)) +
  repeat(3, () => {
    const [x, y] = [dice.between(0, WIDTH), dice.between(50, 190)];
    return (
      oval(x, y, 100, 24, '#F7F9FA') + oval(x + 16, y - 20, 52, 28, '#F7F9FA')
    );
  });

const hills = (dice: Dice): string =>
  repeat(3, index =>
    oval(
      index * 420 + dice.between(-60, 140),
      HORIZON,
      380,
      dice.between(80, 190),
      dice.deal(LEAVES),
    ),
  );

const fence = (dice: Dice): string =>
  repeat(4, () =>
    oval(
      dice.between(0, WIDTH),
      290,
      130,
      dice.between(70, 140),
      dice.deal(LEAVES),
    ),
  ) +
  below(280, dice.pick(WOODS)) +
  repeat(20, index => box(index * 48, 280, 3, 220, '#0002'));

const garage = (dice: Dice): string => {
  const left = dice.between(60, 220);
  return (
    below(0, dice.pick(WALLS)) +
    repeat(14, index => box(0, index * 36, WIDTH, 2, '#0001')) +
    box(left - 14, 96, 708, 404, dice.pick(WOODS)) +
    box(left, 110, 680, 390, '#F6F4EF') +
    repeat(
      4,
      index =>
        box(left, 200 + index * 78, 680, 3, '#0002') +
        box(left + 30 + index * 162, 132, 134, 46, '#A9BFCC'),
    )
  );
};

const boards = (dice: Dice, top: number): string =>
  below(top, dice.pick(WOODS)) +
  repeat(6, index => box(0, top + index * (24 + index * 6), WIDTH, 2, '#0002'));

const windowAt = (x: number, dice: Dice): string =>
  box(x, 60, 220, 250, '#FFF') +
  box(x + 12, 72, 196, 226, dice.pick(SKIES)) +
  box(x + 106, 60, 8, 250, '#FFF') +
  box(x, 180, 220, 8, '#FFF');

const printAt = (x: number, dice: Dice): string =>
  box(x, 80, 130, 160, dice.pick(WOODS)) +
  box(x + 8, 88, 114, 144, '#FBF8F1') +
  oval(x + 65, 160, 34, 44, dice.pick(LEAVES));

/** Each is also a folder of subjects. */
const SETTINGS = {
  street: dice =>
    sky(dice) +
    dice.pick([hills, fence, garage])(dice) +
    below(HORIZON, dice.pick(['#A5A5A3', '#BDB8AE', '#909398'])) +
    box(0, HORIZON, WIDTH, 12, '#0002'),
  yard: dice =>
    sky(dice) +
    dice.pick([hills, fence])(dice) +
    below(HORIZON, dice.pick(['#9DBB73', '#B3BC7C'])),
  water: dice =>
    sky(dice) +
    hills(dice) +
    below(HORIZON, '#6FA6C0') +
    repeat(14, () =>
      oval(
        dice.between(0, WIDTH),
        dice.between(HORIZON + 14, HEIGHT),
        50,
        2,
        '#FFF6',
      ),
    ),
  room: dice => {
    const sides = [dice.between(20, 90), dice.between(680, 730)];
    return (
      below(0, dice.pick(WALLS)) +
      windowAt(dice.deal(sides), dice) +
      printAt(dice.deal(sides), dice) +
      below(HORIZON - 22, '#FBFAF6') +
      boards(dice, HORIZON)
    );
  },
  tabletop: dice =>
    below(0, dice.pick(WALLS)) + boards(dice, dice.between(360, 450)),
} satisfies Record<string, (dice: Dice) => string>;

export type Setting = keyof typeof SETTINGS;
export const settings = Object.keys(SETTINGS) as Setting[];

/** `foot` is where the subject will stand and cast its shadow. */
export const drawBackdrop = (
  setting: Setting,
  dice: Dice,
  foot: { x: number; y: number; width: number },
): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <radialGradient id="shadow"><stop stop-opacity=".45"/><stop offset="1" stop-opacity="0"/></radialGradient>
    ${SETTINGS[setting](dice)}
    ${oval(foot.x, foot.y - 4, foot.width * 0.62, 30, 'url(#shadow)')}
  </svg>`;
