/** Browser equivalents of the platform's views. */

import type { PlatformViews } from '../../../src/platform';
import { Skeleton } from './Skeleton';
import { StrokeScrollView } from './StrokeScrollView';
import { Viewfinder } from './Viewfinder';
import { WebPage } from './WebPage';

export const browserViews: PlatformViews = {
  Skeleton,
  StrokeScrollView,
  Viewfinder,
  WebPage,
};
