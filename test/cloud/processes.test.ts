import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { request } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { cloudAt } from './support/client';
import { withDatabase } from './support/clouds';
import { aMark, manyMarks } from './support/records';
import {
  buildServerInto,
  scratchFolder,
  spawnServer,
} from './support/serverProcess';

describe('server processes', () => {
  const folder = scratchFolder();
  const database = withDatabase();
  const running = [];
  const start = async (environment = {}) => {
    const server = await spawnServer(folder, {
      DATABASE_URL: database.url(),
      DATABASE_POOL_SIZE: '4',
      ...environment,
    });
    running.push(server);
    return server;
  };

  beforeAll(() => buildServerInto(folder));
  afterEach(() => Promise.all(running.splice(0).map(server => server.stop())));
  afterAll(() => rmSync(folder, { recursive: true }));

  it('lose no acknowledged write to a polling device when one of two is killed', async () => {
    const [survivor, victim] = await Promise.all([start(), start()]);
    const poller = await cloudAt(survivor.url).register();
    const acknowledged = new Map([
      [survivor, []],
      [victim, []],
    ]);
    let killed;
    let isWriting = true;

    const push = async (server, name) => {
      const marks = manyMarks(name, 3);
      const { refused } = await cloudAt(server.url)
        .signedIn(poller)
        .push({ marks });
      expect(refused).toEqual([]);
      acknowledged.get(server).push(...marks.map(mark => mark.listingId));
    };
    const writeUntilCut = async writer => {
      for (let turn = 0; ; turn += 1) {
        await push(victim, `victim-${writer}-${turn}`);
        if (turn === 40) {
          killed ??= victim.stop('SIGKILL');
        }
      }
    };
    const writePastTheKill = async writer => {
      for (let turn = 0, after = 0; after < 20; turn += 1) {
        await push(survivor, `survivor-${writer}-${turn}`);
        after += killed ? 1 : 0;
      }
    };
    const poll = async () => {
      const seen = new Set();
      let page;
      for (let isLast = false; !isLast || page.hasMore; ) {
        isLast = !isWriting;
        page = await poller.pull(page?.cursor);
        page.marks.forEach(mark => seen.add(mark.listingId));
      }
      return seen;
    };

    const polled = poll();
    await Promise.all(
      [1, 2, 3].map(async writer => {
        const lasting = writePastTheKill(writer);
        await expect(writeUntilCut(writer)).rejects.toMatchObject({
          name: 'TypeError',
        });
        await lasting;
      }),
    ).finally(() => {
      isWriting = false;
    });

    const seen = await polled;
    expect(acknowledged.get(victim).length).toBeGreaterThan(120);
    expect(
      [...acknowledged.values()].flat().filter(id => !seen.has(id)),
    ).toEqual([]);
  });

  it('finish the request in hand before stopping', async () => {
    const server = await start();
    const phone = await cloudAt(server.url).register();
    const slowPush = request(`${server.url}/sync`, {
      method: 'PUT',
      headers: {
        Authorization: `Bearer ${phone.accessToken}`,
        'Content-Type': 'application/json',
        Expect: '100-continue',
      },
    });
    await once(slowPush, 'continue');

    const stopped = server.stop('SIGTERM');
    while (!server.log().includes('stopping')) {
      await sleep(10);
    }
    const [response] = await once(
      slowPush.end(JSON.stringify({ marks: [aMark()] })),
      'response',
    );
    expect(response.resume().statusCode).toBe(200);
    expect(await stopped).toBe(0);

    const next = await start();
    expect((await cloudAt(next.url).signedIn(phone).pull()).marks).toEqual([
      aMark(),
    ]);
  });

  it.each([
    ['TOKEN_SECRET', ''],
    ['TOKEN_SECRET', 'short'],
    ['PUBLIC_URL', 'cloud.example'],
    ['DATABASE_URL', `postgres://localhost/none?host=${folder}`],
  ])('name %s and exit when it is wrong (%#)', async (name, value) => {
    await expect(start({ [name]: value })).rejects.toThrow(
      new RegExp(`exited with 1.*${name}`),
    );
  });
});
