/** Deleting the cloud account with all its data. */

import React, { type ReactElement } from 'react';
import { type PasswordProof, passwordProofSchema } from '../../contract/cloud';
import { knownPasswordField } from '../components/cloud/accountFields';
import { AccountForm } from '../components/cloud/AccountForm';
import { AccountPage } from '../components/cloud/AccountPage';
import { Type } from '../components/common';
import { useBackToSettings } from '../hooks/cloud/useBackToSettings';
import { useCloudAccount } from '../hooks/cloud/useCloud';
import { usePrompts } from '../hooks/usePrompts';

export const CloudDeletionScreen = (): ReactElement => {
  const { erase } = useCloudAccount();
  const { ask } = usePrompts();
  const leave = useBackToSettings();

  // The keyboard's Done key sends the form too, so the password alone is not consent.
  const confirmAndErase = async (proof: PasswordProof): Promise<void> => {
    const sure = await ask({
      title: 'Delete your account?',
      message: 'Nobody can bring it back.',
      confirmLabel: 'Delete for good',
      destructive: true,
    });
    if (sure) {
      await erase(proof);
      leave('Account deleted');
    }
  };

  return (
    <AccountPage title="Delete account">
      <Type as="title" tone="pencil">
        This cannot be undone.
      </Type>
      <Type>
        Your favorites, notes, cross-offs and saved searches are deleted from
        the cloud and from this device. So are the photos that you uploaded
        while signed in, which your ads may then lose.
      </Type>
      <Type>Your site accounts, your ads and your unlock stay.</Type>
      <AccountForm
        destructive
        schema={passwordProofSchema}
        fields={{ password: knownPasswordField }}
        action="Delete my account"
        send={confirmAndErase}
      />
    </AccountPage>
  );
};
