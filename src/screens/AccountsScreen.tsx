import React, { type ReactElement } from 'react';
import { Page, PageHead } from '../components/common';

export const AccountsScreen = (): ReactElement => (
  <Page>
    <PageHead title="Site accounts" />
  </Page>
);
