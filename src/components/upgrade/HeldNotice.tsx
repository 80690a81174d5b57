/** Counts what the free edition is holding back, and offers the unlock. */

import React, { type ReactElement } from 'react';
import { usePrompts } from '../../hooks/usePrompts';
import { countOf } from '../../rules/money';
import { Notice } from '../common';

const NAMES = {
  favorites: ['more favorite is', 'more favorites are'],
  searches: ['more search is', 'more searches are'],
} as const;

interface HeldNoticeProps {
  of: keyof typeof NAMES;
  count: number;
}

export const HeldNotice = ({
  of,
  count,
}: HeldNoticeProps): ReactElement | null => {
  const prompts = usePrompts();
  const [one, many] = NAMES[of];
  return count === 0 ? null : (
    <Notice
      tone="primary"
      message={`${countOf(count, one, many)} held for you until there is room.`}
      action={{ label: 'Unlock', run: () => prompts.offerUpgrade(of) }}
    />
  );
};
