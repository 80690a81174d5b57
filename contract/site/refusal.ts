/** How the site says no. */

import { z } from 'zod';

/** Each code with its HTTP status. `rate_limited` comes with Retry-After, in seconds. */
export const SITE_REFUSAL_STATUS = {
  bad_request: 400,
  bad_login: 401,
  session_expired: 401,
  not_found: 404,
  rejected: 422,
  rate_limited: 429,
  unsupported: 501,
  unavailable: 503,
} as const;
export type SiteRefusalCode = keyof typeof SITE_REFUSAL_STATUS;

const rejectionSchema = z.object({
  /** A key of the request, such as `title` or `attributes.year`; null for the whole of it. */
  field: z.string().nullable(),
  message: z.string(),
});
export type Rejection = z.infer<typeof rejectionSchema>;

export const siteRefusalSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(SITE_REFUSAL_STATUS) as SiteRefusalCode[]),
    message: z.string(),
    rejections: z.array(rejectionSchema).optional(),
  }),
});
