/** Reading and changing the reader's settings. */

import { useStore } from 'zustand';
import type { Settings } from '../stores/settings';
import { useServices } from './useServices';

export const useSetting = <K extends keyof Settings>(key: K): Settings[K] =>
  useStore(useServices().settings.store, settings => settings[key]);

export const useChangeSettings = (): ((change: Partial<Settings>) => void) =>
  useServices().settings.update;
