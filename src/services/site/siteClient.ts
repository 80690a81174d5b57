/** The one HTTP client for the classifieds site. */

import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { categorySchema, listingSchema, regionSchema } from '../../../contract';
import {
  contactReplySchema,
  listingReplySchema,
  myAdsReplySchema,
  pageReplySchema,
  receiptSchema,
  siteSessionSchema,
  wholeAdReplySchema,
} from '../../../contract/site';
import { bearer, createHttp } from '../http';
import { inSiteWords } from './refusals';
import type { Site } from './site';

/** A list that drops its malformed items, so that one of them does not cost the rest. */
const soundItems = <T>(item: z.ZodType<T>): z.ZodType<T[]> =>
  z
    .array(z.unknown())
    .transform(items => items.flatMap(raw => item.safeParse(raw).data ?? []));

const regionsReply = z
  .object({ regions: soundItems(regionSchema) })
  .transform(reply => reply.regions);
const categoriesReply = z
  .object({ categories: soundItems(categorySchema) })
  .transform(reply => reply.categories);
const pageReply = pageReplySchema.extend({
  listings: soundItems(z.compile(listingSchema)),
});
const listingReply = listingReplySchema.transform(reply => reply.listing);
// Whole or not at all: a missing row here would read as "never posted".
const myAdsReply = myAdsReplySchema.transform(reply => reply.ads);
const noContent = z.unknown().transform((): void => undefined);

/** Fills a path so that an id stays one segment of it. */
const path = (parts: TemplateStringsArray, ...ids: string[]): string =>
  String.raw(parts, ...ids.map(encodeURIComponent));

export const createSiteClient = (siteUrl: string): Site => {
  const http = createHttp(siteUrl);
  const call = <T>(
    method: 'GET' | 'POST' | 'PUT' | 'DELETE',
    url: string,
    reply: z.ZodType<T>,
    { session, ...config }: AxiosRequestConfig & { session?: string } = {},
  ): Promise<T> =>
    http
      .request(reply, {
        ...config,
        method,
        url,
        headers: session ? bearer(session) : {},
      })
      .catch(error => {
        throw inSiteWords(error);
      });

  return {
    regions: signal => call('GET', '/regions', regionsReply, { signal }),
    categories: (regionId, signal) =>
      call('GET', path`/regions/${regionId}/categories`, categoriesReply, {
        signal,
      }),
    search: (regionId, data, signal) =>
      call('POST', path`/regions/${regionId}/search`, pageReply, {
        data,
        signal,
      }),
    listing: (id, signal) =>
      call('GET', path`/listings/${id}`, listingReply, { signal }),
    contact: (id, signal) =>
      call('GET', path`/listings/${id}/contact`, contactReplySchema, {
        signal,
      }),
    relay: (id, data) =>
      call('POST', path`/listings/${id}/replies`, noContent, { data }),
    report: (id, reason) =>
      call('POST', path`/listings/${id}/reports`, noContent, {
        data: { reason },
      }),

    logIn: data => call('POST', '/sessions', siteSessionSchema, { data }),
    logOut: session =>
      call('DELETE', '/sessions/current', noContent, { session }),
    myAds: (session, signal) =>
      call('GET', '/my/ads', myAdsReply, { session, signal }),
    wholeAd: (session, id) =>
      call('GET', path`/my/ads/${id}`, wholeAdReplySchema, { session }),
    post: (session, data) =>
      call('POST', '/my/ads', receiptSchema, { session, data }),
    edit: (session, id, posting) =>
      call('PUT', path`/my/ads/${id}`, receiptSchema, {
        session,
        data: { posting },
      }),
    renew: (session, id) =>
      call('POST', path`/my/ads/${id}/renewals`, receiptSchema, { session }),
    remove: (session, id) =>
      call('DELETE', path`/my/ads/${id}`, receiptSchema, { session }),
  };
};
