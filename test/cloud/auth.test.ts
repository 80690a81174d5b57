import jwt from 'jsonwebtoken';
import { newEmail, PASSWORD, plainPicture } from './support/client';
import { describeBothClouds } from './support/clouds';
import { aMark } from './support/records';

const tokenSecret = 'the secret that this suite signs with';

const syncStatus = async device => (await device.send('GET', '/sync')).status;

describeBothClouds('accounts', { tokenSecret }, cloud => {
  const refresh = ({ refreshToken }) =>
    cloud.post('/auth/refresh', { refreshToken });
  const tryLogin = (email, password) =>
    cloud.post('/auth/login', { email, password });

  it('matches an e-mail address whatever its case and outer spaces', async () => {
    const email = newEmail();
    const first = await cloud.register(` ${email.toUpperCase()} `);
    expect(first.email).toBe(email);
    expect((await cloud.login(email)).accountId).toBe(first.accountId);
    const again = await cloud.post('/auth/register', {
      email,
      password: PASSWORD,
    });
    expect(again.error).toMatchObject({ code: 'email_taken', field: 'email' });
  });

  it('gives an address to just one of two registrations at once', async () => {
    const login = { email: newEmail(), password: PASSWORD };
    const replies = await Promise.all(
      [1, 2].map(() => cloud.post('/auth/register', login)),
    );
    expect(replies.map(reply => reply.status).sort()).toEqual([201, 409]);
  });

  it('takes a password however its accents were composed', async () => {
    const { email } = await cloud.register(newEmail(), 'caf\u00e9 au lait');
    expect((await tryLogin(email, 'cafe\u0301 au lait')).status).toBe(200);
  });

  it('answers a wrong password and an unknown address alike', async () => {
    const { email } = await cloud.register();
    const wrong = await tryLogin(email, 'not the password');
    expect(wrong.error.code).toBe('bad_login');
    expect((await tryLogin(newEmail(), PASSWORD)).body).toEqual(wrong.body);
  });

  it.each([
    ['email', { email: 'nobody', password: PASSWORD }],
    ['email', { email: 'nul\0@example.com', password: PASSWORD }],
    ['email', { email: 'half\ud83d@example.com', password: PASSWORD }],
    ['email', { email: { not: 'text' }, password: PASSWORD }],
    ['password', { email: 'reader@example.com', password: 'short' }],
    ['password', { email: 'reader@example.com', password: 'x'.repeat(257) }],
    ['password', { email: 'reader@example.com' }],
    ['email', undefined],
    [null, []],
    [null, '{"email":'],
  ])('names the field %s in bad registration %#', async (field, body) => {
    const { error } = await cloud.post('/auth/register', body);
    expect(error).toMatchObject({ code: 'bad_request', field });
  });

  it('refuses an access token that is missing, expired or signed by another', async () => {
    const { sub, sid } = jwt.decode((await cloud.register()).accessToken);
    const statusWith = (secret, expiresIn) =>
      syncStatus(
        cloud.signedIn({
          accessToken: jwt.sign({ sub, sid }, secret, { expiresIn }),
        }),
      );
    expect(await statusWith(tokenSecret, 60)).toBe(200);
    expect(await statusWith(tokenSecret, -1)).toBe(401);
    expect(await statusWith('another secret', 60)).toBe(401);
    expect(await syncStatus(cloud)).toBe(401);
  });

  it('honours a refresh token until its successor is used', async () => {
    const first = await cloud.register();
    const lost = (await refresh(first)).body;
    const second = (await refresh(first)).body;
    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect(second).toMatchObject({
      refreshToken: lost.refreshToken,
      accountId: first.accountId,
      email: first.email,
    });

    const third = (await refresh(second)).body;
    expect((await refresh(first)).error.code).toBe('unauthorized');
    expect(await syncStatus(cloud.signedIn(third))).toBe(200);
  });

  it('signs out one device at once and leaves the other', async () => {
    const phone = await cloud.register();
    const tablet = await cloud.login(phone.email);
    const { refreshToken } = phone;
    expect((await cloud.post('/auth/logout', { refreshToken })).status).toBe(
      204,
    );
    expect((await refresh(phone)).status).toBe(401);
    expect(await syncStatus(phone)).toBe(401);
    expect(await syncStatus(tablet)).toBe(200);
  });

  it('changes a password and signs out the other devices', async () => {
    const phone = await cloud.register();
    const tablet = await cloud.login(phone.email);
    const change = currentPassword =>
      phone.post('/auth/password', {
        currentPassword,
        newPassword: 'a fresh password',
      });

    expect((await change('a guess')).error).toMatchObject({
      code: 'wrong_password',
      field: 'currentPassword',
    });
    expect((await change(PASSWORD)).status).toBe(204);
    expect(await syncStatus(phone)).toBe(200);
    expect(await syncStatus(tablet)).toBe(401);
    expect((await tryLogin(phone.email, PASSWORD)).status).toBe(401);
    expect((await tryLogin(phone.email, 'a fresh password')).status).toBe(200);
  });

  describe('recovery', () => {
    const recover = (email, recoveryCode) =>
      cloud.post('/auth/recover', {
        email,
        recoveryCode,
        newPassword: 'a fresh password',
      });

    it('takes the code as a person copies it, once, and keeps the data', async () => {
      const lostPhone = await cloud.register();
      await lostPhone.push({ marks: [aMark()] });
      const copied = lostPhone.recoveryCode
        .toLowerCase()
        .replaceAll('-', ' ')
        .replaceAll('0', 'o')
        .replaceAll('1', 'l');

      const { body } = await recover(lostPhone.email, copied);
      expect((await cloud.signedIn(body).pull()).marks).toEqual([aMark()]);
      expect(await syncStatus(lostPhone)).toBe(401);
      expect((await tryLogin(body.email, 'a fresh password')).status).toBe(200);
      expect((await recover(body.email, copied)).error).toMatchObject({
        code: 'bad_login',
        field: 'recoveryCode',
      });
      expect((await recover(body.email, body.recoveryCode)).status).toBe(200);
    });

    it('replaces a code that was mislaid', async () => {
      const phone = await cloud.register();
      const { body } = await phone.post('/auth/recovery-code', {
        password: PASSWORD,
      });
      expect(await syncStatus(phone)).toBe(200);
      expect((await recover(phone.email, phone.recoveryCode)).status).toBe(401);
      expect((await recover(phone.email, body.recoveryCode)).status).toBe(200);
    });
  });

  describe('deletion', () => {
    it('takes the data along and ends tokens that have not expired', async () => {
      const phone = await cloud.register();
      const jpeg = await plainPicture().jpeg().toBuffer();
      const photo = (await phone.upload(jpeg)).body;
      await phone.push({ marks: [aMark()] });
      const remove = password =>
        phone.post('/auth/delete-account', { password });

      expect((await remove('a guess')).error.code).toBe('wrong_password');
      expect((await remove(PASSWORD)).status).toBe(204);

      const successor = await cloud.register(phone.email);
      expect(await syncStatus(phone)).toBe(401);
      expect(
        (await phone.send('PUT', '/sync', { marks: [aMark()] })).status,
      ).toBe(401);
      expect((await phone.upload(jpeg)).status).toBe(401);
      expect((await fetch(photo.url)).status).toBe(404);
      expect(successor.accountId).not.toBe(phone.accountId);
      expect((await successor.pull()).marks).toEqual([]);
    });

    it('works from the web page, which keeps what was typed as text', async () => {
      const phone = await cloud.register();
      const page = `${cloud.url}/delete-account`;
      const submit = async fields =>
        (
          await fetch(page, {
            method: 'POST',
            body: new URLSearchParams(fields),
          })
        ).text();

      expect(await (await fetch(page)).text()).toContain('Delete my account');
      const refused = await submit({
        email: '<b>@example.com',
        password: 'a guess',
      });
      expect(refused).toContain('do not match');
      expect(refused).toContain('value="&lt;b&gt;@example.com"');
      expect(
        await submit({ email: phone.email, password: PASSWORD }),
      ).toContain('Your account is deleted');
      expect(await syncStatus(phone)).toBe(401);
    });
  });

  it('allows a guest nothing but media', async () => {
    const guest = cloud.signedIn((await refresh(await cloud.guest())).body);
    expect(guest.email).toBeNull();
    for (const reply of [
      await guest.send('GET', '/sync'),
      await guest.send('PUT', '/sync', {}),
      await guest.post('/auth/recovery-code', { password: PASSWORD }),
    ]) {
      expect(reply.error.code).toBe('account_needed');
    }
  });

  it('answers an unknown or undecodable address with a refusal', async () => {
    expect((await cloud.send('GET', '/nowhere')).status).toBe(404);
    expect((await cloud.send('GET', '/media/%E0.jpg')).status).toBe(400);
    expect((await cloud.send('GET', '/media/m_%00.jpg')).status).toBe(404);
  });
});
