/** One ad in a column. */

import { compact } from 'es-toolkit';
import React, { memo, type ReactElement, useMemo } from 'react';
import type { Listing } from '../../../contract';
import { makeStyles } from '../../hooks/useEdition';
import { useMark } from '../../hooks/useMarks';
import { printAd } from '../../rules/printedAd';
import { formatAge, formatAgo } from '../../rules/times';
import { Touchable } from '../common';
import { AdCopy } from './AdCopy';

/** Half of the gap between two columns. */
export const COLUMN_INSET = 10;

const SPOKEN_MARK = { favorite: 'Favorite', crossed: 'Crossed off' };

interface AdBlockProps {
  listing: Listing;
  smart: boolean;
  now: number;
  onOpen(listing: Listing): void;
}

export const AdBlock = memo(
  ({ listing, smart, now, onOpen }: AdBlockProps): ReactElement => {
    const styles = useStyles();
    const kind = useMark(listing.id)?.kind;
    const ad = useMemo(() => printAd(listing, smart), [listing, smart]);
    const spoken = compact([
      ad.title,
      ad.price,
      ad.place,
      formatAgo(listing.postedAt, now),
      kind && SPOKEN_MARK[kind],
    ]);

    return (
      <Touchable
        testID="ad"
        aria-label={spoken.join('. ')}
        onPress={() => onOpen(listing)}
        style={styles.block}
      >
        <AdCopy
          ad={ad}
          age={formatAge(listing.postedAt, now)}
          struck={kind === 'crossed'}
        />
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
