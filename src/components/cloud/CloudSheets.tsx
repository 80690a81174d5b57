/** What the cloud account may have to say over any screen. */

import React, { type ReactElement } from 'react';
import { RecoveryCodeSheet } from './RecoveryCodeSheet';
import { SignInAgainSheet } from './SignInAgainSheet';

export const CloudSheets = (): ReactElement => (
  <>
    <SignInAgainSheet />
    <RecoveryCodeSheet />
  </>
);
