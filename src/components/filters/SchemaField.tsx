/** The control for one value of a category's schema, in the filter sheet and the posting form alike. */

import React, { type ReactElement } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import type { FilterField } from '../../../contract';
import { ChoiceChips, FormTextField, Notice, SwitchRow } from '../common';

interface SchemaFieldProps<Typed extends FieldValues, Parsed> {
  schema: FilterField;
  control: Control<Typed, unknown, Parsed>;
  name: FieldPath<Typed>;
  /** What choosing no option is called. */
  noChoice: string;
}

export const SchemaField = <Typed extends FieldValues, Parsed>({
  schema: { type, label, options },
  control,
  name,
  noChoice,
}: SchemaFieldProps<Typed, Parsed>): ReactElement => {
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;

  if (type === 'boolean') {
    return (
      <>
        <SwitchRow
          label={label}
          value={field.value === true}
          onChange={field.onChange}
        />
        {error && <Notice message={error} />}
      </>
    );
  }
  if (type === 'select') {
    const choices = (options ?? []).map(value => ({ value, label: value }));
    return (
      <ChoiceChips
        label={label}
        error={error}
        choices={[{ value: '', label: noChoice }, ...choices]}
        value={field.value ?? ''}
        onChange={field.onChange}
      />
    );
  }
  return (
    <FormTextField
      control={control}
      name={name}
      label={label}
      inputMode={type === 'range' ? 'decimal' : 'text'}
    />
  );
};
