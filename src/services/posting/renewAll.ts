/** Renews many ads, with a result for each. */

import { delay, groupBy } from 'es-toolkit';
import type { Receipt } from '../../../contract/site';
import type { MyAd } from '../../rules/posting/standing';
import { describeFailure, REQUEST_TIMEOUT_MS, RequestFailure } from '../http';
import { isRateLimited } from '../site';
import type { MyAds } from './myAds';

export interface Renewal {
  renewed: boolean;
  message: string | undefined;
}

/** The account's other ads would meet the same wait, limit or login prompt. */
const stopsTheRun = (error: unknown): boolean =>
  (error instanceof RequestFailure &&
    ['cancelled', 'timeout'].includes(error.kind)) ||
  isRateLimited(error);

/** Accounts go side by side, and each one's ads in turn. Never rejects. */
export const renewAll = async (
  myAds: MyAds,
  ads: MyAd[],
  onResult: (ad: MyAd, result: Renewal) => void,
): Promise<void> => {
  const renewPatiently = (ad: MyAd): Promise<Receipt> =>
    myAds.renew(ad).catch(async error => {
      const wait = isRateLimited(error) && error.refusal?.retryAfterMs;
      if (!wait || wait > REQUEST_TIMEOUT_MS) {
        throw error;
      }
      await delay(wait);
      return myAds.renew(ad);
    });

  const renewInTurn = async (own: MyAd[]): Promise<void> => {
    for (const [place, ad] of own.entries()) {
      try {
        const { message } = await renewPatiently(ad);
        onResult(ad, { renewed: true, message });
      } catch (error) {
        const failure = { renewed: false, message: describeFailure(error) };
        if (stopsTheRun(error)) {
          return own.slice(place).forEach(each => onResult(each, failure));
        }
        onResult(ad, failure);
      }
    }
  };

  await Promise.all(
    Object.values(groupBy(ads, ad => ad.accountId)).map(renewInTurn),
  );
};
