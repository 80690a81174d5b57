/** Field types that several records share. */

import { z } from 'zod';

export const idSchema = z.string().min(1).max(128);

/** ISO 8601 with any offset, so compare instants with Date.parse and never as text. */
export const instantSchema = z.iso.datetime({ offset: true });

/** A pattern, because z.url() needs a whole URL class and React Native's is partial. */
export const webLinkSchema = z
  .string()
  .max(2048)
  .regex(/^https?:\/\/\S+$/i, 'Must be an http or https address');

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That e-mail address is too long')
  .regex(z.regexes.unicodeEmail, 'Enter an e-mail address like me@example.com');

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const currencySchema = z.string().regex(/^[A-Z]{3}$/);
