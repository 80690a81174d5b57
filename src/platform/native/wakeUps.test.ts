import { createWakeUps, TIME_ALLOWED_MS } from './wakeUps';

const setUp = () => {
  const system = { calls: [], refusing: false, wake: null, expire: null };
  const wakeUps = createWakeUps({
    NETWORK_TYPE_ANY: 1,
    configure: async (config, wake, expire) => {
      if (system.refusing) {
        throw new Error('1');
      }
      system.calls.push(`every ${config.minimumFetchInterval} min`);
      Object.assign(system, { wake, expire });
    },
    stop: async () => system.calls.push('stop'),
    finish: id => system.calls.push(`finish ${id}`),
  });
  return { system, wakeUps };
};

const slowCheck = () => {
  const check = signal =>
    new Promise(end => Object.assign(check, { signal, end }));
  return check;
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the system is told only when the interval changes', async () => {
  const { system, wakeUps } = setUp();
  for (const hours of [6, 6, 1, 0, 0]) {
    await wakeUps.schedule(hours);
  }
  expect(system.calls).toEqual([
    'every 360 min',
    'stop',
    'every 60 min',
    'stop',
  ]);
});

test('of two quick changes the last one holds', async () => {
  const { system, wakeUps } = setUp();
  await wakeUps.schedule(6);
  await Promise.all([wakeUps.schedule(1), wakeUps.schedule(0)]);
  expect(system.calls.at(-1)).toBe('stop');
});

test('a refused schedule is no error, and is tried again', async () => {
  const { system, wakeUps } = setUp();
  system.refusing = true;
  await wakeUps.schedule(6);
  system.refusing = false;
  await wakeUps.schedule(6);
  expect(system.calls).toEqual(['every 360 min']);
});

test('a wake-up finishes after its slowest check, even if another fails', async () => {
  const { system, wakeUps } = setUp();
  const check = slowCheck();
  const removed = jest.fn();
  wakeUps.onWake(() => Promise.reject(new Error('site down')));
  wakeUps.onWake(check);
  wakeUps.onWake(removed)();
  await wakeUps.schedule(1);

  const woken = system.wake('fetch');
  await jest.advanceTimersByTimeAsync(1000);
  expect(system.calls).not.toContain('finish fetch');
  check.end();
  await woken;

  expect(system.calls).toContain('finish fetch');
  expect(removed).not.toHaveBeenCalled();
});

test('a check is told to stop while there is still time to save', async () => {
  const { system, wakeUps } = setUp();
  const check = slowCheck();
  wakeUps.headlessTask(check)({ taskId: 'fetch', timeout: false });

  await jest.advanceTimersByTimeAsync(TIME_ALLOWED_MS);

  expect(check.signal.aborted).toBe(true);
  expect(system.calls).toEqual([]);
});

test("the system's timeout stops the check and finishes the task once", async () => {
  const { system, wakeUps } = setUp();
  const check = slowCheck();
  const task = wakeUps.headlessTask(check);
  const woken = task({ taskId: 'fetch', timeout: false });

  await task({ taskId: 'fetch', timeout: true });
  expect(check.signal.aborted).toBe(true);
  check.end();
  await woken;

  expect(system.calls).toEqual(['finish fetch']);
});

test('scheduling during a wake-up waits for its end', async () => {
  const { system, wakeUps } = setUp();
  const task = wakeUps.headlessTask(() => wakeUps.schedule(6));
  await task({ taskId: 'fetch', timeout: false });
  expect(system.calls).toEqual(['finish fetch', 'every 360 min']);
});
