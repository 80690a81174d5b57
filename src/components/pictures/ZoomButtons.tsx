/** The pair of buttons that does what a pinch does. */

import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import React, { type ReactElement } from 'react';
import type { ZoomSteps } from '../../hooks/pictures/usePhotoZoom';
import { IconButton } from '../common';

export const ZoomButtons = ({
  canZoomIn,
  canZoomOut,
  zoomIn,
  zoomOut,
}: ZoomSteps): ReactElement => (
  <>
    <IconButton
      icon={ZoomOut}
      label="Zoom out"
      disabled={!canZoomOut}
      onPress={zoomOut}
    />
    <IconButton
      icon={ZoomIn}
      label="Zoom in"
      disabled={!canZoomIn}
      onPress={zoomIn}
    />
  </>
);
