import { RequestFailure } from '../http';
import { untilStalled } from './transfer';

jest.useFakeTimers();

const begin = (signal?) => {
  const transfer = { watch: null, failure: null };
  untilStalled({ signal }, watch => {
    transfer.watch = watch;
    return new Promise((_, reject) => {
      watch.signal.onabort = () => reject(new RequestFailure('cancelled'));
    });
  }).catch(({ kind }) => (transfer.failure = kind));
  return transfer;
};

test('a transfer lasts while it moves, and ends after ten silent seconds', async () => {
  const transfer = begin();
  await jest.advanceTimersByTimeAsync(9000);
  transfer.watch.onUploadProgress({ progress: 1 });
  await jest.advanceTimersByTimeAsync(9000);
  transfer.watch.onDownloadProgress({});
  await jest.advanceTimersByTimeAsync(9999);
  expect(transfer.failure).toBeNull();

  await jest.advanceTimersByTimeAsync(1);
  expect(transfer.failure).toBe('timeout');
});

test('cancelling is told apart from a timeout, and leaves no timer', async () => {
  const caller = new AbortController();
  const transfer = begin(caller.signal);

  caller.abort();
  await jest.advanceTimersByTimeAsync(0);

  expect(transfer.failure).toBe('cancelled');
  expect(jest.getTimerCount()).toBe(0);
});
