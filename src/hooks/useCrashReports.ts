/** The reader's switch for crash reports. */

import { useServices } from './useServices';
import { useSetting } from './useSettings';

/** Null where the publisher has configured no reporting. */
export const useCrashReports = (): {
  value: boolean;
  onChange(on: boolean): void;
} | null => {
  const { device, settings, prompts } = useServices();
  const value = useSetting('crashReports');
  const reporter = device.crashReporter;
  if (!reporter) {
    return null;
  }
  return {
    value,
    onChange: crashReports =>
      reporter.setEnabled(crashReports).then(
        () => settings.update({ crashReports }),
        () =>
          prompts.toast({
            message: 'That setting could not be saved. Try again.',
            tone: 'error',
          }),
      ),
  };
};
