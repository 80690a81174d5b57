/** Settings for how ads are printed. */

import React, { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useChangeSettings, useSetting } from '../../hooks/useSettings';
import { useUnits } from '../../hooks/useWhereabouts';
import { ChoiceChips, Section, SwitchRow } from '../common';

const UNITS = [
  { value: 'mi', label: 'Miles' },
  { value: 'km', label: 'Kilometers' },
] as const;

export const ReadingSection = (): ReactElement => {
  const change = useChangeSettings();
  return (
    <Section title="Reading">
      <SwitchRow
        label="Smart display"
        detail="Quiets shouting, clutter and odd prices."
        value={useSetting('smartDisplay')}
        onChange={smartDisplay => change({ smartDisplay })}
      />
      <SwitchRow
        label="Hide crossed-off ads"
        value={useSetting('hideCrossed')}
        onChange={hideCrossed => change({ hideCrossed })}
      />
      <ChoiceChips
        label="Distances in"
        choices={UNITS}
        value={useUnits()}
        onChange={units => change({ units })}
        style={styles.units}
      />
    </Section>
  );
};

const styles = StyleSheet.create({ units: { marginTop: 12 } });
