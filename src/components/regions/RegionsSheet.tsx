/** Chooses up to five regions to search together. */

import { compact, uniq } from 'es-toolkit';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import React, { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_REGIONS } from '../../../contract';
import { useRegions } from '../../hooks/useRegions';
import {
  findRegions,
  placeOf,
  regionsAround,
  toggleRegion,
} from '../../rules/regions';
import { Button, MenuRow, Notice, SearchField, Sheet, Type } from '../common';

const OFFERED = 15;

export interface RegionSelection {
  regionIds: string[];
  onChange(regionIds: string[]): void;
}

interface RegionsSheetProps extends RegionSelection {
  visible: boolean;
  onClose(): void;
}

interface RegionChecklistProps {
  regionIds: string[];
  onToggle(id: string): void;
}

const RegionChecklist = ({
  regionIds,
  onToggle,
}: RegionChecklistProps): ReactElement => {
  const { regions = [], regionOf } = useRegions();
  // Rows are reordered only on typing, never under the finger that ticks one.
  const [{ typed, pinnedIds }, setSearch] = useState({
    typed: '',
    pinnedIds: regionIds,
  });
  const pinned = compact(pinnedIds.map(regionOf));
  const offered = typed.trim()
    ? findRegions(regions, typed)
    : uniq([...pinned, ...regionsAround(pinned[0], regions)]);

  return (
    <View style={styles.checklist}>
      <SearchField
        label="Find a city or region"
        value={typed}
        onChangeText={text => setSearch({ typed: text, pinnedIds: regionIds })}
      />
      {offered.slice(0, OFFERED).map(region => (
        <MenuRow
          key={region.id}
          role="checkbox"
          aria-checked={regionIds.includes(region.id)}
          icon={regionIds.includes(region.id) ? SquareCheck : Square}
          label={region.name}
          detail={placeOf(region)}
          onPress={() => onToggle(region.id)}
        />
      ))}
      <Type as="aside" tone="faded" centered style={styles.more}>
        {offered.length === 0 && `No region matches “${typed.trim()}”.`}
        {offered.length > OFFERED && 'Type a name to find any other region.'}
      </Type>
    </View>
  );
};

export const RegionsSheet = ({
  visible,
  regionIds,
  onChange,
  onClose,
}: RegionsSheetProps): ReactElement => {
  const [problem, setProblem] = useState<string>();
  const toggle = (id: string): void => {
    const result = toggleRegion(regionIds, id);
    onChange(result.regionIds);
    setProblem(result.problem);
  };
  const close = (): void => {
    setProblem(undefined);
    onClose();
  };

  return (
    <Sheet
      visible={visible}
      title={`Regions to search · ${regionIds.length} of ${MAX_REGIONS}`}
      onClose={close}
      footer={
        <>
          {problem && <Notice message={problem} />}
          <Button label="Done" onPress={close} />
        </>
      }
    >
      <RegionChecklist regionIds={regionIds} onToggle={toggle} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  // Tall enough that the sheet does not shrink as the matches thin out.
  checklist: { minHeight: 640 },
  more: { marginTop: 12 },
});
