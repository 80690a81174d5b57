/** Replacing a recovery code that was lost or seen. */

import React, { type ReactElement } from 'react';
import { passwordProofSchema } from '../../contract/cloud';
import { knownPasswordField } from '../components/cloud/accountFields';
import { AccountForm } from '../components/cloud/AccountForm';
import { AccountPage } from '../components/cloud/AccountPage';
import { Type } from '../components/common';
import { useBackToSettings } from '../hooks/cloud/useBackToSettings';
import { useCloudAccount } from '../hooks/cloud/useCloud';

export const CloudRecoveryCodeScreen = (): ReactElement => {
  const { replaceRecoveryCode } = useCloudAccount();
  const leave = useBackToSettings();

  return (
    <AccountPage title="New recovery code">
      <Type>
        A recovery code lets you back in if you forget your password. Making a
        new one cancels the old.
      </Type>
      <AccountForm
        schema={passwordProofSchema}
        fields={{ password: knownPasswordField }}
        action="Make a new code"
        send={proof => replaceRecoveryCode(proof).then(() => leave())}
      />
    </AccountPage>
  );
};
