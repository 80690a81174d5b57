import React, { type ReactElement } from 'react';
import { Page, PageHead } from '../components/common';

export const FavoritesScreen = (): ReactElement => (
  <Page>
    <PageHead title="Favorites" />
  </Page>
);
