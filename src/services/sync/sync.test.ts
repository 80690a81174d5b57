import { range } from 'es-toolkit';
import { sampleAd, sampleSearch } from '../../../test/sync/samples';
import { eventually, withStandIn } from '../../../test/sync/withStandIn';
import { RequestFailure } from '../http';
import { retryDelayMs } from './backoff';

const DAY_MS = 86_400_000;
const NINE = '2027-01-05T09:00:00.000Z';

const world = withStandIn();
const pair = async (hardware?) => [
  await world.signedIn('register', hardware),
  await world.signedIn('signIn'),
];
const syncInTurn = async (...devices) => {
  for (const device of devices) {
    await device.sync();
  }
};

test('a change is sent unasked, and one made offline on reconnecting', async () => {
  const [phone, tablet] = await pair();
  phone.start();
  await phone.sync();
  phone.circle('a');
  await eventually(() =>
    expect(phone.status()).toMatchObject({ waiting: 0, syncing: false }),
  );

  phone.connectivity.setState({ online: false });
  phone.circle('b');
  await phone.sync();
  expect(phone.status().waiting).toBe(1);
  phone.connectivity.setState({ online: true });
  await eventually(() => expect(phone.status().waiting).toBe(0));

  await tablet.sync();
  expect(tablet.marked()).toEqual(['a', 'b']);
});

test('the queue survives a restart, and a 5xx is retried until it passes', async () => {
  const first = await world.signedIn('register');
  world.server.forceStatus(503, 2);
  first.circle('a');
  await first.sync();
  expect(first.status()).toMatchObject({
    waiting: 1,
    failure: 'refused',
  });

  const again = await world.device(first);
  again.start();

  await eventually(() =>
    expect(again.status()).toMatchObject({
      waiting: 0,
      failure: null,
      syncing: false,
    }),
  );
  expect(world.server.requests).toEqual([
    'PUT /sync',
    'PUT /sync',
    'PUT /sync',
    'GET /sync',
  ]);
});

test('the wait between tries doubles up to five minutes, and obeys Retry-After', () => {
  const slowDown = new RequestFailure('refused', {
    status: 429,
    body: null,
    retryAfterMs: 40_000,
  });
  for (const [failures, longest] of [
    [1, 2000],
    [2, 4000],
    [5, 32_000],
    [5000, 300_000],
  ]) {
    expect(retryDelayMs(failures, null)).toBeGreaterThanOrEqual(longest / 2);
    expect(retryDelayMs(failures, null)).toBeLessThanOrEqual(longest);
  }
  expect(retryDelayMs(1, slowDown)).toBe(40_000);
});

test('a refused record is named and kept, and does not block the rest', async () => {
  const [phone, tablet] = await pair();
  const attributes = range(1000).map(n => ({ label: 'n', value: `${n}` }));
  phone.marks.set(sampleAd('wide', { attributes }), 'favorite');
  phone.marks.set(sampleAd('long', { body: 'x'.repeat(9e6) }), 'favorite');
  phone.marks.set(sampleAd('odd', { body: 'NUL \0, half \ud83d' }), 'crossed');

  await syncInTurn(phone, tablet);

  expect(tablet.marked()).toEqual(['odd']);
  expect(phone.marked()).toEqual(['long', 'odd', 'wide']);
  expect(phone.status()).toMatchObject({
    waiting: 2,
    failure: null,
    refused: [{ title: 'Oak desk long' }, { title: 'Oak desk wide' }],
  });
});

test('a large library goes in several requests, and its echo changes nothing', async () => {
  const [phone, tablet] = await pair();
  range(2500).forEach(n => phone.marks.set(sampleAd(`${n}`), 'crossed'));
  const before = phone.marks.store.getState();

  await syncInTurn(phone, tablet);

  expect(tablet.marked()).toHaveLength(2500);
  expect(phone.marks.store.getState()).toBe(before);
});

test('syncs asked for together share one round', async () => {
  const phone = await world.signedIn('register');
  await Promise.all(range(5).map(phone.sync));
  expect(world.server.requests).toEqual(['GET /sync']);
});

test('a clock a day fast does not outrank a later edit', async () => {
  let elapsed = 0;
  const phone = await world.signedIn('register', {
    now: () => Date.now() + DAY_MS,
  });
  const tablet = await world.signedIn('signIn', {
    now: () => Date.now() + elapsed,
  });
  phone.circle('a');
  elapsed = 60_000;
  tablet.marks.set(sampleAd('a'), 'crossed');

  await syncInTurn(phone, tablet, phone);

  expect(phone.marks.store.getState().byId.get('a').kind).toBe('crossed');
});

test('a badge stays on its device, and clears when the search is opened elsewhere', async () => {
  const [phone, tablet] = await pair();
  const searchOn = device => device.searches.store.getState().inUse[0];
  const { id } = tablet.searches.add(sampleSearch('Desks'));
  tablet.searches.noteCheck(id, { newCount: 2, lastCheckedAt: NINE });
  await syncInTurn(tablet, phone);
  expect(searchOn(phone)).toMatchObject({ newCount: 0, lastCheckedAt: null });

  phone.searches.edit(id, { name: 'Bureaus' });
  await syncInTurn(phone, tablet);
  expect(searchOn(tablet)).toMatchObject({ name: 'Bureaus', newCount: 2 });

  phone.searches.markSeen(id, NINE);
  await syncInTurn(phone, tablet);
  expect(searchOn(tablet)).toMatchObject({ newCount: 0, lastCheckedAt: NINE });
});
