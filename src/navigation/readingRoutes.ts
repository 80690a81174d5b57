/** The screens for reading ads and weeding them. */

import { AdScreen } from '../screens/AdScreen';
import { BlockedPostersScreen } from '../screens/BlockedPostersScreen';
import { withSidewaysDrags } from './pictureRoutes';

export const readingRoutes = {
  Ad: {
    screen: AdScreen,
    linking: 'ad/:listingId',
    options: withSidewaysDrags,
  },
  BlockedPosters: { screen: BlockedPostersScreen, linking: 'blocked' },
};
