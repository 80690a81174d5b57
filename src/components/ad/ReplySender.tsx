/** Who a relayed reply is from, filled in from a site account or by hand. */

import React, { type ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useSiteAccounts } from '../../hooks/selling/useSiteAccounts';
import type { Letter } from '../../services/replies';
import { ChoiceChips, emailInputProps, FormTextField } from '../common';

export const ReplySender = ({
  form: { control, setValue },
}: {
  form: UseFormReturn<Letter>;
}): ReactElement => {
  const accounts = useSiteAccounts();
  const fromEmail = useWatch({ control, name: 'fromEmail' });

  return (
    <>
      {accounts.length > 0 && (
        <ChoiceChips
          label="Reply as"
          choices={accounts.map(account => ({
            value: account,
            label: account.email,
          }))}
          value={accounts.find(({ email }) => email === fromEmail)}
          onChange={account => {
            setValue('fromName', account?.displayName ?? '');
            setValue('fromEmail', account?.email ?? '', {
              shouldValidate: true,
            });
          }}
        />
      )}
      <FormTextField
        control={control}
        name="fromName"
        label="Your name"
        autoComplete="name"
      />
      <FormTextField
        control={control}
        name="fromEmail"
        label="Your e-mail address"
        hint="The site relays the reply and hides this from the poster."
        {...emailInputProps}
      />
    </>
  );
};
