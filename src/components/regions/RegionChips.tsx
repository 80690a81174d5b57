/** The regions that a search covers, with the reader's starred ones a tap away. */

import { uniq } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import React, { type ReactElement, useState } from 'react';
import { usePrompts } from '../../hooks/usePrompts';
import { useRegions } from '../../hooks/useRegions';
import { useSetting } from '../../hooks/useSettings';
import { toggleRegion } from '../../rules/regions';
import { Chip, ChipRow } from '../common';
import { type RegionSelection, RegionsSheet } from './RegionsSheet';

export const RegionChips = ({
  regionIds,
  onChange,
}: RegionSelection): ReactElement => {
  const { nameOf } = useRegions();
  const prompts = usePrompts();
  const savedIds = useSetting('savedRegionIds');
  const [choosing, setChoosing] = useState(false);

  const toggle = (id: string): void => {
    const result = toggleRegion(regionIds, id);
    onChange(result.regionIds);
    if (result.problem) {
      prompts.toast({ message: result.problem });
    }
  };

  return (
    <>
      <ChipRow>
        {uniq([...regionIds, ...savedIds]).map(id => (
          <Chip
            key={id}
            role="checkbox"
            label={nameOf(id)}
            active={regionIds.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
        <Chip
          icon={Plus}
          label="Region"
          aria-label="Add a region"
          onPress={() => setChoosing(true)}
        />
      </ChipRow>
      <RegionsSheet
        visible={choosing}
        regionIds={regionIds}
        onChange={onChange}
        onClose={() => setChoosing(false)}
      />
    </>
  );
};
