import React, { type ReactElement } from 'react';
import { Page, PageHead } from '../components/common';

export const PostEditorScreen = (): ReactElement => (
  <Page>
    <PageHead title="PostEditor" />
  </Page>
);
