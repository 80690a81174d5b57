/** What is drawn over the map: the ad's pin, the reader's dot and the line between them. */

import {
  divIcon,
  latLng,
  marker,
  polyline,
  type DivIcon,
  type LatLng,
  type Layer,
} from 'leaflet';
import type { MapScene } from '../services/map/messages';

const PIN = divIcon({
  className: 'mark pin',
  iconSize: [26, 35],
  iconAnchor: [13, 34],
  html: `<svg role="img" aria-label="The ad" viewBox="0 0 26 35"><path d="M13 34C10 26 2 21 2 12.5a11 11 0 0 1 22 0C24 21 16 26 13 34Z"/><circle cx="13" cy="12.5" r="3.2"/></svg>`,
});

const READER = divIcon({
  className: 'mark reader',
  iconSize: [26, 26],
  html: `<svg role="img" aria-label="You" viewBox="0 0 26 26"><circle cx="13" cy="13" r="13" opacity=".2" stroke="none"/><circle cx="13" cy="13" r="7"/></svg>`,
});

/** The pin and then the reader, who is put on the pin's side of the date line. */
export const placesOf = ({ pin, reader }: MapScene): [LatLng, ...LatLng[]] => {
  const ad = latLng(pin.lat, pin.lon);
  if (!reader) {
    return [ad];
  }
  const turns = Math.round((pin.lon - reader.lon) / 360);
  return [ad, latLng(reader.lat, reader.lon + 360 * turns)];
};

const mark = (at: LatLng, icon: DivIcon, zIndexOffset: number): Layer =>
  marker(at, { icon, zIndexOffset, interactive: false, keyboard: false });

export const marksOf = (scene: MapScene): Layer[] => {
  const [ad, reader] = placesOf(scene);
  const pin = mark(ad, PIN, 20_000);
  return reader
    ? [
        polyline([reader, ad], { className: 'beeline', interactive: false }),
        mark(reader, READER, 10_000),
        pin,
      ]
    : [pin];
};
