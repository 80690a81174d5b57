/** The screens for reading ads and weeding them. */

import { AdScreen } from '../screens/AdScreen';
import { BlockedPostersScreen } from '../screens/BlockedPostersScreen';

export const readingRoutes = {
  Ad: { screen: AdScreen, linking: 'ad/:listingId' },
  BlockedPosters: { screen: BlockedPostersScreen, linking: 'blocked' },
};
