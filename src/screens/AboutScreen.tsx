import React, { type ReactElement } from 'react';
import { Page, PageHead } from '../components/common';

export const AboutScreen = (): ReactElement => (
  <Page>
    <PageHead title="About" />
  </Page>
);
