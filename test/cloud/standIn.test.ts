import { startStandInCloud } from '../../dev/cloud/standIn';
import { cloudAt } from './support/client';
import { aMark } from './support/records';

describe("the stand-in's switches", () => {
  let standIn;
  beforeEach(async () => {
    standIn = await startStandInCloud();
  });
  afterEach(() => standIn.close());

  it('forces 503, storing nothing, until switched off', async () => {
    const phone = await cloudAt(standIn.url).register();
    standIn.forceStatus(503);
    expect(
      (await phone.send('PUT', '/sync', { marks: [aMark()] })).error.code,
    ).toBe('unavailable');
    expect((await phone.send('GET', '/sync')).status).toBe(503);
    standIn.forceStatus(null);
    expect((await phone.pull()).marks).toEqual([]);
  });

  it('forces 401 a number of times, in replies that a browser may read', async () => {
    const Origin = 'http://localhost:5173';
    standIn.forceStatus(401, 1);
    for (const status of [401, 200]) {
      const reply = await cloudAt(standIn.url, { Origin }).send(
        'GET',
        '/health',
      );
      expect(reply.status).toBe(status);
      expect(reply.headers.get('Access-Control-Allow-Origin')).toBe(Origin);
    }
  });

  it('holds requests for the delay', async () => {
    standIn.setDelay(60_000);
    await expect(
      fetch(`${standIn.url}/health`, { signal: AbortSignal.timeout(200) }),
    ).rejects.toMatchObject({ name: 'TimeoutError' });
    standIn.setDelay(0);
    expect((await fetch(`${standIn.url}/health`)).status).toBe(200);
  });
});
