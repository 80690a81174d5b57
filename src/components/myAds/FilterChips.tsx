/** A scrolling choice of one among several, or of all of them. */

import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '../common';

interface FilterChipsProps<T> {
  label: string;
  allLabel: string;
  choices: { value: T; label: string }[];
  value: T | null;
  onChange(value: T | null): void;
}

export const FilterChips = <T extends string>({
  label,
  allLabel,
  choices,
  value,
  onChange,
}: FilterChipsProps<T>): ReactElement => (
  <View role="radiogroup" aria-label={label}>
    <ChipRow>
      {[{ value: null, label: allLabel }, ...choices].map(choice => (
        <Chip
          key={choice.value ?? allLabel}
          role="radio"
          label={choice.label}
          active={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </ChipRow>
  </View>
);
