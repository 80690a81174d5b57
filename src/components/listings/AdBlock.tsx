/** One ad in a column. */

import React, { memo, type ReactElement, useMemo } from 'react';
import type { Listing, MarkKind } from '../../../contract';
import { useWasOpened } from '../../hooks/hunting/useOpened';
import { useStanding } from '../../hooks/hunting/useStanding';
import { useRepliedStamp } from '../../hooks/reading/useMarginalia';
import { makeStyles } from '../../hooks/useEdition';
import { MARK_WORDS, markChoices } from '../../rules/markWords';
import { countOf } from '../../rules/money';
import { printAd, spokenAd, withDots } from '../../rules/printedAd';
import { formatAge } from '../../rules/times';
import { AdStamps } from '../ad/AdStamps';
import { Touchable, Type } from '../common';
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
  distance?: string | null;
  /** In how many regions the item is posted. */
  regionCount?: number;
  onOpen(listing: Listing): void;
  onHold(listing: Listing): void;
  onToggle(listing: Listing, kind: MarkKind): void;
}

export const AdBlock = memo(
  ({
    listing,
    smart,
    now,
    distance,
    regionCount = 0,
    onOpen,
    onHold,
    onToggle,
  }: AdBlockProps): ReactElement => {
    const styles = useStyles();
    const { kind, repost } = useStanding(listing);
    const opened = useWasOpened(listing.id);
    const replied = useRepliedStamp(listing.id);
    const elsewhere =
      regionCount > 1 && `also in ${countOf(regionCount - 1, 'region')}`;
    const ad = useMemo(() => printAd(listing, smart), [listing, smart]);
    const age = withDots(distance, formatAge(listing.postedAt, now));
    const state = kind ? MARK_WORDS[kind].state : opened && 'Opened';

    return (
      <Touchable
        testID="ad"
        aria-label={spokenAd(ad, age, [
          elsewhere,
          repost && 'Repost',
          replied,
          state,
        ])}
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
          age={age}
          faded={kind ? kind === 'crossed' : opened}
          struck={kind === 'crossed'}
        />
        {elsewhere && (
          <Type as="smallAside" tone="primary">
            {elsewhere}
          </Type>
        )}
        {kind && <PencilMark kind={kind} listingId={listing.id} />}
        {(repost || replied) && <AdStamps repost={repost} replied={replied} />}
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
