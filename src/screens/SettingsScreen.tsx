import React, { type ReactElement } from 'react';
import { Page, PageHead } from '../components/common';

export const SettingsScreen = (): ReactElement => (
  <Page>
    <PageHead title="Settings" />
  </Page>
);
