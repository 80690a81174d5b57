/** The site's routes for sellers. All but login take the session as a bearer token. */

import { z } from 'zod';
import {
  currencySchema,
  emailSchema,
  idSchema,
  instantSchema,
  webLinkSchema,
} from '../fields';
import { filtersSchema } from '../records';

export const MAX_TITLE_LENGTH = 70;
export const MAX_BODY_LENGTH = 30_000;
export const MAX_PHOTOS = 8;

/** POST /sessions. DELETE /sessions/current ends one, answered 204. */
export const siteLoginSchema = z.object({
  email: emailSchema,
  password: z
    .string()
    .min(1, 'Enter your password')
    .max(1024, 'That password is too long'),
});
export type SiteLogin = z.infer<typeof siteLoginSchema>;

export const siteSessionSchema = z.object({
  token: z.string().min(1),
  email: emailSchema,
  displayName: z.string(),
});
export type SiteSession = z.infer<typeof siteSessionSchema>;

export const postingSchema = z.object({
  regionId: idSchema,
  categoryCode: idSchema,
  title: z.string(),
  price: z.int().nonnegative().nullable(),
  body: z.string(),
  locationText: z.string(),
  /** By FilterField key; a range field holds one number. */
  attributes: filtersSchema,
  imageUrls: z.array(webLinkSchema).max(MAX_PHOTOS),
});
export type Posting = z.infer<typeof postingSchema>;

export const myAdSchema = z.object({
  /** Also the listing's id while the ad is active. */
  id: idSchema,
  title: z.string(),
  state: z.enum([
    'draft',
    'pending',
    'active',
    'expired',
    'deleted',
    'flagged',
  ]),
  postedAt: instantSchema.nullable(),
  expiresAt: instantSchema.nullable(),
  url: webLinkSchema,
  /** Echoes the posting request, so a lost answer can be looked up. */
  requestId: z.guid().optional(),
  /** When renewal opens. Absent means that only the site can tell. */
  renewableAt: instantSchema.optional(),
  price: z.number().nonnegative().nullable().optional(),
  currency: currencySchema.optional(),
  imageUrl: webLinkSchema.optional(),
});
export type SiteAd = z.infer<typeof myAdSchema>;

/** GET /my/ads */
export const myAdsReplySchema = z.object({ ads: z.array(myAdSchema) });

/** GET /my/ads/{adId}, in any state. */
export const wholeAdReplySchema = z.object({
  ad: myAdSchema,
  posting: postingSchema,
});
export type WholeAd = z.infer<typeof wholeAdReplySchema>;

/** POST /my/ads. The site need not merge two requests with one `requestId`. */
export const postRequestSchema = z.object({
  requestId: z.guid(),
  posting: postingSchema,
});
export type PostRequest = z.infer<typeof postRequestSchema>;

/** PUT /my/ads/{adId} */
export const editRequestSchema = z.object({ posting: postingSchema });

/** Answers posting, editing, POST /my/ads/{adId}/renewals and DELETE /my/ads/{adId}. */
export const receiptSchema = z.object({
  ad: myAdSchema,
  /** The site's own confirmation, shown verbatim. */
  message: z.string().optional(),
});
export type Receipt = z.infer<typeof receiptSchema>;
