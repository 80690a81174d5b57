/** The screen on which an ad is read. */

import { AdScreen } from '../screens/AdScreen';

export const readingRoutes = {
  Ad: { screen: AdScreen, linking: 'ad/:listingId' },
};
