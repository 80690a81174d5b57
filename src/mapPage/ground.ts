/** The Leaflet layer that holds the engraved squares. */

import { GridLayer, type Coords, type DoneCallback } from 'leaflet';
import type { MapInks } from '../services/map/messages';
import { engrave } from './engrave';
import { SQUARE, type TileStore } from './tileStore';

export class Ground extends GridLayer {
  constructor(private tiles: TileStore, private inks: () => MapInks) {
    super({
      tileSize: SQUARE,
      updateWhenIdle: false,
      updateWhenZooming: false,
    });
  }

  protected createTile(address: Coords, done: DoneCallback): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = Math.round(SQUARE * devicePixelRatio);
    this.tiles.squareAt(address).then(square => {
      const context = canvas.getContext('2d');
      if (context) {
        context.scale(canvas.width / SQUARE, canvas.height / SQUARE);
        engrave(context, square, address.z, this.inks());
      }
      done(undefined, canvas);
    });
    return canvas;
  }
}
