/** A page of classifieds for one search: head, chips, dateline and columns. */

import React, {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
} from 'react';
import type { SearchTerms } from '../../../contract';
import { useCategories } from '../../hooks/useCategories';
import { useColumnCount } from '../../hooks/useColumnCount';
import { type LiveFeed, useFeed } from '../../hooks/useFeed';
import { useRefresh } from '../../hooks/useRefresh';
import { useRegions } from '../../hooks/useRegions';
import { useWantedAds } from '../../hooks/useWantedAds';
import { countOf } from '../../rules/money';
import { withDots } from '../../rules/printedAd';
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
import { NoAds } from './NoAds';
import { RegionBanners } from './RegionBanners';
import { SearchChips } from './SearchChips';
import { SearchHead } from './SearchHead';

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
  const listings = useWantedAds(terms, feed);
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
    if (listings.length > 0) {
      return (
        <AdColumns
          key={feed.printing}
          listings={listings}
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
        allCrossedOff={feed.listings.length > 0}
        onChangeTerms={onChangeTerms}
      />
    ) : (
      <LoadingLines columns={columns} />
    );
  };

  return (
    <Page>
      <SearchHead
        title={
          title ??
          (withDots(category?.name, terms.query && `“${terms.query}”`) ||
            'Classifieds')
        }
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
            'newest first',
          )}
        />
        {printed && <OfflineStamp savedCopy={feed.savedCopy} />}
        {printed && <RegionBanners feed={feed} />}
      </Gutter>
      {body()}
    </Page>
  );
};
