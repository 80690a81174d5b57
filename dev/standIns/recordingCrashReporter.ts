/** A CrashReporter that keeps its reports in a list and sends nothing. */

import type { CrashReporter } from '../../src/platform';

interface RecordingCrashReporter extends CrashReporter {
  enabled: boolean;
  reports: Error[];
}

export const createRecordingCrashReporter = (): RecordingCrashReporter => {
  const reporter: RecordingCrashReporter = {
    enabled: true,
    reports: [],
    setEnabled: async enabled => {
      reporter.enabled = enabled;
    },
    report: error => {
      if (reporter.enabled) {
        reporter.reports.push(error);
      }
    },
  };
  return reporter;
};
