import { createTokens } from './tokens';

afterEach(() => jest.useRealTimers());

it('refuses a token that it has accepted before, once that expires', () => {
  jest.useFakeTimers();
  const tokens = createTokens({
    tokenSecret: 'a test secret',
    accessTokenSeconds: 60,
  });
  const { accessToken } = tokens.issue(
    { sessionId: 'phone', account: { id: 'reader', email: null } },
    '',
  );
  const request = { headers: { authorization: `Bearer ${accessToken}` } };

  expect(tokens.callerOf(request)).toEqual({
    accountId: 'reader',
    sessionId: 'phone',
    isGuest: true,
  });
  jest.advanceTimersByTime(60_000);
  expect(() => tokens.callerOf(request)).toThrow('Sign in again');
});
