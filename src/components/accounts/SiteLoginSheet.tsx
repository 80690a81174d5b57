/** Asks for a site login: any account's, or that of the one whose session ended. */

import React, { type ReactElement } from 'react';
import { useSiteLogin } from '../../hooks/selling/useSiteLogin';
import { useLastPresent } from '../../hooks/useLastPresent';
import { useOnline } from '../../hooks/useOnline';
import {
  Button,
  emailInputProps,
  FormTextField,
  Notice,
  Sheet,
  Type,
} from '../common';

export const SiteLoginSheet = (): ReactElement => {
  const { prompt, control, busy, failure, submit } = useSiteLogin();
  const lapsed = useLastPresent(prompt)?.account;
  const online = useOnline();
  const problem = online
    ? failure
    : 'You are offline. Sign in when you are connected again.';
  return (
    <Sheet
      visible={prompt !== null}
      title={lapsed ? 'Sign in again' : 'Sign in to the site'}
      onClose={() => prompt?.answer(null)}
      footer={
        <>
          {problem && <Notice message={problem} />}
          <Button
            label="Sign in"
            busy={busy}
            disabled={!online}
            onPress={submit}
          />
        </>
      }
    >
      <Type>
        {lapsed
          ? `The session for ${lapsed.email} has ended. Enter its password to carry on.`
          : 'Use the account that you have with the classifieds site. Your password goes only to the site.'}
      </Type>
      {!lapsed && (
        <FormTextField
          control={control}
          name="email"
          label="E-mail"
          {...emailInputProps}
        />
      )}
      <FormTextField
        control={control}
        name="password"
        label="Password"
        secureTextEntry
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
};
