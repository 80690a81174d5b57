import React, { type ReactElement } from 'react';
import { Page, PageHead } from '../components/common';

export const MyAdsScreen = (): ReactElement => (
  <Page>
    <PageHead title="MyAds" />
  </Page>
);
