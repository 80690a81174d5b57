/** The ads that the test logins start with. */

import { subHours } from 'date-fns/subHours';
import { siteLogins } from '../../testLogins';
import type { SiteControls } from '../controls';
import type { AdState } from './ledger';

type Row = [
  email: string,
  categoryCode: string,
  state: AdState,
  hoursOld?: number,
];

const seller = siteLogins.seller.email;
const second = siteLogins.second.email;

const ROWS: Row[] = [
  [seller, 'electronics', 'deleted', 500],
  [seller, 'tools', 'expired', 900],
  [seller, 'phones', 'flagged', 120],
  [seller, 'sporting', 'draft'],
  [seller, 'furniture', 'active', 660],
  [seller, 'motorcycles', 'active', 150],
  [seller, 'bicycles', 'active', 20],
  [seller, 'instruments', 'pending'],
  [second, 'appliances', 'active', 230],
  [second, 'computers', 'active', 30],
];

export const addStartingAds = (
  { addMyAd }: SiteControls,
  regionId: string,
): void => {
  for (const [email, categoryCode, state, hoursOld] of ROWS) {
    const postedAt = hoursOld
      ? subHours(Date.now(), hoursOld).toISOString()
      : null;
    addMyAd(email, { regionId, categoryCode, state, postedAt });
  }
};
