import { siteLogins } from '../../../dev/testLogins';
import { sellerForEachTest } from '../../../test/support/sellerServices';

const { site, signedIn } = sellerForEachTest();
const { fresh, second } = siteLogins;
const rollOf = phone => phone.accounts.store.getState().accounts;
const summary = phone =>
  rollOf(phone).map(({ email, isDefault }) => [email, isDefault]);

test('the default comes first, passes on when removed, and survives a restart', async () => {
  const phone = await signedIn(fresh, second, {
    ...fresh,
    email: ' Fresh@Example.com ',
  });
  expect(summary(phone)).toEqual([
    [fresh.email, true],
    [second.email, false],
  ]);
  phone.accounts.makeDefault(rollOf(phone)[1].id);
  const again = await phone.restart();
  expect(summary(again)).toEqual([
    [second.email, true],
    [fresh.email, false],
  ]);
  await again.accounts.remove(rollOf(again)[0].id);
  expect(summary(again)).toEqual([[fresh.email, true]]);
});

test('a session is only in encrypted storage, and removal wipes it here and on the site', async () => {
  const phone = await signedIn(second);
  const [{ title }] = await phone.ads();
  const [token] = phone.device.secrets.secrets.values();
  const plainText = async () => {
    await phone.services.disk.flush();
    return [...phone.device.openStorage('records').rows.values()].join();
  };
  expect(await plainText()).toContain(title);
  expect(await plainText()).not.toMatch(
    new RegExp(`${token}|${second.password}`),
  );

  const logOut = jest.spyOn(phone.services.site, 'logOut');
  await phone.accounts.remove(rollOf(phone)[0].id);
  await logOut.mock.results[0].value;
  expect(phone.device.secrets.secrets.size).toBe(0);
  expect(await plainText()).not.toContain(title);
  await expect(phone.services.site.myAds(token)).rejects.toThrow(
    'session has ended',
  );
});

test('without encrypted storage nobody is signed in', async () => {
  const phone = await signedIn();
  phone.device.secrets.set = () => Promise.reject(new Error('no keystore'));
  await expect(phone.accounts.signIn(fresh)).rejects.toThrow(
    'could not store the session securely',
  );
  expect(rollOf(phone)).toEqual([]);
});

test('a removed account’s draft is never posted as someone else, and is its own again on return', async () => {
  const phone = await signedIn(fresh, second);
  const id = await phone.write();
  await phone.accounts.remove(rollOf(phone)[0].id);
  await expect(phone.send(id)).rejects.toThrow('account that was removed');
  await phone.accounts.signIn(fresh);
  await phone.send(id);
  expect(site.controls.myAds(fresh.email)).toHaveLength(1);
});

test.each([
  ['expired', () => site.controls.expireSessions(fresh.email)],
  [
    'lost in a restore from backup',
    phone => phone.device.secrets.secrets.clear(),
  ],
])(
  'a session that is %s asks for that account alone, then carries on',
  async (_, end) => {
    const phone = await signedIn(fresh, second);
    const asked = phone.answerLogins();
    end(phone);
    await phone.send(await phone.write());
    expect(asked).toEqual([fresh.email]);
    expect(site.controls.myAds(fresh.email)).toHaveLength(1);
  },
);

test('declining the login keeps the draft', async () => {
  const phone = await signedIn(fresh);
  phone.answerLogins(false);
  site.controls.expireSessions(fresh.email);
  const id = await phone.write();
  await expect(phone.send(id)).rejects.toThrow(`Sign in as ${fresh.email}`);
  expect(phone.drafts.get(id).wording.title).toBe('Oak desk');
});
