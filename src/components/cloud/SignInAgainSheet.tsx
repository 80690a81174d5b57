/** Asks for the password, over any screen, once the cloud session has ended. */

import React, { type ReactElement, useState } from 'react';
import { cloudLoginSchema } from '../../../contract/cloud';
import { useCloudAccount, useCloudIdentity } from '../../hooks/cloud/useCloud';
import { useOnline } from '../../hooks/useOnline';
import { Button, Sheet, Type } from '../common';
import { knownPasswordField } from './accountFields';
import { AccountForm } from './AccountForm';

export const SignInAgainSheet = (): ReactElement => {
  const { signIn } = useCloudAccount();
  const { email, needsSignIn } = useCloudIdentity();
  const online = useOnline();
  const [putOff, setPutOff] = useState(false);
  if (putOff && !needsSignIn) {
    setPutOff(false);
  }

  return (
    <Sheet
      visible={needsSignIn && online && !putOff}
      title="Sign in to keep syncing"
      onClose={() => setPutOff(true)}
    >
      <Type>
        Enter the password for {email}. Everything is still here, and your
        changes wait to be sent.
      </Type>
      <AccountForm
        schema={cloudLoginSchema}
        fields={{
          password: {
            ...knownPasswordField,
            hint: 'Forgot it? Use your recovery code in Settings.',
          },
        }}
        action="Sign in"
        send={signIn}
      />
      <Button look="plain" label="Not now" onPress={() => setPutOff(true)} />
    </Sheet>
  );
};
