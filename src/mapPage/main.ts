/** The map page's entry point. Everything that it shows arrives in messages from the app. */

import type { MessageFromPage, MessageToPage } from '../services/map/messages';
import { createChart, type Chart } from './chart';
import { createTileStore } from './tileStore';

declare const ReactNativeWebView: { postMessage(message: string): void };

const tell = (message: MessageFromPage): void =>
  ReactNativeWebView.postMessage(JSON.stringify(message));

const awaitedFiles = new Map<string, (base64: string) => void>();
const tiles = createTileStore(
  name =>
    new Promise(resolve => {
      awaitedFiles.set(name, resolve);
      tell({ type: 'read', name });
    }),
);

let chart: Chart | undefined;

const hear = (message: MessageToPage): void => {
  if (message.type === 'file') {
    awaitedFiles.get(message.name)?.(message.base64);
    awaitedFiles.delete(message.name);
  } else if (message.type === 'move') {
    chart?.move(message.move);
  } else if (chart) {
    chart.show(message.scene);
  } else {
    chart = createChart(message.scene, tiles, room =>
      tell({ type: 'drawn', room }),
    );
  }
};

/** A web view can load before it is laid out, and the opening zoom depends on its size. */
const announceWhenSized = (): void =>
  innerWidth > 0 && innerHeight > 0
    ? tell({ type: 'ready' })
    : window.addEventListener('resize', announceWhenSized, { once: true });

const giveUp = (failure: Event): void => {
  failure.preventDefault();
  tell({ type: 'failed' });
};

window.addEventListener('message', event => hear(JSON.parse(event.data)));
window.addEventListener('error', giveUp);
window.addEventListener('unhandledrejection', giveUp);
window.addEventListener('load', announceWhenSized);
