/** Assembles the app without its screens. An entry point calls this once a process. */

import { focusManager, onlineManager } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Environment } from '../config/environment';
import type { Device, Unsubscribe } from '../platform';
import { type Alerts, createAlerts } from './alerts';
import { type Core, createCore, type Feature } from './core';
import { createHunting, type Hunting } from './hunting';
import { createSelling, type Selling } from './posting';
import { primeFrontPage } from './queries';
import { createReplies, type Replies } from './replies';
import { createWatch, type Watch } from './watch';

/** The Front Page needs only the settings, so it does not wait for thousands of marks. */
export type LoadStage = 'nothing' | 'settings' | 'everything' | 'failed';

export interface Services extends Core {
  hunting: Hunting;
  watch: Watch;
  alerts: Alerts;
  selling: Selling;
  replies: Replies;
  loaded: StoreApi<{ stage: LoadStage }>;
  /** Reads what is stored, once. After a failure it may be called again. */
  load(): Promise<void>;
  start(): Unsubscribe;
  setForeground(active: boolean): void;
  /** One background wake-up, which needs no screen. */
  wake(deadline: AbortSignal): Promise<void>;
}

export const createServices = (
  device: Device,
  environment: Environment,
): Services => {
  const core = createCore(device, environment);
  const { catalog, cloud, disk, settings } = core;
  const hunting = createHunting(core);
  const watch = createWatch(core);
  const parts = {
    hunting,
    watch,
    alerts: createAlerts(core, hunting, watch),
    selling: createSelling(core),
    replies: createReplies(core),
  };
  const features: Feature[] = [cloud, ...Object.values(parts)];
  const loaded = createStore<{ stage: LoadStage }>(() => ({
    stage: 'nothing',
  }));

  const readEverything = async (): Promise<void> => {
    await Promise.all([settings.load(), core.entitlement.load()]);
    const { currentRegionId } = settings.get();
    if (currentRegionId) {
      await primeFrontPage(core.queries, catalog, currentRegionId);
    }
    loaded.setState({ stage: 'settings' });
    await core.library.load();
    await Promise.all(features.map(feature => feature.load()));
    loaded.setState({ stage: 'everything' });
  };

  let loading: Promise<void> | null = null;
  const load = (): Promise<void> =>
    (loading ??= readEverything().catch(error => {
      loading = null;
      loaded.setState({ stage: 'failed' });
      throw error;
    }));

  return {
    ...core,
    ...parts,
    loaded,
    load,

    start: () => {
      onlineManager.setOnline(core.connectivity.getState().online);
      const stops = [
        core.connectivity.subscribe(({ online }) =>
          onlineManager.setOnline(online),
        ),
        // On a full device, saved pages make way for what the reader made.
        disk.health.subscribe((health, before) => {
          if (health.writeFailed && !before.writeFailed) {
            catalog.discardCopies().then(() => {
              disk.flush();
            });
          }
        }),
        ...features.map(feature => feature.start?.()),
      ];
      return () => stops.forEach(stop => stop?.());
    },

    setForeground: active => {
      focusManager.setFocused(active);
      if (active) {
        core.whereabouts.refresh();
        core.unlock?.verify();
        cloud.sync.now();
        features.forEach(feature => feature.onForeground?.());
      } else {
        disk.flush();
      }
    },

    wake: async deadline => {
      await load();
      await parts.alerts.wake(deadline);
      await disk.flush();
    },
  };
};
