/** The native views. */

import type { PlatformViews } from '../views';
import { Skeleton } from './Skeleton';
import { StrokeScrollView } from './StrokeScrollView';
import { Viewfinder } from './Viewfinder';
import { WebPage } from './WebPage';

export const nativeViews: PlatformViews = {
  WebPage,
  Viewfinder,
  Skeleton,
  StrokeScrollView,
};
