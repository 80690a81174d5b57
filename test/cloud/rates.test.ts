import { RATES } from '../../server/src/rates/rates';
import { cloudAt, PASSWORD } from './support/client';
import { withDatabase } from './support/clouds';

const from = (url, address) => cloudAt(url, { 'X-Forwarded-For': address });

const statusesOf = async (times, send) => {
  const statuses = [];
  for (let turn = 0; turn < times; turn += 1) {
    statuses.push((await send(turn)).status);
  }
  return statuses;
};

describe('rate limits', () => {
  const { startServer } = withDatabase();
  const oneGuestAnHour = 1 / RATES.guestsByAddress.points;

  it('counts wrong passwords across servers, without locking the owner out elsewhere', async () => {
    const urls = [
      await startServer({ trustProxy: 1 }),
      await startServer({ trustProxy: 1 }),
    ];
    const { email } = await cloudAt(urls[0]).register();
    const login = (turn, address, password) =>
      from(urls[turn % 2], address).post('/auth/login', { email, password });
    const { points } = RATES.guessesByEmailAndAddress;

    expect((await login(0, '192.0.2.1', PASSWORD)).status).toBe(200);
    expect(
      await statusesOf(points, turn => login(turn, '192.0.2.1', 'a guess')),
    ).toEqual(Array(points).fill(401));
    const refused = await login(0, '192.0.2.1', PASSWORD);
    expect(refused.error.code).toBe('rate_limited');
    expect(Number(refused.headers.get('Retry-After'))).toBeGreaterThan(0);
    expect((await login(0, '192.0.2.2', PASSWORD)).status).toBe(200);
  });

  it("counts one account's syncs across servers", async () => {
    const rateLimitFactor = 150 / RATES.syncByAccount.points;
    const urls = [
      await startServer({ rateLimitFactor }),
      await startServer({ rateLimitFactor }),
    ];
    const [busy, calm] = [
      await cloudAt(urls[0]).register(),
      await cloudAt(urls[1]).register(),
    ];
    const statuses = await statusesOf(220, turn =>
      cloudAt(urls[turn % 2])
        .signedIn(busy)
        .send('GET', '/sync'),
    );
    expect(statuses.indexOf(429)).toBeGreaterThanOrEqual(150);
    expect((await calm.send('GET', '/sync')).status).toBe(200);
  });

  it('ignores X-Forwarded-For unless told of a proxy', async () => {
    const url = await startServer({ rateLimitFactor: oneGuestAnHour });
    expect(
      await statusesOf(2, turn =>
        from(url, `198.51.100.${turn}`).post('/auth/guest'),
      ),
    ).toEqual([200, 429]);
  });

  it.each([
    [
      'whatever it claims before the proxy',
      '192.0.2.7, 203.0.113.1',
      '192.0.2.8, 203.0.113.1',
    ],
    ['on any port', '203.0.113.2:4000', '203.0.113.2:4001'],
    ['when written as IPv6', '203.0.113.3', '::ffff:203.0.113.3'],
    ['anywhere in its /64', '2001:db8:0:1::1', '[2001:db8:0:1:ffff::2]:4000'],
  ])('knows a client behind a proxy %s', async (_how, first, second) => {
    const url = await startServer({
      rateLimitFactor: oneGuestAnHour,
      trustProxy: 1,
    });
    expect((await from(url, first).post('/auth/guest')).status).toBe(200);
    expect((await from(url, second).post('/auth/guest')).status).toBe(429);
  });
});
