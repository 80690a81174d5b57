/** How much of each limit is in use. */

import React, { type ReactElement } from 'react';
import { useUnlocked, useUsage } from '../../hooks/useUnlock';
import { tierOf } from '../../rules/limits';
import { formatCount } from '../../rules/money';
import { LeaderRow, Type } from '../common';

const against = (used: number, limit: number): string =>
  limit === Infinity
    ? `${formatCount(used)}, no limit`
    : `${formatCount(used)} of ${limit}`;

export const UsageLines = (): ReactElement => {
  const usage = useUsage();
  const tier = tierOf(useUnlocked());
  return (
    <>
      <LeaderRow label="Favorites">
        <Type as="aside">{against(usage.favorites, tier.favorites)}</Type>
      </LeaderRow>
      <LeaderRow label="Saved searches">
        <Type as="aside">{against(usage.searches, tier.searches)}</Type>
      </LeaderRow>
    </>
  );
};
