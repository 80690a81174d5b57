/** Offers the unlock at the moment a free limit is met. */

import React, { type ReactElement, useEffect } from 'react';
import { useLastPresent } from '../../hooks/useLastPresent';
import { useOpenPrompt } from '../../hooks/usePrompts';
import { useUnlocked } from '../../hooks/useUnlock';
import { FREE_TIER } from '../../rules/limits';
import type { UpgradeReason } from '../../stores/prompts';
import { Sheet, Type } from '../common';
import { CheckoutButtons } from './CheckoutButtons';
import { PlanCoupons } from './PlanCoupons';

const REASONS: Record<UpgradeReason, string> = {
  favorites: `The free edition keeps ${FREE_TIER.favorites} favorites. Remove one to make room, or unlock to keep them all.`,
  searches: `The free edition keeps ${FREE_TIER.searches} saved searches. Delete one to make room, or unlock to keep them all.`,
  alerts: `The free edition checks for new ads every ${FREE_TIER.alertIntervalHours} hours. Unlock to hear sooner.`,
};

export const UpgradeSheet = (): ReactElement | null => {
  const open = useOpenPrompt('upgrade');
  const offer = useLastPresent(open);
  const unlocked = useUnlocked();

  useEffect(() => {
    if (unlocked) {
      open?.answer(true);
    }
  }, [open, unlocked]);

  return (
    offer && (
      <Sheet
        visible={open !== null}
        title="Unlock Red Pencil"
        onClose={() => open?.answer(false)}
        footer={<CheckoutButtons />}
      >
        <Type>{REASONS[offer.reason]}</Type>
        <PlanCoupons />
      </Sheet>
    )
  );
};
