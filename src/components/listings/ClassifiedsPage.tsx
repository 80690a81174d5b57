/** A page of classifieds for one search: head, chips, dateline and columns. */

import truncate from 'es-toolkit/compat/truncate';
import React, {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useMemo,
} from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Category, SearchTerms } from '../../../contract';
import { space } from '../../config/theme';
import { useCategoryOf } from '../../hooks/useCategories';
import { type LiveFeed, useFeed } from '../../hooks/useFeed';
import { useRefresh } from '../../hooks/useRefresh';
import { useRegions } from '../../hooks/useRegions';
import { useWantedAds } from '../../hooks/hunting/useWantedAds';
import { arrangementOf, SORT_NAMES } from '../../rules/arrangement';
import { countOf } from '../../rules/money';
import { withDots } from '../../rules/printedAd';
import { splitQuery } from '../../rules/unwantedWords';
import { Dateline, FailureState, OfflineStamp, Page } from '../common';
import { AdColumns } from './AdColumns';
import { ColumnsFoot } from './ColumnsFoot';
import { LeftOutLine } from './LeftOutLine';
import { NoAds } from './NoAds';
import { RegionBanners } from './RegionBanners';
import { SearchChips } from './SearchChips';
import { SearchHead } from './SearchHead';

const LONGEST_TITLE = 40;

const headingOf = (
  { query }: SearchTerms,
  category: Category | undefined,
): string => {
  const words = splitQuery(query).wanted.replace(/"/g, '');
  return withDots(category?.name, words && `“${words}”`) || 'Classifieds';
};

interface ClassifiedsPageProps {
  /** A new object starts the search again. */
  terms: SearchTerms;
  onChangeTerms(terms: SearchTerms): void;
  saveChip: ReactNode;
  title?: string;
  /** Called each time ads are printed. */
  onPrinted?(feed: LiveFeed): void;
}

export const ClassifiedsPage = ({
  terms,
  onChangeTerms,
  saveChip,
  title,
  onPrinted,
}: ClassifiedsPageProps): ReactElement => {
  const feed = useFeed(terms);
  const ads = useWantedAds(terms, feed);
  const { sort, origin } = useMemo(() => arrangementOf(terms.filters), [terms]);
  const { onRefresh } = useRefresh(feed.refresh);
  const { nameOf } = useRegions();
  const category = useCategoryOf(terms);
  const printed = feed.printing > 0;
  const refreshing = printed && feed.refreshing;

  const reportPrinted = useEffectEvent(() => printed && onPrinted?.(feed));
  useEffect(() => {
    reportPrinted();
  }, [feed.listings]);

  // The columns are mounted while the site answers, so that its reply has only to fill them.
  const body = (): ReactElement => {
    const empty = ads.listings.length === 0;
    if (empty && feed.failure) {
      return <FailureState message={feed.failure} onRetry={feed.refresh} />;
    }
    if (empty && printed && !feed.hasMore) {
      return (
        <NoAds
          terms={terms}
          allCrossedOff={ads.leftOut.crossed > 0}
          onChangeTerms={onChangeTerms}
        />
      );
    }
    return (
      <AdColumns
        key={JSON.stringify([terms, Math.max(feed.printing, 1)])}
        ads={ads}
        origin={origin}
        footer={
          <ColumnsFoot
            hasMore={feed.hasMore}
            cutShort={feed.troubles.length > 0}
          />
        }
        refreshing={refreshing}
        onRefresh={onRefresh}
      />
    );
  };

  // Kept as it is while pages of ads arrive.
  const head = useMemo(
    () => (
      <SearchHead
        title={truncate(title ?? headingOf(terms, category), {
          length: LONGEST_TITLE,
          omission: '…',
        })}
        query={terms.query}
        onSearch={query => onChangeTerms({ ...terms, query })}
        refresh={{ refreshing, onRefresh }}
        chips={
          <SearchChips
            terms={terms}
            category={category}
            saveChip={saveChip}
            onChangeTerms={onChangeTerms}
          />
        }
      />
    ),
    [category, onChangeTerms, onRefresh, refreshing, saveChip, terms, title],
  );

  return (
    <Page>
      {head}
      <ScrollView style={styles.lines}>
        <Dateline
          left={withDots(...terms.regionIds.map(nameOf))}
          right={withDots(
            feed.total !== undefined && countOf(feed.total, 'ad'),
            `${SORT_NAMES[sort]} first`,
          )}
        />
        <LeftOutLine leftOut={ads.leftOut} />
        {printed && <OfflineStamp savedCopy={feed.savedCopy} />}
        {printed && <RegionBanners feed={feed} />}
      </ScrollView>
      {body()}
    </Page>
  );
};

const styles = StyleSheet.create({
  // However many regions are in trouble, their banners leave room for the ads.
  lines: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '40%',
    paddingHorizontal: space.md,
  },
});
