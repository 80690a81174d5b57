/** Bugsnag's JavaScript half. CrashReports.kt and CrashReports.swift start the native half from the same key and marker. */

import Bugsnag from '@bugsnag/react-native';
import type { CrashReporter } from '../publisher';
import { createMarker } from './markers';
import { scrubReport } from './scrubReport';

/** Turning reports off stops them at once. Turning them on starts them at the next launch. */
export const startCrashReporter = (): CrashReporter => {
  const turnedOff = createMarker('crash-reports-off');
  const offAtLaunch = turnedOff.isSet();
  const started = offAtLaunch.then(off => {
    if (!off) {
      Bugsnag.start({ onError: scrubReport });
    }
    return !off;
  });

  return {
    setEnabled: async enabled => {
      // Both halves must read the same marker before it changes.
      await offAtLaunch;
      await (enabled ? turnedOff.clear() : turnedOff.set());
    },
    report: async error => {
      if (await started) {
        Bugsnag.notify(error);
      }
    },
  };
};
