/** The location picker as a new reader meets it. */

import React, { type ReactElement } from 'react';
import { Dateline, Gutter, Page } from '../components/common';
import { Masthead } from '../components/frontPage/Masthead';
import { RegionIndex } from '../components/regions/RegionIndex';
import { useFirstEdition } from '../hooks/useNearestRegion';

export const FirstRunScreen = (): ReactElement => {
  useFirstEdition();
  return (
    <Page>
      <Gutter>
        <Masthead />
        <Dateline left="Choose your edition" />
      </Gutter>
      <RegionIndex />
    </Page>
  );
};
