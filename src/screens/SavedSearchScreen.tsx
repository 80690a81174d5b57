import type { StaticScreenProps } from '@react-navigation/native';
import React, { type ReactElement } from 'react';
import { Page, PageHead } from '../components/common';

export const SavedSearchScreen = ({
  route,
}: StaticScreenProps<{ searchId: string }>): ReactElement => (
  <Page>
    <PageHead title={route.params.searchId} />
  </Page>
);
