/** The free and unlocked editions, and the way from one to the other. */

import React, { type ReactElement } from 'react';
import {
  Dateline,
  Page,
  PageBody,
  PageHead,
  Section,
  Type,
} from '../components/common';
import { CheckoutButtons } from '../components/upgrade/CheckoutButtons';
import { PlanCoupons } from '../components/upgrade/PlanCoupons';
import { UsageLines } from '../components/upgrade/UsageLines';
import { useUnlocked } from '../hooks/useUnlock';

export const UpgradeScreen = (): ReactElement => {
  const unlocked = useUnlocked();
  return (
    <Page>
      <PageHead title="Upgrade" />
      <PageBody>
        <Dateline left="Subscription desk" right="One purchase" />
        <Type>
          {unlocked
            ? 'Thank you. Every limit is lifted. On another device, choose Restore purchase.'
            : 'Pay once to circle as many ads as you like, save every search, and hear of new ads within the hour.'}
        </Type>
        <PlanCoupons />
        {!unlocked && <CheckoutButtons />}
        <Section title="In use">
          <UsageLines />
        </Section>
      </PageBody>
    </Page>
  );
};
