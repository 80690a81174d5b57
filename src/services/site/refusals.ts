/** Named checks on the site's refusals. */

import {
  type Rejection,
  type SiteRefusalCode,
  siteRefusalSchema,
} from '../../../contract/site';
import { RequestFailure } from '../http';

interface SiteRefusal {
  code: SiteRefusalCode;
  message: string;
  rejections?: Rejection[];
}

/** Only the site's own refusals count: a proxy's or a hotel login page's 404 says nothing about an ad. */
const refusalIn = (error: unknown): SiteRefusal | undefined =>
  error instanceof RequestFailure
    ? siteRefusalSchema.safeParse(error.refusal?.body).data?.error
    : undefined;

/** Gives a refusal the site's own wording. */
export const inSiteWords = (error: unknown): unknown => {
  const message = refusalIn(error)?.message;
  return error instanceof RequestFailure && message
    ? new RequestFailure(error.kind, error.refusal, message)
    : error;
};

export const isNotFound = (error: unknown): boolean =>
  refusalIn(error)?.code === 'not_found';

export const isSessionExpired = (error: unknown): boolean =>
  refusalIn(error)?.code === 'session_expired';

export const isRateLimited = (error: unknown): error is RequestFailure =>
  error instanceof RequestFailure && error.refusal?.status === 429;

export const rejectionsIn = (error: unknown): Rejection[] =>
  refusalIn(error)?.rejections ?? [];
