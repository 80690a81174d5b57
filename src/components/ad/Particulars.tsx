/** An ad's attributes. A tap copies one's value. */

import Copy from 'lucide-react-native/icons/copy';
import React, { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Listing } from '../../../contract';
import { useHandoff } from '../../hooks/useHandoff';
import { Glyph, LeaderRow, Section, Type } from '../common';

export const Particulars = ({
  attributes,
}: Pick<Listing, 'attributes'>): ReactElement | null => {
  const { copy } = useHandoff();
  return attributes.length === 0 ? null : (
    <Section title="Particulars">
      {attributes.map(({ label, value }, index) => (
        <LeaderRow
          key={index}
          label={label}
          spoken={`${label}: ${value}. Copy`}
          onPress={() => copy(value)}
        >
          <Type style={styles.value}>{value}</Type>
          <Glyph icon={Copy} size={16} />
        </LeaderRow>
      ))}
    </Section>
  );
};

const styles = StyleSheet.create({
  value: { flexShrink: 1, textAlign: 'right' },
});
