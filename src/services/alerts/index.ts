/** Checks saved searches for new matches. */

import type { Core, Feature } from '../core';
import type { Hunting } from '../hunting';
import type { Watch } from '../watch';

export interface Alerts extends Feature {
  wake(deadline: AbortSignal): Promise<void>;
}

export const createAlerts = (
  core: Core,
  _hunting: Hunting,
  _watch: Watch,
): Alerts => ({
  load: async () => undefined,
  wake: () => core.cloud.sync.now(),
});
