/** Signing in, registering and recovering. They share one form, so the address is typed once. */

import React, { type ReactElement, useState } from 'react';
import {
  accountRecoverySchema,
  cloudLoginSchema,
  cloudRegistrationSchema,
} from '../../contract/cloud';
import {
  emailField,
  knownPasswordField,
  newPasswordField,
  recoveryCodeField,
} from '../components/cloud/accountFields';
import { AccountForm } from '../components/cloud/AccountForm';
import { AccountPage } from '../components/cloud/AccountPage';
import { Button, Type } from '../components/common';
import { useBackToSettings } from '../hooks/cloud/useBackToSettings';
import { useCloudAccount } from '../hooks/cloud/useCloud';

export const CloudSignInScreen = (): ReactElement => {
  const account = useCloudAccount();
  const leave = useBackToSettings();

  const ways = {
    signIn: {
      title: 'Sign in',
      lead: 'Your favorites, cross-offs and saved searches follow you to every device. This is not your login for the classifieds site.',
      form: (
        <AccountForm
          schema={cloudLoginSchema}
          fields={{ email: emailField, password: knownPasswordField }}
          action="Sign in"
          send={login => account.signIn(login).then(() => leave('Signed in'))}
        />
      ),
    },
    register: {
      title: 'Create an account',
      lead: 'It is free, and what you have already circled and saved comes with you. We never send you mail.',
      form: (
        <AccountForm
          schema={cloudRegistrationSchema}
          fields={{
            email: emailField,
            password: { ...newPasswordField, label: 'Password' },
          }}
          action="Create account"
          send={login => account.register(login).then(() => leave())}
        />
      ),
    },
    recover: {
      title: 'Recover your account',
      lead: 'Enter the recovery code that you kept, and choose a new password. You get a new code, and your other devices will ask you to sign in.',
      form: (
        <AccountForm
          schema={accountRecoverySchema}
          fields={{
            email: emailField,
            recoveryCode: recoveryCodeField,
            newPassword: newPasswordField,
          }}
          action="Set new password"
          send={recovery => account.recover(recovery).then(() => leave())}
        />
      ),
    },
  };
  const [way, setWay] = useState<keyof typeof ways>('signIn');
  const { title, lead, form } = ways[way];

  return (
    <AccountPage title={title}>
      <Type>{lead}</Type>
      {form}
      {way === 'signIn' ? (
        <>
          <Button
            look="outlined"
            label="Create an account"
            onPress={() => setWay('register')}
          />
          <Button
            look="plain"
            label="Forgot your password?"
            onPress={() => setWay('recover')}
          />
        </>
      ) : (
        <Button
          look="plain"
          label="Sign in instead"
          onPress={() => setWay('signIn')}
        />
      )}
    </AccountPage>
  );
};
