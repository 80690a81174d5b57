/** What the app and the map page say to each other. None of it is an ad's text. */

import type { Coordinates, Units } from '../../rules/distance';

export const PAGE_FILE = 'page.html';

export interface MapInks {
  paper: string;
  ink: string;
  /** At full strength: the page thins it. */
  water: string;
  pin: string;
  reader: string;
}

export interface MapScene {
  pin: Coordinates;
  reader: Coordinates | null;
  units: Units;
  inks: MapInks;
}

export type MapMove = 'zoomIn' | 'zoomOut' | 'showPin' | 'showBoth';

export interface ZoomRoom {
  canZoomIn: boolean;
  canZoomOut: boolean;
}

export type MessageToPage =
  | { type: 'scene'; scene: MapScene }
  | { type: 'move'; move: MapMove }
  | { type: 'file'; name: string; base64: string };

export type MessageFromPage =
  | { type: 'ready' }
  | { type: 'read'; name: string }
  | { type: 'drawn'; room: ZoomRoom }
  | { type: 'failed' };
