/** The routes that the app expects of the classifieds site. */

import { listingSchema } from '../../contract';
import * as site from '../../contract/site';
import type { Api } from './document';

/** Named, so that the document spells each out once. */
const listing = listingSchema.meta({ id: 'Listing' });
const ad = site.myAdSchema.meta({ id: 'MyAd' });
const posting = site.postingSchema.meta({ id: 'Posting' });
const receipt = site.receiptSchema.extend({ ad }).meta({ id: 'Receipt' });

export const siteApi: Api<site.SiteRefusalCode> = {
  title: 'The classifieds site, as Red Pencil calls it',
  description:
    "Reading needs no session. A seller's routes take one as a bearer token.",
  refusal: {
    schema: site.siteRefusalSchema.meta({ id: 'Refusal' }),
    statuses: site.SITE_REFUSAL_STATUS,
    anywhere: ['bad_request', 'rate_limited', 'unavailable'],
    withoutBearer: 'session_expired',
  },
  routes: [
    {
      method: 'get',
      path: '/regions',
      summary: 'List the regions',
      reply: site.regionsReplySchema,
    },
    {
      method: 'get',
      path: '/regions/{regionId}/categories',
      summary: "List a region's categories",
      reply: site.categoriesReplySchema,
      refusals: ['not_found'],
    },
    {
      method: 'post',
      path: '/regions/{regionId}/search',
      summary: 'Get a page of ads',
      description: 'A body keeps search terms out of addresses and logs.',
      body: site.pageRequestSchema,
      reply: site.pageReplySchema.extend({ listings: listing.array() }),
      refusals: ['not_found'],
    },
    {
      method: 'get',
      path: '/listings/{listingId}',
      summary: 'Get one ad',
      reply: site.listingReplySchema.extend({ listing }),
      refusals: ['not_found'],
    },
    {
      method: 'get',
      path: '/listings/{listingId}/contact',
      summary: 'Learn how to reach the poster',
      reply: site.contactReplySchema,
      refusals: ['not_found'],
    },
    {
      method: 'post',
      path: '/listings/{listingId}/replies',
      summary: 'Reply through the relay',
      description: 'One `requestId` is relayed once.',
      body: site.relayRequestSchema,
      refusals: ['not_found', 'rejected'],
    },
    {
      method: 'post',
      path: '/listings/{listingId}/reports',
      summary: 'Report an ad',
      body: site.reportRequestSchema,
      refusals: ['not_found', 'unsupported'],
    },
    {
      method: 'post',
      path: '/sessions',
      summary: 'Sign in',
      body: site.siteLoginSchema,
      reply: site.siteSessionSchema,
      refusals: ['bad_login'],
    },
    {
      method: 'delete',
      path: '/sessions/current',
      summary: 'Sign out',
      bearer: true,
    },
    {
      method: 'get',
      path: '/my/ads',
      summary: "List the seller's ads",
      bearer: true,
      reply: site.myAdsReplySchema.extend({ ads: ad.array() }),
    },
    {
      method: 'post',
      path: '/my/ads',
      summary: 'Post an ad',
      description: 'The site need not merge two requests with one `requestId`.',
      bearer: true,
      body: site.postRequestSchema.extend({ posting }),
      reply: receipt,
      refusals: ['rejected'],
    },
    {
      method: 'get',
      path: '/my/ads/{adId}',
      summary: 'Get an ad in any state, with its posting',
      bearer: true,
      reply: site.wholeAdReplySchema.extend({ ad, posting }),
      refusals: ['not_found'],
    },
    {
      method: 'put',
      path: '/my/ads/{adId}',
      summary: 'Edit an ad',
      bearer: true,
      body: site.editRequestSchema.extend({ posting }),
      reply: receipt,
      refusals: ['not_found', 'rejected'],
    },
    {
      method: 'delete',
      path: '/my/ads/{adId}',
      summary: 'Delete an ad',
      bearer: true,
      reply: receipt,
      refusals: ['not_found'],
    },
    {
      method: 'post',
      path: '/my/ads/{adId}/renewals',
      summary: 'Renew an ad',
      bearer: true,
      reply: receipt,
      refusals: ['not_found', 'rejected'],
    },
  ],
};
