/** The app's end of the line to one map page: it hands over the scene and the tiles asked for. */

import type { MapTiles } from '../../platform/mapTiles';
import {
  PAGE_FILE,
  type MapMove,
  type MapScene,
  type MessageFromPage,
  type MessageToPage,
  type ZoomRoom,
} from './messages';

/** Hermes has it, but React Native's types leave it out. */
declare const atob: (base64: string) => string;

export interface MapLink {
  show(scene: MapScene): void;
  move(move: MapMove): void;
  hear(message: string): void;
}

interface MapLinkDependencies {
  mapTiles: MapTiles;
  post(message: string): void;
  onDrawn(room: ZoomRoom): void;
  onFailure(): void;
}

export const readMapPage = async (mapTiles: MapTiles): Promise<string> =>
  atob(await mapTiles.read(PAGE_FILE));

export const createMapLink = ({
  mapTiles,
  post,
  onDrawn,
  onFailure,
}: MapLinkDependencies): MapLink => {
  let scene: MapScene | undefined;
  let listening = false;

  const send = (message: MessageToPage): void => {
    if (listening) {
      post(JSON.stringify(message));
    }
  };

  return {
    show(next) {
      scene = next;
      send({ type: 'scene', scene });
    },
    move: move => send({ type: 'move', move }),
    hear(text) {
      const message: MessageFromPage = JSON.parse(text);
      switch (message.type) {
        // Said again whenever the system reloads the web view.
        case 'ready':
          listening = true;
          if (scene) {
            send({ type: 'scene', scene });
          }
          break;
        case 'read':
          mapTiles
            .read(message.name)
            .then(base64 => send({ type: 'file', name: message.name, base64 }))
            .catch(onFailure);
          break;
        case 'drawn':
          onDrawn(message.room);
          break;
        case 'failed':
          onFailure();
      }
    },
  };
};
