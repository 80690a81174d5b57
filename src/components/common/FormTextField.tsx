/** A TextField bound to one field of a form. */

import React, { type ReactElement } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Typed extends FieldValues, Parsed>
  extends TextFieldProps {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPath<Typed>;
}

export const emailInputProps = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const FormTextField = <Typed extends FieldValues, Parsed>({
  control,
  name,
  ...textField
}: FormTextFieldProps<Typed, Parsed>): ReactElement => {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...textField}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
};
