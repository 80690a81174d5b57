/** Paired inputs for the two ends of a range. */

import React, { type ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { FilterField } from '../../../contract';
import { space } from '../../config/theme';
import { rangeKeysOf, type TypedFilters } from '../../rules/filters';
import type { Refinement } from '../../rules/refinement';
import { FormTextField } from '../common';

interface RangeFieldProps {
  schema: FilterField;
  control: Control<TypedFilters, unknown, Refinement>;
}

export const RangeField = ({
  schema,
  control,
}: RangeFieldProps): ReactElement => (
  <View style={styles.pair}>
    {rangeKeysOf(schema).map((name, end) => (
      <FormTextField
        key={name}
        control={control}
        name={name}
        label={`${schema.label} ${end === 0 ? 'from' : 'to'}`}
        placeholder={end === 0 ? 'Min' : 'Max'}
        inputMode="decimal"
        style={styles.end}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
  end: { flex: 1 },
});
