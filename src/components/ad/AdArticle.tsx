/** The ad itself: one column on a phone, two where there is room. */

import React, { type ReactElement, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Listing } from '../../../contract';
import { space } from '../../config/theme';
import { EditionProvider } from '../../contexts/EditionContext';
import { useStanding } from '../../hooks/hunting/useStanding';
import { useAdWording } from '../../hooks/reading/useAdWording';
import { useMarginalia } from '../../hooks/reading/useMarginalia';
import { useEdition } from '../../hooks/useEdition';
import { useWindowShape } from '../../hooks/useWindowShape';
import { Type } from '../common';
import { SuccessorLink } from '../favorites/SuccessorLink';
import { MiniMap } from '../map/MiniMap';
import { PhotoPager } from '../pictures/PhotoPager';
import { AdHeadline } from './AdHeadline';
import { AdStamps } from './AdStamps';
import { CrossPostList } from './CrossPostList';
import { MarginNote } from './MarginNote';
import { Particulars } from './Particulars';

const TWO_COLUMN_WIDTH = 720;

interface AdArticleProps {
  listing: Listing;
  smart: boolean;
  removed: boolean;
  zoom: number;
}

export const AdArticle = ({
  listing,
  smart,
  removed,
  zoom,
}: AdArticleProps): ReactElement => {
  const { title, price, body } = useAdWording(listing, smart);
  const { note, replied, formerPrice } = useMarginalia(listing);
  const { kind, repost } = useStanding(listing);
  const { typeScale } = useEdition();
  const { width, textScale } = useWindowShape();
  // The map's web view waits until the words are on screen.
  const painted = useDeferredValue(true, false);
  const hasBody = body.trim() !== '';
  const hasStory = hasBody || listing.imageUrls.length > 0;
  const wide = hasStory && width / (textScale * zoom) >= TWO_COLUMN_WIDTH;

  return (
    <View style={styles.article}>
      {/* Large already, it grows half as fast, so that its words stay whole. */}
      <EditionProvider typeScale={(typeScale * (1 + zoom)) / 2}>
        <AdHeadline
          listing={listing}
          title={title}
          price={price}
          formerPrice={formerPrice}
        />
      </EditionProvider>
      <AdStamps removed={removed} repost={repost} replied={replied} />
      {removed && <SuccessorLink gone={listing} />}
      <CrossPostList listingId={listing.id} />
      {kind === 'favorite' && <MarginNote listingId={listing.id} note={note} />}
      <EditionProvider typeScale={typeScale * zoom}>
        <View style={[styles.columns, wide && styles.sideBySide]}>
          {hasStory && (
            <View style={[styles.column, wide && styles.story]}>
              <PhotoPager listing={listing} />
              {hasBody && <Type selectable>{body}</Type>}
            </View>
          )}
          <View style={[styles.column, wide && styles.facts]}>
            <Particulars attributes={listing.attributes} />
            {painted && <MiniMap listing={listing} />}
          </View>
        </View>
      </EditionProvider>
    </View>
  );
};

const styles = StyleSheet.create({
  article: { marginTop: space.md },
  columns: { gap: space.md, marginTop: space.xs },
  sideBySide: { flexDirection: 'row', gap: space.lg },
  column: { gap: 12 },
  story: { flex: 3 },
  facts: { flex: 2 },
});
