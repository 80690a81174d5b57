/** Sends a draft to the site so that one ad comes of it, however often it is sent and whatever is lost. */

import { delay, noop } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import type { Posting, Receipt, SiteAd } from '../../../contract/site';
import type { Wording } from '../../rules/posting/wording';
import { joining } from '../../stores/joining';
import {
  asEditOf,
  type Attempt,
  type DraftPost,
  type DraftShelf,
} from '../../stores/selling/drafts';
import type { Core } from '../core';
import { REQUEST_TIMEOUT_MS, RequestFailure } from '../http';
import type { Drafting } from './drafting';
import type { DraftPhotos } from './draftPhotos';
import { halt, isHalt } from './halt';
import type { Hosting } from './hosting';
import type { MyAds } from './myAds';
import { adMadeBy } from './settling';

/** How long the site may go on working on a request whose answer never came. */
const SETTLING_MS = 3 * REQUEST_TIMEOUT_MS;
const LOOK_AGAIN_MS = 2000;
const GATEWAY_STATUSES = [502, 504];

export type Confirmation = Receipt & { accountId: string; edited: boolean };

/** A second call while one is under way joins it. On any failure the draft stays. */
export type Submit = (
  draftId: string,
  wording: Wording,
) => Promise<Confirmation>;

interface Needs {
  drafts: DraftShelf;
  drafting: Drafting;
  hosting: Hosting;
  myAds: MyAds;
  photos: DraftPhotos;
}

type Signed = DraftPost & { accountId: string };

/** The status with which the site ended a request. Null if it may still be at work. */
const finalStatusOf = (error: unknown): number | null => {
  const status = error instanceof RequestFailure && error.refusal?.status;
  return status && !GATEWAY_STATUSES.includes(status) ? status : null;
};

const wasTurnedDown = (error: unknown): boolean =>
  (finalStatusOf(error) ?? Infinity) < 500;

export const createSubmit = (
  { disk, site }: Core,
  { drafts, drafting, hosting, myAds, photos }: Needs,
): Submit => {
  /** A request holds its photos, and goes on holding them if its outcome is never known. */
  const deliver = async (
    { imageUrls }: Posting,
    request: () => Promise<Receipt>,
  ): Promise<Receipt> => {
    const holder = uuid();
    hosting.hold(holder, imageUrls);
    await disk.flush().catch(() => {
      throw halt(
        'The draft could not be saved, so it was not sent. Free some space and try again.',
      );
    });
    try {
      const receipt = await request();
      hosting.hold(receipt.ad.id, imageUrls);
      hosting.hold(holder, []);
      return receipt;
    } catch (error) {
      if (wasTurnedDown(error)) {
        hosting.hold(holder, []);
      }
      throw error;
    }
  };

  const lookFor = async (
    attempt: Attempt,
    until: number,
  ): Promise<SiteAd | undefined> => {
    const lastLook = Date.now() >= until;
    const ad = adMadeBy(
      attempt,
      await myAds.fetch(attempt.accountId, 'asking'),
    );
    return ad || lastLook
      ? ad
      : delay(LOOK_AGAIN_MS).then(() => lookFor(attempt, until));
  };

  const edit = (
    accountId: string,
    adId: string,
    posting: Posting,
  ): Promise<Receipt> =>
    myAds.change(accountId, session =>
      deliver(posting, () => site.edit(session, adId, posting)),
    );

  const post = async (
    { id, accountId, revision }: Signed,
    posting: Posting,
  ): Promise<Receipt> => {
    const { title } = posting;
    const earlier = await myAds.fetch(accountId, 'asking');
    const namesakeIds = earlier
      .filter(ad => ad.title === title)
      .map(ad => ad.id);
    const requestId = drafts.get(id)?.attempt?.requestId ?? uuid();

    return myAds.change(accountId, async session => {
      const settlesAt = Date.now() + SETTLING_MS;
      const attempt = {
        requestId,
        accountId,
        revision,
        title,
        namesakeIds,
        settlesAt,
      };
      drafts.annotate(id, { attempt });
      try {
        return await deliver(posting, () =>
          site.post(session, { requestId, posting }),
        );
      } catch (error) {
        return recover(id, attempt, error);
      }
    });
  };

  /** After a failed post: finds the ad if the site made it all the same, or else rejects. */
  const recover = async (
    draftId: string,
    attempt: Attempt,
    error: unknown,
  ): Promise<Receipt> => {
    if (wasTurnedDown(error) || isHalt(error)) {
      drafts.annotate(draftId, { attempt: null });
      throw error;
    }
    const ad = await lookFor(attempt, 0).catch(noop);
    if (ad) {
      return { ad };
    }
    if (finalStatusOf(error)) {
      drafts.annotate(draftId, { attempt: { ...attempt, settlesAt: 0 } });
      throw error;
    }
    throw halt(
      'The site’s answer did not arrive. It is safe to try again: the ad will not be posted twice.',
    );
  };

  const send = async (
    draft: Signed,
    posting: Posting,
  ): Promise<Confirmation> => {
    const { id, accountId, adId, attempt, revision } = draft;
    const ad =
      attempt &&
      (await lookFor(
        attempt,
        Math.min(attempt.settlesAt, Date.now() + SETTLING_MS),
      ));
    if (ad && attempt.revision === revision) {
      return { ad, accountId: attempt.accountId, edited: false };
    }
    if (ad) {
      const asEdit = asEditOf(ad, attempt);
      drafts.annotate(id, asEdit);
      return send({ ...draft, ...asEdit }, posting);
    }
    const receipt = await (adId
      ? edit(accountId, adId, posting)
      : post(draft, posting));
    return { ...receipt, accountId, edited: adId !== null };
  };

  const submit: Submit = async (draftId, wording) => {
    const imageUrls = await photos.urlsOf(draftId);
    const draft = drafts.get(draftId);
    if (!draft?.accountId || !draft.category) {
      throw halt('Choose an account and a category first.');
    }
    const { accountId, regionId, category } = draft;
    const confirmation = await send(
      { ...draft, accountId },
      { ...wording, regionId, categoryCode: category.code, imageUrls },
    );
    drafting.discard(draftId);
    return confirmation;
  };

  return joining(submit);
};
