/** Checks the publisher's settings. A release talks to HTTPS addresses only. */

import { z } from 'zod';
import type { Environment } from '../../config/environment';

// React Native's URL accepts any text, so z.url() would too.
const httpsAddress = z
  .string()
  .trim()
  .regex(/^https:\/\/[^\s/]\S*$/i, { error: 'must be an https:// address' });

const settingsSchema = z.object({
  SITE_URL: httpsAddress,
  CLOUD_URL: httpsAddress,
  PUBLISHER_NAME: z.string(),
  CONTACT_EMAIL: z.email({ error: 'must be an e-mail address' }),
  TERMS_URL: httpsAddress,
  PRIVACY_URL: httpsAddress,
});

export type PublisherEnvironment = Omit<Environment, 'appVersion'>;

export const releaseEnvironment = (
  settings: z.input<typeof settingsSchema>,
): PublisherEnvironment => {
  const { data, error } = settingsSchema.safeParse(settings);
  if (error) {
    const faults = error.issues.map(
      ({ path, message }) => `${path.join()} ${message}`,
    );
    throw new Error(`In .env, ${faults.join(', and ')}.`);
  }
  return {
    siteUrl: data.SITE_URL,
    cloudUrl: data.CLOUD_URL,
    publisher: {
      name: data.PUBLISHER_NAME,
      contactEmail: data.CONTACT_EMAIL,
      termsUrl: data.TERMS_URL,
      privacyUrl: data.PRIVACY_URL,
    },
  };
};
