/** What a seller can do to an ad or a draft from My Ads. */

import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { Receipt } from '../../../contract/site';
import type { MyAd } from '../../rules/posting/standing';
import { describeFailure } from '../../services/http';
import { myAdsKey } from '../../services/posting/myAds';
import type { DraftPost } from '../../stores/selling/drafts';
import { useServices } from '../useServices';

export interface MyAdActions {
  /** The ads that are waiting on the site. */
  busyIds: string[];
  /** Edits the ad or, once it has ended, posts it again. */
  open(ad: MyAd): void;
  view(ad: MyAd): void;
  renew(ad: MyAd): void;
  takeDown(ad: MyAd): void;
  resume(draft: DraftPost): void;
  discard(draft: DraftPost): void;
}

const discardWarning = ({ adId, attempt }: DraftPost): string => {
  if (attempt) {
    return 'The site may have taken this ad. If it did, the ad stays.';
  }
  return adId
    ? 'The ad stays as it is on the site.'
    : 'Its words and photos cannot be brought back.';
};

export const useMyAdActions = (): MyAdActions => {
  const navigation = useNavigation();
  const { selling, prompts, queries } = useServices();
  const [busyIds, setBusyIds] = useState<string[]>([]);

  return useMemo(() => {
    const { drafts, myAds } = selling;

    const workOn = async (
      ad: MyAd,
      work: () => Promise<void>,
    ): Promise<void> => {
      setBusyIds(ids => [...ids, ad.id]);
      await work().catch(error => {
        prompts.toast({ tone: 'error', message: describeFailure(error) });
        // The site may have done it all the same.
        queries.invalidateQueries({ queryKey: myAdsKey(ad.accountId) });
      });
      setBusyIds(ids => ids.filter(id => id !== ad.id));
    };
    const announce =
      (done: string) =>
      ({ message = done }: Receipt): void =>
        prompts.toast({ tone: 'success', message });

    return {
      busyIds,
      open: ad =>
        workOn(ad, async () => {
          const draftId = await drafts.fromAd(ad);
          if (navigation.isFocused()) {
            navigation.navigate('PostEditor', { draftId });
          }
        }),
      view: ({ id }) => navigation.navigate('Ad', { listingId: id }),
      renew: ad => workOn(ad, () => myAds.renew(ad).then(announce('Renewed.'))),
      takeDown: async ad => {
        const sure = await prompts.ask({
          title: 'Delete this ad?',
          message: `“${ad.title}” will be taken off the site. You can post it again later.`,
          confirmLabel: 'Delete',
          destructive: true,
        });
        if (sure) {
          await workOn(ad, () => myAds.takeDown(ad).then(announce('Deleted.')));
        }
      },
      resume: ({ id }) => navigation.navigate('PostEditor', { draftId: id }),
      discard: async draft => {
        const sure = await prompts.ask({
          title: draft.adId ? 'Discard these changes?' : 'Discard this draft?',
          message: discardWarning(draft),
          confirmLabel: 'Discard',
          destructive: true,
        });
        if (sure) {
          await drafts.discard(draft.id);
        }
      },
    };
  }, [busyIds, navigation, prompts, queries, selling]);
};
