import {
  eventually,
  OTHER,
  READER,
  withStandIn,
} from '../../../test/sync/withStandIn';
import { cloudRefusalOf } from '.';

const world = withStandIn();

test('what was made before signing in joins the account, even on a clock a day slow', async () => {
  const tablet = await world.signedIn('register');
  tablet.circle('kept');
  tablet.circle('again');
  tablet.marks.clear('again');
  await tablet.sync();

  const yesterday = Date.now() - 86_400_000;
  const phone = await world.device({ now: () => yesterday });
  phone.circle('again');
  phone.circle('kept');
  phone.marks.clear('kept');
  await phone.account.signIn({ ...READER, email: ' Reader@Example.com ' });
  await phone.sync();
  await tablet.sync();

  expect(phone.status().email).toBe(READER.email);
  expect(phone.marked()).toEqual(['again', 'kept']);
  expect(tablet.marked()).toEqual(['again', 'kept']);
});

test('signing out revokes, loses no unsent change and shows none to the next account', async () => {
  const phone = await world.signedIn('register');
  phone.circle('unsent');
  await phone.account.signOut();
  expect(phone.marked()).toEqual([]);
  expect(phone.secrets.secrets.size).toBe(0);
  await eventually(() =>
    expect(world.server.requests).toEqual(['POST /auth/logout']),
  );

  const again = await world.device(phone);
  await again.account.register(OTHER);
  await again.sync();
  expect(again.marked()).toEqual([]);

  await again.account.signIn(READER);
  await again.sync();
  expect((await world.signedIn('signIn')).marked()).toEqual(['unsent']);
});

test('tokens are kept in encrypted storage alone', async () => {
  const { secrets, storage } = await world.signedIn('register');
  const { value } = JSON.parse(await secrets.get('cloud/session'));
  const plain = [...storage.rows.values()].join();

  expect(plain).not.toContain(value.accessToken);
  expect(plain).not.toContain(value.refreshToken);
});

test('calls turned down together share one refresh', async () => {
  const first = await world.signedIn('register');
  const row = await first.secrets.get('cloud/session');
  await first.secrets.set(
    'cloud/session',
    row.replace('"accessToken":"', '$&stale'),
  );
  const phone = await world.device(first);
  phone.circle('a');

  await Promise.all([
    phone.sync(),
    phone.cloud.media.remove('m_1'),
    phone.cloud.media.remove('m_2'),
  ]);

  expect(world.server.requests.filter(line => line.includes('/auth'))).toEqual([
    'POST /auth/refresh',
  ]);
  expect(phone.status()).toMatchObject({ waiting: 0, needsSignIn: false });
});

test('a refused refresh asks for a sign-in, and the library stays in use', async () => {
  const first = await world.signedIn('register');
  first.circle('a');
  world.server.forceStatus(401);
  await first.sync();
  await first.sync();
  expect(world.server.requests).toEqual(['PUT /sync', 'POST /auth/refresh']);

  const phone = await world.device(first);
  expect(phone.status()).toMatchObject({ needsSignIn: true, waiting: 1 });
  expect(phone.marked()).toEqual(['a']);

  world.server.forceStatus(null);
  await phone.account.signIn(READER);
  await phone.sync();
  expect(phone.status()).toMatchObject({ needsSignIn: false, waiting: 0 });
});

test('a launch while the phone is locked signs nobody out', async () => {
  const first = await world.signedIn('register');
  const get = jest
    .fn(first.secrets.get)
    .mockRejectedValueOnce(new Error('Locked'));
  const phone = await world.device({
    ...first,
    secrets: { ...first.secrets, get },
  });
  expect(phone.status().needsSignIn).toBe(false);

  phone.circle('a');
  await phone.sync();

  expect(phone.status().waiting).toBe(0);
});

test('a wrong password names its field and keeps the session', async () => {
  const phone = await world.signedIn('register');
  const refusal = await phone.account
    .changePassword({ currentPassword: 'wrong', newPassword: 'long enough' })
    .catch(cloudRefusalOf);

  expect(refusal).toMatchObject({ field: 'currentPassword' });
  expect(phone.status().needsSignIn).toBe(false);
});

test('deleting the account leaves nothing of it on the device or the server', async () => {
  const phone = await world.signedIn('register');
  phone.circle('a');
  await phone.sync();

  await phone.account.erase({ password: READER.password });

  expect(phone.marked()).toEqual([]);
  expect([...phone.storage.rows].join()).not.toMatch(/accounts|reader|desk/);
  await expect(phone.account.signIn(READER)).rejects.toThrow('do not match');
});
