import React, { type ReactElement } from 'react';
import { Page, PageHead } from '../components/common';

export const UpgradeScreen = (): ReactElement => (
  <Page>
    <PageHead title="Upgrade" />
  </Page>
);
