/** The searchable index of editions. */

import { FlashList } from '@shopify/flash-list';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import React, { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../config/theme';
import { useRegionChoice } from '../../hooks/useRegionChoice';
import { type IndexLine, useRegionIndex } from '../../hooks/useRegionIndex';
import { useRegions } from '../../hooks/useRegions';
import { useWhereabouts } from '../../hooks/useWhereabouts';
import {
  EmptyState,
  FailureState,
  Gutter,
  LoadingLines,
  Notice,
  SearchField,
  SectionHead,
} from '../common';
import { RegionRow } from './RegionRow';

export const RegionIndex = ({
  onChosen,
}: {
  onChosen?(): void;
}): ReactElement => {
  const [typed, setTyped] = useState('');
  const lines = useRegionIndex(typed);
  const { regions, failure, retry } = useRegions();
  const { searchedIds, savedIds, moveTo, toggleSaved } = useRegionChoice();
  const locating = useWhereabouts().status === 'locating';

  if (!regions) {
    return failure ? (
      <FailureState message={failure} onRetry={retry} />
    ) : (
      <LoadingLines />
    );
  }

  const renderLine = ({
    item: { heading, region },
  }: {
    item: IndexLine;
  }): ReactElement =>
    region ? (
      <RegionRow
        region={region}
        current={region.id === searchedIds[0]}
        saved={savedIds.includes(region.id)}
        onToggleSaved={() => toggleSaved(region.id)}
        onChoose={() => {
          moveTo(region.id);
          onChosen?.();
        }}
      />
    ) : (
      <View style={styles.heading}>
        <SectionHead title={heading} />
      </View>
    );

  return (
    <View style={styles.index}>
      <Gutter style={styles.search}>
        <SearchField
          label="Find a city or region"
          value={typed}
          onChangeText={setTyped}
        />
        {locating && (
          <Notice
            tone="primary"
            message="Looking for the edition nearest to you…"
          />
        )}
      </Gutter>
      {lines.length > 0 ? (
        <FlashList
          // New matches, or the nearest edition arriving, start the list from its top.
          key={`${typed} ${locating}`}
          data={lines}
          renderItem={renderLine}
          keyExtractor={({ heading, region }) => `${heading}/${region?.id}`}
          getItemType={({ region }) => (region ? 'region' : 'heading')}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.lines}
        />
      ) : (
        <EmptyState
          icon={MapPinOff}
          title={`No edition matches “${typed.trim()}”`}
          message="Try a larger city nearby, a state or a country."
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  index: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.measure,
  },
  search: { paddingTop: space.sm, paddingBottom: space.xs },
  lines: { paddingHorizontal: space.md, paddingBottom: space.lg },
  heading: { paddingTop: 12 },
});
