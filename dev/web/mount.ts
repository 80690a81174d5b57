/** Starts the services on the browser's stand-ins and mounts a page over them. */

import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import type { Environment } from '../../src/config/environment';
import {
  createServices,
  type Services,
} from '../../src/services/createServices';
import { createBrowserDevice } from './device';

declare global {
  interface Window {
    /** For the console, tests and benchmarks. */
    redPencil: Services;
  }
}

export const mount = async (
  page: (services: Services) => ReactElement,
): Promise<void> => {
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

  createRoot(document.getElementById('root') as HTMLElement).render(
    page(services),
  );
};
