/** One of the seller's ads on the site. */

import React, { memo, type ReactElement } from 'react';
import type { MyAdActions } from '../../hooks/selling/useMyAdActions';
import { useOnline } from '../../hooks/useOnline';
import {
  describeStanding,
  hasEnded,
  isDue,
  type MyAd,
  USUAL_CURRENCY,
} from '../../rules/posting/standing';
import { printedPrice } from '../../rules/printedAd';
import { Button } from '../common';
import { Entry } from './Entry';

interface AdEntryProps {
  ad: MyAd;
  owner: string | undefined;
  now: number;
  actions: MyAdActions;
}

export const AdEntry = memo(
  ({ ad, owner, now, actions }: AdEntryProps): ReactElement => {
    const {
      title,
      price = null,
      currency = USUAL_CURRENCY,
      imageUrl = null,
    } = ad;
    const busy = actions.busyIds.includes(ad.id);
    const disabled = !useOnline() || busy;
    const control = (
      label: string,
      run: (ad: MyAd) => void,
      destructive = false,
    ): ReactElement => (
      <Button
        look="plain"
        label={label}
        aria-label={`${label}: ${title}`}
        destructive={destructive}
        disabled={disabled}
        onPress={() => run(ad)}
      />
    );

    return (
      <Entry
        title={title}
        price={printedPrice({ price, currency })}
        photo={{ file: null, url: imageUrl }}
        state={ad.state}
        standing={describeStanding(ad, now)}
        owner={owner}
        busy={busy}
        onOpen={() => actions.open(ad)}
      >
        {isDue(ad, now) && control('Renew', actions.renew)}
        {ad.state === 'active' && control('View', actions.view)}
        {control(hasEnded(ad) ? 'Post again' : 'Edit', actions.open)}
        {ad.state !== 'deleted' && control('Delete', actions.takeDown, true)}
      </Entry>
    );
  },
);
