import type { StaticScreenProps } from '@react-navigation/native';
import React, { type ReactElement } from 'react';
import { Page, PageHead } from '../components/common';

export const AdScreen = ({
  route,
}: StaticScreenProps<{ listingId: string }>): ReactElement => (
  <Page>
    <PageHead title={route.params.listingId} />
  </Page>
);
