/** A labelled choice of one among several, as wrapping chips. */

import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { Chip } from './Chip';
import { Labelled, type LabelledProps } from './Labelled';

interface ChoiceChipsProps<T> extends Omit<LabelledProps, 'children'> {
  choices: readonly { value: T; label: string }[];
  value: T;
  onChange(value: T): void;
}

export const ChoiceChips = <T,>({
  choices,
  value,
  onChange,
  ...labelled
}: ChoiceChipsProps<T>): ReactElement => (
  <Labelled {...labelled}>
    <View role="radiogroup" aria-label={labelled.label} style={styles.chips}>
      {choices.map(choice => (
        <Chip
          key={choice.label}
          role="radio"
          label={choice.label}
          active={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  </Labelled>
);

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
