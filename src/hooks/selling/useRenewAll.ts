/** "Renew all due", with each ad's result as it comes in. */

import { useMutation } from '@tanstack/react-query';
import { uniq } from 'es-toolkit';
import { useState } from 'react';
import type { MyAd } from '../../rules/posting/standing';
import { myAdsKey } from '../../services/posting/myAds';
import { type Renewal, renewAll } from '../../services/posting/renewAll';
import { useServices } from '../useServices';

export interface RenewalRun {
  /** Absent results are still awaited. */
  lines: { ad: MyAd; result?: Renewal }[];
  running: boolean;
  shown: boolean;
  start(ads: MyAd[]): void;
  hide(): void;
}

export const useRenewAll = (): RenewalRun => {
  const { selling, queries } = useServices();
  const [lines, setLines] = useState<RenewalRun['lines']>([]);
  const [shown, setShown] = useState(false);

  const { mutate, isPending } = useMutation({
    mutationFn: async (ads: MyAd[]) => {
      setLines(ads.map(ad => ({ ad })));
      setShown(true);
      await renewAll(selling.myAds, ads, (ad, result) =>
        setLines(all =>
          all.map(line => (line.ad === ad ? { ad, result } : line)),
        ),
      );
      for (const accountId of uniq(ads.map(ad => ad.accountId))) {
        queries.invalidateQueries({ queryKey: myAdsKey(accountId) });
      }
    },
  });

  return {
    lines,
    shown,
    running: isPending,
    start: ads => (isPending ? setShown(true) : mutate(ads)),
    hide: () => setShown(false),
  };
};
