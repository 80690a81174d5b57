export * from './createFeed';
export type { FeedState, RegionTrouble } from './feedState';
