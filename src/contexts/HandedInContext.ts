/** Carries what the entry point handed to App. */

import { createContext } from 'react';
import type { PlatformViews } from '../platform';
import type { Services } from '../services/createServices';

export interface HandedIn {
  services: Services;
  views: PlatformViews;
}

export const HandedInContext = createContext<HandedIn | null>(null);
