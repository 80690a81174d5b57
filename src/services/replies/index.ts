import type { Core, Feature } from '../core';

export type Replies = Feature;

export const createReplies = (_core: Core): Replies => ({
  load: async () => undefined,
});
