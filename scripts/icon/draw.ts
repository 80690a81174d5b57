/** Writes the app icon and the notification icon into ios/ and android/. */

import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { CANVAS, chosenAd, neighbouringAds, pencilRing, ring } from './artwork';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/RedPencil/Images.xcassets/AppIcon.appiconset';

type Palette = Record<'paper' | 'faint' | 'ink' | 'pencil', string>;
type Layer = [path: string, color: string];

const PALETTES = {
  day: {
    paper: '#F6F1E4',
    faint: '#DAD3C0',
    ink: '#1B1B1B',
    pencil: '#C1272D',
  },
  night: {
    paper: '#171512',
    faint: '#332F28',
    ink: '#F6F1E4',
    pencil: '#F0575C',
  },
  tinted: {
    paper: '#000000',
    faint: '#262626',
    ink: '#C8C8C8',
    pencil: '#FFFFFF',
  },
} satisfies Record<string, Palette>;

/** For Android 7, which has no adaptive icons. */
const LEGACY_SIZES = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

const layersIn = ({ faint, ink, pencil }: Palette): Layer[] => [
  [neighbouringAds, faint],
  [chosenAd, ink],
  [ring, pencil],
];

/** Shows the middle 72 units, as an Android launcher does. The App Store refuses an alpha channel. */
const bitmap = (palette: Palette, size: number): Promise<Buffer> => {
  const paths = layersIn(palette).map(
    ([d, fill]) => `<path d="${d}" fill="${fill}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="18 18 72 72">${paths.join(
    '',
  )}</svg>`;
  return sharp(Buffer.from(svg))
    .flatten({ background: palette.paper })
    .png()
    .toBuffer();
};

const vectorDrawable = (dp: number, layers: Layer[]): string =>
  [
    '<!-- Written by `npm run icon`. -->',
    '<vector xmlns:android="http://schemas.android.com/apk/res/android"',
    `    android:width="${dp}dp" android:height="${dp}dp"`,
    `    android:viewportWidth="${CANVAS}" android:viewportHeight="${CANVAS}">`,
    ...layers.map(
      ([d, fill]) =>
        `    <path android:fillColor="${fill}" android:pathData="${d}" />`,
    ),
    '</vector>\n',
  ].join('\n');

const save = async (path: string, content: string | Buffer): Promise<void> => {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
};

const drawIcons = async (): Promise<void> => {
  for (const [name, palette] of Object.entries(PALETTES)) {
    await save(`${IOS}/${name}.png`, await bitmap(palette, 1024));
  }
  for (const [density, size] of Object.entries(LEGACY_SIZES)) {
    await save(
      `${ANDROID}/mipmap-${density}/ic_launcher.png`,
      await bitmap(PALETTES.day, size),
    );
  }
  const drawables = {
    ic_launcher_foreground: vectorDrawable(CANVAS, layersIn(PALETTES.day)),
    ic_launcher_monochrome: vectorDrawable(CANVAS, [
      [chosenAd, '#000000'],
      [ring, '#000000'],
    ]),
    ic_notification: vectorDrawable(24, [[pencilRing(46, 10), '#FFFFFF']]),
  };
  for (const [name, drawable] of Object.entries(drawables)) {
    await save(`${ANDROID}/drawable/${name}.xml`, drawable);
  }
};

drawIcons();
