import { forThisInstallation } from './installationSecrets';

const keychainWith = entries => {
  const items = new Map(Object.entries(entries));
  return {
    getItem: async key => items.get(key),
    setItem: async (key, value) => items.set(key, value),
    removeItem: async key => items.delete(key),
    clear: jest.fn(async () => items.clear()),
  };
};

const freshMarker = () => {
  let present = false;
  return { isSet: async () => present, set: async () => (present = true) };
};

test("a new installation does not inherit the last one's sessions, and keeps its own", async () => {
  const keychain = keychainWith({ old: 'session' });
  const marker = freshMarker();
  const secrets = forThisInstallation(keychain, marker);

  const [, old] = await Promise.all([
    secrets.set('new', 'token'),
    secrets.get('old'),
  ]);

  expect(old).toBeNull();
  expect(await forThisInstallation(keychain, marker).get('new')).toBe('token');
  expect(keychain.clear).toHaveBeenCalledTimes(1);
});

test('if emptying fails nothing is read, and the next call tries again', async () => {
  const keychain = keychainWith({ old: 'session' });
  keychain.clear.mockRejectedValueOnce(new Error('locked'));
  const secrets = forThisInstallation(keychain, freshMarker());

  await expect(secrets.get('old')).rejects.toThrow('locked');
  expect(await secrets.get('old')).toBeNull();
});
