/** Fields and the button that sends them to the cloud. */

import React, { type ReactElement } from 'react';
import {
  type AccountRequest,
  useAccountForm,
} from '../../hooks/cloud/useAccountForm';
import { useOnline } from '../../hooks/useOnline';
import { Button, FormTextField, Notice, type TextFieldProps } from '../common';

export interface AccountFormProps<T> extends AccountRequest<T> {
  /** In the order in which they are shown. */
  fields: Partial<Record<keyof T, TextFieldProps>>;
  action: string;
  destructive?: boolean;
}

export const AccountForm = <T extends Record<string, string>>({
  fields,
  action,
  destructive,
  ...request
}: AccountFormProps<T>): ReactElement => {
  const { control, busy, failure, focus, submit } = useAccountForm(request);
  const online = useOnline();
  const names = Object.keys(fields);

  return (
    <>
      {Object.entries(fields).map(([name, field], index) => {
        const next = names[index + 1];
        return (
          field && (
            <FormTextField
              key={name}
              {...field}
              control={control}
              name={name}
              enterKeyHint={next ? 'next' : 'done'}
              submitBehavior={next ? 'submit' : 'blurAndSubmit'}
              onSubmitEditing={next ? () => focus(next) : submit}
            />
          )
        );
      })}
      {!online && (
        <Notice tone="warning" message="You are offline. Connect to go on." />
      )}
      {online && failure ? <Notice message={failure} /> : null}
      <Button
        label={action}
        destructive={destructive}
        busy={busy}
        disabled={!online}
        onPress={submit}
      />
    </>
  );
};
