/** Cloud accounts. The request schemas are also the rules of the app's forms. */

import { z } from 'zod';
import { emailSchema, instantSchema } from '../fields';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from './limits';

/** Crockford's base 32, which leaves out the letters that are misread. */
export const RECOVERY_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const RECOVERY_CODE_LENGTH = 20;

const accountEmailSchema = emailSchema.regex(
  /^[^\p{Cc}\p{Cs}]*$/u,
  'That e-mail address holds a character that cannot be printed',
);

const tooLong = `A password holds at most ${MAX_PASSWORD_LENGTH} characters`;

const knownPasswordSchema = z
  .string('Enter your password')
  .min(1, 'Enter your password')
  .max(MAX_PASSWORD_LENGTH, tooLong);

const newPasswordSchema = z
  .string('Choose a password')
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
  .max(MAX_PASSWORD_LENGTH, tooLong);

/** Takes a code as people copy it: any case, any spaces or dashes, O for 0, I or L for 1. */
const recoveryCodeSchema = z
  .string('Enter your recovery code')
  .overwrite(typed =>
    typed
      .toUpperCase()
      .replace(/[^A-Z0-9]/g, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  )
  .refine(
    code => code.length === RECOVERY_CODE_LENGTH,
    `A recovery code has ${RECOVERY_CODE_LENGTH} letters and digits`,
  );

/** Answers POST /auth/guest, which takes no body, and POST /auth/refresh. */
export const cloudTokensSchema = z.object({
  accessToken: z.string().min(1),
  /** Good until its successor is used, so a lost reply signs nobody out. */
  refreshToken: z.string().min(1),
  /** The access token's life, in seconds. */
  expiresIn: z.int(),
  accountId: z.guid(),
  /** Null for a guest, whose tokens allow media alone. */
  email: z.string().nullable(),
  serverTime: instantSchema,
});
export type CloudTokens = z.infer<typeof cloudTokensSchema>;

/** Answers POST /auth/login. */
export const cloudSessionSchema = cloudTokensSchema.extend({
  email: z.string(),
});
export type CloudSession = z.infer<typeof cloudSessionSchema>;

/** Answers POST /auth/recovery-code. A code is shown once and replaces the one before. */
export const recoveryCodeReplySchema = z.object({ recoveryCode: z.string() });

/** Answers POST /auth/register (201) and POST /auth/recover. */
export const sessionWithCodeSchema = cloudSessionSchema.extend(
  recoveryCodeReplySchema.shape,
);
export type SessionWithCode = z.infer<typeof sessionWithCodeSchema>;

/** POST /auth/register */
export const cloudRegistrationSchema = z.object({
  email: accountEmailSchema,
  password: newPasswordSchema,
});

/** POST /auth/login */
export const cloudLoginSchema = z.object({
  email: accountEmailSchema,
  password: knownPasswordSchema,
});
export type CloudLogin = z.infer<typeof cloudLoginSchema>;

/** POST /auth/refresh, and POST /auth/logout, which is answered 204 for any token. */
export const refreshRequestSchema = z.object({
  refreshToken: z.string().min(1).max(512),
});

/** POST /auth/password, with a bearer token, answered 204. Other devices are signed out. */
export const passwordChangeSchema = z.object({
  currentPassword: knownPasswordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

/** POST /auth/recover. Every device is signed out. */
export const accountRecoverySchema = z.object({
  email: accountEmailSchema,
  recoveryCode: recoveryCodeSchema,
  newPassword: newPasswordSchema,
});
export type AccountRecovery = z.infer<typeof accountRecoverySchema>;

/** POST /auth/delete-account (answered 204) and POST /auth/recovery-code, with a bearer token. */
export const passwordProofSchema = z.object({ password: knownPasswordSchema });
export type PasswordProof = z.infer<typeof passwordProofSchema>;
