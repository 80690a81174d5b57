/** Changing the cloud account's password. */

import React, { type ReactElement } from 'react';
import { passwordChangeSchema } from '../../contract/cloud';
import {
  knownPasswordField,
  newPasswordField,
} from '../components/cloud/accountFields';
import { AccountForm } from '../components/cloud/AccountForm';
import { AccountPage } from '../components/cloud/AccountPage';
import { Type } from '../components/common';
import { useBackToSettings } from '../hooks/cloud/useBackToSettings';
import { useCloudAccount } from '../hooks/cloud/useCloud';

export const CloudPasswordScreen = (): ReactElement => {
  const { changePassword } = useCloudAccount();
  const leave = useBackToSettings();

  return (
    <AccountPage title="Change password">
      <Type>
        This device stays signed in. Your others will ask for the new password.
      </Type>
      <AccountForm
        schema={passwordChangeSchema}
        fields={{
          currentPassword: { ...knownPasswordField, label: 'Current password' },
          newPassword: newPasswordField,
        }}
        action="Save password"
        send={change =>
          changePassword(change).then(() => leave('Password changed'))
        }
      />
    </AccountPage>
  );
};
