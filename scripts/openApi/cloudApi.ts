/** The routes of Red Pencil's own server. */

import { z } from 'zod';
import { listingSchema, markSchema, savedSearchSchema } from '../../contract';
import * as cloud from '../../contract/cloud';
import type { Api } from './document';

/** Named, so that the document spells each record out once. */
const records = {
  marks: markSchema
    .extend({ snapshot: listingSchema.meta({ id: 'Listing' }).or(z.null()) })
    .meta({ id: 'ListingMark' })
    .array(),
  searches: savedSearchSchema.meta({ id: 'SavedSearch' }).array(),
};
const tokens = cloud.cloudTokensSchema.meta({ id: 'Tokens' });
const sessionWithCode = cloud.sessionWithCodeSchema.meta({
  id: 'SessionWithCode',
});
const jpeg = z.string().meta({ format: 'binary' });

export const cloudApi: Api<cloud.CloudRefusalCode> = {
  title: 'Red Pencil cloud',
  description:
    'Accounts, sync of marks and saved searches, and photos for ads.',
  refusal: {
    schema: cloud.cloudRefusalSchema.meta({ id: 'Refusal' }),
    statuses: cloud.CLOUD_REFUSAL_STATUS,
    anywhere: ['bad_request', 'too_large', 'rate_limited', 'unavailable'],
    withoutBearer: 'unauthorized',
  },
  routes: [
    {
      method: 'post',
      path: '/auth/register',
      summary: 'Create an account and sign in',
      description: 'The recovery code is shown only in this reply.',
      body: cloud.cloudRegistrationSchema,
      reply: sessionWithCode,
      status: 201,
      refusals: ['email_taken'],
    },
    {
      method: 'post',
      path: '/auth/login',
      summary: 'Sign in',
      body: cloud.cloudLoginSchema,
      reply: cloud.cloudSessionSchema,
      refusals: ['bad_login'],
    },
    {
      method: 'post',
      path: '/auth/guest',
      summary: 'Get tokens that allow media alone',
      reply: tokens,
    },
    {
      method: 'post',
      path: '/auth/refresh',
      summary: 'Get new tokens',
      description: 'A refresh token is good until its successor is used.',
      body: cloud.refreshRequestSchema,
      reply: tokens,
      refusals: ['unauthorized'],
    },
    {
      method: 'post',
      path: '/auth/logout',
      summary: 'End a session, and its access tokens with it',
      body: cloud.refreshRequestSchema,
    },
    {
      method: 'post',
      path: '/auth/password',
      summary: 'Change the password and sign out other devices',
      bearer: true,
      body: cloud.passwordChangeSchema,
      refusals: ['wrong_password', 'account_needed'],
    },
    {
      method: 'post',
      path: '/auth/recover',
      summary: 'Set a new password with the recovery code',
      description: 'Signs out every other device and replaces the code.',
      body: cloud.accountRecoverySchema,
      reply: sessionWithCode,
      refusals: ['bad_login'],
    },
    {
      method: 'post',
      path: '/auth/recovery-code',
      summary: 'Replace the recovery code',
      bearer: true,
      body: cloud.passwordProofSchema,
      reply: cloud.recoveryCodeReplySchema,
      refusals: ['wrong_password', 'account_needed'],
    },
    {
      method: 'post',
      path: '/auth/delete-account',
      summary: 'Delete the account with its records and photos',
      bearer: true,
      body: cloud.passwordProofSchema,
      refusals: ['wrong_password', 'account_needed'],
    },
    {
      method: 'get',
      path: '/sync',
      summary: 'Pull what changed',
      description:
        "`since` is an earlier reply's `cursor`. Pull again until `hasMore` is false.",
      bearer: true,
      query: cloud.pullQuerySchema,
      reply: cloud.pullReplySchema.extend(records),
      refusals: ['account_needed'],
    },
    {
      method: 'put',
      path: '/sync',
      summary: 'Push changes',
      description: `Takes at most ${cloud.MAX_PUSH_RECORDS} records. Each one that is not in \`refused\` is merged. The reply holds the server's copy of each edit that lost or tied.`,
      bearer: true,
      body: z.object(records).partial(),
      reply: cloud.pushReplySchema.extend(records),
      refusals: ['account_needed'],
    },
    {
      method: 'post',
      path: '/media',
      summary: 'Upload a JPEG',
      bearer: true,
      body: {
        'multipart/form-data': {
          schema: z.object({ [cloud.PHOTO_FIELD]: jpeg }),
        },
      },
      reply: cloud.hostedPhotoSchema,
      status: 201,
      refusals: ['bad_photo', 'storage_full'],
    },
    {
      method: 'get',
      path: '/media/{id}.jpg',
      summary: 'Fetch a photo',
      reply: { 'image/jpeg': { schema: jpeg } },
      refusals: ['not_found'],
    },
    {
      method: 'delete',
      path: '/media/{id}',
      summary: "Delete one's own photo",
      bearer: true,
      refusals: ['not_found'],
    },
    {
      method: 'get',
      path: '/health',
      summary: 'Check that the server reaches its database',
      reply: z.object({ status: z.literal('ok') }),
    },
  ],
};
