/** A banner line for each region whose ads are missing or out of date. */

import React, { type ReactElement } from 'react';
import type { LiveFeed } from '../../hooks/useFeed';
import { useOnline } from '../../hooks/useOnline';
import { useRegions } from '../../hooks/useRegions';
import type { RegionTrouble } from '../../services/feed';
import { Notice } from '../common';

export const RegionBanners = ({ feed }: { feed: LiveFeed }): ReactElement => {
  const { nameOf } = useRegions();
  const online = useOnline();

  const banner = ({
    regionId,
    kind,
  }: RegionTrouble): React.ComponentProps<typeof Notice> => {
    const name = nameOf(regionId);
    const include = (): void => feed.include(regionId);
    switch (kind) {
      case 'failed':
        return online
          ? {
              message: `${name} could not be reached.`,
              action: { label: 'Retry', run: include },
            }
          : { message: `No more ads from ${name} are saved.`, tone: 'warning' };
      case 'saved':
        return {
          message: `${name} could not be reached. Its ads are a saved copy.`,
          action: online ? { label: 'Retry', run: feed.refresh } : undefined,
        };
      case 'slow':
        return {
          message: `${name} is slow to answer.`,
          tone: 'warning',
          action: { label: 'Retry', run: feed.refresh },
        };
      case 'retrying':
        return { message: `Asking ${name} again…`, tone: 'primary' };
      case 'late':
        return {
          message: `${name} has answered.`,
          tone: 'primary',
          action: { label: 'Show its ads', run: include },
        };
    }
  };

  return (
    <>
      {feed.troubles.map(trouble => (
        <Notice key={trouble.regionId} {...banner(trouble)} />
      ))}
    </>
  );
};
