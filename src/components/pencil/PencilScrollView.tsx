/** A list's scroll view, wired to a pencil. Locking it does not render the list again. */

import React, { type ReactElement } from 'react';
import { usePencilState } from '../../hooks/pencil/usePencil';
import { usePlatformViews } from '../../hooks/useServices';
import type { StrokeScrollViewProps } from '../../platform';
import type { Pencil } from '../../services/pencil/createPencil';

interface PencilScrollViewProps extends Omit<StrokeScrollViewProps, 'strokes'> {
  pencil: Pencil;
}

export const PencilScrollView = ({
  pencil,
  onScroll,
  ...scrollView
}: PencilScrollViewProps): ReactElement => {
  const { StrokeScrollView } = usePlatformViews();
  return (
    <StrokeScrollView
      {...scrollView}
      strokes={pencil}
      scrollEnabled={!usePencilState(pencil, 'locked')}
      scrollEventThrottle={1}
      onScroll={event => {
        onScroll?.(event);
        pencil.onScrolled(event.nativeEvent.contentOffset.y);
      }}
    />
  );
};
