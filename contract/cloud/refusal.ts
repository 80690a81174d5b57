/** How the cloud says no to a whole request. */

import { z } from 'zod';

/** Each code with its HTTP status. `rate_limited` comes with Retry-After, in seconds. */
export const CLOUD_REFUSAL_STATUS = {
  bad_request: 400,
  /** A wrong e-mail, password or recovery code when signing in. */
  bad_login: 401,
  /** A missing, expired or revoked token: refresh once, then ask to sign in. */
  unauthorized: 401,
  /** A wrong password from someone signed in. The session is still good. */
  wrong_password: 403,
  /** A guest asked for more than media. */
  account_needed: 403,
  not_found: 404,
  email_taken: 409,
  too_large: 413,
  storage_full: 413,
  bad_photo: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type CloudRefusalCode = keyof typeof CLOUD_REFUSAL_STATUS;

export const cloudRefusalSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(CLOUD_REFUSAL_STATUS) as CloudRefusalCode[]),
    /** Fit to show to a person. */
    message: z.string(),
    /** A key of the request, such as `email`; null for the whole of it. */
    field: z.string().nullable(),
  }),
});
export type CloudRefusal = z.infer<typeof cloudRefusalSchema>['error'];
