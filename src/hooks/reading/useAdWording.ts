/** An ad's title and body, tidied or as the poster wrote them. */

import { useMemo } from 'react';
import type { Listing } from '../../../contract';
import { printAd } from '../../rules/printedAd';
import { tidyBody } from '../../rules/smartDisplay';

export const useAdWording = (
  listing: Listing,
  smart: boolean,
): { title: string; price: string | null; body: string } =>
  useMemo(
    () => ({
      ...printAd(listing, smart),
      body: smart ? tidyBody(listing.body, listing.currency) : listing.body,
    }),
    [listing, smart],
  );
