/** The chips over a page of ads, and the sheets that they open. */

import React, { type ReactElement, type ReactNode, useState } from 'react';
import type { Category, SearchTerms } from '../../../contract';
import { useChangeSettings, useSetting } from '../../hooks/useSettings';
import { useUnits } from '../../hooks/useWhereabouts';
import { arrangementOf, describeArrangement } from '../../rules/arrangement';
import { countRefinements } from '../../rules/refinement';
import { Chip, ChipRow } from '../common';
import { ArrangeSheet } from '../filters/ArrangeSheet';
import { FilterSheet } from '../filters/FilterSheet';
import { RegionsSheet } from '../regions/RegionsSheet';

interface SearchChipsProps {
  terms: SearchTerms;
  category: Category | undefined;
  saveChip: ReactNode;
  onChangeTerms(terms: SearchTerms): void;
}

export const SearchChips = ({
  terms,
  category,
  saveChip,
  onChangeTerms,
}: SearchChipsProps): ReactElement => {
  const [sheet, setSheet] = useState<'filters' | 'sort' | 'regions' | null>(
    null,
  );
  const change = useChangeSettings();
  const hideCrossed = useSetting('hideCrossed');
  const smartDisplay = useSetting('smartDisplay');
  const filterCount = countRefinements(terms);
  const arranged = describeArrangement(
    arrangementOf(terms.filters),
    useUnits(),
  );
  const regionCount = terms.regionIds.length;
  const close = (): void => setSheet(null);

  return (
    <>
      <ChipRow>
        <Chip
          label={filterCount > 0 ? `Filters · ${filterCount}` : 'Filters'}
          active={filterCount > 0}
          onPress={() => setSheet('filters')}
        />
        <Chip
          label={arranged || 'Sort'}
          active={arranged !== ''}
          onPress={() => setSheet('sort')}
        />
        {saveChip}
        <Chip
          role="checkbox"
          label="Hide crossed-off"
          active={hideCrossed}
          onPress={() => change({ hideCrossed: !hideCrossed })}
        />
        <Chip
          role="checkbox"
          label="Smart display"
          active={smartDisplay}
          onPress={() => change({ smartDisplay: !smartDisplay })}
        />
        <Chip
          label={regionCount > 1 ? `Regions · ${regionCount}` : 'Regions'}
          active={regionCount > 1}
          onPress={() => setSheet('regions')}
        />
      </ChipRow>
      <FilterSheet
        visible={sheet === 'filters'}
        category={category}
        terms={terms}
        onApply={refinement => onChangeTerms({ ...terms, ...refinement })}
        onClose={close}
      />
      <ArrangeSheet
        visible={sheet === 'sort'}
        terms={terms}
        onChangeTerms={onChangeTerms}
        onClose={close}
      />
      <RegionsSheet
        visible={sheet === 'regions'}
        regionIds={terms.regionIds}
        onChange={regionIds => onChangeTerms({ ...terms, regionIds })}
        onClose={close}
      />
    </>
  );
};
