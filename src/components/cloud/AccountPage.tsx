/** The page that every cloud account screen is printed on. */

import React, { type ReactElement, type ReactNode } from 'react';
import { Dateline, Page, PageBody, PageHead } from '../common';

interface AccountPageProps {
  title: string;
  children: ReactNode;
}

export const AccountPage = ({
  title,
  children,
}: AccountPageProps): ReactElement => (
  <Page>
    <PageHead title={title} />
    <PageBody>
      <Dateline left="Red Pencil account" right="For sync" />
      {children}
    </PageBody>
  </Page>
);
