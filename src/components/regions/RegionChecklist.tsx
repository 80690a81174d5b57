/** Regions to tick: the chosen and those around them, or whichever match what is typed. */

import { compact, uniq } from 'es-toolkit';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import React, { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRegions } from '../../hooks/useRegions';
import { findRegions, placeOf, regionsAround } from '../../rules/regions';
import { MenuRow, SearchField, Type } from '../common';

const OFFERED = 15;

interface RegionChecklistProps {
  regionIds: string[];
  /** One region is chosen, not several. */
  single?: boolean;
  onToggle(id: string): void;
}

export const RegionChecklist = ({
  single = false,
  regionIds,
  onToggle,
}: RegionChecklistProps): ReactElement => {
  const { regions = [], regionOf } = useRegions();
  // Rows are reordered only on typing, never under the finger that ticks one.
  const [{ typed, pinnedIds }, setSearch] = useState({
    typed: '',
    pinnedIds: regionIds,
  });
  const [ticked, unticked] = single
    ? [CircleCheck, Circle]
    : [SquareCheck, Square];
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
          role={single ? 'radio' : 'checkbox'}
          aria-checked={regionIds.includes(region.id)}
          icon={regionIds.includes(region.id) ? ticked : unticked}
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

const styles = StyleSheet.create({
  // Tall enough that the sheet does not shrink as the matches thin out.
  checklist: { minHeight: 640 },
  more: { marginTop: 12 },
});
