/** What the site made of an ad, in its own words, and where to go next. */

import { StackActions, useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import React, { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { useSiteAccounts } from '../../hooks/selling/useSiteAccounts';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { AdState } from '../../rules/posting/standing';
import type { Confirmation } from '../../services/posting/submission';
import {
  Button,
  Glyph,
  LeaderRow,
  Page,
  PageBody,
  Rule,
  Type,
} from '../common';
import { StateStamp } from '../myAds/StateStamp';

const GOOD_NEWS: Partial<Record<AdState, string>> = {
  active: 'Your ad is in print',
  pending: 'Your ad is on its way',
};

export const PostReceipt = ({
  confirmation: { ad, message, accountId, edited },
}: {
  confirmation: Confirmation;
}): ReactElement => {
  const navigation = useNavigation();
  const account = useSiteAccounts().find(({ id }) => id === accountId);
  const goodNews = GOOD_NEWS[ad.state];
  const headline = edited
    ? 'Your changes are in'
    : goodNews ?? 'The site has your ad';
  useAnnouncement(headline);
  const leaveFor = (screen: string, params?: object): void =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen, params }));

  return (
    <Page>
      <PageBody contentContainerStyle={styles.middle}>
        <View style={styles.news}>
          <Glyph
            icon={goodNews ? CircleCheck : CircleAlert}
            tone={goodNews ? 'success' : 'warning'}
            size={70}
            strokeWidth={1.2}
          />
          <Type as="headline" role="heading" centered>
            {headline}
          </Type>
          {message ? (
            <Type tone="faded" centered>
              {message}
            </Type>
          ) : null}
        </View>
        <View>
          <Rule weight="double" />
          <Type as="title" style={styles.title}>
            {ad.title}
          </Type>
          <Type as="aside" tone="faded">
            Posted as {account?.email}
          </Type>
          <LeaderRow label="State">
            <View>
              <StateStamp state={ad.state} />
            </View>
          </LeaderRow>

          <Rule weight="single" />
        </View>
        <View style={styles.onward}>
          <Button
            label="See it in My Ads"
            onPress={() => leaveFor('MyAds', edited ? {} : { postedId: ad.id })}
          />
          <Button
            look="outlined"
            label="Post another ad"
            onPress={() =>
              navigation.dispatch(StackActions.replace('PostEditor'))
            }
          />
          <Button
            look="plain"
            label="Back to the paper"
            onPress={() => leaveFor('Paper')}
          />
        </View>
      </PageBody>
    </Page>
  );
};

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.lg,
    maxWidth: 480,
    paddingTop: space.lg,
    paddingBottom: space.lg,
  },
  news: { alignItems: 'center', gap: space.sm },
  title: { paddingTop: 12 },
  onward: { gap: space.sm },
});
