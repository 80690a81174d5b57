/** Repainting a subject in the color that its ad names. */

export interface Modulation {
  hue?: number;
  saturation?: number;
  brightness?: number;
}

const PAINTS: Record<string, Modulation> = {
  red: { hue: 30 },
  orange: { hue: 60, brightness: 1.15 },
  green: { hue: 150, saturation: 0.65 },
  blue: { hue: 275, saturation: 0.8 },
  black: { saturation: 0.04, brightness: 0.55 },
  gray: { saturation: 0.04, brightness: 0.95 },
  silver: { saturation: 0.04, brightness: 1.25 },
  white: { saturation: 0.02, brightness: 1.55 },
};

/** The LCh hue that each repaintable subject is drawn in. */
const DRAWN_HUES: Record<string, number> = {
  bicycle: 20,
  car: 20,
  motorcycle: 20,
  pickup: 20,
  scooter: 20,
  sofa: 28,
  suv: 285,
};

export const isPaint = (color: string): boolean => Object.hasOwn(PAINTS, color);

export const repaint = (subject: string, color: string): Modulation => {
  const drawnHue = DRAWN_HUES[subject];
  const paint = PAINTS[color];
  return paint && drawnHue !== undefined
    ? { ...paint, hue: (paint.hue ?? drawnHue) - drawnHue }
    : {};
};
