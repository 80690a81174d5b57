/** Passwords and recovery codes. Only their hashes are stored. */

import { createHash, randomInt } from 'node:crypto';
import * as argon2 from 'argon2';
import {
  RECOVERY_CODE_ALPHABET,
  RECOVERY_CODE_LENGTH,
} from '../../../contract/cloud';

/** Argon2id at 19 MiB and two passes. */
const PASSWORD_COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

/** Keyboards differ in how they compose an accented letter. */
const canonical = (password: string): string => password.normalize('NFKC');

export const hashPassword = (password: string): Promise<string> =>
  argon2.hash(canonical(password), PASSWORD_COST);

export const passwordMatches = async (
  hash: string | null | undefined,
  password: string,
): Promise<boolean> => {
  if (hash) {
    return argon2.verify(hash, canonical(password));
  }
  // An unknown account takes as long to refuse as a wrong password.
  await hashPassword(password);
  return false;
};

/** A quick hash is enough for secrets that are long and random. */
export const fingerprint = (secret: string): string =>
  createHash('sha256').update(secret).digest('base64url');

export const newRecoveryCode = (): {
  recoveryCode: string;
  recoveryHash: string;
} => {
  const code = Array.from(
    { length: RECOVERY_CODE_LENGTH },
    () => RECOVERY_CODE_ALPHABET[randomInt(RECOVERY_CODE_ALPHABET.length)],
  ).join('');
  return {
    recoveryCode: code.replace(/.{5}(?!$)/g, '$&-'),
    recoveryHash: fingerprint(code),
  };
};
