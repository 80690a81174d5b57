/** One section's categories, each with its count. */

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import React, { type ReactElement, useState } from 'react';
import type { Category } from '../../../contract';
import type { Section as SectionOfPaper } from '../../rules/categories';
import { countOf, formatCount } from '../../rules/money';
import { Glyph, LeaderRow, Section, Type } from '../common';

const LONG_SECTION = 8;
const ABOVE_THE_FOLD = 4;

interface SectionIndexProps extends SectionOfPaper {
  /** In a single column a long section is folded, so that the next ones are in sight. */
  folds: boolean;
  onOpen(categoryCode: string): void;
}

export const SectionIndex = ({
  head,
  categories,
  folds,
  onOpen,
}: SectionIndexProps): ReactElement => {
  const [unfolded, setUnfolded] = useState(false);
  const folded = folds && !unfolded && categories.length > LONG_SECTION;

  const line = ({ code, name, count }: Category): ReactElement => (
    <LeaderRow
      key={code}
      label={name}
      spoken={count === undefined ? name : `${name}, ${countOf(count, 'ad')}`}
      onPress={() => onOpen(code)}
    >
      <Type as="aside" tone="faded">
        {count === undefined ? '›' : formatCount(count)}
      </Type>
    </LeaderRow>
  );

  return (
    <Section title={head.name}>
      {categories.slice(0, folded ? ABOVE_THE_FOLD : undefined).map(line)}
      {folded && (
        <LeaderRow
          label={`${categories.length - ABOVE_THE_FOLD} more categories`}
          onPress={() => setUnfolded(true)}
        >
          <Glyph icon={ChevronDown} />
        </LeaderRow>
      )}
      {line({ ...head, name: `All ${head.name.toLowerCase()}` })}
    </Section>
  );
};
