import React, { type ReactElement } from 'react';
import { Page, PageHead } from '../components/common';

export const SearchesScreen = (): ReactElement => (
  <Page>
    <PageHead title="Searches" />
  </Page>
);
