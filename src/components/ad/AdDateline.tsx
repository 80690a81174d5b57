/** Where an ad is filed and when it was posted. */

import React, { type ReactElement } from 'react';
import type { Listing } from '../../../contract';
import { useCategories } from '../../hooks/useCategories';
import { useNow } from '../../hooks/useNow';
import { withDots } from '../../rules/printedAd';
import { formatAgo } from '../../rules/times';
import { Dateline } from '../common';

export const AdDateline = ({ listing }: { listing: Listing }): ReactElement => {
  const { categories = [] } = useCategories([listing.regionId]);
  const category = categories.find(({ code }) => code === listing.categoryCode);
  const section = categories.find(({ code }) => code === category?.parentCode);
  return (
    <Dateline
      left={withDots(section?.name, category?.name) || 'Classifieds'}
      right={formatAgo(listing.postedAt, useNow())}
    />
  );
};
