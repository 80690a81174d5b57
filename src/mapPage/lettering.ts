/** Sets town names on the map. They are markers, so they keep their size during a pinch. */

import { divIcon, DomUtil, marker, type LatLng, type Marker } from 'leaflet';
import { rankOf, type PlacedName, type Rank, type Sheet } from './nameLayout';
import type { Town } from './tileStore';

const FAMILY = 'Georgia, "Noto Serif", "Times New Roman", serif';

const FACES: Record<Rank, { style: string; size: number; tracking: number }> = {
  city: { style: 'bold', size: 13, tracking: 1.4 },
  town: { style: 'bold', size: 13, tracking: 0 },
  village: { style: 'normal', size: 12, tracking: 0 },
  district: { style: 'italic', size: 12, tracking: 0.3 },
};
const LINE_HEIGHT = 14;

const ruler = document.createElement('canvas').getContext('2d');

const settingOf = (
  town: Town,
): { text: string; font: string; tracking: number } => {
  const rank = rankOf(town);
  const { style, size, tracking } = FACES[rank];
  return {
    text: rank === 'city' ? town.name.toUpperCase() : town.name,
    font: `${style} ${size}px/${LINE_HEIGHT}px ${FAMILY}`,
    tracking,
  };
};

export const measureName: Sheet['measure'] = town => {
  const { text, font, tracking } = settingOf(town);
  if (!ruler) {
    throw new Error('The web view has no canvas.');
  }
  ruler.font = font;
  return {
    width: ruler.measureText(text).width + tracking * text.length,
    height: LINE_HEIGHT,
  };
};

export const nameMarker = (
  { town, box, dotted }: PlacedName,
  at: LatLng,
): Marker => {
  const { text, font, tracking } = settingOf(town);
  const name = DomUtil.create('span', 'name');
  name.textContent = text;
  Object.assign(name.style, {
    font,
    letterSpacing: `${tracking}px`,
    left: `${Math.round(box.left - town.x)}px`,
    top: `${Math.round(box.top - town.y)}px`,
  });
  return marker(at, {
    icon: divIcon({
      html: name,
      className: dotted ? 'dotted' : '',
      iconSize: [0, 0],
    }),
    interactive: false,
    keyboard: false,
  });
};
