/** The screens that enlarge an ad's photos and its map. */

import { GalleryScreen } from '../screens/GalleryScreen';
import { MapScreen } from '../screens/MapScreen';

// From iOS 26 a swipe anywhere goes back, which would take the sideways drags that these screens need.
export const withSidewaysDrags = { fullScreenGestureEnabled: false };

export const pictureRoutes = {
  Gallery: {
    screen: GalleryScreen,
    linking: 'ad/:listingId/photos',
    options: withSidewaysDrags,
  },
  Map: {
    screen: MapScreen,
    linking: 'ad/:listingId/map',
    options: withSidewaysDrags,
  },
};
