/** Reposts: the same item advertised again under a new id. */

export { isSameItem } from './sameItem';
export { createTwinIndex, type TwinIndex } from './twinIndex';
