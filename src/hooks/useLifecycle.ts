/** Loads and runs the services for as long as the app is mounted. */

import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { rehearsePrinting } from '../rules/rehearsal';
import type { LoadStage, Services } from '../services/createServices';
import { useServices } from './useServices';

const AFTER_FIRST_PAGE_MS = 300;

/** A failure shows through the load stage. */
const tryLoading = (services: Services): void => {
  services.load().catch(error => services.device.crashReporter?.report(error));
};

export const useLifecycle = (services: Services): void => {
  useEffect(() => {
    tryLoading(services);
    return services.device.notifier.onWake(services.wake);
  }, [services]);

  const ready = useStore(
    services.loaded,
    ({ stage }) => stage === 'everything',
  );
  useEffect(() => {
    if (!ready) {
      return;
    }
    const stop = services.start();
    const rehearsal = setTimeout(rehearsePrinting, AFTER_FIRST_PAGE_MS);
    // iOS also mounts the app for a background wake-up.
    services.setForeground(AppState.currentState !== 'background');
    const changes = AppState.addEventListener('change', state =>
      services.setForeground(state === 'active'),
    );
    return () => {
      changes.remove();
      clearTimeout(rehearsal);
      stop();
    };
  }, [ready, services]);
};

export const useLoadStage = (): { stage: LoadStage; retry(): void } => {
  const services = useServices();
  return {
    stage: useStore(services.loaded).stage,
    retry: () => tryLoading(services),
  };
};
