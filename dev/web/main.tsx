/** The browser entry: hands browser equivalents and local stand-ins to the same App that phones run. */

import React from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import type { Environment } from '../../src/config/environment';
import {
  createServices,
  type Services,
} from '../../src/services/createServices';
import { createBrowserDevice } from './device';
import { browserViews } from './views';

declare global {
  interface Window {
    /** For the console, tests and benchmarks. */
    redPencil: Services;
  }
}

const DEFAULT_FONT_SIZE = 16;

const mount = async (): Promise<void> => {
  // A phone has the faces before its first frame, and lists measure text as they lay it out.
  const [reply] = await Promise.all([
    fetch('/environment.json'),
    ...[...document.fonts].map(face => face.load()),
  ]);
  const services = createServices(
    createBrowserDevice(),
    (await reply.json()) as Environment,
  );
  window.redPencil = services;

  // The browser's font size setting plays the part of the phone's text size.
  const typeScale =
    parseFloat(getComputedStyle(document.documentElement).fontSize) /
    DEFAULT_FONT_SIZE;
  createRoot(document.getElementById('root') as HTMLElement).render(
    <App services={services} views={browserViews} typeScale={typeScale} />,
  );
};

mount();
