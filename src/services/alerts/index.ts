/** Checks saved searches for new matches. */

import type { Core, Feature } from '../core';
import type { Hunting } from '../hunting';

export interface Alerts extends Feature {
  wake(deadline: AbortSignal): Promise<void>;
}

export const createAlerts = (core: Core, _hunting: Hunting): Alerts => ({
  load: async () => undefined,
  wake: () => core.cloud.sync.now(),
});
