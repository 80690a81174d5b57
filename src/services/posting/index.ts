import type { Core, Feature } from '../core';

export type Selling = Feature;

export const createSelling = (_core: Core): Selling => ({
  load: async () => undefined,
});
