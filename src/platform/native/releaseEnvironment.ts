/** Checks the publisher's settings. A release talks to HTTPS addresses only. */

import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import type { Environment } from '../../config/environment';

// React Native's URL accepts any text, so z.url() would too.
const httpsAddress = z
  .string({ error: 'is not set' })
  .regex(/^https:\/\/[^\s/]\S*$/i, { error: 'must be an https:// address' });

const settingsSchema = z.object({
  SITE_URL: httpsAddress,
  CLOUD_URL: httpsAddress,
  PUBLISHER_NAME: z.string().optional(),
  CONTACT_EMAIL: z.email({ error: 'must be an e-mail address' }).optional(),
  TERMS_URL: httpsAddress.optional(),
  PRIVACY_URL: httpsAddress.optional(),
});

export type Addresses = Omit<Environment, 'appVersion'>;

export const releaseEnvironment = (
  settings: Record<string, string | undefined>,
): Addresses => {
  const { data, error } = settingsSchema.safeParse(
    mapValues(settings, value => value?.trim() || undefined),
  );
  if (error) {
    const faults = error.issues.map(({ path, message }) => `${path.join()} ${message}.`);
    throw new Error(`${faults.join(' ')} Settings go in .env: see .env.example.`);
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
