/** Cuts a crash report down to the kind of error and where in the code it happened. */

import type { Event } from '@bugsnag/react-native';

/** A line of a message, such as "at 5:30", can be parsed as a frame. Real frames lie in the bundle. */
const BUNDLE_FILE = /(main\.jsbundle|index\.android\.bundle)$/;

/** Any message may quote an ad, a search or an address, so none is kept. False drops the report. */
export const scrubReport = (event: Event): boolean => {
  // Something other than an Error was thrown: there is no stack, and Bugsnag attaches the value whole.
  if (event.errors[0]?.errorClass === 'InvalidError') {
    return false;
  }
  event.clearMetadata('error cause');
  for (const error of event.errors) {
    error.errorMessage = '';
    error.stacktrace = error.stacktrace.filter(({ file }) =>
      BUNDLE_FILE.test(file),
    );
  }
  return true;
};
