/** A page of classifieds for one search: head, chips, dateline and columns. */

import truncate from 'es-toolkit/compat/truncate';
import React, {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useMemo,
} from 'react';
import type { Category, SearchTerms } from '../../../contract';
import { useCategories } from '../../hooks/useCategories';
import { useColumnCount } from '../../hooks/useColumnCount';
import { type LiveFeed, useFeed } from '../../hooks/useFeed';
import { useRefresh } from '../../hooks/useRefresh';
import { useRegions } from '../../hooks/useRegions';
import { useWantedAds } from '../../hooks/hunting/useWantedAds';
import { arrangementOf, SORT_NAMES } from '../../rules/arrangement';
import { countOf } from '../../rules/money';
import { withDots } from '../../rules/printedAd';
import { splitQuery } from '../../rules/unwantedWords';
import {
  Dateline,
  FailureState,
  Gutter,
  LoadingLines,
  OfflineStamp,
  Page,
} from '../common';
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
  const columns = useColumnCount();
  const category = useCategories(terms.regionIds).categories?.find(
    ({ code }) => code === terms.categoryCode,
  );
  const printed = feed.printing > 0;
  const refresh = { onRefresh, refreshing: printed && feed.refreshing };

  const reportPrinted = useEffectEvent(() => printed && onPrinted?.(feed));
  useEffect(() => {
    reportPrinted();
  }, [feed.listings]);

  const body = (): ReactElement => {
    if (ads.listings.length > 0) {
      return (
        <AdColumns
          key={feed.printing}
          ads={ads}
          origin={origin}
          footer={
            <ColumnsFoot
              hasMore={feed.hasMore}
              cutShort={feed.troubles.length > 0}
            />
          }
          {...refresh}
          onEndReached={feed.loadMore}
        />
      );
    }
    if (feed.failure) {
      return <FailureState message={feed.failure} onRetry={feed.refresh} />;
    }
    return printed && !feed.hasMore ? (
      <NoAds
        terms={terms}
        allCrossedOff={ads.leftOut.crossed > 0}
        onChangeTerms={onChangeTerms}
      />
    ) : (
      <LoadingLines columns={columns} />
    );
  };

  return (
    <Page>
      <SearchHead
        title={truncate(title ?? headingOf(terms, category), {
          length: LONGEST_TITLE,
          omission: '…',
        })}
        query={terms.query}
        onSearch={query => onChangeTerms({ ...terms, query })}
        refresh={refresh}
        chips={
          <SearchChips
            terms={terms}
            category={category}
            saveChip={saveChip}
            onChangeTerms={onChangeTerms}
          />
        }
      />
      <Gutter>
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
      </Gutter>
      {body()}
    </Page>
  );
};
