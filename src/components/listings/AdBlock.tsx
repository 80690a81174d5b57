/** One ad in a column. */

import { compact } from 'es-toolkit';
import React, { memo, type ReactElement, useMemo } from 'react';
import type { Listing, MarkKind } from '../../../contract';
import { makeStyles } from '../../hooks/useEdition';
import { useMark } from '../../hooks/useMarks';
import { MARK_WORDS, markChoices } from '../../rules/markWords';
import { printAd } from '../../rules/printedAd';
import { formatAge, formatAgo } from '../../rules/times';
import { Touchable } from '../common';
import { PencilMark } from '../pencil/PencilMark';
import { AdCopy } from './AdCopy';

/** Half of the gap between two columns. */
export const COLUMN_INSET = 10;

/** An ad does not flicker under a finger that is only starting to scroll or draw. */
const PRESS_DELAY_MS = 80;

interface AdBlockProps {
  listing: Listing;
  smart: boolean;
  now: number;
  onOpen(listing: Listing): void;
  onHold(listing: Listing): void;
  onToggle(listing: Listing, kind: MarkKind): void;
}

export const AdBlock = memo(
  ({
    listing,
    smart,
    now,
    onOpen,
    onHold,
    onToggle,
  }: AdBlockProps): ReactElement => {
    const styles = useStyles();
    const kind = useMark(listing.id)?.kind;
    const ad = useMemo(() => printAd(listing, smart), [listing, smart]);
    const spoken = compact([
      ad.title,
      ad.price,
      ad.place,
      formatAgo(listing.postedAt, now),
      kind && MARK_WORDS[kind].state,
    ]);

    return (
      <Touchable
        testID="ad"
        aria-label={spoken.join('. ')}
        onPress={() => onOpen(listing)}
        onLongPress={() => onHold(listing)}
        unstable_pressDelay={PRESS_DELAY_MS}
        accessibilityActions={markChoices(kind)}
        onAccessibilityAction={({ nativeEvent }) =>
          onToggle(listing, nativeEvent.actionName as MarkKind)
        }
        style={styles.block}
      >
        <AdCopy
          ad={ad}
          age={formatAge(listing.postedAt, now)}
          struck={kind === 'crossed'}
        />
        {kind && <PencilMark kind={kind} listingId={listing.id} />}
      </Touchable>
    );
  },
);

const useStyles = makeStyles(colors => ({
  block: {
    marginHorizontal: COLUMN_INSET,
    paddingTop: 11,
    paddingBottom: 8,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
}));
