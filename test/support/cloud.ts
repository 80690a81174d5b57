/** Steps with the cloud account, taken through its screens. */

import { expect } from '@playwright/test';
import { PASSWORD } from '../cloud/support/client';
import type { Reader } from './reader';

export const fillIn = async (
  reader: Reader,
  fields: Record<string, string>,
  button: string,
) => {
  for (const [label, text] of Object.entries(fields)) {
    await reader.field(label).fill(text);
  }
  await reader.button(button).tap();
};

export const openCloudSignIn = async (reader: Reader) => {
  await reader.launch('/settings');
  await reader.button(/^Sign in to sync/).tap();
};

/** Waits until the device has sent everything and has finished a sync. */
export const untilSynced = ({ page }: Reader) =>
  page.waitForFunction(() => {
    const status = globalThis.redPencil.cloud.status.getState();
    return status.lastSyncedAt && !status.syncing && status.waiting === 0;
  });

export const keepRecoveryCode = async (reader: Reader) => {
  const coupon = reader.page.getByTestId('recovery-code');
  const recoveryCode = await coupon.innerText();
  await reader.button('I have kept it').tap();
  await expect(coupon).toBeHidden();
  return recoveryCode;
};

/** Takes an account from `cloudAt(cloudUrl).register()`. Ends in Settings, synced. */
export const signInToCloud = async (
  reader: Reader,
  { email, password = PASSWORD }: { email: string; password?: string },
) => {
  await openCloudSignIn(reader);
  await fillIn(
    reader,
    { 'E-mail address': email, Password: password },
    'Sign in',
  );
  await reader.button('Sync now').waitFor();
  await untilSynced(reader);
};
