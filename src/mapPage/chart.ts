/** The map itself: its layers, and how it answers the app. */

import { isEqual } from 'es-toolkit';
import {
  bounds,
  control,
  latLngBounds,
  layerGroup,
  map as createLeafletMap,
  point,
  type LatLng,
} from 'leaflet';
import type { MapMove, MapScene, ZoomRoom } from '../services/map/messages';
import { Ground } from './ground';
import { measureName, nameMarker } from './lettering';
import { marksOf, placesOf } from './marks';
import { layOutNames, type Box } from './nameLayout';
import type { TileStore } from './tileStore';
import { openingZoom, townsIn } from './townsInView';

export interface Chart {
  show(scene: MapScene): void;
  move(move: MapMove): void;
}

const CREDITS = '© OpenStreetMap contributors · GeoNames';
const MIN_ZOOM = 2;
const MAX_ZOOM = 12;
/** The map opens on the reader too, if both fit at this zoom. */
const NEARBY_ZOOM = 8;
const MARK_ROOM = point(64, 96);
const EDGE = 4;

export const createChart = (
  firstScene: MapScene,
  tiles: TileStore,
  onDrawn: (room: ZoomRoom) => void,
): Chart => {
  let scene = firstScene;
  const animated = !matchMedia('(prefers-reduced-motion: reduce)').matches;
  const map = createLeafletMap(document.body, {
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxBounds: latLngBounds([-85, -720], [85, 720]),
    maxBoundsViscosity: 1,
    bounceAtZoomLimits: false,
    zoomControl: false,
    attributionControl: false,
    fadeAnimation: false,
    zoomAnimation: animated,
    inertia: animated,
  });
  const ground = new Ground(tiles, () => scene.inks).addTo(map);
  const names = layerGroup().addTo(map);
  const marks = layerGroup().addTo(map);
  let scaleBar = control.scale();
  control.attribution({ prefix: CREDITS }).addTo(map);

  const frameAround = (centre: LatLng, zoom: number): Box => {
    const { x, y } = map.project(centre, zoom);
    const half = map.getSize().divideBy(2).subtract([EDGE, EDGE]);
    return {
      left: x - half.x,
      top: y - half.y,
      right: x + half.x,
      bottom: y + half.y,
    };
  };

  const obstaclesIn = (frame: Box): Box[] =>
    Array.from(
      document.querySelectorAll('.mark, .leaflet-control'),
      element => {
        const { left, top, width, height } = element.getBoundingClientRect();
        const [x, y] = [frame.left - EDGE + left, frame.top - EDGE + top];
        return new DOMRect(x - 2, y - 2, width + 4, height + 4);
      },
    );

  let latestView = 0;
  const letter = async (): Promise<void> => {
    const view = ++latestView;
    const zoom = Math.round(map.getZoom());
    const frame = frameAround(map.getCenter(), zoom);
    const towns = await townsIn(tiles, frame, zoom);
    if (view !== latestView) {
      return;
    }
    const obstacles = obstaclesIn(frame);
    const pin = map.project(placesOf(scene)[0], zoom);
    names.clearLayers();
    layOutNames(towns, { zoom, frame, pin, obstacles, measure: measureName })
      .map(name =>
        nameMarker(name, map.unproject([name.town.x, name.town.y], zoom)),
      )
      .forEach(name => names.addLayer(name));
    onDrawn({ canZoomIn: zoom < MAX_ZOOM, canZoomOut: zoom > MIN_ZOOM });
  };
  map.on('moveend', letter);

  const zoomForPin = (): Promise<number> =>
    openingZoom(tiles, zoom => frameAround(placesOf(scene)[0], zoom));
  const zoomForBoth = (): number =>
    map.getBoundsZoom(latLngBounds(placesOf(scene)), false, MARK_ROOM);

  const centreOn = (places: LatLng[], zoom: number): void => {
    const middle = bounds(places.map(at => map.project(at, zoom))).getCenter();
    map.setView(map.unproject(middle, zoom), zoom, { animate: false });
  };
  const showPin = async (): Promise<void> =>
    centreOn([placesOf(scene)[0]], await zoomForPin());
  const showBoth = async (): Promise<void> =>
    centreOn(placesOf(scene), Math.min(zoomForBoth(), await zoomForPin()));
  const open = (): Promise<void> =>
    scene.reader && zoomForBoth() >= NEARBY_ZOOM ? showBoth() : showPin();

  const moves: Record<MapMove, () => unknown> = {
    // Leaflet drops a step that is asked for while the last one still animates.
    zoomIn: () => map.zoomIn(1, { animate: false }),
    zoomOut: () => map.zoomOut(1, { animate: false }),
    showPin,
    showBoth,
  };

  const dress = (): void => {
    for (const [name, color] of Object.entries(scene.inks)) {
      document.body.style.setProperty(`--${name}`, color);
    }
    const metric = scene.units === 'km';
    scaleBar.remove();
    scaleBar = control.scale({ metric, imperial: !metric, maxWidth: 80 });
    scaleBar.addTo(map);
    marks.clearLayers();
    marksOf(scene).forEach(mark => marks.addLayer(mark));
  };

  dress();
  const opened = open();

  return {
    async show(next) {
      await opened;
      const previous = scene;
      scene = next;
      dress();
      if (!isEqual(previous.inks, next.inks)) {
        ground.redraw();
      }
      const readerFound = next.reader && !previous.reader;
      const pinMoved = !isEqual(previous.pin, next.pin);
      await (readerFound || pinMoved ? open() : letter());
    },
    move: move => opened.then(moves[move]),
  };
};
