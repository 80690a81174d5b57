/** The site accounts on this device. */

import UserPlus from 'lucide-react-native/icons/user-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import React, { type ReactElement } from 'react';
import { AccountRow } from '../components/accounts/AccountRow';
import { SiteLoginSheet } from '../components/accounts/SiteLoginSheet';
import {
  Button,
  Dateline,
  EmptyState,
  Page,
  PageBody,
  PageHead,
  Type,
} from '../components/common';
import { useAccountActions } from '../hooks/selling/useAccountActions';
import { useSiteAccounts } from '../hooks/selling/useSiteAccounts';
import { countOf } from '../rules/money';

export const AccountsScreen = (): ReactElement => {
  const accounts = useSiteAccounts();
  const { add } = useAccountActions();
  return (
    <Page>
      <PageHead title="Site accounts" />
      {accounts.length === 0 ? (
        <EmptyState
          icon={UsersRound}
          title="No site account yet"
          message="You need one to post and manage ads. Reading needs none."
          action={{ label: 'Add an account', run: add }}
        />
      ) : (
        <PageBody>
          <Dateline
            left="On this device"
            right={countOf(accounts.length, 'account')}
          />
          {accounts.map(account => (
            <AccountRow key={account.id} account={account} />
          ))}
          <Button
            look="outlined"
            icon={UserPlus}
            label="Add an account"
            onPress={add}
          />
          <Type as="aside" tone="faded" centered>
            New ads and replies start from the default account. Sessions are
            kept encrypted on this device and are never synced.
          </Type>
        </PageBody>
      )}
      <SiteLoginSheet />
    </Page>
  );
};
