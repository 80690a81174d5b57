/** My Ads: each account's ads and drafts, or all of them together. */

import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { capitalize } from 'es-toolkit';
import UsersRound from 'lucide-react-native/icons/users-round';
import React, { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SiteLoginSheet } from '../components/accounts/SiteLoginSheet';
import {
  Dateline,
  Gutter,
  IconButton,
  Page,
  PageHead,
  RefreshButton,
  pullToRefresh,
} from '../components/common';
import { AdEntry } from '../components/myAds/AdEntry';
import { DraftEntry } from '../components/myAds/DraftEntry';
import { FilterChips } from '../components/myAds/FilterChips';
import { MyAdsNotices } from '../components/myAds/MyAdsNotices';
import { NoOwnAds } from '../components/myAds/NoOwnAds';
import { RenewalSheet } from '../components/myAds/RenewalSheet';
import { space } from '../config/theme';
import { useMyAdActions } from '../hooks/selling/useMyAdActions';
import { type MyAdLine, useMyAdLines } from '../hooks/selling/useMyAdLines';
import { useMyAds } from '../hooks/selling/useMyAds';
import { useRenewAll } from '../hooks/selling/useRenewAll';
import { useSiteAccounts } from '../hooks/selling/useSiteAccounts';
import { useNow } from '../hooks/useNow';
import { useRefresh } from '../hooks/useRefresh';
import { useColumnCount } from '../hooks/useColumnCount';
import { countOf } from '../rules/money';
import { AD_STATES, type AdState } from '../rules/posting/standing';

const COLUMN_WIDTH = 380;

export const MyAdsScreen = ({
  route,
}: StaticScreenProps<{ postedId?: string } | undefined>): ReactElement => {
  const navigation = useNavigation();
  const accounts = useSiteAccounts();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [state, setState] = useState<AdState | null>(null);
  // No filter may hide an ad that has just been posted.
  useEffect(() => {
    if (route.params?.postedId) {
      setChosenId(null);
      setState(null);
    }
  }, [route.params?.postedId]);
  const chosen =
    accounts.length > 1
      ? accounts.find(({ id }) => id === chosenId)
      : undefined;
  const own = useMyAds(chosen?.id ?? null);
  const { lines, counts } = useMyAdLines(own, state);
  const actions = useMyAdActions();
  const renewals = useRenewAll();
  const pull = useRefresh(own.refresh);
  const now = useNow();
  const columns = useColumnCount(COLUMN_WIDTH);
  const together = accounts.length > 1 && !chosen;
  const states = AD_STATES.filter(each => counts[each] || each === state);

  const ownerOf = (accountId: string | null): string | undefined => {
    const email = accounts.find(({ id }) => id === accountId)?.email;
    return email && !together ? undefined : email ?? 'No account chosen';
  };
  const renderLine = ({ item }: { item: MyAdLine }): ReactElement =>
    'ad' in item ? (
      <AdEntry
        ad={item.ad}
        owner={ownerOf(item.ad.accountId)}
        now={now}
        actions={actions}
      />
    ) : (
      <DraftEntry
        draft={item.draft}
        owner={ownerOf(item.draft.accountId)}
        now={now}
        actions={actions}
      />
    );

  const head = (
    <>
      {accounts.length > 1 && (
        <FilterChips
          label="Account"
          allLabel="All accounts"
          choices={accounts.map(({ id, email }) => ({
            value: id,
            label: email,
          }))}
          value={chosen?.id ?? null}
          onChange={setChosenId}
        />
      )}
      <Gutter>
        <Dateline
          left={
            together
              ? countOf(accounts.length, 'account')
              : (chosen ?? accounts[0])?.email ?? 'Not signed in'
          }
          right={countOf(lines.length, 'ad')}
        />
      </Gutter>
      {states.length > 0 && (
        <FilterChips<AdState>
          label="State"
          allLabel="All"
          choices={states.map(value => ({
            value,
            label: `${capitalize(value)} · ${counts[value] ?? 0}`,
          }))}
          value={state}
          onChange={setState}
        />
      )}
      <MyAdsNotices own={own} now={now} onRenewAll={renewals.start} />
    </>
  );

  return (
    <Page>
      <PageHead title="My Ads" back={false}>
        {accounts.length > 0 && <RefreshButton {...pull} />}
        <IconButton
          icon={UsersRound}
          label="Site accounts"
          onPress={() => navigation.navigate('Accounts')}
        />
      </PageHead>
      <FlashList
        data={lines}
        renderItem={renderLine}
        keyExtractor={({ id }) => id}
        getItemType={line => ('ad' in line ? 'ad' : 'draft')}
        numColumns={columns}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={pullToRefresh(pull)}
        ListHeaderComponent={head}
        ListEmptyComponent={
          <NoOwnAds own={own} state={state} onShowAll={() => setState(null)} />
        }
        contentContainerStyle={styles.lines}
      />
      <RenewalSheet run={renewals} />
      <SiteLoginSheet />
    </Page>
  );
};

const styles = StyleSheet.create({ lines: { paddingBottom: space.xxl } });
