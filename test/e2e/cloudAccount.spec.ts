import { cloudAt, newEmail, PASSWORD } from '../cloud/support/client';
import { aMark } from '../cloud/support/records';
import {
  fillIn,
  keepRecoveryCode,
  openCloudSignIn,
  signInToCloud,
} from '../support/cloud';
import { expect, test } from './fixtures';

const EMAIL = 'E-mail address';
const NEW_PASSWORD = 'a sharper pencil';

const loginStatus = async (cloudUrl: string, email: string, password: string) =>
  (await cloudAt(cloudUrl).post('/auth/login', { email, password })).status;

test.describe('the cloud account', { tag: '@sync' }, () => {
  test('registering shows a code once, which recovers the account on another device', async ({
    reader,
    newReader,
  }) => {
    const email = newEmail();
    await openCloudSignIn(reader);
    await reader.button('Create an account').tap();
    await fillIn(
      reader,
      { [EMAIL]: ` ${email.toUpperCase()} `, Password: PASSWORD },
      'Create account',
    );

    await reader.button('Close').tap();
    await reader.button('Show the code').tap();
    await reader.button('Copy').tap();
    await expect(reader.button('Copied')).toBeVisible();
    const code = await keepRecoveryCode(reader);
    expect(
      await reader.page.evaluate(() => navigator.clipboard.readText()),
    ).toBe(code);
    await expect(reader.button(`Cloud account ${email}`)).toBeVisible();

    const other = await newReader();
    await openCloudSignIn(other);
    await other.field(EMAIL).fill(email);
    await other.button('Forgot your password?').tap();
    await fillIn(
      other,
      {
        'Recovery code': code.toLowerCase().replaceAll('-', ' '),
        'New password': NEW_PASSWORD,
      },
      'Set new password',
    );
    expect(await keepRecoveryCode(other)).not.toBe(code);
    await expect(other.button(`Cloud account ${email}`)).toBeVisible();
  });

  test('each mistake is named, and nothing typed is lost', async ({
    reader,
    cloudUrl,
  }) => {
    const { email } = await cloudAt(cloudUrl).register();
    await openCloudSignIn(reader);
    await reader.button('Sign in').tap();
    await expect(reader.text('Enter an e-mail address')).toBeVisible();
    await expect(reader.text('Enter your password')).toBeVisible();
    await fillIn(reader, { [EMAIL]: email, Password: 'short' }, 'Sign in');
    await expect(reader.text('do not match')).toBeVisible();

    await reader.button('Create an account').tap();
    await expect(reader.text('do not match')).toBeHidden();
    await reader.button('Create account').tap();
    await expect(reader.text('Use at least 8 characters')).toBeVisible();
    await fillIn(reader, { Password: PASSWORD }, 'Create account');
    await expect(reader.text('already has an account')).toBeVisible();

    await reader.button('Sign in instead').tap();
    await reader.page.route(`${cloudUrl}/**`, route => route.abort(), {
      times: 1,
    });
    await reader.button('Sign in').tap();
    await expect(reader.text('Could not connect')).toBeVisible();
    await reader.field('Password').press('Enter');
    await expect(reader.button('Sync now')).toBeVisible();
  });

  test('the password and the recovery code can be changed', async ({
    reader,
    cloudUrl,
  }) => {
    const account = await cloudAt(cloudUrl).register();
    await signInToCloud(reader, account);
    await reader.button(/^Cloud account/).tap();
    await reader.button('Change password').tap();
    await fillIn(
      reader,
      { 'Current password': 'a guess', 'New password': NEW_PASSWORD },
      'Save password',
    );
    await expect(reader.text('That is not your password')).toBeVisible();
    await fillIn(reader, { 'Current password': PASSWORD }, 'Save password');
    await expect(reader.text('Password changed')).toBeVisible();
    expect(await loginStatus(cloudUrl, account.email, NEW_PASSWORD)).toBe(200);

    await reader.button(/^Cloud account/).tap();
    await reader.button('New recovery code').tap();
    await fillIn(reader, { Password: NEW_PASSWORD }, 'Make a new code');
    expect(await keepRecoveryCode(reader)).not.toBe(account.recoveryCode);
  });

  test('deleting it empties the device and the server', async ({
    reader,
    cloudUrl,
  }) => {
    const account = await cloudAt(cloudUrl).register();
    await account.push({ marks: [aMark()] });
    await signInToCloud(reader, account);
    await expect(reader.text('1 of 10')).toBeVisible();

    await reader.button(/^Cloud account/).tap();
    await reader.button('Delete account').tap();
    await fillIn(reader, { Password: PASSWORD }, 'Delete my account');
    await reader.button('Delete for good').tap();

    await expect(reader.button(/^Sign in to sync/)).toBeVisible();
    await expect(reader.text('0 of 10')).toBeVisible();
    expect(await loginStatus(cloudUrl, account.email, PASSWORD)).toBe(401);
  });
});
