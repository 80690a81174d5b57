/** The site's rules for taking, changing and renewing an ad. */

import type { Posting, PostRequest, Rejection } from '../../../contract/site';
import { Refusal } from '../refusal';
import { NOT_RUN, RENEWAL_HOURS, type Ledger, type SellerAd } from './ledger';
import { review } from './review';

export interface Desk {
  post(email: string, request: PostRequest): SellerAd;
  edit(ad: SellerAd, posting: Posting): SellerAd;
  renew(ad: SellerAd): SellerAd;
  /** Applies to the next post or edit, whatever it holds. */
  rejectNext(rejections: Rejection[]): void;
}

const rejectedOutright = (message: string): Refusal =>
  new Refusal('rejected', message, { rejections: [{ field: null, message }] });

export const createDesk = (ledger: Ledger, approveAfterMs?: number): Desk => {
  const plannedRejections: Rejection[][] = [];

  const accept = (posting: Posting): void => {
    const rejections = plannedRejections.shift() ?? review(posting);
    if (rejections.length > 0) {
      throw new Refusal('rejected', 'We could not accept this posting.', {
        rejections,
      });
    }
  };

  const queueForApproval = (ad: SellerAd): SellerAd => {
    if (approveAfterMs !== undefined) {
      setTimeout(() => {
        if (ledger.find(ad.id)?.state === 'pending') {
          ledger.setState(ad.id, 'active');
        }
      }, approveAfterMs).unref();
    }
    return ad;
  };

  return {
    // A repeated requestId makes a second ad on purpose: not posting twice is the app's job.
    post: (email, request) => {
      accept(request.posting);
      return queueForApproval(
        ledger.save({ ...request, ...NOT_RUN, email, state: 'pending' }),
      );
    },
    edit: (ad, posting) => {
      if (ad.state === 'expired' || ad.state === 'deleted') {
        throw rejectedOutright(
          'This posting has ended and can no longer be edited.',
        );
      }
      accept(posting);
      return ad.state === 'active'
        ? ledger.save({ ...ad, posting })
        : queueForApproval(ledger.save({ ...ad, posting, state: 'pending' }));
    },
    renew: ({ id, state, renewableAt }) => {
      if (state !== 'active') {
        throw rejectedOutright('Only a live posting can be renewed.');
      }
      if (renewableAt && Date.parse(renewableAt) > Date.now()) {
        throw rejectedOutright(
          `A posting can be renewed once every ${RENEWAL_HOURS} hours.`,
        );
      }
      return ledger.setState(id, 'active');
    },
    rejectNext: rejections => {
      plannedRejections.push(rejections);
    },
  };
};
