/** Asks the system for wake-ups while there is something to check. */

import type { Unsubscribe } from '../../platform';
import { intervalFor } from '../../rules/alerts/timing';
import type { Core } from '../core';

export const intervalHoursOf = ({ settings, entitlement }: Core): number =>
  intervalFor(settings.get().alertIntervalHours, entitlement.get().unlocked);

export const keepScheduled = (
  core: Core,
  onError: (error: Error) => void,
): Unsubscribe => {
  const { searches, marks } = core.library;
  let scheduledHours: number | null = null;

  const schedule = (): void => {
    const wanted =
      searches.store.getState().inUse.some(search => search.alertsOn) ||
      marks.store.getState().favorites.length > 0;
    const hours = wanted ? intervalHoursOf(core) : 0;
    if (hours !== scheduledHours) {
      scheduledHours = hours;
      core.device.notifier.schedule(hours).catch(onError);
    }
  };

  schedule();
  const stops = [searches, marks, core.settings, core.entitlement].map(
    ({ store }) => store.subscribe(schedule),
  );
  return () => stops.forEach(stop => stop());
};
